import { defineLexicon } from '../../notation';
import { core } from './core';
import { doing } from './doing';
import { joins, patterns } from './grammar';
import { person } from './person';
import { things } from './things';
import { world } from './world';

/** Japanese in the plain style. The です tile makes any verb or adjective polite. */
export const lexicon = defineLexicon({
  categories: {
    core: '基本',
    chat: 'あいさつ',
    'speak-up': '伝える',
    safety: '安全',
    feelings: '気持ち',
    health: '健康',
    body: 'からだ',
    care: 'ケア',
    people: '人',
    actions: '動き',
    'helping-words': '文の終わり',
    'little-words': 'つなぐ言葉',
    describe: 'ようす',
    food: '食べ物',
    home: '家',
    clothes: '服',
    places: '場所',
    'school-work': '学校・仕事',
    fun: '遊び',
    nature: '自然',
    time: '時間',
    'numbers-colours': '数・色',
  },
  words: [core, person, doing, things, world],
  patterns,
  joins,
});
