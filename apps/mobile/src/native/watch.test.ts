import { EventEmitter } from 'node:events';
import { describe, expect, it, vi } from 'vitest';
import { appleLink, createWatch, wearLink } from './watch';

/** Like the library, it neither throws nor returns anything when a context is refused. */
function fakeSession(facts: { paired: boolean; installed: boolean }) {
  let context = {};
  return {
    watchEvents: new EventEmitter(),
    getIsPaired: async () => facts.paired,
    getIsWatchAppInstalled: async () => facts.installed,
    getApplicationContext: async () => context,
    updateApplicationContext: next => void (facts.installed && (context = next)),
  };
}

describe('an Apple Watch', () => {
  const fs = { LibraryDirectoryPath: '/Library', mkdir: vi.fn() };

  it.each([
    [false, false, 'none'],
    [true, false, 'noApp'],
    [true, true, 'ready'],
  ])('paired %s, with the app %s, is %s', async (paired, installed, pairing) => {
    expect(await appleLink(fakeSession({ paired, installed }), fs).pairing()).toBe(pairing);
  });

  it('gets the list as a context that is not backed up, and a silent refusal rejects', async () => {
    const facts = { paired: true, installed: true };
    const session = fakeSession(facts);
    await appleLink(session, fs).send('first');
    facts.installed = false;
    await expect(appleLink(session, fs).send('second')).rejects.toThrow('refused');
    expect(await session.getApplicationContext()).toMatchObject({ list: 'first' });
    expect(fs.mkdir).toHaveBeenCalledWith('/Library/Application Support', {
      NSURLIsExcludedFromBackupKey: true,
    });
  });

  it('is looked for again on pairing, on installing and on returning to the app', () => {
    const session = fakeSession({ paired: false, installed: false });
    const app = new EventEmitter();
    const listener = vi.fn();
    createWatch(appleLink(session, fs), { addEventListener: app.on.bind(app) }, vi.fn()).onChange(
      listener
    );
    session.watchEvents.emit('paired', true);
    session.watchEvents.emit('installed', true);
    for (const state of ['background', 'active']) app.emit('change', state);
    expect(listener).toHaveBeenCalledTimes(3);
  });
});

it.each([
  [{ connected: 0, withApp: 0, nearby: 0 }, 'none'],
  [{ connected: 1, withApp: 0, nearby: 0 }, 'noApp'],
  [{ connected: 0, withApp: 1, nearby: 0 }, 'away'],
  [{ connected: 1, withApp: 1, nearby: 0 }, 'away'],
  [{ connected: 1, withApp: 1, nearby: 1 }, 'ready'],
])('Wear OS watches %o are %s', async (counts, pairing) => {
  expect(await wearLink({ countWatches: async () => counts }).pairing()).toBe(pairing);
});
