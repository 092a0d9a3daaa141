import { expect, test } from 'vitest';
import { newDevice } from '../../test/device';
import { phrasebookOf } from '../phrasebook';
import { localeOf, settingsOf } from '../settings';
import { startCaregiver } from './test/caregiver';

async function speaking(code: string) {
  const caregiver = await startCaregiver(newDevice({ languageTags: [code] }));
  await settingsOf(caregiver.host()).update({ firstRunDone: true, speakerGender: 'f' });
  expect(localeOf(caregiver.host()).state.getState().language.code).toBe(code);
  return caregiver;
}

test.each([
  ['en', 'ar'],
  ['pl', 'ja'],
])('a backup made in %s brings its language to a device in %s', async (made, other) => {
  const [from, to] = [await speaking(made), await speaking(other)];
  await to.restore(await from.backUp());
  const words = ({ host, seen }) => [
    localeOf(host()).translator.language,
    phrasebookOf(host()).state.getState().phrases,
    seen(() => true),
  ];
  expect(words(to)).toEqual(words(from));
});

test.each(['es', 'fr', 'he', 'ko', 'ja'])(
  'an export in %s comes back word for word',
  async code => {
    const caregiver = await speaking(code);
    const { summary } = await caregiver.importBoards(await caregiver.exportBoards());
    expect(summary.omissions).toEqual([]);
    expect(caregiver.seen(Boolean)).toEqual(caregiver.seen(importId => !importId));
  }
);
