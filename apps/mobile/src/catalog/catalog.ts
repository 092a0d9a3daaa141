import { CORE_ID } from '@vireo/vocabulary';
import { createStore, type StoreApi } from 'zustand';
import type { Grid } from '../controls';
import { defineService, lullOf } from '../host';
import { localeOf, settingsOf } from '../settings';
import { sql, storageOf } from '../storage';
import { builtInCategoryRows, builtInTileRows } from './builtIns';
import { resolveCategory, resolveTile, type Category, type Tile, type Viewpoint } from './resolve';
import { categoryRow, tileRow, type CategoryRow, type TileRow } from './rows';
import { seedBuiltIns } from './seed';

export interface CatalogState {
  /** In tab order, hidden ones included. */
  categories: readonly Category[];
  /** The tiles of each category that has been read so far, hidden ones included. */
  tiles: Readonly<Record<string, readonly Tile[]>>;
  /** The grid for which Core's slots were worked out. */
  grid: Grid;
}

export interface Catalog {
  state: StoreApi<CatalogState>;
  /** Adds any new built-in words, then reads the categories and Core. */
  open(): Promise<void>;
  /** Reads a category's tiles, unless they are in memory. */
  load(categoryId: string): Promise<void>;
  /** Reads the rest a category at a time, so that no tap waits behind it. */
  loadAll(): Promise<void>;
  /** After a write: reads the categories again, and the tiles of those named. */
  refresh(categoryIds: readonly string[]): Promise<void>;
}

/** The categories and tiles, as the current language, grid and settings show them. */
export const catalogOf = defineService<Catalog>(host => {
  const storage = storageOf(host);
  const settings = settingsOf(host).state;
  const locale = localeOf(host).state;
  /** Without the database, the built-in board is shown. */
  const isStored = (): boolean => storage.state.getState().usable;

  function viewpoint(): Viewpoint {
    const { gridRows, gridCols, showMatureWords } = settings.getState();
    return {
      lexicon: locale.getState().lexicon,
      grid: { rows: gridRows, cols: gridCols },
      showMatureWords,
    };
  }

  const state = createStore<CatalogState>(() => ({
    categories: [],
    tiles: {},
    grid: viewpoint().grid,
  }));

  function resolveTiles(rows: readonly TileRow[]): Tile[] {
    const view = viewpoint();
    return rows.map(row => resolveTile(row, view)).sort((a, b) => a.slot - b.slot);
  }

  const resolveCategories = (rows: readonly CategoryRow[]): Category[] =>
    rows.map(row => resolveCategory(row, viewpoint()));

  async function readTiles(id: string): Promise<TileRow[]> {
    if (!isStored()) return builtInTileRows(id);
    return storage.read(tileRow, sql`SELECT * FROM tile WHERE categoryId = ${id}`).catch(() => {
      storage.giveUp();
      return builtInTileRows(id);
    });
  }

  function showAfresh(): void {
    state.setState(({ categories, tiles }) => ({
      grid: viewpoint().grid,
      categories: resolveCategories(categories.map(({ row }) => row)),
      tiles: Object.fromEntries(
        Object.entries(tiles).map(([id, list]) => [id, resolveTiles(list.map(({ row }) => row))])
      ),
    }));
  }

  locale.subscribe(showAfresh);
  settings.subscribe((now, before) => {
    const shapesTiles = ['gridRows', 'gridCols', 'showMatureWords'] as const;
    if (shapesTiles.some(name => now[name] !== before[name])) showAfresh();
  });

  async function load(id: string): Promise<void> {
    if (state.getState().tiles[id]) return;
    const rows = await readTiles(id);
    state.setState(({ tiles }) => ({ tiles: { ...tiles, [id]: tiles[id] ?? resolveTiles(rows) } }));
  }

  async function refresh(ids: readonly string[]): Promise<void> {
    const [rows, lists] = await Promise.all([
      isStored()
        ? storage.read(categoryRow, sql`SELECT * FROM category ORDER BY position`)
        : builtInCategoryRows(),
      Promise.all(ids.map(async id => [id, await readTiles(id)] as const)),
    ]);
    const existing = new Set(rows.map(({ id }) => id));
    const entries = [
      ...Object.entries(state.getState().tiles),
      ...lists.map(([id, list]) => [id, resolveTiles(list)] as const),
    ];
    state.setState({
      categories: resolveCategories(rows),
      tiles: Object.fromEntries(entries.filter(([id]) => existing.has(id))),
    });
  }

  return {
    state,
    load,
    refresh,
    async open() {
      const seeded = await seedBuiltIns(host);
      await refresh([CORE_ID]);
      if (seeded || state.getState().categories.length > 0) return;
      storage.giveUp();
      await refresh([CORE_ID]);
    },
    async loadAll() {
      for (const { id } of state.getState().categories) {
        if (!state.getState().tiles[id]) await lullOf(host).wait();
        await load(id);
      }
    },
  };
});
