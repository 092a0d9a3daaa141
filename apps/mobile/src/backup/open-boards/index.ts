export { exportBoards } from './exportBoards';
export { importBoards, importsIn, type ImportedSet, type ImportSummary } from './importBoards';
