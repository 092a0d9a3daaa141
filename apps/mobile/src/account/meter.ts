import type { Meter } from '@vireo/contracts';

export type Reading = Omit<Meter, 'secondsUntilReset'>;

/** For two readings whose order is unknown: months only advance, and within one usage only grows. */
export function furthest(a: Reading, b: Reading): Reading {
  const periodStart = a.periodStart > b.periodStart ? a.periodStart : b.periodStart;
  const ofMonth = [a, b].filter(reading => reading.periodStart === periodStart);
  return {
    periodStart,
    charsUsed: Math.max(...ofMonth.map(reading => reading.charsUsed)),
    aiUsed: Math.max(...ofMonth.map(reading => reading.aiUsed)),
  };
}
