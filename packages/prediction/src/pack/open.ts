import {
  checksum,
  FIRST_WORD,
  HEADER_WORDS,
  HIGHER_ORDERS,
  MAGIC,
  paddedLength,
  SECTIONS,
  VERSION,
  type Numbers,
  type SectionName,
} from './format';
import type { Network } from './network';
import type { SortedKeys } from './search';

export interface Strings extends SortedKeys {
  textAt(position: number): string;
}

/** Further keys, each of which leads to a word. */
export interface KeyTable {
  keys: Strings;
  words: Numbers;
}

/** The n-grams of one order, grouped by their context. */
export interface Level {
  /** The position of each context among the n-grams one word shorter. */
  contexts: Numbers;
  /** Where each context's n-grams begin, and where the last one's end. */
  starts: Numbers;
  backoffs: Numbers;
  words: Numbers;
  costs: Numbers;
}

export interface Pack {
  language: string;
  /** Each word's typing key, by id. */
  keys: Strings;
  /** Each word as it is written. Empty where that is its key. */
  texts: Strings;
  /** Where keys are readings, the words again by how they are written. */
  written: { keys: SortedKeys; words: Numbers };
  /** A word's other readings. */
  aliases: KeyTable;
  sounds: KeyTable;
  wordCosts: Numbers;
  /** The likeliest words, likeliest first. */
  commonWords: Numbers;
  levels: Level[];
  network: Network;
}

/** Where a table has an alphabet, its units are positions in that, and so take one byte each. */
function strings(
  sections: Record<SectionName, Numbers>,
  name: 'key' | 'text' | 'alias' | 'sound',
  first = 0
): Strings {
  const starts = sections[`${name}Starts`];
  const units = sections[`${name}Units`];
  const alphabet = sections[`${name}Alphabet`];
  const isDirect = alphabet.length === 0;
  return {
    all: () => ({ from: first, to: starts.length - 1 }),
    unitAt(position, depth) {
      const at = (starts[position] ?? 0) + depth;
      if (at >= (starts[position + 1] ?? 0)) return -1;
      return (isDirect ? units[at] : alphabet[units[at] ?? 0]) ?? -1;
    },
    textAt(position) {
      let text = '';
      for (let at = starts[position] ?? 0, end = starts[position + 1] ?? 0; at < end; at++) {
        text += String.fromCharCode((isDirect ? units[at] : alphabet[units[at] ?? 0]) ?? 0);
      }
      return text;
    },
  };
}

function readSections(file: Uint8Array): Record<SectionName, Numbers> {
  // Typed arrays can only view aligned memory.
  const { buffer, byteOffset, length } = file.byteOffset % 4 ? new Uint8Array(file) : file;
  const words = new Int32Array(buffer, byteOffset, length >>> 2);
  if (words[0] !== MAGIC) throw new Error('This is not a prediction pack.');
  if (words[1] !== VERSION) throw new Error('This prediction pack is for another app version.');
  let end = (HEADER_WORDS + 2 * SECTIONS.length) * 4;
  const layout = SECTIONS.map((name, index) => {
    const width = words[HEADER_WORDS + 2 * index] ?? 0;
    const count = words[HEADER_WORDS + 2 * index + 1] ?? 0;
    const offset = byteOffset + end;
    end += Math.ceil((width * count) / 4) * 4;
    return { name, width, count, offset };
  });
  if (length !== paddedLength(end) || words[2] !== checksum(words)) {
    throw new Error('This prediction pack is damaged or incomplete.');
  }
  const views = layout.map(({ name, width, count, offset }) => {
    if (width === 1) return [name, new Uint8Array(buffer, offset, count)];
    return [
      name,
      width === 2 ? new Uint16Array(buffer, offset, count) : new Uint32Array(buffer, offset, count),
    ];
  });
  return Object.fromEntries(views) as Record<SectionName, Numbers>;
}

/** Reads a pack in place. Throws if it is damaged or cut short. */
export function openPack(bytes: Uint8Array | ArrayBuffer): Pack {
  const sections = readSections(ArrayBuffer.isView(bytes) ? bytes : new Uint8Array(bytes));
  const keyTable = (name: 'alias' | 'sound'): KeyTable => ({
    keys: strings(sections, name),
    words: sections[`${name}Words`],
  });
  const texts = strings(sections, 'text');
  const { textOrder } = sections;
  return {
    language: String.fromCharCode(...sections.language),
    keys: strings(sections, 'key', FIRST_WORD),
    texts,
    written: {
      words: textOrder,
      keys: {
        all: () => ({ from: 0, to: textOrder.length }),
        unitAt: (position, depth) => texts.unitAt(textOrder[position] ?? 0, depth),
      },
    },
    aliases: keyTable('alias'),
    sounds: keyTable('sound'),
    wordCosts: sections.costs1,
    commonWords: sections.commonWords,
    network: {
      ranks: sections.networkRanks,
      tables: sections.networkTables,
      weights: sections.networkWeights,
      steps: sections.networkSteps,
    },
    levels: HIGHER_ORDERS.map(order => ({
      contexts: sections[`contexts${order}`],
      starts: sections[`starts${order}`],
      backoffs: sections[`backoffs${order}`],
      words: sections[`words${order}`],
      costs: sections[`costs${order}`],
    })),
  };
}
