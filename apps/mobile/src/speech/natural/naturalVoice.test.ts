import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { startCloud, until, WREN } from '../../account/test/cloud';
import { noticesOf } from '../../notices';
import { sentencesOf } from '../passages';

const SUBSCRIBED = 'subscribed@example.com';
const AT_LIMIT = 'limit@example.com';
const TWENTY = 'I would like a drink';

async function start(email = SUBSCRIBED, parts = {}) {
  const cloud = await startCloud();
  return { cloud, app: await cloud.device(email, parts) };
}

describe('what leaves the device', () => {
  it('is nothing with no account, and the voice starts before `say` returns', async () => {
    const cloud = await startCloud();
    const app = await cloud.device();
    await app.set({ naturalVoice: true, naturalVoiceIds: { en: WREN } });
    app.speech.say('more', 'word');
    expect(app.heard).toEqual(['device: more']);
    await app.refresh();
    expect(await cloud.dev('requests')).toEqual({});
  });

  it.each([{ naturalVoice: false }, { naturalVoiceIds: { de: 'de-wren-medium' } }])(
    'is no text with %o',
    async settings => {
      const { cloud, app } = await start();
      await app.set(settings);
      app.speech.say('more', 'word');
      expect(app.heard).toEqual(['device: more']);
      expect(await cloud.count()).toBe(0);
    }
  );

  it('is never an emergency or a sample, and only an emergency plays from the cache', async () => {
    const { cloud, app } = await start();
    app.speech.say('Epilepsy. Takes lamotrigine.', 'emergency');
    expect(app.heard.splice(0)).toEqual(['device: Epilepsy. Takes lamotrigine.']);
    for (const kind of ['phrase', 'emergency', 'sample'] as const) await app.say('Help', kind);
    expect(app.heard).toEqual(['natural: Help', 'natural: Help', 'device: Help']);
    await app.stored(1);
    app.files.stored.clear();
    await app.say('Help', 'emergency');
    expect(app.heard.at(-1)).toBe('device: Help');
    expect(cloud.generated).toEqual(['Help']);
  });
});

describe('the cost', () => {
  it('is paid once for a text, however it is spaced or composed, and at any rate', async () => {
    const { app } = await start();
    await app.say('un café 🙂');
    await app.set({ speechRate: 1.5 });
    await app.say(' un  cafe\u0301\n🙂 ');
    expect(app.heard).toEqual(['natural: un café 🙂', 'natural: un café 🙂']);
    expect(app.rates).toEqual([1, 1.5]);
    await app.refresh();
    expect(app.meter()?.charsUsed).toBe(9);
  });

  it('is paid once for a word tapped again while it is on its way', async () => {
    const { cloud, app } = await start();
    ['more', 'more', 'please'].forEach(word => app.speech.say(word, 'word'));
    await app.quiet();
    expect(app.heard).toEqual(['natural: more', 'natural: more', 'natural: please']);
    expect(await cloud.count()).toBe(2);
    expect(app.meter()?.charsUsed).toBe(10);
  });
});

describe('a refusal', () => {
  it('holds back text as long or longer for ten minutes, and lets shorter text through', async () => {
    const { cloud, app } = await start(AT_LIMIT);
    await cloud.dev('clock', { now: '2031-03-10T00:00:00Z' });
    await cloud.dev('account', { email: AT_LIMIT, plan: 'active', charsUsed: 49_990 });
    await app.say(TWENTY);
    expect(app.notice()).toBe('speech.allowanceUsed');
    expect(app.meter()?.charsUsed).toBe(49_990);
    noticesOf(app.host).dismiss();

    await cloud.wait(599_999);
    app.speech.say(TWENTY.toUpperCase(), 'message');
    expect(app.heard).toEqual([`device: ${TWENTY}`, `device: ${TWENTY.toUpperCase()}`]);
    await app.say('Thank you!');
    expect(app.heard.at(-1)).toBe('natural: Thank you!');
    expect(app.meter()?.charsUsed).toBe(50_000);
    expect([await cloud.count(), app.notice()]).toEqual([2, undefined]);

    await cloud.wait(1);
    await app.say(TWENTY);
    expect([await cloud.count(), app.notice()]).toEqual([3, 'speech.allowanceUsed']);
  });

  it("ends at the server's reset, whatever date the device has", async () => {
    const clock = { now: () => Date.UTC(1999, 5, 15), elapsed: () => performance.now() };
    const { cloud, app } = await start(AT_LIMIT, { clock });
    await cloud.dev('clock', { now: '2032-02-29T23:58:00Z' });
    await cloud.dev('account', { email: AT_LIMIT, plan: 'active', charsUsed: 49_990 });
    await app.say(TWENTY);
    await cloud.dev('clock', { now: '2032-03-01T00:00:00Z' });
    await cloud.wait(120_000);
    await app.say(TWENTY);
    expect(app.heard).toEqual([`device: ${TWENTY}`, `natural: ${TWENTY}`]);
    expect(app.meter()).toMatchObject({ charsUsed: 20, periodStart: '2032-03-01T00:00:00.000Z' });
  });

  it('ends at a refresh', async () => {
    const { cloud, app } = await start(AT_LIMIT);
    await app.say(TWENTY);
    await cloud.dev('account', { email: AT_LIMIT, charsUsed: 0 });
    await app.refresh();
    await app.say(TWENTY);
    expect(app.heard).toEqual([`device: ${TWENTY}`, `natural: ${TWENTY}`]);
  });
});

describe('a slow server', () => {
  it.each([
    ['word', 700],
    ['message', 2500],
  ] as const)('loses a %s after %i ms, and its late audio is only cached', async (kind, ms) => {
    const { cloud, app } = await start();
    const release = cloud.hold('water');
    app.speech.say('water', kind);
    await cloud.wait(ms - 1);
    expect(app.heard).toEqual([]);
    await cloud.wait(1);
    expect(app.heard).toEqual(['device: water']);
    release();
    await until(() => app.files.stored.size === 1);
    await app.say('water', kind);
    expect(app.heard).toEqual(['device: water', 'natural: water']);
    expect(await cloud.count()).toBe(1);
  });

  it("counts each word's wait from its own tap, then stops being waited for", async () => {
    const { cloud, app } = await start();
    for (const word of ['we', 'want', 'banana']) {
      cloud.hold(word);
      app.speech.say(word, 'word');
      await cloud.wait(150);
    }
    await cloud.wait(550);
    expect(app.heard.splice(0)).toEqual(['device: we', 'device: want', 'device: banana']);
    await cloud.wait(1500);
    app.speech.say('now', 'word');
    expect(app.heard).toEqual(['device: now']);
  });

  it('says nothing after Stop, and never holds up an emergency', async () => {
    const { cloud, app } = await start();
    const releases = ['one', 'two'].map(cloud.hold);
    app.speech.say('one', 'message');
    app.speech.stop();
    app.speech.say('two', 'message');
    app.speech.say('two', 'emergency');
    expect(app.heard).toEqual(['device: two']);
    releases.forEach(release => release());
    await until(() => app.files.stored.size === 2);
    await cloud.wait(5000);
    expect(app.heard).toEqual(['device: two']);
  });
});

describe('a failing server', () => {
  it.each([400, 401, 403, 422, 429, 500, 503])(
    '%i: the device speaks, with no notice',
    async status => {
      const { cloud, app } = await start();
      await cloud.dev('next', { status });
      await app.say('hello');
      expect(app.heard).toEqual(['device: hello']);
      expect([await cloud.count(), app.notice()]).toEqual([1, undefined]);
    }
  );

  it('is left alone for longer each time, and used again once it mends', async () => {
    const { cloud, app } = await start();
    await cloud.dev('next', { status: 503, times: 2 });
    const requestsAfter = async (ms: number) => {
      await cloud.wait(ms);
      await app.say('hello');
      return cloud.count();
    };
    const counts = [];
    for (const ms of [0, 19_999, 1, 39_999, 1]) counts.push(await requestsAfter(ms));
    expect(counts).toEqual([1, 1, 2, 2, 3]);
    expect(app.heard.at(-1)).toBe('natural: hello');
  });
});

describe('a long message', () => {
  const sentences = Array.from({ length: 30 }, (_, index) => `This is sentence number ${index}.`);

  it('goes by the sentence, so an edit costs only the sentence that changed', async () => {
    const { cloud, app } = await start();
    await app.say(sentences.join(' '));
    expect(app.heard).toEqual(sentences.map(sentence => `natural: ${sentence}`));
    await app.say(['Listen!', ...sentences].join(' '));
    expect(cloud.generated).toEqual([...sentences, 'Listen!']);
  });

  it('is finished by the device voice when the allowance runs out part-way', async () => {
    const { cloud, app } = await start();
    await cloud.dev('account', { email: SUBSCRIBED, charsUsed: 49_970 });
    await app.say(sentences.join(' '));
    expect(app.heard).toEqual([
      `natural: ${sentences[0]}`,
      `device: ${sentences.slice(1, 19).join(' ')}`,
      `device: ${sentences.slice(19).join(' ')}`,
    ]);
    expect(await cloud.count()).toBe(2);
  });

  it('splits within the limit and loses nothing', () => {
    expect(sentencesOf('Well... "No!" ¿Qué? !! 好。「水。」3.5 kg', 500)).toEqual([
      'Well...',
      '"No!"',
      '¿Qué? !!',
      '好。',
      '「水。」',
      '3.5 kg',
    ]);
    const part = fc.oneof(fc.string({ unit: 'grapheme' }), fc.constantFrom(' ', '. ', '。', '\n'));
    fc.assert(
      fc.property(fc.array(part, { maxLength: 40 }), parts => {
        const pieces = sentencesOf(parts.join(''), 20);
        expect(pieces.join('').replace(/\s/g, '')).toBe(parts.join('').replace(/\s/g, ''));
        expect(pieces.filter(piece => !piece || piece.length > 20)).toEqual([]);
      }),
      { seed: 6 }
    );
  });
});

it.each([
  ['fails', () => Promise.reject(new Error('interrupted'))],
  ['hangs', () => new Promise<void>(() => {})],
])('uses the device voice when the player %s, and keeps the clip', async (_, play) => {
  const { cloud, app: first } = await start();
  await first.say('hello');
  await first.stored(1);
  const app = await first.launch({ audio: { play, stop() {} } });
  app.speech.say('hello', 'message');
  await cloud.wait(3000);
  expect(app.heard).toEqual(['natural: hello', 'device: hello']);
  expect(app.files.stored.size).toBe(1);
});
