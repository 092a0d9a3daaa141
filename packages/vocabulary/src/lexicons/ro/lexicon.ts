import { defineLexicon } from '../../notation';
import { core } from './core';
import { doing } from './doing';
import { far, joins, patterns } from './grammar';
import { person } from './person';
import { things } from './things';
import { world } from './world';

/** Standard Romanian, with the familiar tu first. Verbs are shown in the first person. */
export const lexicon = defineLexicon({
  categories: {
    core: 'De bază',
    chat: 'Conversație',
    'speak-up': 'Vocea mea',
    safety: 'Siguranță',
    feelings: 'Emoții',
    health: 'Sănătate',
    body: 'Corp',
    care: 'Îngrijire',
    people: 'Oameni',
    actions: 'Acțiuni',
    'helping-words': 'Verbe utile',
    'little-words': 'Cuvinte mici',
    describe: 'Descriere',
    food: 'Mâncare',
    home: 'Acasă',
    clothes: 'Haine',
    places: 'Locuri',
    'school-work': 'Școală, muncă',
    fun: 'Distracție',
    nature: 'Natură',
    time: 'Timp',
    'numbers-colours': 'Numere, culori',
  },
  words: [core, person, doing, things, world],
  patterns,
  far,
  joins,
});
