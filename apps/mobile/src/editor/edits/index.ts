export { applyEditOf, currentBoards } from './apply';
export * from './categories';
export { allTiles, findCategory, findTile, type Boards, type Edit } from './change';
export { restorables, restore, type Restorable } from './restore';
export * from './tiles';
