import { unzipSync, Zip, ZipDeflate, ZipPassThrough, type UnzipFileInfo } from 'fflate';
import { checksumOf, listedChecksums } from './checksums';
import type { Progress } from './progress';
import { MAX_BYTES, Refusal } from './refusal';

export type Bytes = Uint8Array<ArrayBuffer>;

/** Files by `nameKey`, held in memory. No name from an archive ever becomes a path. */
export type Archive = ReadonlyMap<string, Bytes>;

/** Each pass reads the whole directory, so their number must not grow with the archive. */
const PASSES = 20;

const SYSTEM_CLUTTER = /(^|\/)(__macosx\/.*|\._[^/]*|\.ds_store|thumbs\.db|desktop\.ini)?$/;

/** The same for a name however Windows or macOS has respelled it. */
export const nameKey = (name: string): string =>
  name
    .normalize('NFC')
    .toLowerCase()
    .replaceAll('\\', '/')
    .replace(/^(\.{0,2}\/)+/, '');

export const isArchive = (bytes: Bytes): boolean => bytes[0] === 0x50 && bytes[1] === 0x4b;

function unzip(bytes: Bytes, filter: (entry: UnzipFileInfo) => boolean): [string, Bytes][] {
  try {
    return Object.entries(unzipSync(bytes, { filter }));
  } catch {
    throw new Refusal('damaged');
  }
}

async function unpackOnce(bytes: Bytes, progress: Progress): Promise<Archive> {
  const entries: UnzipFileInfo[] = [];
  unzip(bytes, entry => {
    entries.push(entry);
    return false;
  });
  const total = entries.reduce((sum, entry) => sum + Math.max(entry.size, entry.originalSize), 0);
  if (total > MAX_BYTES) throw new Refusal('tooLarge');

  const checksums = listedChecksums(bytes, entries.length);
  const listed = new Map(entries.map(({ name }, index) => [name, checksums[index]]));
  const files = new Map<string, Bytes>();
  const step = Math.ceil(entries.length / PASSES);
  for (let first = 0; first < entries.length; first += step) {
    await progress(first / entries.length);
    const names = new Set(entries.slice(first, first + step).map(({ name }) => name));
    for (const [name, file] of unzip(bytes, entry => names.has(entry.name))) {
      if (checksumOf(file) !== listed.get(name)) throw new Refusal('damaged');
      if (!SYSTEM_CLUTTER.test(nameKey(name))) files.set(nameKey(name), file);
    }
  }
  return files;
}

/** Opens an archive, or the one archive that it holds: people zip a file again to send it. */
export async function unpack(bytes: Bytes, progress: Progress): Promise<Archive> {
  const files = await unpackOnce(bytes, progress);
  const [only] = files.values();
  return files.size === 1 && only && isArchive(only) ? unpackOnce(only, progress) : files;
}

/** Refuses to make an archive that `unpack` would refuse to open. */
export async function pack(files: Archive, progress: Progress): Promise<Bytes> {
  const lengthOf = (parts: Uint8Array[]): number => {
    const length = parts.reduce((sum, bytes) => sum + bytes.length, 0);
    if (length > MAX_BYTES) throw new Refusal('tooLargeToSave');
    return length;
  };
  const total = lengthOf([...files.values()]);
  const chunks: Uint8Array[] = [];
  const zip = new Zip((error, chunk) => {
    if (error) throw error;
    chunks.push(chunk);
  });

  let packed = 0;
  for (const [name, bytes] of files) {
    const isText = /\.(json|obf|svg)$/.test(name);
    const entry = isText ? new ZipDeflate(name) : new ZipPassThrough(name);
    zip.add(entry);
    entry.push(bytes, true);
    packed += bytes.length;
    await progress(packed / total);
  }
  zip.end();

  const whole = new Uint8Array(lengthOf(chunks));
  let filled = 0;
  for (const chunk of chunks) {
    whole.set(chunk, filled);
    filled += chunk.length;
  }
  return whole;
}
