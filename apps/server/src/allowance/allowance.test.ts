import { entitlementSchema } from '@vireo/contracts';
import { expect, test } from 'vitest';
import { INSTANT_CLIP, INSTANT_VOICE, silentWav } from '../../../../dev/backend/instantVoice';
import { atOnce, tally } from '../test/client';
import { onEachStore } from '../test/rig';
import { until } from '../test/until';

const MARCH = { periodStart: '2027-03-01T00:00:00.000Z', secondsUntilReset: 16.5 * 86_400 };

onEachStore(start => {
  test('speech costs its characters, on a meter that two clients share', async () => {
    const rig = await start();
    const [phone, web] = [await rig.signIn(), await rig.signIn()];
    const reply = await phone.speak(' cafe\u0301 😀\n');
    expect(reply.bytes.equals(INSTANT_CLIP)).toBe(true);
    expect(reply.headers.get('content-type')).toBe('audio/wav');
    expect(reply.meter).toEqual({ charsUsed: 6, aiUsed: 0, ...MARCH });
    expect((await web.ask('water')).meter).toEqual({ charsUsed: 6, aiUsed: 1, ...MARCH });
    expect(entitlementSchema.parse(await phone.entitlement())).toMatchObject({
      active: true,
      charsUsed: 6,
      aiUsed: 1,
    });
    const other = await rig.signIn({ email: 'ben@example.com' });
    expect(await other.entitlement()).toMatchObject({ charsUsed: 0, aiUsed: 0 });
  });

  test('exactly 50,000 is allowed, and a refusal costs nothing and spares the engine', async () => {
    const rig = await start();
    const ana = await rig.signIn({ charsUsed: 49_990 });
    const voice = rig.holdVoice();
    voice.release();
    expect(await ana.speak('a'.repeat(11))).toMatchObject({
      outcome: '402 allowance-used',
      meter: { charsUsed: 49_990, aiUsed: 0, ...MARCH },
    });
    expect(voice.signals).toEqual([]);
    expect((await ana.speak('a'.repeat(10))).meter.charsUsed).toBe(50_000);
    expect((await ana.speak('a')).status).toBe(402);
    expect((await ana.ask('water')).status).toBe(200);
  });

  test('the hundredth AI request is the last', async () => {
    const ana = await (await start()).signIn({ aiUsed: 99 });
    expect(tally(await atOnce(4, () => ana.ask('water')))).toEqual({
      200: 1,
      '402 allowance-used': 3,
    });
    expect(await ana.speak('hello')).toMatchObject({ status: 200, meter: { aiUsed: 100 } });
  });

  test('of requests that all passed the check, only those that fit are delivered', async () => {
    const rig = await start();
    const ana = await rig.signIn({ charsUsed: 49_988 });
    const voice = rig.holdVoice();
    const racing = atOnce(8, () => ana.speak('hello'));
    await until(() => voice.signals.length === 8);
    voice.release();
    const replies = await racing;
    expect(tally(replies)).toEqual({ 200: 2, '402 allowance-used': 6 });
    expect(replies.find(reply => reply.status === 402).meter.charsUsed).toBe(49_998);
  });

  test('402 means only that the allowance is used', async () => {
    const rig = await start();
    expect((await rig.guest.speak('hello')).outcome).toBe('401 signed-out');
    for (const plan of ['none', 'expired']) {
      const ana = await rig.signIn({ plan, charsUsed: 50_000, aiUsed: 100 });
      const refusal = { outcome: '403 no-subscription', meter: { charsUsed: 50_000 } };
      expect(await ana.speak('hello')).toMatchObject(refusal);
      expect(await ana.ask('hello')).toMatchObject(refusal);
    }
  });

  test('a ninth request in flight is 429, for that account alone', async () => {
    const rig = await start();
    const [ana, ben] = [await rig.signIn(), await rig.signIn({ email: 'ben@example.com' })];
    const voice = rig.holdVoice();
    const running = atOnce(8, () => ana.speak('a'));
    await until(() => voice.signals.length === 8);
    expect(await ana.speak('a')).toMatchObject({ outcome: '429 too-many-requests', meter: MARCH });
    expect((await ben.ask('water')).status).toBe(200);
    voice.release();
    await running;
    expect((await ana.speak('a')).meter.charsUsed).toBe(9);
  });

  test('a failed engine or empty audio costs nothing and frees its place', async () => {
    const rig = await start();
    const ana = await rig.signIn();
    const failures = [
      [() => Promise.reject(new Error('down')), '502 engine-failed'],
      [async () => new Uint8Array(), '502 engine-failed'],
      [async () => Buffer.from('<html>Bad gateway</html>'), '502 engine-failed'],
      [async () => silentWav(0), '422 unspeakable'],
    ];
    for (const [synthesize, outcome] of [...failures, ...failures, ...failures]) {
      rig.speech.synthesize = synthesize;
      expect(await ana.speak('hello')).toMatchObject({ outcome, meter: MARCH });
    }
    for (const suggest of [() => Promise.reject(new Error('down')), async () => ['', ' … ']]) {
      rig.ai.suggest = suggest;
      expect((await ana.ask('hello')).outcome).toBe('502 engine-failed');
    }
    expect(await ana.entitlement()).toMatchObject({ charsUsed: 0, aiUsed: 0 });
  });

  test('a client that has gone costs nothing, though the engine finishes', async () => {
    const rig = await start();
    const ana = await rig.signIn();
    const voice = rig.holdVoice();
    const leaving = new AbortController();
    const request = ana.speak('never heard', { signal: leaving.signal });
    await until(() => voice.signals.length === 1);
    leaving.abort();
    await expect(request).rejects.toThrow();
    await until(() => voice.signals[0].aborted);
    voice.release();
    await ana.speak('hi');
    expect((await ana.entitlement()).charsUsed).toBe(2);
    expect(rig.logged).toEqual([]);
  });

  test('a bad request names its cause and costs nothing', async () => {
    const ana = await (await start()).signIn();
    const good = { text: 'hello', voice: INSTANT_VOICE.id, language: 'en' };
    for (const [body, outcome, cause] of [
      [{ ...good, text: 'a'.repeat(501) }, '400 bad-request', 'text: is longer than 500'],
      [{ ...good, text: ' ' }, '400 bad-request', 'text: is empty'],
      [{ ...good, voice: undefined }, '400 bad-request', 'voice:'],
      [{ ...good, voice: 'en_US-other-low' }, '400 unknown-voice', 'no such voice'],
      [{ ...good, language: 'de' }, '400 unknown-voice', 'for this language'],
      [{ ...good, text: 'a'.repeat(20_000) }, '413 too-large', 'larger than'],
      ['{"text":', '400 bad-request', 'JSON'],
      ['null', '400 bad-request', 'body:'],
    ]) {
      expect(await ana.call('POST', '/speech', body)).toMatchObject({
        outcome,
        json: { message: expect.stringContaining(cause) },
        meter: { charsUsed: 0 },
      });
    }
  });
});
