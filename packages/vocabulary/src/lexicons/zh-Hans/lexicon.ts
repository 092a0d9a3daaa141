import { defineLexicon } from '../../notation';
import { core } from './core';
import { doing } from './doing';
import { joins, patterns } from './grammar';
import { person } from './person';
import { things } from './things';
import { world } from './world';

/** Mandarin as it is spoken in mainland China. Readings are pinyin, with v for ü. */
export const lexicon = defineLexicon({
  categories: {
    core: '常用',
    chat: '聊天',
    'speak-up': '我有话说',
    safety: '安全',
    feelings: '感受',
    health: '健康',
    body: '身体',
    care: '照护',
    people: '人物',
    actions: '动作',
    'helping-words': '句子帮手',
    'little-words': '小词',
    describe: '形容',
    food: '吃喝',
    home: '家里',
    clothes: '衣服',
    places: '地方',
    'school-work': '学习工作',
    fun: '玩乐',
    nature: '自然',
    time: '时间',
    'numbers-colours': '数字颜色',
  },
  words: [core, person, doing, things, world],
  patterns,
  joins,
});
