import { defineLexicon } from '../../notation';
import { core } from './core';
import { doing } from './doing';
import { far, joins, patterns } from './grammar';
import { person } from './person';
import { things } from './things';
import { world } from './world';

/** Neutral Latin American Spanish. */
export const lexicon = defineLexicon({
  categories: {
    core: 'Básicas',
    chat: 'Charla',
    'speak-up': 'Mi voz',
    safety: 'Seguridad',
    feelings: 'Emociones',
    health: 'Salud',
    body: 'Cuerpo',
    care: 'Cuidados',
    people: 'Personas',
    actions: 'Acciones',
    'helping-words': 'Verbos útiles',
    'little-words': 'Palabritas',
    describe: 'Describir',
    food: 'Comida',
    home: 'Casa',
    clothes: 'Ropa',
    places: 'Lugares',
    'school-work': 'Clase, trabajo',
    fun: 'Diversión',
    nature: 'Naturaleza',
    time: 'Tiempo',
    'numbers-colours': 'Números, colores',
  },
  words: [core, person, doing, things, world],
  patterns,
  far,
  joins,
});
