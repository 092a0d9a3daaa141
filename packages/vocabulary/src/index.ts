export { categories, CORE_ID, words } from './catalogue';
export { corePlan } from './core-plan';
export { english } from './lexicons/en';
export type { BuiltInCategory, CoreSpot, Lexicon, Word, WordClass, WordText } from './types';
