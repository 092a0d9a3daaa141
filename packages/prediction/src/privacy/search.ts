import type { LanguageRules } from '../languages';
import { keyOf, rewrite } from '../text/fold';
import { runsOf } from '../text/sentences';

const spaced = (words: readonly string[]): string => ` ${words.join(' ')} `;

/** Makes a search of a lower-case text for any of some words or phrases, in any of their forms. */
export function createSearch(
  entries: readonly string[],
  rules: LanguageRules
): (spelling: string) => boolean {
  if (entries.length === 0) return () => false;
  const keysOf = (spelling: string): string[] => runsOf(keyOf(spelling, rules));
  // Stemming is most of a search, and thousands of phrases share a few hundred words.
  const knownStems = new Map<string, string>();
  function stemOf(key: string): string {
    const stem = knownStems.get(key) ?? rewrite(key, rules.stemFolds);
    knownStems.set(key, stem);
    return stem;
  }
  const stemsOf = (keys: readonly string[]): string[] =>
    keys.map(stemOf).filter(stem => stem !== '');
  const prefix = rules.prefixes ? `(?:${rules.prefixes})?` : '';
  const shortestPart = rules.reading ? 1 : (rules.compoundStem ?? Infinity);

  const syllables = new Set<string>();
  const roots = new Set<string>();
  const stems = new Set<string>();
  const parts = new Set<string>();
  for (const entry of entries) {
    const keys = keysOf(entry);
    const stemmed = stemsOf(keys);
    if (stemmed.length === 0) continue;
    if (rules.accentsMakeWords && keys.length === 1) {
      syllables.add(runsOf(entry).join(''));
    } else if (entry.includes('*')) {
      const opening = entry.startsWith('*') ? '\\S*' : '';
      roots.add(opening + keys.join(' ') + (entry.endsWith('*') ? '' : ' '));
    } else {
      stems.add(`${stemmed.join(` ${prefix}`)} `);
      // What looks like an ending may belong to the stem: подвал, подвале.
      stems.add(`${keys.join(` ${prefix}`)} `);
      // A short word keeps an ending that the same word with a prefix loses.
      roots.add(`${keys.join(' ')} `);
      const part = [...keys.slice(0, -1), ...stemmed.slice(-1)].join('');
      if (part.length >= shortestPart) parts.add(part);
    }
  }

  const anyOf = (patterns: ReadonlySet<string>, before = ''): RegExp =>
    new RegExp(`${before}(?:${[...patterns].join('|') || '(?!)'})`);
  const [anyRoot, anyStem, anyPart] = [
    anyOf(roots, ` ${prefix}`),
    anyOf(stems, ` ${prefix}`),
    anyOf(parts),
  ];
  return spelling => {
    const keys = keysOf(spelling);
    return (
      anyPart.test(keys.join('')) ||
      anyRoot.test(spaced(keys)) ||
      anyStem.test(spaced(stemsOf(keys))) ||
      (syllables.size > 0 && runsOf(spelling).some(word => syllables.has(word)))
    );
  };
}
