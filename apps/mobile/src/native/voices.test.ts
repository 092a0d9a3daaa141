import fc from 'fast-check';
import { setImmediate as settle } from 'node:timers/promises';
import { describe, expect, test, vi } from 'vitest';
import { fakeTts, USUAL_VOICE } from './test/fakeTts';
import { createVoices } from './voices';

function setUp(system, options?) {
  const engine = fakeTts(system, options);
  const appState = { addEventListener: vi.fn() };
  const voices = createVoices(engine.library, appState, system);
  function say(text, { rate = 1, id = USUAL_VOICE[system] } = {}) {
    const progress = [];
    voices.speak({ text, rate, voice: { id }, onStart: () => progress.push('started') }).then(
      () => progress.push('ended'),
      () => progress.push('failed')
    );
    return progress;
  }
  async function play(events?) {
    await settle();
    engine.play(events);
    await settle();
  }
  return { engine, appState, voices, say, play };
}

describe.each(['ios', 'android'])('on %s', system => {
  test('speaks in the chosen voice at the usual pace, even with the silent switch on', async () => {
    const { engine, say, play } = setUp(system);
    const progress = say('water');
    await play();
    const rate = system === 'ios' ? 0.5 : 1;
    expect(engine.spoken).toEqual([
      { text: 'water', voice: USUAL_VOICE[system], rate, audible: true },
    ]);
    expect(progress).toEqual(['started', 'ended']);
  });

  test('offers no network, missing or novelty voice as the default', async () => {
    const listed = await setUp(system).voices.list();
    const defaults = listed.filter(voice => voice.local && voice.preferred);
    expect(defaults.map(voice => voice.id)).toEqual([USUAL_VOICE[system]]);
  });

  test('accepts every rate from 0.5 to 2, each faster than the last', () =>
    fc.assert(
      fc.asyncProperty(fc.integer({ min: 50, max: 199 }), async percent => {
        const { engine, say, play } = setUp(system);
        for (const rate of [percent / 100, (percent + 1) / 100]) {
          say('go', { rate });
          await play();
        }
        expect(engine.spoken[1].rate).toBeGreaterThan(engine.spoken[0].rate);
      }),
      { seed: 1, numRuns: 30, examples: [[50], [100], [199]] }
    ));

  test.each(['more', 'please'])('the end of a stopped "more" does not end "%s"', async next => {
    const { engine, voices, say, play } = setUp(system);
    const first = say('more');
    await settle();
    voices.stop();
    const second = say(next);
    await settle();
    engine.deliver();
    await settle();
    expect([first, second]).toEqual([['ended'], []]);
    await play();
    expect(second).toEqual(['started', 'ended']);
  });

  test('an utterance stopped at once is never heard', async () => {
    const { engine, voices, say, play } = setUp(system);
    const progress = say('secret');
    voices.stop();
    await play();
    expect([progress, engine.spoken]).toEqual([['ended'], []]);
  });

  test("a voice that has gone fails instead of using the engine's own", async () => {
    const { engine, say, play } = setUp(system);
    const progress = say('secret', { id: 'removed' });
    await play();
    expect([progress, engine.spoken]).toEqual([['failed'], []]);
  });

  test('text with nothing to say ends without starting', async () => {
    const { say, play } = setUp(system);
    const progress = say('…');
    await play(['tts-finish']);
    expect(progress).toEqual(['ended']);
  });

  test('looks for new voices when the user comes back to the app', () => {
    const { voices, appState } = setUp(system);
    const listener = vi.fn();
    voices.onListChange(listener);
    ['background', 'active'].forEach(appState.addEventListener.mock.calls[0][1]);
    expect(listener).toHaveBeenCalledOnce();
  });
});

test("an Android engine's error fails the utterance", async () => {
  const { say, play } = setUp('android');
  const progress = say('help');
  await play(['tts-error']);
  expect(progress).toEqual(['failed']);
});

test('an Android engine fails at once until it has started, however late that is', async () => {
  const { engine, voices, say, play } = setUp('android', { ready: false });
  const listing = voices.list();
  const early = say('help');
  await play();
  voices.stop();
  expect(early).toEqual(['failed']);

  engine.finishStarting();
  expect(await listing).toHaveLength(3);
  const late = say('help');
  await play();
  expect(late).toEqual(['started', 'ended']);
});

test('the first word after Android drops its engine is spoken, in the chosen voice', async () => {
  const { engine, say, play } = setUp('android');
  say('more');
  await play();
  engine.loseEngine();
  const progress = say('help');
  await play();
  expect(progress).toEqual(['started', 'ended']);
  expect(engine.spoken[1]).toMatchObject({ text: 'help', voice: USUAL_VOICE.android, rate: 1 });
});

test("listing reconnects a dropped engine, which never speaks in the engine's own voice", async () => {
  const { engine, voices, say, play } = setUp('android');
  say('more');
  await play();
  engine.loseEngine();
  expect(await voices.list()).toHaveLength(3);
  say('secret');
  await play();
  expect(engine.spoken[1].voice).toBe(USUAL_VOICE.android);
});

test('an Android engine installed after launch is found without a restart', async () => {
  const { engine, voices } = setUp('android', { hasEngine: false });
  expect(await voices.list()).toEqual([]);
  engine.installEngine();
  expect(await voices.list()).toHaveLength(3);
});
