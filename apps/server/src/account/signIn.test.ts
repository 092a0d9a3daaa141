import { expect, test } from 'vitest';
import { atOnce, clientOf, tally } from '../test/client';
import { DAY, MINUTE, onEachStore } from '../test/rig';
import { sha256 } from './secrets';

const ANA = 'ana@example.com';

onEachStore(start => {
  async function begin() {
    const rig = await start();
    const ask = (email = ANA, headers = {}) =>
      rig.guest.call('POST', '/auth/code', { email }, { headers });
    const verify = (code = rig.codes.get(ANA), email = ANA) =>
      rig.guest.call('POST', '/auth/verify', { email, code });
    const guess = () => verify(rig.codes.get(ANA) === '000000' ? '000001' : '000000');
    return { ...rig, ask, verify, guess };
  }

  test('a code opens the same account however the address is typed', async () => {
    const rig = await begin();
    await rig.signIn({ charsUsed: 7 });
    await rig.ask(' Ana@Example.com ');
    const { json } = await rig.verify(rig.codes.get(ANA).replace(/.../, ' $& '), 'ANA@example.com');
    expect(await clientOf(rig.url, json.token).entitlement()).toMatchObject({ charsUsed: 7 });
  });

  test('a code works once, even in parallel, and only for its address', async () => {
    const rig = await begin();
    await rig.ask();
    expect((await rig.verify(undefined, 'ben@example.com')).status).toBe(400);
    expect(tally(await atOnce(4, () => rig.verify()))).toEqual({ 200: 1, '400 code-expired': 3 });
  });

  test('a code lasts ten minutes, and sweeping spares a live one', async () => {
    const rig = await begin();
    await rig.ask();
    rig.clock.now += 10 * MINUTE;
    expect((await rig.verify()).outcome).toBe('400 code-expired');
    rig.clock.now -= 1;
    await rig.stores.codes.removeExpired(rig.clock.now);
    expect((await rig.guess()).outcome).toBe('400 wrong-code');
    await rig.stores.codes.removeExpired(rig.clock.now + 1);
    expect((await rig.verify()).outcome).toBe('400 code-expired');
  });

  test('a new code voids the old, and its fifth try still counts', async () => {
    const rig = await begin();
    await rig.ask();
    const old = rig.codes.get(ANA);
    while (rig.codes.get(ANA) === old) await rig.ask();
    expect(tally(await atOnce(4, () => rig.verify(old)))).toEqual({ '400 wrong-code': 4 });
    expect((await rig.verify()).status).toBe(200);
  });

  test('thirty parallel guesses get five tries', async () => {
    const rig = await begin();
    await rig.ask();
    expect(tally(await atOnce(30, rig.guess))).toEqual({
      '400 wrong-code': 5,
      '400 code-expired': 25,
    });
    expect((await rig.verify()).outcome).toBe('400 code-expired');
  });

  test('an address gets twenty wrong tries a day, and a right one is not among them', async () => {
    const rig = await begin();
    await rig.ask();
    await rig.verify();
    for (let round = 0; round < 4; round += 1) {
      await rig.ask();
      expect(tally(await atOnce(5, rig.guess))).toEqual({ '400 wrong-code': 5 });
    }
    rig.clock.now += DAY - 1;
    await rig.stores.counters.removeExpired(rig.clock.now);
    await rig.ask();
    expect((await rig.verify()).outcome).toBe('429 too-many-tries');
    rig.clock.now += 1;
    expect((await rig.verify()).status).toBe(200);
  });

  test('an address gets ten codes an hour, with or without an account', async () => {
    const rig = await begin();
    await rig.signIn();
    for (const email of [ANA, 'stranger@example.com']) {
      expect(tally(await atOnce(12, () => rig.ask(email)))).toEqual({
        204: 10,
        '429 too-many-codes': 2,
      });
    }
    rig.clock.now += 60 * MINUTE;
    expect((await rig.ask()).status).toBe(204);
  });

  test('a network gets two hundred codes an hour', async () => {
    const rig = await begin();
    const rate = { limit: 199, windowMs: 60 * MINUTE };
    await atOnce(199, () =>
      rig.stores.counters.take(`network:${sha256('203.0.113.7')}`, rate, rig.clock.now)
    );
    const from = async network => (await rig.ask(ANA, { 'x-forwarded-for': network })).status;
    expect([
      await from('203.0.113.7'),
      await from('203.0.113.7'),
      await from('203.0.113.8'),
    ]).toEqual([204, 429, 204]);
  });

  test('mail that cannot be sent is reported, without logging the address', async () => {
    const rig = await begin();
    rig.mailer.sendCode = email => Promise.reject(new Error(`550 ${email} refused`));
    expect((await rig.ask()).outcome).toBe('502 mail-failed');
    expect(rig.logged).toEqual([expect.not.stringContaining(ANA)]);
  });

  test('signing out ends one session, and deleting the account ends them all', async () => {
    const rig = await begin();
    const [phone, web, tablet] = [await rig.signIn(), await rig.signIn(), await rig.signIn()];
    expect((await phone.call('POST', '/auth/sign-out')).status).toBe(204);
    expect((await phone.speak('hi')).outcome).toBe('401 signed-out');
    expect((await tablet.speak('hi')).status).toBe(200);
    expect((await web.call('DELETE', '/account')).status).toBe(204);
    expect((await tablet.speak('hi')).outcome).toBe('401 signed-out');
    expect(await rig.stores.listAccounts('2027-03-01')).toEqual([]);
  });
});
