import { readFileSync } from 'node:fs';
import { vi } from 'vitest';
import * as z from 'zod/mini';
import { sessionOf } from '../../src/account/session';
import { startCloud, until } from '../../src/account/test/cloud';
import { board, dataUri, linkTo, obz, svg } from '../../src/backup/test/boards.mts';
import { startCaregiver } from '../../src/backup/test/caregiver';
import * as edits from '../../src/editor/edits';
import { word } from '../../src/editor/test/editing';
import { BUILT_IN_MESSAGES, storeRecord } from '../../src/emergency/record';
import { accessOf } from '../../src/hands-free/access';
import type { Host } from '../../src/host';
import { keyboardSettingsOf } from '../../src/keyboard/settings';
import { messageOf, talkOf } from '../../src/message';
import { notebookOf } from '../../src/notes/notebook';
import { phrasebookOf } from '../../src/phrasebook';
import { photosOf } from '../../src/picture-choice';
import { pinOf } from '../../src/pin';
import { doneStatement, scheduleStatements } from '../../src/schedule/rows';
import { settingsOf } from '../../src/settings';
import { defineStoredState, storageOf } from '../../src/storage';
import { recordScore, usageOf } from '../../src/usage';
import { CACHED, clock, DAY, PIN } from './contents';

const jpeg = new Uint8Array(readFileSync(new URL('photo.jpg', import.meta.url)));
const license = { type: 'CC BY', author_name: 'Ana' };
const PICNIC = obz([
  board(
    'Picnic',
    [
      [{ label: 'rug', image_id: 1, background_color: 'rgb(200, 90, 40)' }, null],
      [{ label: 's', action: '+s' }, linkTo('Basket')],
    ],
    { license, images: [{ id: 1, data: dataUri(svg('rug')), license }] }
  ),
  board('Basket', [['scone', { label: 'jam', vocalization: 'Jam, please' }]]),
]);

async function editBoards(host: Host, pictureId: string) {
  const own = { categoryId: 'own', slot: 2 };
  for (const edit of [
    edits.saveCategory('own', { name: 'Café ☕', pictureId, colour: 'pink', hidden: false }),
    edits.saveTile('own/niamh', own, word('Niamh', { spokenText: 'Neev', pictureId })),
    edits.saveTile('safety/own', { categoryId: 'safety', slot: 0 }, word('tuppence')),
    edits.saveTile('food/apple', own, word('Bramley', { colour: 'green' })),
    edits.toggleTile('food/bread'),
    edits.moveTile('food/milk', { categoryId: 'own', slot: 5 }),
    edits.moveTile('core/more', { categoryId: 'core', slot: 0 }),
    edits.deleteTile('food/banana'),
    edits.deleteCategory('nature', null),
  ])
    await edits.applyEditOf(host)(edit);
}

async function setUp(host: Host, pictureId: string) {
  await settingsOf(host).update({ firstRunDone: true, gridRows: 5, gridCols: 7, theme: 'dark' });
  await accessOf(host).update({ inputMode: 'switch', scanSpeedMs: 2000 });
  await keyboardSettingsOf(host).update({ chipCount: 4 });
  await pinOf(host).set(await pinOf(host).prepare(PIN));
  await phrasebookOf(host).add({ text: 'Tea for two', folder: 'Café', pictureId, onWatch: true });
  await phrasebookOf(host).remove(['starter:hello']);
  const messages = [...BUILT_IN_MESSAGES, null, { id: 'own', text: 'Ring Niamh', pictureId }];
  await storeRecord(host, { messages, medicalNotes: 'Asthma', phone: '555 0100' });
  const steps = [{ id: 'bus', label: 'Bus', time: '08:15', pictureId }];
  await storageOf(host).write([
    ...scheduleStatements({ id: 'school', name: 'School', date: null, repeatDays: [1, 5], steps }),
    doneStatement('bus', DAY, true),
  ]);
  await notebookOf(host).save('note', 'Asked for tea unprompted.');
  await usageOf(host).erase();
  await recordScore(host, { game: 'match', startedAt: clock.now(), correct: 4, total: 5 });
  // In the app a screen stores this list.
  const { value: voices } = await sessionOf(host).call(api => api.voices.list());
  await defineStoredState('naturalVoices', z.any())(host).update({ voices });
}

/** A device on which a family has used every feature, and its backup. */
export async function livedIn() {
  const cloud = await startCloud();
  const pick = async () => ({ outcome: 'picked', jpeg });
  const app = await cloud.device('subscribed@example.com', { clock, photos: { pick } });
  const device = { ...app, launch: async changes => (await app.launch(changes)).host };
  const caregiver = await startCaregiver(device);
  const host = caregiver.host();

  const { id: pictureId } = await photosOf(host).add('camera');
  await setUp(host, pictureId);
  await editBoards(host, pictureId);

  messageOf(host).edit(() => ({ text: CACHED, caret: CACHED.length, marks: [] }));
  talkOf(host).speakOrStop();
  await until(() => app.heard.length > 0 && caregiver.rows('speechCache').length > 0);
  await cloud.wait(1);
  await settingsOf(host).update({ speakOnTap: false });
  talkOf(host).addTile(edits.findTile(edits.currentBoards(host), 'own/niamh'));
  await cloud.wait(1);
  await usageOf(host).settle();

  // Long jobs rest on timers.
  vi.useRealTimers();
  await caregiver.importBoards(PICNIC);
  return { device, backup: await caregiver.backUp() };
}
