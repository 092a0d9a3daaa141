import {
  checksum,
  HEADER_WORDS,
  MAGIC,
  paddedLength,
  SECTIONS,
  VERSION,
  type Numbers,
  type SectionName,
} from '../src/pack/format';

/** A section that is left out is empty. */
export type Sections = Partial<Record<SectionName, readonly number[]>>;

function narrowest(values: readonly number[]): Numbers {
  const largest = values.reduce((most, value) => Math.max(most, value), 0);
  if (largest < 2 ** 8) return new Uint8Array(values);
  return largest < 2 ** 16 ? new Uint16Array(values) : new Uint32Array(values);
}

export function encodePack(sections: Sections): Uint8Array {
  let end = (HEADER_WORDS + 2 * SECTIONS.length) * 4;
  const placed = SECTIONS.map(name => {
    const values = narrowest(sections[name] ?? []);
    const offset = end;
    end += Math.ceil(values.byteLength / 4) * 4;
    return { values, offset };
  });
  const bytes = new Uint8Array(paddedLength(end));
  for (const { values, offset } of placed) bytes.set(new Uint8Array(values.buffer), offset);
  const words = new Int32Array(bytes.buffer);
  words.set(
    placed.flatMap(({ values }) => [values.BYTES_PER_ELEMENT, values.length]),
    HEADER_WORDS
  );
  words.set([MAGIC, VERSION, checksum(words)]);
  return bytes;
}
