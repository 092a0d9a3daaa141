export { categories, CORE_ID, words } from './catalogue';
export { corePlan } from './core-plan';
export { calledForm, callsAfter, compose, type Token, type Unit } from './grammar';
export { loadLexicon, type LanguageCode } from './lexicons';
export { english } from './lexicons/en';
export type { BuiltInCategory, CoreSpot, Lexicon, Word, WordClass, WordText } from './types';
