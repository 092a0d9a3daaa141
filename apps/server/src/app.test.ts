import { METER_HEADERS } from '@vireo/contracts';
import { expect, test } from 'vitest';
import { startInMemory, WEB_ORIGIN } from './test/rig';

const from = origin => ({ headers: { origin } });

test('the web app, and no other site, may read the meter on audio and on a refusal', async () => {
  const ana = await (await startInMemory()).signIn({ charsUsed: 49_995 });
  const preflight = await ana.call('OPTIONS', '/speech', undefined, from(WEB_ORIGIN));
  expect(preflight.headers.get('access-control-allow-headers')).toContain('authorization');
  for (const expected of [200, 402]) {
    const { status, headers } = await ana.speak('hello', from(WEB_ORIGIN));
    expect(status).toBe(expected);
    expect(headers.get('access-control-allow-origin')).toBe(WEB_ORIGIN);
    expect(headers.get('access-control-expose-headers')).toContain(
      Object.values(METER_HEADERS).join()
    );
    expect(headers.get('cache-control')).toBe('no-store');
  }
  const { headers } = await ana.speak('hello', from('https://other.example.com'));
  expect(headers.get('access-control-allow-origin')).toBeNull();
});

test('a server without engines or a store says so, and charges nothing', async () => {
  const rig = await startInMemory({ speech: undefined, ai: undefined, checkReceipt: undefined });
  const ana = await rig.signIn();
  const refusal = { outcome: '503 not-configured', meter: { charsUsed: 0, aiUsed: 0 } };
  expect(await ana.speak('hello')).toMatchObject(refusal);
  expect(await ana.ask('hello')).toMatchObject(refusal);
  expect(await ana.call('POST', '/receipt', { receipt: await rig.receipt() })).toMatchObject(
    refusal
  );
  expect((await ana.call('GET', '/voices')).json).toEqual({ voices: [] });
});

test('JSON sent as a form is told what is missing', async () => {
  const { guest } = await startInMemory();
  const headers = { 'content-type': 'application/x-www-form-urlencoded' };
  const reply = await guest.call('POST', '/auth/code', { email: 'ana@example.com' }, { headers });
  expect(reply.json.message).toContain('Content-Type: application/json');
});

test('an unforeseen error is logged by its place, not its words', async () => {
  const rig = await startInMemory();
  rig.speech.synthesize = ({ text }) => {
    throw new TypeError(`cannot say ${text}`);
  };
  const reply = await (await rig.signIn()).speak('it hurts\n    at night');
  expect(reply).toMatchObject({ outcome: '500 server-error', meter: { charsUsed: 0 } });
  expect(rig.logged).toEqual([
    expect.stringMatching(/^POST \/speech 500.*TypeError at .*app\.test/),
  ]);
  expect(rig.logged[0]).not.toMatch(/hurts|at night/);
});
