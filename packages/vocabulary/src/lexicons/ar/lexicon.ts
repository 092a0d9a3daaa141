import { defineLexicon } from '../../notation';
import { core } from './core';
import { doing } from './doing';
import { far, joins, patterns } from './grammar';
import { person } from './person';
import { things } from './things';
import { world } from './world';

/** Simple Modern Standard Arabic. Vowel marks stand where a voice would otherwise misread. */
export const lexicon = defineLexicon({
  categories: {
    core: 'أساسية',
    chat: 'دردشة',
    'speak-up': 'صوتي',
    safety: 'الأمان',
    feelings: 'مشاعر',
    health: 'الصحة',
    body: 'الجسم',
    care: 'العناية',
    people: 'أشخاص',
    actions: 'أفعال',
    'helping-words': 'كلمات مساعدة',
    'little-words': 'كلمات صغيرة',
    describe: 'صفات',
    food: 'طعام',
    home: 'البيت',
    clothes: 'ملابس',
    places: 'أماكن',
    'school-work': 'دراسة وعمل',
    fun: 'مرح',
    nature: 'الطبيعة',
    time: 'الوقت',
    'numbers-colours': 'أرقام وألوان',
  },
  words: [core, person, doing, things, world],
  patterns,
  far,
  joins,
});
