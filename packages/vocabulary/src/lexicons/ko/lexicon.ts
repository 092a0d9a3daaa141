import { defineLexicon } from '../../notation';
import { core } from './core';
import { doing } from './doing';
import { joins, patterns } from './grammar';
import { person } from './person';
import { things } from './things';
import { world } from './world';

/** Korean in the polite 해요 style, with the casual style in Forms. */
export const lexicon = defineLexicon({
  categories: {
    core: '기본',
    chat: '인사',
    'speak-up': '내 생각',
    safety: '안전',
    feelings: '기분',
    health: '건강',
    body: '몸',
    care: '돌봄',
    people: '사람',
    actions: '동작',
    'helping-words': '문장 끝',
    'little-words': '잇는 말',
    describe: '꾸미는 말',
    food: '음식',
    home: '집',
    clothes: '옷',
    places: '장소',
    'school-work': '학교, 일',
    fun: '놀이',
    nature: '자연',
    time: '시간',
    'numbers-colours': '숫자, 색',
  },
  words: [core, person, doing, things, world],
  patterns,
  joins,
});
