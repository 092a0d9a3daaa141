import { defineLexicon } from '../../notation';
import { core } from './core';
import { doing } from './doing';
import { far, joins, patterns } from './grammar';
import { person } from './person';
import { things } from './things';
import { world } from './world';

/** Russian, with the familiar ты and with ё written out for the voice. */
export const lexicon = defineLexicon({
  categories: {
    core: 'Главное',
    chat: 'Общение',
    'speak-up': 'Мой голос',
    safety: 'Защита',
    feelings: 'Чувства',
    health: 'Здоровье',
    body: 'Тело',
    care: 'Уход',
    people: 'Люди',
    actions: 'Действия',
    'helping-words': 'Связки',
    'little-words': 'Словечки',
    describe: 'Какой',
    food: 'Еда',
    home: 'Дом',
    clothes: 'Одежда',
    places: 'Места',
    'school-work': 'Учёба, работа',
    fun: 'Досуг',
    nature: 'Природа',
    time: 'Время',
    'numbers-colours': 'Числа, цвета',
  },
  words: [core, person, doing, things, world],
  patterns,
  far,
  joins,
});
