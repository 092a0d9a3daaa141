import { defineLexicon } from '../../notation';
import { core } from './core';
import { doing } from './doing';
import { far, joins, patterns } from './grammar';
import { person } from './person';
import { things } from './things';
import { world } from './world';

/** German as it is spoken in Germany, with du. */
export const lexicon = defineLexicon({
  categories: {
    core: 'Kern',
    chat: 'Plaudern',
    'speak-up': 'Mitreden',
    safety: 'Sicherheit',
    feelings: 'Gefühle',
    health: 'Gesundheit',
    body: 'Körper',
    care: 'Pflege',
    people: 'Menschen',
    actions: 'Verben',
    'helping-words': 'Hilfsverben',
    'little-words': 'Kleine Wörter',
    describe: 'Wie-Wörter',
    food: 'Essen',
    home: 'Zuhause',
    clothes: 'Kleidung',
    places: 'Orte',
    'school-work': 'Schule, Arbeit',
    fun: 'Freizeit',
    nature: 'Natur',
    time: 'Zeit',
    'numbers-colours': 'Zahlen, Farben',
  },
  words: [core, person, doing, things, world],
  patterns,
  far,
  joins,
});
