import { defineLexicon } from '../../notation';
import { core } from './core';
import { doing } from './doing';
import { far, joins, patterns } from './grammar';
import { person } from './person';
import { things } from './things';
import { world } from './world';

/** French as spoken in France, with the familiar tu first. */
export const lexicon = defineLexicon({
  categories: {
    core: 'Essentiels',
    chat: 'Discuter',
    'speak-up': 'Ma voix',
    safety: 'Sécurité',
    feelings: 'Émotions',
    health: 'Santé',
    body: 'Corps',
    care: 'Soins',
    people: 'Personnes',
    actions: 'Verbes',
    'helping-words': 'Verbes utiles',
    'little-words': 'Petits mots',
    describe: 'Décrire',
    food: 'Repas',
    home: 'Maison',
    clothes: 'Vêtements',
    places: 'Lieux',
    'school-work': 'École, travail',
    fun: 'Loisirs',
    nature: 'Nature',
    time: 'Temps',
    'numbers-colours': 'Nombres, couleurs',
  },
  words: [core, person, doing, things, world],
  patterns,
  far,
  joins,
});
