import { describe, expect, it } from 'vitest';
import { createFakeBilling } from '../../../../dev/FakeBilling';
import { billingOf } from './billing';
import { sessionOf } from './session';
import { startCloud, until } from './test/cloud';

const SUBSCRIBED = 'subscribed@example.com';
const NEW = 'new@example.com';

describe('a session', () => {
  it('lasts across launches, with its token outside the database', async () => {
    const cloud = await startCloud();
    const first = await cloud.device(SUBSCRIBED);
    await cloud.dev('account', { email: SUBSCRIBED, charsUsed: 7 });
    const app = await first.launch();
    expect(app.meter()).toMatchObject({ active: true, charsUsed: 7 });
    const settings = JSON.stringify(app.sqlite.selectObjects('SELECT * FROM setting'));
    expect(settings).not.toContain(await app.host.tokenStore.read());
  });

  it('is not revived by a token that outlived an uninstall', async () => {
    const cloud = await startCloud();
    const { tokenStore } = (await cloud.device(SUBSCRIBED)).host;
    const before = await cloud.dev('requests');
    expect((await cloud.device(undefined, { tokenStore })).record().signedIn).toBe(false);
    expect(await cloud.dev('requests')).toEqual(before);
  });

  it('outlasts a Keychain that is locked for now', async () => {
    const first = await (await startCloud()).device(SUBSCRIBED);
    const tokenStore = {
      ...first.host.tokenStore,
      read: () => Promise.reject(new Error('locked')),
    };
    expect((await first.launch({ tokenStore })).meter()?.active).toBe(true);
  });

  it('names a wrong code', async () => {
    const cloud = await startCloud();
    const session = sessionOf((await cloud.device()).host);
    await session.sendCode(NEW);
    const code = await cloud.codeFor(NEW);
    expect(await session.signIn(NEW, code === '000000' ? '111111' : '000000')).toBe('wrong-code');
    expect(await session.signIn(NEW, code)).toBeNull();
  });

  it('ends at a 401, keeping the address, and then sends nothing', async () => {
    const cloud = await startCloud();
    const app = await cloud.device(SUBSCRIBED);
    expect(await sessionOf((await cloud.device(SUBSCRIBED)).host).deleteAccount()).toBeNull();
    await app.say('hello');
    expect(app.record()).toMatchObject({ signedIn: false, email: SUBSCRIBED, entitlement: null });
    const before = await cloud.dev('requests');
    await (await app.launch()).say('hello');
    expect(await cloud.dev('requests')).toEqual(before);
  });

  it('can be left offline, though the account cannot be deleted', async () => {
    const first = await (await startCloud()).device(SUBSCRIBED);
    const app = await first.launch({ network: { isOnline: () => false } });
    expect(await sessionOf(app.host).deleteAccount()).toBe('unreachable');
    expect(app.record().signedIn).toBe(true);
    await sessionOf(app.host).signOut();
    expect(app.record()).toMatchObject({ signedIn: false, email: null, entitlement: null });
    expect(await app.host.tokenStore.read()).toBeNull();
  });

  it("never takes the last account's late reply for its own", async () => {
    const cloud = await startCloud();
    const app = await cloud.device('limit@example.com');
    const release = cloud.hold('hello');
    app.speech.say('hello', 'message');
    await until(() => cloud.generated.length > 0);
    await sessionOf(app.host).signOut();
    await app.signIn(SUBSCRIBED);
    release();
    await app.quiet();
    expect(app.meter()).toMatchObject({ charsUsed: 0, aiUsed: 0 });
  });
});

describe('a purchase', () => {
  async function start() {
    const cloud = await startCloud();
    const billing = createFakeBilling(cloud.url);
    return { cloud, billing, app: await cloud.device(NEW, { billing }) };
  }

  it.each(['active', 'expired', 'failed'])('can end as %s', async outcome => {
    const { cloud, app } = await start();
    await cloud.dev('store', { outcome });
    expect(await billingOf(app.host).purchase('buy')).toBe(outcome);
    expect(app.meter()?.active).toBe(outcome === 'active');
  });

  it('that the server missed is confirmed at the next launch', async () => {
    const { cloud, app } = await start();
    await cloud.dev('next', { status: 503, times: 9, path: '/receipt' });
    expect(await billingOf(app.host).purchase('buy')).toBe('unconfirmed');
    await cloud.dev('next', { status: null });
    const relaunched = await app.launch();
    await until(() => relaunched.meter()?.active);
    expect(relaunched.meter()?.expiresAt).not.toBeNull();
  });

  it('follows a refund that the store reports', async () => {
    const { cloud, billing, app } = await start();
    await billingOf(app.host).purchase('buy');
    await cloud.dev('store', { outcome: 'expired' });
    await billing.restore();
    await app.settled();
    expect(app.meter()?.active).toBe(false);
  });

  it('moves to another account only by Restore, and brings its usage along', async () => {
    const { app: first } = await start();
    await billingOf(first.host).purchase('buy');
    await first.say('hello');
    await sessionOf(first.host).signOut();
    const app = await first.launch();
    await app.signIn('other@example.com');
    expect(app.meter()?.active).toBe(false);
    expect(await billingOf(app.host).purchase('restore')).toBe('active');
    expect(app.meter()?.charsUsed).toBe(5);
  });
});
