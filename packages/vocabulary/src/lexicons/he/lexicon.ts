import { defineLexicon } from '../../notation';
import { core } from './core';
import { doing } from './doing';
import { far, joins, patterns } from './grammar';
import { person } from './person';
import { things } from './things';
import { world } from './world';

/** Everyday Israeli Hebrew. Points stand only where a voice would otherwise misread. */
export const lexicon = defineLexicon({
  categories: {
    core: 'ליבה',
    chat: 'שיחה',
    'speak-up': 'הקול שלי',
    safety: 'מוגנות',
    feelings: 'רגשות',
    health: 'בריאות',
    body: 'גוף',
    care: 'טיפול',
    people: 'אנשים',
    actions: 'פעולות',
    'helping-words': 'מילות עזר',
    'little-words': 'מילים קטנות',
    describe: 'תיאורים',
    food: 'אוכל',
    home: 'בית',
    clothes: 'בגדים',
    places: 'מקומות',
    'school-work': 'לימודים, עבודה',
    fun: 'כיף',
    nature: 'טבע',
    time: 'זמן',
    'numbers-colours': 'מספרים, צבעים',
  },
  words: [core, person, doing, things, world],
  patterns,
  far,
  joins,
});
