import { BOARD_SOURCE, type Text } from '../corpus/tokenise';
import { shuffled } from '../numbers';
import type { Recipe } from '../recipes';
import { mix, type Estimates } from './mixture';
import { chooseParts, rankByLikeness } from './parts';
import type { Trie } from './trie';
import { fitWeights } from './weights';

const HELD_OUT_SHARE = 0.3;
const HELD_OUT_OF_TARGET = 1_400;
/** Other sources are held out too, so that the weights suit more than one kind of text. */
const HELD_OUT_OF_OTHERS = 500;
const HELD_OUT_WITHOUT_TARGET = 2_000;

/** A supplement's messages predict each other too well, so they have no say in the weights. */
function holdOut({ sources }: Text, { targetSource, supplement }: Recipe): number[] {
  const each = (targetSource ? HELD_OUT_OF_OTHERS : HELD_OUT_WITHOUT_TARGET) / sources.size;
  return [...sources].flatMap(([name, sentences]) => {
    const most = name === targetSource ? HELD_OUT_OF_TARGET : each;
    return name === BOARD_SOURCE || name === supplement?.name
      ? []
      : shuffled(sentences, 2).slice(0, Math.min(most, sentences.length * HELD_OUT_SHARE));
  });
}

function partsWithout(
  trie: Trie,
  heldOut: ReadonlySet<number>,
  targetSource?: string
): { parts: number[][]; ranked: number[] } {
  const sources = [...trie.text.sources].map(([name, all]) => ({
    name,
    sentences: all.filter(sentence => !heldOut.has(sentence)),
  }));
  const target = sources.find(({ name }) => name === targetSource)?.sentences ?? [];
  const others = sources.flatMap(({ name, sentences }) => (name === targetSource ? [] : sentences));
  const ranked = target.length > 0 ? rankByLikeness(trie, target, others) : shuffled(others, 3);
  return {
    parts: chooseParts(
      sources.map(({ sentences }) => sentences),
      target,
      ranked
    ),
    ranked,
  };
}

/**
 * Fits the mixture's weights on held-out sentences, then makes the model from all of them. Also
 * returns the sentences outside the target source, most like it first.
 */
export function trainNgrams(trie: Trie, recipe: Recipe): { model: Estimates[]; ranked: number[] } {
  const { targetSource } = recipe;
  const heldOut = holdOut(trie.text, recipe);
  const weights = fitWeights(
    trie,
    partsWithout(trie, new Set(heldOut), targetSource).parts,
    heldOut
  );
  const { parts, ranked } = partsWithout(trie, new Set(), targetSource);
  return { model: mix(trie, parts, weights), ranked };
}
