import type { Chip, ChipRow } from '../types';

/** A chip that has no place in the text or the row yet. */
export type Suggestion = Omit<Chip, 'start'>;

function isSame(a: Chip, b: Chip | null): boolean {
  return a.start === b?.start && a.text.toLowerCase() === b.text.toLowerCase();
}

/** Lays out the first `count` different chips. One that was in the row keeps its position. */
export function arrange(ranked: readonly Chip[], previous: ChipRow, count: number): ChipRow {
  const chips = ranked
    .filter((chip, at) => ranked.findIndex(other => isSame(chip, other)) === at)
    .slice(0, count);
  const kept = Array.from({ length: count }, (_, at) =>
    chips.find(chip => isSame(chip, previous[at] ?? null))
  );
  const newcomers = chips.filter(chip => !kept.includes(chip));
  return kept.map(chip => chip ?? newcomers.shift() ?? null);
}
