export { lastDays, type LocalDay } from './days';
export { gameNames, readScores, recordScore, type GameName, type Score } from './scores';
export { sensitiveTestOf } from './sensitive';
export { usageOf } from './usage';
