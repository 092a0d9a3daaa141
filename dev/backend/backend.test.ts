import { describe, expect, onTestFinished, test } from 'vitest';
import { startBackend } from '.';
import { clientOf } from '../../apps/server/src/test/client';
import { DATABASE_URL, freshSchema } from '../../apps/server/src/test/database';
import { until } from '../../apps/server/src/test/until';

const DRINK = { text: 'I would like a drink', voice: 'en-wren-medium', language: 'en' };

async function begin(databaseUrl?) {
  const { url, close } = await startBackend({ port: 0, databaseUrl });
  onTestFinished(close);
  const guest = clientOf(url);
  const control = async (route, body?) =>
    (await guest.call(body ? 'POST' : 'GET', `/dev/${route}`, body)).json;
  async function signIn(name) {
    const email = `${name}@example.com`;
    await guest.call('POST', '/auth/code', { email });
    const { code } = await control(`code?email=${email}`);
    return clientOf(url, (await guest.call('POST', '/auth/verify', { email, code })).json.token);
  }
  return { guest, control, signIn };
}

test("the README's refusal and reset", async () => {
  const { guest, control, signIn } = await begin();
  expect(String((await guest.call('GET', '/')).bytes)).toContain('Jump to the next 1st');
  const user = await signIn('limit');
  expect(await user.call('POST', '/speech', DRINK)).toMatchObject({
    status: 402,
    meter: { charsUsed: 49_990, aiUsed: 100 },
  });
  await control('clock', { now: (await control('state')).nextReset });
  expect(await user.entitlement()).toMatchObject({ active: true, charsUsed: 0, aiUsed: 0 });
  const { meter, bytes } = await user.call('POST', '/speech', DRINK);
  expect(meter.charsUsed).toBe(20);
  expect(new Set(bytes.subarray(44)).size).toBeGreaterThan(200);
});

test('a forced status waits for its path, looks real, and costs nothing', async () => {
  const { control, signIn } = await begin();
  const user = await signIn('subscribed');
  await control('next', { status: 402, times: 2 });
  expect((await user.entitlement()).active).toBe(true);
  const origin = 'http://localhost:5173';
  const refusal = await user.call('POST', '/speech', DRINK, { headers: { origin } });
  expect(refusal).toMatchObject({ outcome: '402 allowance-used', meter: { charsUsed: 0 } });
  expect(refusal.headers.get('access-control-allow-origin')).toBe(origin);
  expect([(await user.ask('water')).status, (await user.ask('water')).status]).toEqual([402, 200]);
  expect(await control('requests')).toMatchObject({ 'POST /speech': 1, 'POST /ai': 2 });
});

test('a client that gives up during a delay is not charged', async () => {
  const { control, signIn } = await begin();
  const user = await signIn('subscribed');
  await control('delay', { ms: 600_000 });
  const leaving = new AbortController();
  const request = user.call('POST', '/speech', DRINK, { signal: leaving.signal });
  await until(async () => (await control('requests'))['POST /speech']);
  leaving.abort();
  await expect(request).rejects.toThrow();
  expect((await user.entitlement()).charsUsed).toBe(0);
});

test('each purchase outranks the last, and a failed one is refused', async () => {
  const { control, signIn } = await begin();
  const user = await signIn('expired');
  const buy = async sale =>
    (await user.call('POST', '/receipt', await control('receipt', sale))).json;
  expect((await buy({})).active).toBe(true);
  expect((await buy({ outcome: 'expired' })).active).toBe(false);
  await control('store', { outcome: 'failed' });
  expect((await buy({})).error).toBe('bad-receipt');
  expect((await buy({ outcome: 'active' })).active).toBe(true);
  await control('account', { email: 'expired@example.com', plan: 'expired' });
  expect((await user.entitlement()).active).toBe(false);
});

describe.skipIf(!DATABASE_URL)('with a database', () => {
  test('the next start finds the accounts as they were left', async () => {
    const { url } = await freshSchema();
    const account = { email: 'new@example.com', plan: 'active', charsUsed: 12, aiUsed: 3 };
    await (await begin(url)).control('account', account);
    expect((await (await begin(url)).control('state')).accounts).toContainEqual(account);
  });
});
