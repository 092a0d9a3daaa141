import { EventEmitter } from 'node:events';
import { describe, expect, it } from 'vitest';
import { createRecogniser } from './recogniser';

const TAGS = ['en-us', 'en'];

/** As in the library's source: `abort` sends an error before its end, and iOS stays set to record. */
function phone({ locales = ['de-DE', 'en-GB', 'en-US'], installed = true, granted = true } = {}) {
  const events = new EventEmitter();
  const device = { category: 'playback', asked: false, allowed: false, usedNetwork: false };
  const library = {
    supportsOnDeviceRecognition: () => true,
    getSupportedLocales: async () => ({ locales, installedLocales: installed ? locales : [] }),
    getMicrophonePermissionsAsync: async () => ({ granted: device.allowed }),
    async requestMicrophonePermissionsAsync() {
      Object.assign(device, { asked: true, allowed: granted });
      return { granted };
    },
    addListener(name, listener) {
      events.on(name, listener);
      return { remove: () => events.off(name, listener) };
    },
    start(options) {
      device.usedNetwork ||= !options.requiresOnDeviceRecognition;
      device.category = options.iosCategory?.category ?? 'playAndRecord';
    },
    abort() {
      events.emit('error', { error: 'aborted' });
      events.emit('end');
    },
    setCategoryIOS: ({ category }) => (device.category = category),
  };
  return { events, device, recogniser: createRecogniser(library, 'ios') };
}

describe("the phone's recogniser", () => {
  it('picks the best installed locale', async () => {
    expect(await phone().recogniser.prepare(TAGS)).toEqual({ locale: 'en-US' });
    expect(await phone({ locales: ['en_AU'] }).recogniser.prepare(TAGS)).toEqual({
      locale: 'en_AU',
    });
  });

  it.each([
    ['Android 12, which lists no locales', { locales: [] }, 'unsupported', false],
    ['a language that is not downloaded', { installed: false }, 'notInstalled', false],
    ['a refused microphone', { granted: false }, 'denied', true],
  ])('refuses %s', async (_, state, fault, asked) => {
    const { recogniser, device } = phone(state);
    expect([await recogniser.prepare(TAGS), device.asked]).toEqual([{ fault }, asked]);
  });

  it('does not ask again for a microphone that it has', async () => {
    const { recogniser, device } = phone();
    device.allowed = true;
    expect([await recogniser.prepare(TAGS), device.asked]).toEqual([{ locale: 'en-US' }, false]);
  });

  it('listens on the device, then gives the audio back to speech', async () => {
    const { recogniser, events, device } = phone();
    const heard = [];
    const ended = recogniser.listen({
      locale: 'en-US',
      hints: [],
      onHeard: (...all) => heard.push(all),
    });
    events.emit('result', {
      isFinal: false,
      results: [{ transcript: 'I' }, { transcript: 'eye' }],
    });
    recogniser.stop();
    expect([await ended, heard, events.eventNames()]).toEqual([null, [[['I', 'eye'], false]], []]);
    expect(device).toMatchObject({ category: 'playback', usedNetwork: false });
  });

  it.each([
    ['no-speech', null],
    ['service-not-allowed', 'unsupported'],
    ['interrupted', 'failed'],
  ])('reads the error %s as %s', async (error, fault) => {
    const { recogniser, events } = phone();
    const ended = recogniser.listen({ locale: 'en-US', hints: [], onHeard() {} });
    events.emit('error', { error });
    events.emit('end');
    expect(await ended).toBe(fault);
  });
});
