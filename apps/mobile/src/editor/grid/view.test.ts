import { expect, test } from 'vitest';
import { deleteTile, toggleTile } from '../edits';
import { startEditing } from '../test/editing';
import { editorView, nextGap } from './view';

test.each(['core', 'food'])(
  'a word added to %s takes the next gap, and never a hidden tile’s place',
  async categoryId => {
    const { boards, apply } = await startEditing();
    const viewOf = (page: number) => editorView(boards(), categoryId, page);
    const atEnd = nextGap(viewOf(0));
    expect(viewOf(atEnd.page).cells.find(({ tile }) => !tile).place).toEqual(atEnd.place);

    const [hidden, deleted] = viewOf(1).cells.slice(-2);
    await apply(toggleTile(hidden.tile.id));
    await apply(deleteTile(deleted.tile.id));
    expect(nextGap(viewOf(0))).toEqual({ place: deleted.place, page: 1 });
    expect(nextGap(viewOf(2))).toEqual(atEnd);
  }
);
