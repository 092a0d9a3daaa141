import fc from 'fast-check';
import { describe, expect, it, vi } from 'vitest';
import { newDevice } from '../../test/device';
import { sessionOf } from '../account/session';
import { startCloud, until } from '../account/test/cloud';
import { emergencyMessagesOf } from '../emergency';
import { CACHE_BYTES, speechCacheOf } from './cache';
import { clipsOf } from './natural/clips';
import { preparationOf } from './natural/preparation';
import type { Clip } from './wav';

const EMAIL = 'subscribed@example.com';
const OFFLINE = { network: { isOnline: () => false } };

async function start() {
  const cloud = await startCloud();
  const app = await cloud.device(EMAIL);
  return { cloud, app, rows: () => app.sqlite.selectObjects('SELECT * FROM speechCache') };
}

it('keeps to 500 MB, dropping the least recently used and never a pinned clip', async () => {
  const step = fc.record({
    action: fc.constantFrom('put', 'put', 'put', 'use', 'pin', 'restart'),
    key: fc.constantFrom(...'abcdefgh'),
    size: fc.integer({ min: 1, max: 4 }).map(eighths => (eighths * CACHE_BYTES) / 8),
    deviceTime: fc.nat(),
  });
  await fc.assert(
    fc.asyncProperty(fc.array(step, { minLength: 20, maxLength: 40 }), async steps => {
      let now = 0;
      const device = newDevice({ clock: { now: () => now, elapsed: () => 0 } });
      let cache = speechCacheOf(await device.open());
      let model: { key: string; size: number; pinned?: boolean }[] = [];
      const total = (clips: typeof model) => clips.reduce((sum, clip) => sum + clip.size, 0);

      for (const { action, key, size, deviceTime } of steps) {
        now = deviceTime;
        const known = model.find(clip => clip.key === key);
        if (action === 'restart') cache = speechCacheOf(await device.open());
        else if (known && action === 'pin') {
          await cache.pin([key]);
          known.pinned = true;
        } else if (known) {
          if (action === 'put') await cache.put(key, { length: known.size } as Clip, 1);
          await cache.touch(key);
          model = [...model.filter(clip => clip !== known), known];
        } else {
          await cache.put(key, { length: size } as Clip, 1);
          if (total(model.filter(clip => clip.pinned)) + size <= CACHE_BYTES)
            model.push({ key, size });
          while (total(model) > CACHE_BYTES)
            model.splice(
              model.findIndex(clip => !clip.pinned),
              1
            );
        }
        expect([...device.files.stored.keys()].sort()).toEqual(
          model.map(clip => `speech/${clip.key}.wav`).sort()
        );
      }
    }),
    { seed: 6, numRuns: 15 }
  );
});

it('plays after expiry, after signing out and after a restart offline', async () => {
  const { cloud, app } = await start();
  await app.say('hello');
  await app.stored(1);
  await cloud.dev('account', { email: EMAIL, plan: 'expired' });
  await app.refresh();
  await app.say('hello');
  await app.say('something new');
  await sessionOf(app.host).signOut();
  await (await app.launch(OFFLINE)).say('hello');
  expect(app.heard).toEqual([
    'natural: hello',
    'natural: hello',
    'device: something new',
    'natural: hello',
  ]);
  expect(await cloud.count()).toBe(1);
});

it('keeps each voice apart, and the words out of its rows and file names', async () => {
  const { app, rows } = await start();
  await app.say('toilet');
  await app.set({ naturalVoiceIds: { en: 'en-lark-medium' } });
  await app.say('toilet');
  expect(app.heard).toEqual(['natural: toilet', 'en-lark-medium: toilet']);
  await app.stored(2);
  expect(JSON.stringify(rows())).not.toContain('toilet');
  await clipsOf(app.host).clear();
  expect([rows(), app.files.stored.size]).toEqual([[], 0]);
});

it.each([
  ['missing', () => undefined],
  ['cut short', (clip: Clip) => clip.slice(0, 100)],
  ['overwritten', (clip: Clip) => new Uint8Array(clip.length)],
])('treats a file that is %s as a miss, and mends it', async (_, damage) => {
  const { cloud, app } = await start();
  await app.say('hello');
  await app.stored(1);
  for (const [path, clip] of app.files.stored) app.files.stored.set(path, damage(clip));
  await app.say('hello');
  await app.stored(1);
  await (await app.launch(OFFLINE)).say('hello');
  expect(app.heard).toEqual(Array(3).fill('natural: hello'));
  expect(await cloud.count()).toBe(2);
});

it('speaks and pays once on a full disk', async () => {
  const { cloud, app, rows } = await start();
  const write = vi.spyOn(app.files, 'write').mockRejectedValue(new Error('No space left'));
  await app.say('hello');
  await until(() => write.mock.calls.length > 0);
  await app.say('hello');
  expect(app.heard).toEqual(['natural: hello', 'natural: hello']);
  expect([await cloud.count(), rows()]).toEqual([1, []]);
});

describe('an emergency phrase', () => {
  const pinned = (rows: Record<string, unknown>[]) =>
    rows.flatMap(row => (row.pinned ? [row.chars] : []));

  it('is pinned from its first row, though it was said on the Board, in any voice', async () => {
    const { app, rows } = await start();
    await app.say('I need help');
    await app.set({ naturalVoiceIds: { en: 'en-lark-medium' } });
    for (const text of ['I am in pain', 'hello']) await app.say(text);
    await app.stored(3);
    expect(pinned(rows())).toEqual([11, 12]);
  });

  it('is pinned when a caregiver adds one that is cached already', async () => {
    const { app, rows } = await start();
    for (const text of ['My inhaler', 'hello']) await app.say(text);
    await app.stored(2);
    await emergencyMessagesOf(app.host).put({ id: 'own', text: 'My inhaler', pictureId: null });
    await app.say('more');
    await app.stored(3);
    expect(pinned(rows())).toEqual([10]);
  });
});

it('keeps no recording of a message with a Safety or private word, and repeats it free', async () => {
  const { cloud, app, rows } = await start();
  const story = `${'It was at the club on Monday. '.repeat(6)}Someone hurt me.`;
  for (const text of ['vulva', story, story, 'vulva', 'hi']) await app.say(text);
  await until(() => rows().some(row => row.chars === 2));
  expect(app.heard.filter(line => !line.startsWith('natural'))).toEqual([]);
  expect([rows().length, await cloud.count()]).toEqual([1, 4]);
});

describe('"Don\'t remember"', () => {
  it('leaves no recording and no time of use, and forgets when it ends', async () => {
    const { cloud, app, rows } = await start();
    await app.say('hello');
    await app.stored(1);
    const before = rows();
    await app.set({ remember: false });
    for (const text of ['hello', 'a surprise', 'a surprise']) await app.say(text);
    expect(app.heard.slice(1)).toEqual([
      'natural: hello',
      'natural: a surprise',
      'natural: a surprise',
    ]);
    expect([rows(), app.files.stored.size, await cloud.count()]).toEqual([before, 1, 2]);
    await app.set({ remember: true });
    await app.say('a surprise', 'emergency');
    expect(app.heard.at(-1)).toBe('device: a surprise');
  });

  it('covers audio that arrives after it has ended', async () => {
    const { cloud, app, rows } = await start();
    const release = cloud.hold('a surprise');
    await app.set({ remember: false });
    app.speech.say('a surprise', 'message');
    await app.set({ remember: true });
    release();
    await app.quiet();
    await app.say('hi');
    await until(() => rows().some(row => row.chars === 2));
    expect([app.heard[0], rows().length]).toEqual(['natural: a surprise', 1]);
  });
});

describe('preparing', () => {
  const texts = { emergency: ['I need help', 'I am in pain'], core: ['more', 'stop', 'more'] };

  it('costs what it said it would, and pins the emergency phrases', async () => {
    const { app, rows } = await start();
    const preparation = preparationOf(app.host);
    await app.say('I need help');
    await app.stored(1);
    expect(preparation.costOf(texts)).toBe(20);
    expect(await preparation.run({ ...texts, core: ['?', ...texts.core] })).toBe(true);
    expect([app.meter()?.charsUsed, preparation.costOf(texts)]).toEqual([11 + 20, 0]);
    expect(rows().flatMap(row => (row.pinned ? [row.chars] : []))).toEqual([11, 12]);
    await (await app.launch(OFFLINE)).say('I am in pain', 'emergency');
    expect(app.heard.at(-1)).toBe('natural: I am in pain');
  });

  it('spends the last of the allowance on emergencies, then stops and says why', async () => {
    const { cloud, app, rows } = await start();
    await cloud.dev('account', { email: EMAIL, charsUsed: 49_985 });
    expect(await preparationOf(app.host).run(texts)).toBe(false);
    expect(preparationOf(app.host).state.getState().setback).toBe('allowance-used');
    expect(rows()).toMatchObject([{ chars: 11, pinned: 1 }]);
    expect(await cloud.count()).toBe(2);
  });

  it.each(['Stop', 'the voice is turned off'])('sends no more after %s', async cause => {
    const { cloud, app } = await start();
    const release = cloud.hold('I need help');
    const running = preparationOf(app.host).run(texts);
    await until(() => cloud.generated.length > 0);
    if (cause === 'Stop') preparationOf(app.host).stop();
    else await app.set({ naturalVoice: false });
    release();
    expect(await running).toBe(false);
    expect(cloud.generated).toEqual(['I need help']);
  });
});
