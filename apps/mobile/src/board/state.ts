import { CORE_ID } from '@vireo/vocabulary';
import { createStore, type StoreApi } from 'zustand';
import { catalogOf, type Tile } from '../catalog';
import { defineService } from '../host';
import { talkOf } from '../message';
import { settingsOf } from '../settings';

export type Panel = 'categories' | 'forms' | 'find' | 'tools';

interface BoardState {
  categoryId: string;
  page: number;
  /** The last category other than Core, which keeps a tab where not all of them fit. */
  recentId: string;
  /** What stands in place of the tabs and the grid. */
  panel: Panel | null;
  /** The tile that Find is lighting the way to. */
  sought: Tile | null;
}

export interface Board {
  state: StoreApi<BoardState>;
  open(categoryId: string): void;
  turnTo(page: number): void;
  showPanel(panel: Panel | null): void;
  choose(tile: Tile): void;
  seek(tile: Tile): void;
}

export const boardOf = defineService<Board>(host => {
  const catalog = catalogOf(host);
  const talk = talkOf(host);
  const state = createStore<BoardState>(() => ({
    categoryId: CORE_ID,
    page: 0,
    recentId: 'food',
    panel: null,
    sought: null,
  }));
  let wantedId = CORE_ID;

  function open(categoryId: string): void {
    wantedId = categoryId;
    const show = (): void => {
      if (wantedId !== categoryId) return;
      state.setState({
        categoryId,
        page: 0,
        panel: null,
        ...(categoryId !== CORE_ID && { recentId: categoryId }),
      });
    };
    // The old tiles stay until the new ones are read, so the grid never flashes empty.
    if (catalog.state.getState().tiles[categoryId]) show();
    else void catalog.load(categoryId).then(show);
  }

  return {
    state,
    open,
    turnTo: page => state.setState({ page }),
    showPanel: panel => state.setState({ panel }),
    seek: sought => state.setState({ sought, panel: null }),
    choose(tile) {
      if (tile.opensCategoryId !== null) return open(tile.opensCategoryId);
      talk.addTile(tile);
      if (state.getState().sought) state.setState({ sought: null });
      if (settingsOf(host).state.getState().returnToCore) open(CORE_ID);
    },
  };
});
