export { BoardSuggestions } from './BoardSuggestions';
export { Chip } from './Chip';
export type { Suggestion } from './suggester';
export { suggestionsOf } from './suggestions';
