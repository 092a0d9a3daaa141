import type { WordText } from '../types';

/** Word text by id. `forms` is a list split at commas, most used first. */
export type Entries = Readonly<
  Record<string, readonly [label: string, sense: string, forms?: string]>
>;

export function toWordTexts(
  groups: readonly Entries[],
  spokenById: Readonly<Record<string, string>> = {}
): Record<string, WordText> {
  const texts: Record<string, WordText> = {};
  for (const entries of groups) {
    for (const [id, [label, sense, forms]] of Object.entries(entries)) {
      const text = { label, alt: `${label}, ${sense}`, forms: forms?.split(', ') ?? [] };
      const spoken = spokenById[id];
      texts[id] = spoken === undefined ? text : { ...text, spoken };
    }
  }
  return texts;
}
