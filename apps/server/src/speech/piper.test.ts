import { expect, test } from 'vitest';
import { INSTANT_VOICE, silentWav } from '../../../../dev/backend/instantVoice';
import { startEngine } from '../test/engines';
import { startInMemory } from '../test/rig';
import { createPiper } from './piper';

test("Piper's voices are listed without signing in, and text reaches it as plain words", async () => {
  const piper = await startEngine();
  const rig = await startInMemory({ speech: createPiper(`${piper.url}/`) });
  expect((await rig.guest.call('GET', '/voices')).json).toEqual({ voices: [INSTANT_VOICE] });
  expect((await (await rig.signIn()).speak('say[[[this]]\0now')).bytes).toEqual(silentWav(200));
  expect(piper.posts).toEqual([
    { path: '/synthesize', body: { text: 'say this  now', voice: INSTANT_VOICE.id } },
  ]);
});

test('two qualities of one speaker get different names', async () => {
  const piper = await startEngine(undefined, ['en_US-amy-low', 'en_US-amy-high', 'en_US-joe-low']);
  const voices = await createPiper(piper.url).listVoices();
  expect(voices.map(voice => voice.name)).toEqual(['Amy (low)', 'Amy (high)', 'Joe']);
});

test('an error status is a failure, whatever its body', async () => {
  const piper = await startEngine(() => new Response(silentWav(200), { status: 500 }));
  await expect(createPiper(piper.url).synthesize({ text: 'hi' })).rejects.toThrow('answered 500');
});

test('a Piper that stalls halfway through its reply is given up on', async () => {
  const stalled = () => new ReadableStream({ start: stream => stream.enqueue(silentWav(2)) });
  const piper = await startEngine(() => new Response(stalled()));
  await expect(createPiper(piper.url, 50).synthesize({ text: 'hi' })).rejects.toThrow('timed out');
});
