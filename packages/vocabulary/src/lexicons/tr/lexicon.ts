import { defineLexicon } from '../../notation';
import { core } from './core';
import { doing } from './doing';
import { far, joins, patterns } from './grammar';
import { person } from './person';
import { things } from './things';
import { world } from './world';

/** Everyday Turkish. A verb alone is a request, and follows the subject once there is one. */
export const lexicon = defineLexicon({
  categories: {
    core: 'Temel',
    chat: 'Sohbet',
    'speak-up': 'Sesim',
    safety: 'Güvenlik',
    feelings: 'Duygular',
    health: 'Sağlık',
    body: 'Vücut',
    care: 'Bakım',
    people: 'Kişiler',
    actions: 'Eylemler',
    'helping-words': 'Yardımcılar',
    'little-words': 'Küçük sözler',
    describe: 'Sıfatlar',
    food: 'Yiyecek',
    home: 'Ev',
    clothes: 'Giysiler',
    places: 'Yerler',
    'school-work': 'Okul, iş',
    fun: 'Eğlence',
    nature: 'Doğa',
    time: 'Zaman',
    'numbers-colours': 'Sayı, renk',
  },
  words: [core, person, doing, things, world],
  patterns,
  far,
  joins,
});
