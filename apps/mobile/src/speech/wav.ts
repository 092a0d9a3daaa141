export type Clip = Uint8Array<ArrayBuffer>;

export const WAV_HEADER_BYTES = 44;
const BYTE_RATE_AT = 28;

/** How long a clip plays at its own pace, or null if it is not a WAV file with sound in it. */
export function durationMs(clip: Clip): number | null {
  if (clip.length <= WAV_HEADER_BYTES) return null;
  if (!/^RIFF.{4}WAVEfmt /s.test(String.fromCharCode(...clip.subarray(0, 16)))) return null;
  const bytesPerSecond = new DataView(clip.buffer, clip.byteOffset).getUint32(BYTE_RATE_AT, true);
  return bytesPerSecond > 0 ? ((clip.length - WAV_HEADER_BYTES) / bytesPerSecond) * 1000 : null;
}
