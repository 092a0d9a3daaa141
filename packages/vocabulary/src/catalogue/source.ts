import type { BuiltInCategory, Word, WordClass } from '../types';

type Flag = 'type-only' | 'sensitive' | 'mature';

type Definition = readonly [id: string, wordClass: WordClass, ...flags: Flag[]];

export interface CategorySource {
  id: string;
  wordClass: WordClass;
  /** A slot defines a word, or repeats by its id a word that another category defines. */
  slots: readonly (Definition | string)[];
}

export function toCategory({ id, wordClass, slots }: CategorySource): BuiltInCategory {
  const wordIds = slots.map(slot => (typeof slot === 'string' ? slot : slot[0]));
  return { id, pictureId: `category-${id}`, wordClass, wordIds };
}

export function definedWords({ slots }: CategorySource): Word[] {
  return slots
    .filter(slot => typeof slot !== 'string')
    .map(([id, wordClass, ...flags]) => ({
      id,
      wordClass,
      pictureId: flags.includes('type-only') ? null : id,
      sensitive: flags.includes('sensitive'),
      mature: flags.includes('mature'),
    }));
}
