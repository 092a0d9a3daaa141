import { defineLexicon } from '../../notation';
import { core } from './core';
import { doing } from './doing';
import { joins, patterns } from './grammar';
import { person } from './person';
import { things } from './things';
import { world } from './world';

/** Spoken Cantonese, as Hong Kong writes it. Readings are Jyutping. */
export const lexicon = defineLexicon({
  categories: {
    core: '常用',
    chat: '傾偈',
    'speak-up': '我有嘢講',
    safety: '安全',
    feelings: '感受',
    health: '健康',
    body: '身體',
    care: '照顧',
    people: '人物',
    actions: '動作',
    'helping-words': '砌句子',
    'little-words': '小字詞',
    describe: '形容',
    food: '飲食',
    home: '屋企',
    clothes: '衫褲',
    places: '地方',
    'school-work': '返學返工',
    fun: '玩樂',
    nature: '大自然',
    time: '時間',
    'numbers-colours': '數字顏色',
  },
  words: [core, person, doing, things, world],
  patterns,
  joins,
});
