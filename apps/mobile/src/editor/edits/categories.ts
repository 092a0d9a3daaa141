import { CORE_ID } from '@vireo/vocabulary';
import {
  builtInCategoryRows,
  NO_PICTURE,
  resolveCategory,
  type Category,
  type CategoryRow,
  type Viewpoint,
} from '../../catalog';
import { tidy } from '../../i18n';
import { allTiles, endOf, findCategory, unlessUsual, type Edit } from './change';

export type CategoryValues = Pick<Category, 'name' | 'pictureId' | 'colour' | 'hidden'>;

const UNEDITED = { name: null, pictureId: null, colour: null };

export const uneditedCategory = (row: CategoryRow, view: Viewpoint): Category =>
  resolveCategory({ ...row, ...UNEDITED }, view);

export const isEditedCategory = ({ builtIn, name, pictureId, colour }: CategoryRow): boolean =>
  builtIn && (name ?? pictureId ?? colour) !== null;

/** Changes the category with this id, or else makes it after the others. */
export const saveCategory =
  (id: string, values: CategoryValues): Edit =>
  boards => {
    const row = findCategory(boards, id)?.row ?? {
      id,
      ...UNEDITED,
      // A deleted built-in category's place is kept for its return.
      position: Math.max(endOf(boards.categories), builtInCategoryRows().length),
      builtIn: false,
      hidden: false,
      gridRows: null,
      gridCols: null,
      importId: null,
      parentId: null,
    };
    const usual = uneditedCategory(row, boards);
    const saved = {
      ...row,
      name: unlessUsual(tidy(values.name), usual.name),
      pictureId: unlessUsual(values.pictureId ?? NO_PICTURE, usual.pictureId ?? NO_PICTURE),
      colour: unlessUsual(values.colour, usual.colour),
      hidden: values.hidden && id !== CORE_ID,
    };
    return { categories: [saved] };
  };

export const resetCategory =
  (id: string): Edit =>
  boards => {
    const row = findCategory(boards, id)?.row;
    return row?.builtIn ? { categories: [{ ...row, ...UNEDITED }] } : {};
  };

/** The tabs that can be put in order. Core stays first. */
export const movableTabs = (categories: readonly Category[]): Category[] =>
  categories.filter(({ id, parentId }) => parentId === null && id !== CORE_ID);

/** Moves a tab by some places. Each tab that it passes moves one place the other way. */
export const moveCategory =
  (id: string, steps: number): Edit =>
  boards => {
    const tabs = movableTabs(boards.categories).map(({ row }) => row);
    const from = tabs.findIndex(row => row.id === id);
    if (from < 0 || !tabs[from + steps]) return {};
    const reordered = [...tabs];
    reordered.splice(from + steps, 0, ...reordered.splice(from, 1));
    return {
      categories: tabs.flatMap(({ position }, index) => {
        const row = reordered[index];
        return row && row.position !== position ? { ...row, position } : [];
      }),
    };
  };

export const toggleCategory =
  (id: string): Edit =>
  boards => {
    const row = findCategory(boards, id)?.row;
    return row && id !== CORE_ID ? { categories: [{ ...row, hidden: !row.hidden }] } : {};
  };

/** Deletes a category and the tiles that open it. Its tiles go to the end of `heirId`, or with it. */
export const deleteCategory =
  (id: string, heirId: string | null): Edit =>
  boards => {
    const heir = findCategory(boards, heirId);
    if (id === CORE_ID || id === heirId || (heirId !== null && !heir)) return {};

    const affected = allTiles(boards).filter(
      tile => tile.categoryId === id || tile.opensCategoryId === id
    );
    const end = endOf(heir && boards.tiles[heir.id]);
    const moved = heir
      ? affected
          // In the heir, a tile that opens the heir would lead nowhere.
          .filter(({ opensCategoryId }) => opensCategoryId !== id && opensCategoryId !== heir.id)
          .map(({ row }, index) => ({ ...row, categoryId: heir.id, position: end + index }))
      : [];
    const kept = new Set(moved.map(row => row.id));
    return {
      tiles: moved,
      deletedTileIds: affected.map(tile => tile.id).filter(tileId => !kept.has(tileId)),
      deletedCategoryIds: [id],
    };
  };
