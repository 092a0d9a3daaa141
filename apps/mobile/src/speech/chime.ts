import { WAV_HEADER_BYTES, type Clip } from './wav';

const SAMPLE_RATE = 16_000;
const SECONDS = 1.1;
const NOTES = [
  { hertz: 988, from: 0 },
  { hertz: 784, from: 0.28 },
];

function levelAt(time: number): number {
  return NOTES.reduce((sum, { hertz, from }) => {
    const age = Math.max(0, time - from);
    return sum + 0.7 * Math.sin(2 * Math.PI * hertz * age) * Math.exp(-5 * age);
  }, 0);
}

/** A two-note doorbell that asks for attention, as a 16-bit mono WAV file. */
export function chime(): Clip {
  const samples = Int16Array.from(
    { length: SAMPLE_RATE * SECONDS },
    (_, index) => levelAt(index / SAMPLE_RATE) * 0x7fff
  );
  const tag = (name: string): number =>
    [...name].reduceRight((word, letter) => word * 256 + letter.charCodeAt(0), 0);
  const pair = (low: number, high: number): number => low + high * 0x10000;
  const header = Uint32Array.from([
    ...[tag('RIFF'), WAV_HEADER_BYTES - 8 + samples.byteLength, tag('WAVE')],
    ...[tag('fmt '), 16, pair(1, 1), SAMPLE_RATE, SAMPLE_RATE * 2, pair(2, 16)],
    ...[tag('data'), samples.byteLength],
  ]);
  return Uint8Array.from([...new Uint8Array(header.buffer), ...new Uint8Array(samples.buffer)]);
}
