import { defineLexicon } from '../../notation';
import { core } from './core';
import { doing } from './doing';
import { far, joins, patterns } from './grammar';
import { person } from './person';
import { things } from './things';
import { world } from './world';

/** Polish, with the familiar ty. */
export const lexicon = defineLexicon({
  categories: {
    core: 'Podstawowe',
    chat: 'Rozmowa',
    'speak-up': 'Mój głos',
    safety: 'Ochrona',
    feelings: 'Uczucia',
    health: 'Zdrowie',
    body: 'Ciało',
    care: 'Opieka',
    people: 'Ludzie',
    actions: 'Czynności',
    'helping-words': 'Pomocnicze',
    'little-words': 'Małe słowa',
    describe: 'Opis',
    food: 'Jedzenie',
    home: 'Dom',
    clothes: 'Ubrania',
    places: 'Miejsca',
    'school-work': 'Szkoła, praca',
    fun: 'Zabawa',
    nature: 'Przyroda',
    time: 'Czas',
    'numbers-colours': 'Liczby, kolory',
  },
  words: [core, person, doing, things, world],
  patterns,
  far,
  joins,
});
