import { unzipSync, zipSync } from 'fflate';
import { mkdirSync, readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { describe, expect, onTestFinished, test, vi } from 'vitest';
import { labelOf } from '../../../../dev/backend/test/labelledVoice';
import { version } from '../../../../package.json';
import { until, WREN } from '../../src/account/test/cloud';
import { startCaregiver } from '../../src/backup/test/caregiver';
import { definedScopes } from '../../src/backup/test/definedScopes';
import { pinOf } from '../../src/pin';
import { speechOf } from '../../src/speech';
import { library, newDevice } from '../device';
import { fakeHost } from '../fakeHost';
import { CACHED, clock, PIN, recordsOn, voiceOn } from './contents';
import { livedIn } from './livedIn';
import { builtInIds, placesOnEveryGrid } from './places';

const DATABASE = 'vireo.sqlite';

const at = (path: string) => new URL(path, import.meta.url);
const releases = readdirSync(at('.')).filter(name => /^\d/.test(name));

const packDevice = ({ sqlite, files }) =>
  zipSync({
    [DATABASE]: library.capi.sqlite3_js_db_export(sqlite),
    ...Object.fromEntries(files.stored),
  });

function unpackDevice(zip: Uint8Array) {
  const { capi, wasm } = library;
  const { [DATABASE]: bytes, ...files } = unzipSync(zip);
  const device = newDevice({ clock });
  const flags = capi.SQLITE_DESERIALIZE_FREEONCLOSE | capi.SQLITE_DESERIALIZE_RESIZEABLE;
  const copy = wasm.allocFromTypedArray(bytes);
  capi.sqlite3_deserialize(device.sqlite, 'main', copy, bytes.length, bytes.length, flags);
  for (const [path, file] of Object.entries(files)) device.files.stored.set(path, file);
  return device;
}

const schemaOf = ({ sqlite }) =>
  sqlite
    .selectValues('SELECT sql FROM sqlite_schema WHERE sql IS NOT NULL ORDER BY name')
    .map(text => text.replace(/\s+/g, ' '));

test('this release has its fixtures', () => expect(releases).toContain(version));

describe.each(releases)('what release %s made', release => {
  const read = (name: string) => new Uint8Array(readFileSync(at(`${release}/${name}`)));
  const parse = (name: string) => JSON.parse(readFileSync(at(`${release}/${name}`), 'utf8'));
  const { ids, places } = parse('built-in.json');
  const { voice, records } = parse('expected.json');
  const tileIds = ids.tiles.split(' ');

  test('its database opens whole, with the schema of a new one', async () => {
    const [device, fresh] = [unpackDevice(read('device.zip')), newDevice()];
    const heard = [];
    const play = async clip => void heard.push(labelOf(clip));
    device.voices.speak = async () => void heard.push('the device voice');
    const host = await device.launch({
      audio: { play, stop() {} },
      tokenStore: { ...fakeHost().tokenStore, read: async () => 'token' },
    });
    await fresh.launch();
    expect(schemaOf(device)).toEqual(schemaOf(fresh));
    expect(await voiceOn(host, tileIds)).toMatchObject(voice);
    expect(await recordsOn(host)).toMatchObject(records);
    expect(pinOf(host).tryPin(PIN)).toBe(true);
    // The clip must not race the deadline at which the device voice takes over.
    vi.useFakeTimers({ toFake: ['setTimeout', 'clearTimeout'] });
    onTestFinished(() => void vi.useRealTimers());
    speechOf(host).say(CACHED, 'message');
    await until(() => heard.length > 0);
    expect(heard).toEqual([`${WREN}: ${CACHED}`]);
  });

  test('its backup restores whole', async () => {
    const caregiver = await startCaregiver();
    await caregiver.restore(read('backup.vireo'));
    expect(await voiceOn(caregiver.host(), tileIds)).toMatchObject({
      ...voice,
      settings: { ...voice.settings, naturalVoice: false },
    });
  });

  test('every built-in id remains', async () => {
    const today = builtInIds(await newDevice().launch());
    for (const kind of Object.keys(ids))
      expect(
        ids[kind].split(' ').filter(id => !today[kind].includes(id)),
        kind
      ).toEqual([]);
  });

  test('no built-in word has moved, on any grid', async () => {
    expect(await placesOnEveryGrid(await newDevice().launch(), tileIds)).toMatchObject(places);
  });
});

test('the device that a release records has a row in every table and scope', async () => {
  const { device, backup } = await livedIn();
  const values = (query: string) => device.sqlite.selectValues(query);
  for (const table of values("SELECT name FROM sqlite_schema WHERE type = 'table'"))
    expect(values(`SELECT 1 FROM ${table} LIMIT 1`), table).toEqual([1]);
  expect(new Set(values('SELECT scope FROM setting'))).toEqual(new Set(definedScopes()));

  if (!process.env.RECORD_RELEASE) return;
  const zip = packDevice(device);
  const host = await device.launch({ serverUrl: undefined });
  const fresh = await newDevice().launch();
  const ids = builtInIds(fresh);
  const files = {
    'device.zip': zip,
    'backup.vireo': backup,
    'expected.json': JSON.stringify({
      voice: await voiceOn(host, ids.tiles),
      records: await recordsOn(host),
    }),
    'built-in.json': JSON.stringify({
      ids: Object.fromEntries(Object.entries(ids).map(([kind, list]) => [kind, list.join(' ')])),
      places: await placesOnEveryGrid(fresh, ids.tiles),
    }),
  };
  mkdirSync(at(version));
  for (const [name, file] of Object.entries(files)) writeFileSync(at(`${version}/${name}`), file);
});
