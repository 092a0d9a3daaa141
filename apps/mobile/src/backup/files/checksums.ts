import { ZipPassThrough } from 'fflate';

const ENTRY = { signature: 0x02014b50, length: 46, checksumAt: 16, moreLengthsAt: [28, 30, 32] };
const RECORD_START = 0x4b50;

/**
 * The CRC-32 of each of an archive's `count` entries, from the directory at its end. fflate neither
 * checks nor reports them, so it unpacks a damaged file without complaint.
 */
export function listedChecksums(archive: Uint8Array, count: number): number[] {
  const view = new DataView(archive.buffer, archive.byteOffset, archive.length);
  const found: number[] = [];
  for (let at = archive.length - ENTRY.length; at >= 0 && found.length < count; at -= 1) {
    if (view.getUint32(at, true) !== ENTRY.signature) continue;
    let end = at + ENTRY.length;
    for (const offset of ENTRY.moreLengthsAt) end += view.getUint16(at + offset, true);
    if (end + 2 <= archive.length && view.getUint16(end, true) === RECORD_START)
      found.push(view.getInt32(at + ENTRY.checksumAt, true));
  }
  return found.reverse();
}

export function checksumOf(bytes: Uint8Array): number {
  const stream = new ZipPassThrough('');
  stream.ondata = () => undefined;
  stream.push(bytes, true);
  return stream.crc | 0;
}
