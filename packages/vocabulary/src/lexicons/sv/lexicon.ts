import { defineLexicon } from '../../notation';
import { core } from './core';
import { doing } from './doing';
import { far, joins, patterns } from './grammar';
import { person } from './person';
import { things } from './things';
import { world } from './world';

/** Swedish as it is spoken in Sweden. */
export const lexicon = defineLexicon({
  categories: {
    core: 'Basord',
    chat: 'Småprat',
    'speak-up': 'Säga ifrån',
    safety: 'Trygghet',
    feelings: 'Känslor',
    health: 'Hälsa',
    body: 'Kroppen',
    care: 'Omsorg',
    people: 'Personer',
    actions: 'Göra',
    'helping-words': 'Hjälpord',
    'little-words': 'Småord',
    describe: 'Beskriva',
    food: 'Mat',
    home: 'Hemma',
    clothes: 'Kläder',
    places: 'Platser',
    'school-work': 'Skola, jobb',
    fun: 'Fritid',
    nature: 'Natur',
    time: 'Tid',
    'numbers-colours': 'Tal, färger',
  },
  words: [core, person, doing, things, world],
  patterns,
  far,
  joins,
});
