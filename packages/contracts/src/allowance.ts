// The app's first chunk loads this file, so it imports nothing.

export interface Usage {
  charsUsed: number;
  aiUsed: number;
}

export const MONTHLY_CHARACTERS = 50_000;
export const MONTHLY_AI_REQUESTS = 100;

/** The most that one `/speech` or `/ai` request may carry. */
export const MAX_TEXT_CHARACTERS = 500;

export const NO_USAGE: Usage = { charsUsed: 0, aiUsed: 0 };
export const MONTHLY_LIMITS: Usage = { charsUsed: MONTHLY_CHARACTERS, aiUsed: MONTHLY_AI_REQUESTS };
export const AI_COST: Usage = { charsUsed: 0, aiUsed: 1 };

/** Code points after NFC, so that "é" costs the same however a keyboard composed it. */
export function countCharacters(text: string): number {
  return Array.from(text.normalize('NFC')).length;
}

export function speechCost(text: string): Usage {
  return { charsUsed: countCharacters(text), aiUsed: 0 };
}

export function addUsage(used: Usage, cost: Usage): Usage {
  return { charsUsed: used.charsUsed + cost.charsUsed, aiUsed: used.aiUsed + cost.aiUsed };
}

/** Reaching a limit exactly is allowed. */
export function fitsAllowance(used: Usage, cost: Usage, limits: Usage = MONTHLY_LIMITS): boolean {
  const total = addUsage(used, cost);
  return total.charsUsed <= limits.charsUsed && total.aiUsed <= limits.aiUsed;
}
