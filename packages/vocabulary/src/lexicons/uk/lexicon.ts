import { defineLexicon } from '../../notation';
import { core } from './core';
import { doing } from './doing';
import { far, joins, patterns } from './grammar';
import { person } from './person';
import { things } from './things';
import { world } from './world';

/** Ukrainian, with the familiar ти. */
export const lexicon = defineLexicon({
  categories: {
    core: 'Головне',
    chat: 'Розмова',
    'speak-up': 'Мій голос',
    safety: 'Безпека',
    feelings: 'Почуття',
    health: 'Здоров’я',
    body: 'Тіло',
    care: 'Догляд',
    people: 'Люди',
    actions: 'Дії',
    'helping-words': 'Зв’язки',
    'little-words': 'Слівця',
    describe: 'Який',
    food: 'Їжа',
    home: 'Дім',
    clothes: 'Одяг',
    places: 'Місця',
    'school-work': 'Школа, робота',
    fun: 'Дозвілля',
    nature: 'Природа',
    time: 'Час',
    'numbers-colours': 'Числа, кольори',
  },
  words: [core, person, doing, things, world],
  patterns,
  far,
  joins,
});
