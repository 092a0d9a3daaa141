import { hash } from 'node:crypto';
import { accountRecordOf } from '../../src/account/record';
import { lastBackupOf } from '../../src/backup/lastBackup';
import { storedPictures } from '../../src/backup/storedPictures';
import { catalogOf } from '../../src/catalog';
import { USER_PICTURE_PREFIX } from '../../src/controls';
import { isEditedWord } from '../../src/editor/edits';
import { emergencyRecordOf } from '../../src/emergency/record';
import { accessOf } from '../../src/hands-free/access';
import type { Host } from '../../src/host';
import { keyboardSettingsOf } from '../../src/keyboard/settings';
import { messageOf } from '../../src/message';
import { notebookOf } from '../../src/notes/notebook';
import { phrasebookOf } from '../../src/phrasebook';
import { readDone, readSchedules } from '../../src/schedule/rows';
import { settingsOf } from '../../src/settings';
import { sql, storageOf } from '../../src/storage';
import { suggestionsOf } from '../../src/suggestions';
import { readScores } from '../../src/usage';
import { placesOf } from './places';

/** The clock stands at this day's noon, so that nothing in a fixture grows old. */
export const DAY = '2027-01-08';
export const clock = { now: () => Date.parse(`${DAY}T12:00Z`), elapsed: () => performance.now() };
export const PIN = '2468';
export const CACHED = 'Niamh likes scones';

/** All that a backup carries, as the app reads it. Built-in wording may improve, and is left out. */
export async function voiceOn(host: Host, builtInTileIds: readonly string[]) {
  const catalog = catalogOf(host).state.getState();
  const tiles = catalog.categories
    .flatMap(({ id }) => catalog.tiles[id])
    .filter(({ row }) => row.wordId === null || row.hidden || isEditedWord(row));
  const readPicture = await storedPictures(host);
  const pictures = await Promise.all(
    tiles
      .filter(({ pictureId }) => pictureId?.startsWith(USER_PICTURE_PREFIX))
      .map(({ pictureId }) => readPicture(pictureId))
  );
  return {
    places: placesOf(host, [...builtInTileIds, ...tiles.map(({ id }) => id)]),
    categories: catalog.categories
      .filter(({ row }) => row.name !== null)
      .map(({ id, name, ownGrid, parentId }) => ({ id, name, ownGrid, parentId })),
    tiles: tiles.map(({ row, sensitive }) => ({ ...row, sensitive })),
    pictures: pictures.map(({ bytes, licence }) => ({ sha1: hash('sha1', bytes), licence })),
    phrases: phrasebookOf(host)
      .state.getState()
      .phrases.map(phrase => phrase.starterId ?? phrase),
    schedules: await readSchedules(host),
    settings: settingsOf(host).state.getState(),
    access: accessOf(host).state.getState(),
    keyboard: keyboardSettingsOf(host).state.getState(),
    emergency: emergencyRecordOf(host).state.getState(),
  };
}

/** What never leaves the device. */
export async function recordsOn(host: Host) {
  const database = await host.openDatabase();
  await notebookOf(host).open();
  return {
    draft: messageOf(host).state.getState().draft,
    account: accountRecordOf(host).state.getState(),
    lastBackup: lastBackupOf(host).state.getState(),
    notes: notebookOf(host).state.getState().notes,
    ticked: await readDone(host, DAY),
    scores: await readScores(host, 0, clock.now()),
    learned: (await suggestionsOf(host).learnedWords()).map(({ word }) => word).sort(),
    usageEvents: await database.query(sql`SELECT * FROM usageEvent`),
    usageDays: await database.query(sql`SELECT * FROM usageDay`),
    otherScopes: ['usage', 'usageErasure', 'naturalVoices'].map(storageOf(host).settingsAtOpen),
  };
}
