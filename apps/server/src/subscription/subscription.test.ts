import { UnsecuredJWT } from 'jose';
import { generateKeyPairSync } from 'node:crypto';
import { expect, test } from 'vitest';
import { atOnce } from '../test/client';
import { DAY, onEachStore } from '../test/rig';
import { until } from '../test/until';
import { grantSubscription, parseGrant } from './grant';

const confirm = (client, receipt) => client.call('POST', '/receipt', { receipt });

onEachStore(start => {
  async function begin() {
    const rig = await start();
    const join = name => rig.signIn({ email: `${name}@example.com`, plan: undefined });
    return { rig, join, ana: await join('ana'), receipt: await rig.receipt() };
  }

  test('a receipt starts a plan that ends on the millisecond', async () => {
    const { rig, ana, receipt } = await begin();
    expect(await ana.entitlement()).toMatchObject({ active: false, expiresAt: null });
    const expiresAt = '2027-06-13T12:00:00.000Z';
    expect((await confirm(ana, receipt)).json).toMatchObject({ active: true, expiresAt });
    rig.clock.now = Date.parse(expiresAt) - 1;
    expect((await ana.speak('hi')).status).toBe(200);
    rig.clock.now += 1;
    expect((await ana.speak('hi')).status).toBe(403);
    expect(await ana.entitlement()).toMatchObject({ active: false, expiresAt });
  });

  test('a receipt that is forged, unsigned or incomplete is refused', async () => {
    const { rig, ana } = await begin();
    for (const receipt of [
      await rig.receipt({}, generateKeyPairSync('ed25519').privateKey),
      new UnsecuredJWT({ sub: 'one', iat: 1, exp: 4e9 }).encode(),
      await rig.receipt({ subscriptionId: undefined }),
      await rig.receipt({ expiresAt: 1e20 }),
      'not a token',
    ]) {
      expect((await confirm(ana, receipt)).outcome).toBe('400 bad-receipt');
    }
    expect((await ana.entitlement()).active).toBe(false);
  });

  test.each([0, 1000])(
    'a refund issued %i ms later ends the plan, until a renewal',
    async later => {
      const { rig, ana, receipt } = await begin();
      await confirm(ana, receipt);
      const refund = await rig.receipt({
        issuedAt: rig.clock.now + later,
        expiresAt: rig.clock.now - DAY,
      });
      expect((await confirm(ana, refund)).json.active).toBe(false);
      expect((await confirm(ana, receipt)).json.active).toBe(false);
      rig.clock.now += DAY;
      expect((await confirm(ana, await rig.receipt())).json.active).toBe(true);
    }
  );

  test("it serves one account at a time, and the month's usage follows it there and back", async () => {
    const { join, ana, receipt } = await begin();
    const ben = await join('ben');
    await confirm(ana, receipt);
    await ana.speak('hello');
    await ana.ask('water');
    expect((await confirm(ben, receipt)).json).toMatchObject({
      active: true,
      charsUsed: 5,
      aiUsed: 1,
    });
    expect((await ana.speak('hello')).status).toBe(403);
    await ben.speak('hi');
    expect((await confirm(ana, receipt)).json).toMatchObject({
      active: true,
      charsUsed: 7,
      aiUsed: 1,
    });
    expect((await confirm(ana, receipt)).meter).toMatchObject({ charsUsed: 7, aiUsed: 1 });
  });

  test('of accounts that claim at once one holds it, and an outdated receipt takes nothing', async () => {
    const { rig, join, ana, receipt } = await begin();
    const rivals = await atOnce(6, index => join(`rival${index}`));
    const renewal = await rig.receipt({ issuedAt: rig.clock.now + 1000 });
    await Promise.all(rivals.map(rival => confirm(rival, renewal)));
    expect((await confirm(ana, receipt)).json.active).toBe(false);
    const plans = await Promise.all(rivals.map(rival => rival.entitlement()));
    expect(plans.filter(plan => plan.active)).toHaveLength(1);
  });

  test('speech in flight when the subscription moves is neither delivered nor charged', async () => {
    const { rig, join, ana, receipt } = await begin();
    await confirm(ana, receipt);
    const voice = rig.holdVoice();
    const request = ana.speak('hello');
    await until(() => voice.signals.length === 1);
    await confirm(await join('ben'), receipt);
    voice.release();
    expect(await request).toMatchObject({
      outcome: '403 no-subscription',
      meter: { charsUsed: 0 },
    });
  });

  test('deleting the account and restoring refills nothing, until the next month', async () => {
    const { rig, join, ana, receipt } = await begin();
    await confirm(ana, receipt);
    await ana.speak('hello');
    await ana.call('DELETE', '/account');
    const again = await join('ana');
    expect(await again.entitlement()).toMatchObject({ active: false, charsUsed: 0 });
    expect((await confirm(again, receipt)).json).toMatchObject({ active: true, charsUsed: 5 });
    rig.clock.now += 20 * DAY;
    expect((await confirm(await join('ben'), receipt)).json.charsUsed).toBe(0);
  });

  test('a grant covers its last day, outlasts a refund, and is replaced by the next', async () => {
    const { rig, ana } = await begin();
    const grant = day =>
      grantSubscription(rig.stores, parseGrant([' Ana@Example.com', day]), ++rig.clock.now);
    await grant('2027-03-15');
    await ana.speak('hello');
    await confirm(ana, await rig.receipt({ expiresAt: 0 }));
    expect(await ana.entitlement()).toMatchObject({
      active: true,
      expiresAt: '2027-03-15T23:59:59.999Z',
    });
    await grant('2027-03-14');
    expect(await ana.entitlement()).toMatchObject({ active: false, charsUsed: 5 });
  });
});

test.each([
  [['ana@example.com'], 'Usage:'],
  [['2027-06-30', 'ana@example.com'], 'not an email address'],
  [['ana@example.com', '2027-02-29'], 'not a date'],
  [['ana@example.com', '06/07/2027'], 'not a date'],
])('the grant %j is refused', (words, cause) => {
  expect(() => parseGrant(words)).toThrow(cause);
});
