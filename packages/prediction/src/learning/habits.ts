import type { Followers, Memory } from './memory';

/**
 * Pitman-Yor smoothing: what is known without a habit counts as `strength` sayings, and each count
 * gives up `discount`. A short context needs more evidence, as the pack has read further back.
 */
function smoothingOf({ length }: Followers): { strength: number; discount: number } {
  if (length === 1) return { strength: 200, discount: 0.95 };
  return length === 2 ? { strength: 40, discount: 0.9 } : { strength: 10, discount: 0.6 };
}

/** The probability that a habit gives to one word. */
export function shareOf(memory: Memory, habit: Followers, spelling: string): number {
  const said = memory.sequences.entries.get(`${habit.context} ${spelling}`);
  if (!said) return 0;
  const { strength, discount } = smoothingOf(habit);
  return (said.count - discount) / (habit.total + strength);
}

/** The probability that a habit leaves to shorter habits and the pack. */
export function shareLeftBy(habit: Followers): number {
  const { strength, discount } = smoothingOf(habit);
  return (strength + discount * habit.sequences.length) / (habit.total + strength);
}
