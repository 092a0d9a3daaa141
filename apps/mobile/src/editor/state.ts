import { CORE_ID } from '@vireo/vocabulary';
import { createStore, type StoreApi } from 'zustand';
import type { Tile } from '../catalog';
import { defineService } from '../host';

/** What a tap on the grid does. */
export type Tool = 'edit' | 'move' | 'hide';

export interface PageOfCategory {
  categoryId: string;
  page: number;
}

interface EditorState extends PageOfCategory {
  tool: Tool;
  /** The tile that has been picked up. It is carried across pages and categories. */
  carried: Tile | null;
}

interface Editor {
  state: StoreApi<EditorState>;
  open(categoryId: string): void;
  turnTo(page: number): void;
  /** Goes to the Board's page, unless the Board has not moved since the last visit. */
  followBoard(boardAt: PageOfCategory): void;
  takeTool(tool: Tool): void;
  carry(tile: Tile | null): void;
}

/** Where the caregiver is in the editor. The Board keeps its own place. */
export const editorOf = defineService<Editor>(() => {
  const state = createStore<EditorState>(() => ({
    categoryId: CORE_ID,
    page: 0,
    tool: 'edit',
    carried: null,
  }));
  let followed: PageOfCategory | undefined;
  return {
    state,
    followBoard({ categoryId, page }) {
      if (followed?.categoryId === categoryId && followed.page === page) return;
      followed = { categoryId, page };
      state.setState(followed);
    },
    open: categoryId => state.setState({ categoryId, page: 0 }),
    turnTo: page => state.setState({ page }),
    takeTool: tool => state.setState({ tool, carried: null }),
    carry: carried => state.setState({ carried }),
  };
});
