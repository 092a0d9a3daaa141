import type { Lexicon } from '../../types';
import { toWordTexts } from '../entries';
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

const entries = [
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

export const english: Lexicon = {
  categories: {
    core: 'Core',
    chat: 'Chat',
    'speak-up': 'Speak up',
    safety: 'Safety',
    feelings: 'Feelings',
    health: 'Health',
    body: 'Body',
    care: 'Care',
    people: 'People',
    actions: 'Actions',
    'helping-words': 'Helping words',
    'little-words': 'Little words',
    describe: 'Describe',
    food: 'Food',
    home: 'Home',
    clothes: 'Clothes',
    places: 'Places',
    'school-work': 'School, work',
    fun: 'Fun',
    nature: 'Nature',
    time: 'Time',
    'numbers-colours': 'Numbers, colors',
  },
  words: toWordTexts(entries),
};
