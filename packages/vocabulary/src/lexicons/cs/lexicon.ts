import { defineLexicon } from '../../notation';
import { core } from './core';
import { doing } from './doing';
import { far, joins, patterns } from './grammar';
import { person } from './person';
import { things } from './things';
import { world } from './world';

/** Czech, in its standard spoken forms (potřebuju, můžu) and with the familiar ty. */
export const lexicon = defineLexicon({
  categories: {
    core: 'Základní',
    chat: 'Povídání',
    'speak-up': 'Můj hlas',
    safety: 'Bezpečí',
    feelings: 'Pocity',
    health: 'Zdraví',
    body: 'Tělo',
    care: 'Péče',
    people: 'Lidé',
    actions: 'Činnosti',
    'helping-words': 'Pomocná',
    'little-words': 'Slovíčka',
    describe: 'Jaký',
    food: 'Jídlo',
    home: 'Domov',
    clothes: 'Oblečení',
    places: 'Místa',
    'school-work': 'Škola, práce',
    fun: 'Zábava',
    nature: 'Příroda',
    time: 'Čas',
    'numbers-colours': 'Čísla, barvy',
  },
  words: [core, person, doing, things, world],
  patterns,
  far,
  joins,
});
