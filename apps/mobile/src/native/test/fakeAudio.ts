import type { AudioContext } from 'react-native-audio-api';

/** react-native-audio-api's context. A clip lasts a second a byte, and starts with 1 if sound. */
export function fakeAudio() {
  const sources: ReturnType<typeof newSource>[] = [];

  const newSource = (pitchCorrection: boolean) => ({
    pitchCorrection,
    state: 'new',
    buffer: null,
    playbackRate: { value: 1 },
    onEnded: null as (() => void) | null,
    output: undefined as unknown,
    connect(output: unknown) {
      this.output = output;
    },
    disconnect() {
      this.output = undefined;
    },
    start() {
      this.state = 'playing';
    },
    stop() {
      if (this.state === 'new') throw new Error('Cannot call stop without calling start first');
      this.state = 'stopped';
    },
  });

  const context = {
    state: 'suspended',
    destination: {},
    resume: async () => void (context.state = 'running'),
    suspend: async () => void (context.state = 'suspended'),
    async decodeAudioData(bytes: ArrayBuffer) {
      if (new Uint8Array(bytes)[0] !== 1) throw new Error('Failed to decode audio data.');
      return { duration: bytes.byteLength };
    },
    createBufferSource({ pitchCorrection } = { pitchCorrection: false }) {
      sources.push(newSource(pitchCorrection));
      return sources.at(-1);
    },
  };

  const heard = () =>
    sources.filter(
      ({ state, output }) =>
        context.state === 'running' && state === 'playing' && output === context.destination
    );
  return { context: context as unknown as AudioContext, heard };
}
