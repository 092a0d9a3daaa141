import { defineLexicon } from '../../notation';
import { core } from './core';
import { doing } from './doing';
import { joins, patterns } from './grammar';
import { person } from './person';
import { things } from './things';
import { world } from './world';

/** Mandarin as it is spoken in Taiwan. Readings are zhuyin. */
export const lexicon = defineLexicon({
  categories: {
    core: '常用',
    chat: '聊天',
    'speak-up': '我有話說',
    safety: '安全',
    feelings: '心情',
    health: '健康',
    body: '身體',
    care: '照顧',
    people: '人物',
    actions: '動作',
    'helping-words': '造句幫手',
    'little-words': '小詞',
    describe: '形容',
    food: '飲食',
    home: '家裡',
    clothes: '衣物',
    places: '地點',
    'school-work': '上學上班',
    fun: '休閒',
    nature: '大自然',
    time: '時間',
    'numbers-colours': '數字顏色',
  },
  words: [core, person, doing, things, world],
  patterns,
  joins,
});
