import { expect, it } from 'vitest';
import { chime } from './chime';
import { durationMs, WAV_HEADER_BYTES } from './wav';

it('is a second of loud sound that never wraps round, and fades out', () => {
  const clip = chime();
  const samples = [...new Int16Array(clip.buffer, WAV_HEADER_BYTES)];
  const peakOf = (levels: number[]) => Math.max(...levels.map(Math.abs)) / 0x7fff;
  expect(durationMs(clip)).toBeCloseTo(1100);
  expect(peakOf(samples)).toBeGreaterThan(0.7);
  expect(peakOf(samples.slice(1).map((level, index) => level - samples[index]))).toBeLessThan(0.5);
  expect(peakOf(samples.slice(-100))).toBeLessThan(0.02);
});
