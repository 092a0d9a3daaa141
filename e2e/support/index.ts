import { test as base, expect } from '@playwright/test';
import { driveApp, type App } from './app';
import { installRecordingVoices, type VoiceOptions } from './recordingVoices';

export { expect };
export { driveApp, type App } from './app';
export * from './screens';

/** Where clocks start, so that no day or month ends in the middle of a test. */
export const MIDDAY = Date.parse('2027-01-13T12:00-05:00');

const USUAL_VOICE: VoiceOptions = { voices: [{ name: 'Ada', lang: 'en-US' }], msPerCharacter: 1 };

/** Drives the release build with recording voices, and fails on any uncaught error. */
export const test = base.extend<{ app: App; voice: Partial<VoiceOptions> }>({
  voice: [{}, { option: true }],
  baseURL: process.env.RELEASE_URL,
  async app({ context, page, voice }, provide) {
    const errors: Error[] = [];
    context.on('weberror', event => errors.push(event.error()));
    await context.addInitScript(installRecordingVoices, { ...USUAL_VOICE, ...voice });
    await provide(driveApp(page));
    expect(errors).toEqual([]);
  },
});
