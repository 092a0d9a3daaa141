import fc from 'fast-check';
import { afterEach, beforeEach, describe, expect, it, vi } from 'vitest';
import { newDevice } from '../../test/device';
import { fakeVoices, voice } from '../../test/fakeVoices';
import { noticesOf } from '../notices';
import { settingsOf } from '../settings';
import { passagesOf } from './passages';
import { speechOf } from './speech';

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

const wait = (ms: number) => vi.advanceTimersByTimeAsync(ms);

async function start(listed = [voice('ada', 'en-US')], parts = {}) {
  const voices = fakeVoices(listed);
  const host = await newDevice({ voices, ...parts }).launch();
  return { host, voices, speech: speechOf(host) };
}

describe('the queue', () => {
  it('reaches the voice before `say` returns', async () => {
    const { speech, voices } = await start();
    speech.say('more', 'word');
    expect(voices.log).toMatchObject([{ text: 'more' }]);
  });

  it('says words tapped 150 ms apart whole and in order, and "I" as a word', async () => {
    const { speech, voices } = await start();
    for (const word of ['I', 'want', 'banana']) {
      speech.say(word, 'word');
      await wait(150);
    }
    await wait(2000);
    expect(voices.heard()).toEqual(['i', 'want', 'banana']);
  });

  it('ends within a few words after 40 quick taps', async () => {
    const { speech, voices } = await start();
    for (let tap = 0; tap < 40; tap++) {
      speech.say('train', 'word');
      await wait(60);
    }
    const before = voices.heard().length;
    await wait(60_000);
    expect(voices.heard().length - before).toBe(4);
  });

  it.each(['message', 'emergency'] as const)('lets a %s replace it', async kind => {
    const { speech, voices } = await start();
    ['one', 'two', 'three'].forEach(word => speech.say(word, 'word'));
    speech.say('I need help', kind);
    await wait(5000);
    expect(voices.heard()).toEqual(['I need help']);
  });

  it('is silent and empty after Stop', async () => {
    const { speech, voices } = await start();
    speech.say('A long story. '.repeat(90), 'message');
    speech.say('more', 'word');
    await wait(1000);
    speech.stop();
    expect(speech.state.getState().speaking).toBeNull();
    await wait(600_000);
    expect(voices.log).toMatchObject([{ finished: false }]);
    expect(speech.state.getState().shown).toBeNull();
  });

  it('says all of a 5,000-character message', async () => {
    const { speech, voices } = await start();
    const text = 'This is one of many sentences. '.repeat(161).trim();
    speech.say(text, 'message');
    await wait(600_000);
    expect(voices.heard().join(' ')).toBe(text);
  });
});

describe('the choice of voice', () => {
  it('passes over a network voice, even a chosen one', async () => {
    const { host, speech, voices } = await start([
      voice('cloud', 'en-US', { local: false, preferred: true }),
      voice('ada', 'en_gb'),
    ]);
    await settingsOf(host).update({ voiceIds: { en: 'cloud' }, speechRate: 1.5 });
    speech.say('help', 'word');
    expect(voices.log).toMatchObject([{ voiceId: 'ada', rate: 1.5 }]);
  });

  it("prefers the user's own region", async () => {
    const { speech, voices } = await start([voice('us', 'en-US'), voice('au', 'en-AU')], {
      languageTags: ['en-AU'],
    });
    speech.say('help', 'word');
    expect(voices.log).toMatchObject([{ voiceId: 'au' }]);
  });

  it.each(['fails', 'neverStarts', 'neverEnds'] as const)(
    'leaves one that %s for the next, and starts there next time',
    async fault => {
      const { speech, voices } = await start([voice('ada', 'en-US'), voice('bo', 'en-US')]);
      voices.faults.ada = fault;
      speech.say('help', 'word');
      await wait(8000);
      speech.say('me', 'word');
      await wait(1000);
      expect(voices.log.map(entry => entry.voiceId)).toEqual(['ada', 'bo', 'bo']);
      expect(voices.heard()).toEqual(['help', 'me']);
    }
  );

  it('finds a voice that was installed after start-up', async () => {
    const { speech, voices } = await start([]);
    voices.listed.push(voice('new', 'en-US'));
    speech.say('help', 'word');
    await wait(1000);
    expect(voices.heard()).toEqual(['help']);
  });
});

describe('with no working voice', () => {
  it('fills the screen with the message as it is written', async () => {
    const { speech } = await start([]);
    speech.say('Neev', 'message', 'Niamh');
    await wait(0);
    expect(speech.state.getState()).toEqual({
      speaking: null,
      shown: { text: 'Niamh', unheard: true },
    });
  });

  it('leaves the board free for the next word, and says why it is quiet', async () => {
    const { host, speech } = await start([]);
    speech.say('want', 'word');
    await wait(0);
    expect(speech.state.getState().shown).toBeNull();
    expect(noticesOf(host).state.getState().notice?.key).toBe('speech.noVoice');
  });
});

it('speaks emergencies at full volume, then restores it', async () => {
  let level = 0.2;
  const volume = { get: async () => level, set: async (to: number) => void (level = to) };
  const { speech } = await start(undefined, { volume });
  speech.say('I need help', 'emergency');
  await wait(100);
  speech.say('I am in pain', 'emergency');
  await wait(100);
  expect(level).toBe(1);
  await wait(5000);
  expect(level).toBe(0.2);
});

it('splits any text into passages within the limit, losing nothing', () => {
  const text = fc.array(
    fc.oneof(fc.string({ unit: 'grapheme' }), fc.constantFrom(' ', '. ', '。', '\n')),
    { maxLength: 60 }
  );
  fc.assert(
    fc.property(text, fc.integer({ min: 4, max: 40 }), (parts, limit) => {
      const passages = passagesOf(parts.join(''), limit);
      expect(passages.join('').replace(/\s/g, '')).toBe(parts.join('').replace(/\s/g, ''));
      expect(
        passages.filter(passage => !passage || passage.length > limit || !passage.isWellFormed())
      ).toEqual([]);
    }),
    { seed: 4 }
  );
});
