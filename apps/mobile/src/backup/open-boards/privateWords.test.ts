import { expect, test } from 'vitest';
import { newDevice } from '../../../test/device';
import { sensitiveTestOf } from '../../usage';
import { board, linkTo, obz } from '../test/boards.mts';
import { startCaregiver } from '../test/caregiver';

test.each([
  ['Personal safety', 'en', true],
  ['My BODY', 'en', true],
  ['Private parts', 'de', true],
  ['Mein Körper', 'de', true],
  ['Pets', 'en', false],
])("a family's own word on the board %s, in %s, is private: %s", async (name, code, isPrivate) => {
  const caregiver = await startCaregiver(newDevice({ languageTags: [code] }));
  await caregiver.importBoards(
    obz([board(name, [['tuppence', 'me', linkTo('Top page')]]), board('Top page', [['yes']])])
  );
  expect(caregiver.tilesOf(name).map(tile => tile.sensitive)).toEqual([isPrivate, false, false]);
  expect(sensitiveTestOf(caregiver.host())('my tuppence')).toBe(isPrivate);
});
