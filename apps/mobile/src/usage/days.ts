export interface LocalDay {
  /** `YYYY-MM-DD`. */
  date: string;
  startsAt: number;
}

/** The day on the device's calendar that is `daysAgo` before the one that holds `time`. */
export function localDay(time: number, daysAgo = 0): LocalDay {
  const now = new Date(time);
  const parts = [now.getFullYear(), now.getMonth(), now.getDate() - daysAgo] as const;
  return {
    date: new Date(Date.UTC(...parts)).toISOString().slice(0, 10),
    startsAt: new Date(...parts).getTime(),
  };
}

/** Oldest first, ending with today. */
export const lastDays = (now: number, count: number): LocalDay[] =>
  Array.from({ length: count }, (_, index) => localDay(now, count - 1 - index));
