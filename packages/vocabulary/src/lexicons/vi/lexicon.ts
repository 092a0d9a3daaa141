import { defineLexicon } from '../../notation';
import { core } from './core';
import { doing } from './doing';
import { joins, patterns } from './grammar';
import { person } from './person';
import { things } from './things';
import { world } from './world';

/** Standard Vietnamese. Forms has southern words, and the pronouns used within a family. */
export const lexicon = defineLexicon({
  categories: {
    core: 'Cơ bản',
    chat: 'Trò chuyện',
    'speak-up': 'Lên tiếng',
    safety: 'An toàn',
    feelings: 'Cảm xúc',
    health: 'Sức khỏe',
    body: 'Cơ thể',
    care: 'Chăm sóc',
    people: 'Mọi người',
    actions: 'Hành động',
    'helping-words': 'Từ hỗ trợ',
    'little-words': 'Từ nối',
    describe: 'Miêu tả',
    food: 'Ăn uống',
    home: 'Trong nhà',
    clothes: 'Quần áo',
    places: 'Nơi chốn',
    'school-work': 'Học, làm',
    fun: 'Vui chơi',
    nature: 'Thiên nhiên',
    time: 'Thời gian',
    'numbers-colours': 'Số, màu',
  },
  words: [core, person, doing, things, world],
  patterns,
  joins,
  selfWords: ['tôi', 'con', 'em', 'cháu', 'mình'],
});
