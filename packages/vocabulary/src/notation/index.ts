export { defineLexicon } from './lexicon';
