import { BOUNDARY } from '../../src/pack/format';
import type { Text } from '../corpus/tokenise';
import { add } from '../numbers';

export const ORDER = 4;

/** Every different n-gram of one length, sorted by context and then by last word. */
export interface Layer {
  size: number;
  /** The size of the layer before, whose n-grams are this one's contexts. */
  contextCount: number;
  words: Uint32Array;
  /** In the layer before: the n-gram less its last word, and less its first word. */
  contexts: Uint32Array;
  suffixes: Uint32Array;
  /** The n-gram that ends at each position of the text, or -1 if it would span two sentences. */
  ending: Int32Array;
}

export interface Trie {
  text: Text;
  layers: Layer[];
  /** How many of an n-gram's occurrences count for its shorter form too. Kneser-Ney has one. */
  repeats?: number;
}

function sortedBy(positions: Uint32Array, keys: Uint32Array, keyCount: number): Uint32Array {
  const next = new Uint32Array(keyCount + 1);
  for (let at = 0; at < keys.length; at++) add(next, (keys[at] ?? 0) + 1, 1);
  for (let key = 1; key <= keyCount; key++) add(next, key, next[key - 1] ?? 0);
  const sorted = new Uint32Array(positions.length);
  for (let at = 0; at < keys.length; at++) {
    const key = keys[at] ?? 0;
    sorted[next[key] ?? 0] = positions[at] ?? 0;
    add(next, key, 1);
  }
  return sorted;
}

function extend(
  shorter: Layer,
  tokens: Uint32Array,
  byWord: Uint32Array,
  isBigram: boolean
): Layer {
  // Positions without an n-gram of this length sort last, under a context of their own.
  const none = shorter.size;
  const contextAt = new Uint32Array(tokens.length).fill(none);
  for (let at = 1; at < tokens.length; at++) {
    const context = shorter.ending[at - 1] ?? -1;
    if (context >= 0 && (isBigram || tokens[at - 1] !== BOUNDARY)) contextAt[at] = context;
  }
  const sorted = sortedBy(
    byWord,
    byWord.map(at => contextAt[at] ?? none),
    none + 1
  );

  const ending = new Int32Array(tokens.length).fill(-1);
  const examples = new Uint32Array(tokens.length);
  let size = 0;
  for (let index = 0, lastContext = -1, lastWord = -1; index < sorted.length; index++) {
    const at = sorted[index] ?? 0;
    const context = contextAt[at] ?? none;
    const word = tokens[at] ?? 0;
    if (context === none) break;
    if (context !== lastContext || word !== lastWord) examples[size++] = at;
    ending[at] = size - 1;
    lastContext = context;
    lastWord = word;
  }
  const found = examples.subarray(0, size);
  return {
    size,
    contextCount: shorter.size,
    words: found.map(at => tokens[at] ?? 0),
    contexts: found.map(at => contextAt[at] ?? 0),
    suffixes: found.map(at => shorter.ending[at] ?? 0),
    ending,
  };
}

/** Numbers all the n-grams of a text once, so that any part of it can be counted in flat arrays. */
export function buildTrie(text: Text, idCount: number): Trie {
  const { tokens } = text;
  const byWord = sortedBy(
    tokens.map((_, at) => at),
    tokens,
    idCount
  );
  const root = new Uint32Array(idCount);
  let layer: Layer = {
    size: idCount,
    contextCount: 1,
    words: root.map((_, id) => id),
    contexts: root,
    suffixes: root,
    ending: new Int32Array(tokens),
  };
  const layers = [layer];
  while (layers.length < ORDER) {
    layer = extend(layer, tokens, byWord, layers.length === 1);
    layers.push(layer);
  }
  return { text, layers };
}
