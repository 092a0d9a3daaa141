export { builtInCategoryRows, builtInTileRows } from './builtIns';
export { catalogOf, type CatalogState } from './catalog';
export { coreRank } from './coreSlots';
export { cellsOf, pageCountOf, pageOf, pagingOf, type Paging } from './pages';
export {
  colourOfWord,
  pictureOfWord,
  resolveCategory,
  resolveTile,
  type Category,
  type Tile,
  type Viewpoint,
} from './resolve';
export {
  MAX_LABEL_LENGTH,
  MAX_SPOKEN_LENGTH,
  NO_PICTURE,
  type CategoryRow,
  type TileRow,
} from './rows';
export {
  isWord,
  shown,
  shownTiles,
  tabCategories,
  tabSlots,
  visibleWords,
  waysIn,
} from './visible';
export { fromCatalog } from './derived';
