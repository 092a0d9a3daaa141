import { CORE_ID } from '@vireo/vocabulary';
import {
  coreRank,
  NO_PICTURE,
  resolveTile,
  type CatalogState,
  type Tile,
  type TileRow,
  type Viewpoint,
} from '../../catalog';
import { tidy } from '../../i18n';
import { newId } from '../../storage';
import {
  allTiles,
  endOf,
  findCategory,
  findTile,
  unlessUsual,
  type Boards,
  type Change,
  type Edit,
} from './change';

export interface Place {
  categoryId: string;
  slot: number;
}

/** `spokenText` is empty where the label is spoken. */
export type TileValues = Pick<Tile, 'label' | 'spokenText' | 'pictureId' | 'colour' | 'hidden'>;

const UNEDITED = { label: null, spokenText: null, pictureId: null, colour: null };

/** Like a built-in tile's, the id names its first category: a Safety word stays private if moved. */
export const newTileId = ({ categoryId }: Place): string => `${categoryId}/${newId()}`;

export const tileAt = ({ tiles }: CatalogState, { categoryId, slot }: Place): Tile | undefined =>
  tiles[categoryId]?.find(tile => tile.slot === slot);

const storedPlace = (
  { categoryId, slot }: Place,
  { grid }: Boards
): Pick<TileRow, 'categoryId' | 'position'> => ({
  categoryId,
  position: categoryId === CORE_ID ? coreRank(slot, grid) : slot,
});

export const uneditedTile = (row: TileRow, view: Viewpoint): Tile =>
  resolveTile({ ...row, ...UNEDITED, hidden: null }, view);

export const isEditedWord = ({ wordId, label, spokenText, pictureId, colour }: TileRow): boolean =>
  wordId !== null && (label ?? spokenText ?? pictureId ?? colour) !== null;

/** Showing a word usually just ends its hiding, so that the mature words setting still rules it. */
const withHidden = (row: TileRow, hidden: boolean, view: Viewpoint): TileRow => ({
  ...row,
  hidden: hidden || unlessUsual(false, uneditedTile(row, view).hidden),
});

function withValues(row: TileRow, values: TileValues, view: Viewpoint): TileRow {
  const usual = uneditedTile(row, view);
  const isHidden = resolveTile(row, view).hidden;
  return {
    ...(values.hidden === isHidden ? row : withHidden(row, values.hidden, view)),
    label: unlessUsual(tidy(values.label), usual.label),
    spokenText: tidy(values.spokenText) || null,
    pictureId: unlessUsual(values.pictureId ?? NO_PICTURE, usual.pictureId ?? NO_PICTURE),
    colour: unlessUsual(values.colour, usual.colour),
  };
}

const onTile =
  (id: string, change: (tile: Tile, boards: Boards) => Change): Edit =>
  boards => {
    const tile = findTile(boards, id);
    return tile ? change(tile, boards) : {};
  };

/** Changes the tile with this id, or else makes it at `place`. */
export const saveTile =
  (id: string, place: Place, values: TileValues): Edit =>
  boards => {
    const row = findTile(boards, id)?.row ?? {
      id,
      ...UNEDITED,
      ...storedPlace(place, boards),
      ...(tileAt(boards, place) && { position: endOf(boards.tiles[place.categoryId]) }),
      wordId: null,
      hidden: null,
      opensCategoryId: null,
      actions: null,
    };
    return { tiles: [withValues(row, values, boards)] };
  };

export const resetTile = (id: string): Edit =>
  onTile(id, ({ row }) => ({ tiles: isEditedWord(row) ? [{ ...row, ...UNEDITED }] : [] }));

export const deleteTile = (id: string): Edit => onTile(id, () => ({ deletedTileIds: [id] }));

/** A tile already at `place` takes the moved tile's old one. */
export const moveTile = (id: string, place: Place): Edit =>
  onTile(id, (tile, boards) => {
    const other = tileAt(boards, place);
    if (other === tile || !findCategory(boards, place.categoryId)) return {};
    const swapped = other ? [{ ...other.row, ...storedPlace(tile, boards) }] : [];
    return { tiles: [{ ...tile.row, ...storedPlace(place, boards) }, ...swapped] };
  });

export const toggleTile = (id: string): Edit =>
  onTile(id, ({ row, hidden }, boards) => ({ tiles: [withHidden(row, !hidden, boards)] }));

/** Hides or shows many tiles at once. It never shows a word that the mature words setting hides. */
export const setTilesHidden =
  (ids: readonly string[], hidden: boolean): Edit =>
  boards => ({
    tiles: allTiles(boards)
      .filter(tile => tile.hidden !== hidden && ids.includes(tile.id))
      .map(({ row }) => ({ ...row, hidden: hidden || null })),
  });
