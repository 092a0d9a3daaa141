export { capitalOf, isShifted, type Shift } from './capitals';
export { eraseCharacter, stepCaret } from './characters';
export { insertChip } from './chips';
export { difference } from './difference';
export { typeKey, type Typed } from './keys';
export { readingIn, settledIn, spellingsOf, toneOfSpace } from './reading';
export { writingOf, type Writing } from './writing';
