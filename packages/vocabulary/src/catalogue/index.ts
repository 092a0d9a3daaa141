import type { BuiltInCategory, Word } from '../types';
import { actions } from './actions';
import { body } from './body';
import { care } from './care';
import { chat } from './chat';
import { clothes } from './clothes';
import { core } from './core';
import { describe } from './describe';
import { feelings } from './feelings';
import { food } from './food';
import { fun } from './fun';
import { health } from './health';
import { helpingWords } from './helping-words';
import { home } from './home';
import { littleWords } from './little-words';
import { nature } from './nature';
import { numbersColours } from './numbers-colours';
import { people } from './people';
import { places } from './places';
import { safety } from './safety';
import { schoolWork } from './school-work';
import { speakUp } from './speak-up';
import { time } from './time';
import { definedWords, toCategory } from './source';

const sources = [
  core,
  chat,
  speakUp,
  safety,
  feelings,
  health,
  body,
  care,
  people,
  actions,
  helpingWords,
  littleWords,
  describe,
  food,
  home,
  clothes,
  places,
  schoolWork,
  fun,
  nature,
  time,
  numbersColours,
];

export const CORE_ID: string = core.id;

/** In tab order. */
export const categories: readonly BuiltInCategory[] = sources.map(toCategory);

export const definitions: readonly Word[] = sources.flatMap(definedWords);

export const words: Readonly<Record<string, Word>> = Object.fromEntries(
  definitions.map(word => [word.id, word])
);
