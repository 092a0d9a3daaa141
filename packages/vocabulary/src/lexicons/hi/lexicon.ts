import { defineLexicon } from '../../notation';
import { core } from './core';
import { doing } from './doing';
import { far, joins, patterns } from './grammar';
import { person } from './person';
import { things } from './things';
import { world } from './world';

/** Everyday spoken Hindi, with the English loans that families use. */
export const lexicon = defineLexicon({
  categories: {
    core: 'मुख्य',
    chat: 'बातचीत',
    'speak-up': 'मेरी बात',
    safety: 'सुरक्षा',
    feelings: 'भावनाएँ',
    health: 'सेहत',
    body: 'शरीर',
    care: 'देखभाल',
    people: 'लोग',
    actions: 'क्रियाएँ',
    'helping-words': 'सहायक शब्द',
    'little-words': 'छोटे शब्द',
    describe: 'कैसा है',
    food: 'खाना',
    home: 'घर',
    clothes: 'कपड़े',
    places: 'जगहें',
    'school-work': 'स्कूल, काम',
    fun: 'मस्ती',
    nature: 'प्रकृति',
    time: 'समय',
    'numbers-colours': 'गिनती, रंग',
  },
  words: [core, person, doing, things, world],
  patterns,
  far,
  joins,
});
