export { Keyboard } from './Keyboard';
export { KeyboardOptions } from './KeyboardOptions';
export { LearnedWords } from './LearnedWords';
