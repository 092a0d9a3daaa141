export { rulesFor, type LanguageRules } from './languages';
export { openPack, type Pack } from './pack/open';
export { createPredictor } from './predictor';
export { createSensitiveTest } from './privacy/sensitive';
export { upperCase } from './text/fold';
export type {
  Chip,
  ChipKind,
  ChipRow,
  LearnedChanges,
  LearnedRow,
  LearnedWord,
  PredictOptions,
  Predictor,
  Vocabulary,
} from './types';
