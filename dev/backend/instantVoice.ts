import type { SpeechEngine } from '@vireo/server';

// 16-bit mono at 22,050 Hz, as Piper writes it, with both lengths left at zero.
const WAV_HEADER = Buffer.from(
  '524946460000000057415645666d742010000000010001002256000044ac0000020010006461746100000000',
  'hex'
);

export function silentWav(sampleBytes: number): Buffer<ArrayBuffer> {
  const wav = Buffer.concat([WAV_HEADER], WAV_HEADER.length + sampleBytes);
  wav.writeUInt32LE(wav.length - 8, 4);
  wav.writeUInt32LE(sampleBytes, WAV_HEADER.length - 4);
  return wav;
}

/** One second long. */
export const INSTANT_CLIP = silentWav(44_100);
export const INSTANT_VOICE = { id: 'en_US-instant-medium', name: 'Instant', language: 'en-US' };

/** An engine that takes no time, for tests and benchmarks of everything around it. */
export const instantVoice: SpeechEngine = {
  listVoices: async () => [INSTANT_VOICE],
  synthesize: async () => INSTANT_CLIP,
};
