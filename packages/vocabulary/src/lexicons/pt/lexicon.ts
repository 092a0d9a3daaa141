import { defineLexicon } from '../../notation';
import { core } from './core';
import { doing } from './doing';
import { far, joins, patterns } from './grammar';
import { person } from './person';
import { things } from './things';
import { world } from './world';

/** Brazilian Portuguese. Where Portugal says another word, Forms has it. */
export const lexicon = defineLexicon({
  categories: {
    core: 'Básicas',
    chat: 'Conversa',
    'speak-up': 'Minha voz',
    safety: 'Segurança',
    feelings: 'Emoções',
    health: 'Saúde',
    body: 'Corpo',
    care: 'Cuidados',
    people: 'Pessoas',
    actions: 'Ações',
    'helping-words': 'Verbos úteis',
    'little-words': 'Palavrinhas',
    describe: 'Descrever',
    food: 'Comida',
    home: 'Casa',
    clothes: 'Roupas',
    places: 'Lugares',
    'school-work': 'Escola, trabalho',
    fun: 'Diversão',
    nature: 'Natureza',
    time: 'Tempo',
    'numbers-colours': 'Números, cores',
  },
  words: [core, person, doing, things, world],
  patterns,
  far,
  joins,
});
