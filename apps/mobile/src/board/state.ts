import { CORE_ID } from '@vireo/vocabulary';
import { createStore, type StoreApi } from 'zustand';
import { catalogOf, isWord, type Category, type Tile } from '../catalog';
import { defineService } from '../host';
import { talkOf } from '../message';
import { settingsOf } from '../settings';
import { pressKeyOf } from './keys';

export type Panel = 'categories' | 'forms' | 'find' | 'tools';

interface Place {
  categoryId: string;
  page: number;
}

interface BoardState extends Place {
  /** The pages whose tiles led here, starting from a tab. */
  trail: readonly Place[];
  /** The last category other than Core, which keeps a tab where not all of them fit. */
  recentId: string;
  /** What stands in place of the tabs and the grid. */
  panel: Panel | null;
  /** The tile that Find is lighting the way to. */
  soughtId: string | null;
}

export interface Board {
  state: StoreApi<BoardState>;
  open(categoryId: string): void;
  /** Returns to the page whose tile opened this category. */
  goBack(): void;
  returnToCore(): void;
  turnTo(page: number): void;
  showPanel(panel: Panel | null): void;
  choose(tile: Tile): void;
  seek(tile: Tile): void;
}

const NO_TRAIL: readonly Place[] = [];

export const boardOf = defineService<Board>(host => {
  const catalog = catalogOf(host);
  const talk = talkOf(host);
  const state = createStore<BoardState>(() => ({
    categoryId: CORE_ID,
    page: 0,
    trail: NO_TRAIL,
    recentId: 'food',
    panel: null,
    soughtId: null,
  }));
  let wantedId = CORE_ID;

  function goTo({ categoryId, page }: Place, trail: readonly Place[]): void {
    wantedId = categoryId;
    const show = (): void => {
      if (wantedId !== categoryId) return;
      state.setState({
        categoryId,
        page,
        trail,
        panel: null,
        ...(categoryId !== CORE_ID && trail.length === 0 && { recentId: categoryId }),
      });
    };
    // The old tiles stay until the new ones are read, so the grid never flashes empty.
    if (catalog.state.getState().tiles[categoryId]) show();
    else void catalog.load(categoryId).then(show);
  }

  const open = (categoryId: string): void => goTo({ categoryId, page: 0 }, NO_TRAIL);

  const categoryWith = (categoryId: string): Category | undefined =>
    catalog.state.getState().categories.find(({ id }) => id === categoryId);

  function follow(opensId: string): void {
    const { categoryId, page, trail } = state.getState();
    const longer = [...trail, { categoryId, page }];
    // Boards link in circles. Coming round to one again shortens the way back.
    const seenAt = longer.findIndex(place => place.categoryId === opensId);
    goTo({ categoryId: opensId, page: 0 }, seenAt < 0 ? longer : longer.slice(0, seenAt));
  }

  /** An imported set has core words of its own, on its first board. */
  function returnToCore(): void {
    const { categoryId, trail } = state.getState();
    const tab = categoryWith(trail[0]?.categoryId ?? categoryId);
    open(tab?.row.importId ? tab.id : CORE_ID);
  }

  return {
    state,
    open,
    returnToCore,
    goBack() {
      const { trail } = state.getState();
      const last = trail.at(-1);
      if (last) goTo(last, trail.slice(0, -1));
    },
    turnTo: page => state.setState({ page }),
    showPanel: panel => state.setState({ panel }),
    seek: tile => state.setState({ soughtId: tile.id, panel: null }),
    choose(tile) {
      if (tile.row.actions !== null) pressKeyOf(host)(tile);
      if (isWord(tile)) {
        talk.addTile(tile);
        const { soughtId } = state.getState();
        const isOnTheWay = tile.opensCategoryId !== null && tile.id !== soughtId;
        if (soughtId && !isOnTheWay) state.setState({ soughtId: null });
      }
      if (tile.opensCategoryId !== null) follow(tile.opensCategoryId);
      else if (isWord(tile) && settingsOf(host).state.getState().returnToCore) returnToCore();
    },
  };
});
