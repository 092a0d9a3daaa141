import { expect, test } from 'vitest';
import { shown } from '../../catalog';
import { startEditing } from '../test/editing';
import { hidingsOf } from './hiding';
import { editorView } from './view';

test('a whole category is hidden and shown at once, without its adult words or Core’s row', async () => {
  const { boards, apply, tilesOf } = await startEditing();
  const offered = () => hidingsOf(editorView(boards(), 'food', 0));
  const choose = async (wanted: string) => {
    await apply(offered().find(({ id }) => id === wanted).edit);
    return offered().map(({ id }) => id);
  };
  const before = boards().tiles;
  expect(await choose('hidePage')).toEqual(['hideAll', 'showPage']);
  expect(await choose('hideAll')).toEqual(['showPage', 'showAll']);
  expect([shown(tilesOf('food')), tilesOf('core')]).toEqual([[], before.core]);
  expect(await choose('showAll')).toEqual(['hidePage', 'hideAll']);
  expect(boards().tiles).toEqual(before);
});
