import { defineLexicon } from '../../notation';
import { core } from './core';
import { doing } from './doing';
import { far, joins, patterns } from './grammar';
import { person } from './person';
import { things } from './things';
import { world } from './world';

/** Danish as it is spoken in Denmark. */
export const lexicon = defineLexicon({
  categories: {
    core: 'Kerneord',
    chat: 'Snak',
    'speak-up': 'Sig fra',
    safety: 'Tryghed',
    feelings: 'Følelser',
    health: 'Helbred',
    body: 'Krop',
    care: 'Pleje',
    people: 'Personer',
    actions: 'Gøre',
    'helping-words': 'Hjælpeord',
    'little-words': 'Småord',
    describe: 'Beskrive',
    food: 'Mad',
    home: 'Hjemme',
    clothes: 'Tøj',
    places: 'Steder',
    'school-work': 'Skole, job',
    fun: 'Fritid',
    nature: 'Natur',
    time: 'Tid',
    'numbers-colours': 'Tal, farver',
  },
  words: [core, person, doing, things, world],
  patterns,
  far,
  joins,
});
