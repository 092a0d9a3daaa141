import type { AudioBuffer, AudioContext } from 'react-native-audio-api';
import type { AudioPlayer } from '../host';

/** A clip that a phone call interrupts never reports its end. */
const OVERRUN_MS = 1500;
/** A running context renders silence, which drains the battery. */
const IDLE_MS = 5000;

/** Starts the sound, and returns what cuts it off. */
function sound(
  context: AudioContext,
  buffer: AudioBuffer,
  rate: number,
  onEnd: () => void
): () => void {
  const source = context.createBufferSource({ pitchCorrection: rate !== 1 });
  source.buffer = buffer;
  source.playbackRate.value = rate;
  source.onEnded = onEnd;
  source.connect(context.destination);
  source.start();
  const watchdog = setTimeout(onEnd, (buffer.duration * 1000) / rate + OVERRUN_MS);
  return () => {
    clearTimeout(watchdog);
    source.onEnded = null;
    source.stop();
    source.disconnect();
  };
}

export function createAudioPlayer(newContext: () => AudioContext): AudioPlayer {
  let context: AudioContext | undefined;
  let current: { end(): void; cutOff?(): void } | undefined;
  let idle: ReturnType<typeof setTimeout> | undefined;
  let suspending: Promise<unknown> | undefined;
  // The decoder's thread reads these bytes without holding them, so they must not be collected.
  const decoding = new Set<ArrayBuffer>();

  function stop(): void {
    if (!current) return;
    current.cutOff?.();
    current.end();
    current = undefined;
    idle = setTimeout(() => (suspending = Promise.allSettled([context?.suspend()])), IDLE_MS);
  }

  async function prepare(output: AudioContext, bytes: ArrayBuffer): Promise<AudioBuffer> {
    decoding.add(bytes);
    const buffer = await output.decodeAudioData(bytes).finally(() => decoding.delete(bytes));
    await suspending;
    await output.resume();
    return buffer;
  }

  return {
    stop,
    play: (clip, rate) =>
      new Promise((end, fail) => {
        stop();
        clearTimeout(idle);
        const output = (context ??= newContext());
        const turn: typeof current = (current = { end });
        const finish = (): void => void (turn === current && stop());
        prepare(output, clip.slice().buffer)
          .then(buffer => {
            if (turn === current) turn.cutOff = sound(output, buffer, rate, finish);
          })
          .catch((error: unknown) => {
            fail(error);
            finish();
          });
      }),
  };
}
