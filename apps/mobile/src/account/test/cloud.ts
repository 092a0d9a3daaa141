import { setTimeout as realDelay } from 'node:timers/promises';
import { onTestFinished, vi } from 'vitest';
import { startBackend } from '../../../../../dev/backend';
import { labelledVoice, labelOf } from '../../../../../dev/backend/test/labelledVoice';
import { remoteControl } from '../../../../../dev/backend/test/remoteControl';
import { newDevice } from '../../../test/device';
import type { Host } from '../../host';
import { noticesOf } from '../../notices';
import { settingsOf } from '../../settings';
import { speechOf } from '../../speech';
import { speechCacheOf } from '../../speech/cache';
import type { SpeechKind } from '../../speech/kinds';
import { entitlementOf } from '../entitlement';
import { accountRecordOf } from '../record';
import { refreshAccount } from '../refresh';
import { sessionOf } from '../session';

export const WREN = 'en-wren-medium';

/** Vitest's own waiting would move the fake timers, and with them the app's deadlines. */
export async function until(condition: () => unknown) {
  const end = Date.now() + 30_000;
  while (!(await condition())) {
    if (Date.now() > end) throw new Error(`Never true: ${condition}`);
    await realDelay(2);
  }
}

/** The real server over HTTP, and devices on which time passes only when a test says so. */
export async function startCloud() {
  vi.useFakeTimers({ toFake: ['setTimeout', 'clearTimeout', 'performance'] });
  const generated: string[] = [];
  const gates = new Map<string, Promise<void>>();
  const backend = await startBackend({
    port: 0,
    speech: {
      ...labelledVoice,
      async synthesize(request, gone) {
        generated.push(request.text);
        await gates.get(request.text);
        return labelledVoice.synthesize(request, gone);
      },
    },
  });
  onTestFinished(async () => {
    vi.useRealTimers();
    await backend.close();
  });

  const control = remoteControl(backend.url);

  function drive(host: Host) {
    const speech = speechOf(host);
    const quiet = () => until(() => speech.state.getState().speaking === null);
    const record = () => accountRecordOf(host).state.getState();
    return {
      host,
      speech,
      quiet,
      record,
      stored: (clips: number) => until(() => speechCacheOf(host).state.getState().clips === clips),
      meter: () => record().entitlement,
      notice: () => noticesOf(host).state.getState().notice?.key,
      refresh: () => refreshAccount(host),
      settled: () => until(() => entitlementOf(host).state.getState().pending === 0),
      set: settingsOf(host).update,
      say(text: string, kind: SpeechKind = 'message') {
        speech.say(text, kind);
        return quiet();
      },
      async signIn(email: string) {
        await sessionOf(host).sendCode(email);
        await sessionOf(host).signIn(email, await control.codeFor(email));
        await refreshAccount(host);
      },
    };
  }

  /** With an address, it is signed in and has the natural voice on. */
  async function device(email?: string, parts: Partial<Host> = {}) {
    const heard: string[] = [];
    const rates: number[] = [];
    const made = newDevice({
      serverUrl: backend.url,
      audio: {
        stop() {},
        async play(clip, rate) {
          heard.push(labelOf(clip).replace(WREN, 'natural'));
          rates.push(rate);
        },
      },
      ...parts,
    });
    made.voices.speak = async ({ text }) => void heard.push(`device: ${text}`);

    async function launch(changes?: Partial<Host>) {
      const app = drive(await made.launch(changes));
      await app.settled();
      return { ...made, ...app, heard, rates, launch };
    }
    const app = await launch();
    if (email) {
      await app.signIn(email);
      await app.set({ naturalVoice: true, naturalVoiceIds: { en: WREN } });
    }
    return app;
  }

  return {
    url: backend.url,
    ...control,
    device,
    generated,
    wait: (ms: number) => vi.advanceTimersByTimeAsync(ms),
    /** Holds the engine on a text, until the function that this returns is called. */
    hold(text: string) {
      let release = () => {};
      gates.set(text, new Promise(resolve => (release = resolve)));
      return release;
    },
  };
}
