import { expect, test } from 'vitest';
import { boardOf } from '../../board/state';
import { boardView, stepToward } from '../../board/view';
import { visibleWords } from '../../catalog';
import { applyEditOf, saveCategory } from '../../editor/edits';
import { messageOf } from '../../message';
import { settingsOf } from '../../settings';
import { board, linkTo, obz } from '../test/boards.mts';
import { startCaregiver } from '../test/caregiver';

async function onImportedBoards() {
  const caregiver = await startCaregiver();
  await caregiver.importBoards(
    obz([
      board('Start', [
        [linkTo('Snacks'), linkTo('wish', { ext_coughdrop_add_vocalization: true })],
      ]),
      board('Snacks', [[linkTo('Nuts'), linkTo('Start')]]),
      board('wish', [[linkTo('Nuts')]]),
      board('Nuts', [['pecan']]),
    ])
  );
  const host = caregiver.host();
  const { state, open, choose, goBack } = boardOf(host);
  open(caregiver.category('Start').id);
  const view = () => boardView(caregiver.catalog(), state.getState().categoryId, 0);
  const tap = (...labels: string[]) =>
    labels.forEach(label => choose(view().cells.find(tile => tile?.label === label)));
  const place = () =>
    caregiver.catalog().categories.find(({ id }) => id === view().categoryId).name;
  return { ...caregiver, host, state, view, tap, place, goBack };
}

test('Back retraces the way that the user came, and only a link that is a word speaks', async () => {
  const { host, state, tap, place, goBack } = await onImportedBoards();
  tap('Snacks', 'Start');
  expect(state.getState().trail).toEqual([]);
  tap('wish', 'Nuts', 'pecan');
  expect(messageOf(host).state.getState().draft.text.trim().toLowerCase()).toBe('wish pecan');
  goBack();
  expect(place()).toBe('wish');
  goBack();
  expect(place()).toBe('Start');
});

test('Return to Core goes to the first board of an imported set', async () => {
  const { host, tap, place } = await onImportedBoards();
  await settingsOf(host).update({ returnToCore: true });
  tap('Snacks', 'Nuts', 'pecan');
  expect(place()).toBe('Start');
});

test('a hidden board leaves a gap, and Find leads round it or drops its words', async () => {
  const { host, catalog, category, tilesOf, view } = await onImportedBoards();
  const hide = (name: string) =>
    applyEditOf(host)(saveCategory(category(name).id, { ...category(name), hidden: true }));
  const step = () => stepToward(tilesOf('Nuts')[0], view(), catalog());
  expect(step()).toEqual({ tileId: tilesOf('Start')[0].id });

  await hide('Snacks');
  expect(view().cells.map(tile => tile?.label)).toEqual([undefined, 'wish']);
  expect(step()).toEqual({ tileId: tilesOf('Start')[1].id });
  await hide('wish');
  expect(visibleWords(catalog()).map(({ label }) => label)).not.toContain('pecan');
});
