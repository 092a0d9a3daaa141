import { defineLexicon } from '../../notation';
import { core } from './core';
import { doing } from './doing';
import { far, joins, patterns } from './grammar';
import { person } from './person';
import { things } from './things';
import { world } from './world';

/** Dutch as it is spoken in the Netherlands, with jij. */
export const lexicon = defineLexicon({
  categories: {
    core: 'Kern',
    chat: 'Kletsen',
    'speak-up': 'Mijn stem',
    safety: 'Veiligheid',
    feelings: 'Gevoelens',
    health: 'Gezondheid',
    body: 'Lichaam',
    care: 'Verzorging',
    people: 'Mensen',
    actions: 'Doen',
    'helping-words': 'Hulpwoorden',
    'little-words': 'Kleine woorden',
    describe: 'Beschrijven',
    food: 'Eten',
    home: 'Thuis',
    clothes: 'Kleding',
    places: 'Plekken',
    'school-work': 'School, werk',
    fun: 'Vrije tijd',
    nature: 'Natuur',
    time: 'Tijd',
    'numbers-colours': 'Getallen, kleuren',
  },
  words: [core, person, doing, things, world],
  patterns,
  far,
  joins,
});
