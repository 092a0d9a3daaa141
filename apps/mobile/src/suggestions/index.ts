export { BoardSuggestions } from './BoardSuggestions';
export { Chip } from './Chip';
export type { Suggester, Suggestion } from './suggester';
export { suggestionsOf } from './suggestions';
