import { defineLexicon } from '../../notation';
import { core } from './core';
import { doing } from './doing';
import { far, joins, patterns } from './grammar';
import { person } from './person';
import { things } from './things';
import { world } from './world';

/** Standard Italian, with the familiar tu first. */
export const lexicon = defineLexicon({
  categories: {
    core: 'Essenziali',
    chat: 'Chiacchiere',
    'speak-up': 'La mia voce',
    safety: 'Sicurezza',
    feelings: 'Emozioni',
    health: 'Salute',
    body: 'Corpo',
    care: 'Cura',
    people: 'Persone',
    actions: 'Azioni',
    'helping-words': 'Verbi utili',
    'little-words': 'Paroline',
    describe: 'Descrivere',
    food: 'Cibo',
    home: 'Casa',
    clothes: 'Vestiti',
    places: 'Luoghi',
    'school-work': 'Scuola, lavoro',
    fun: 'Svago',
    nature: 'Natura',
    time: 'Tempo',
    'numbers-colours': 'Numeri, colori',
  },
  words: [core, person, doing, things, world],
  patterns,
  far,
  joins,
});
