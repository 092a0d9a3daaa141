import { CORE_ID } from '@vireo/vocabulary';
import { createStore, type StoreApi } from 'zustand';
import type { Tile } from '../catalog';
import { defineService } from '../host';

/** What a tap on the grid does. */
export type Tool = 'edit' | 'move' | 'hide';

interface EditorState {
  categoryId: string;
  page: number;
  tool: Tool;
  /** The tile that has been picked up. It is carried across pages and categories. */
  carried: Tile | null;
}

interface Editor {
  state: StoreApi<EditorState>;
  open(categoryId: string): void;
  turnTo(page: number): void;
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
  return {
    state,
    open: categoryId => state.setState({ categoryId, page: 0 }),
    turnTo: page => state.setState({ page }),
    takeTool: tool => state.setState({ tool, carried: null }),
    carry: carried => state.setState({ carried }),
  };
});
