import { DateTime } from 'luxon';

export interface Period {
  /** 00:00 UTC on the 1st, as in `2027-01-01T00:00:00.000Z`. Later periods sort later as text. */
  periodStart: string;
  /** Rounded up, so whoever waits this long is in the next period. */
  secondsUntilReset: number;
}

function startOfMonth(time: number): DateTime {
  return DateTime.fromMillis(time, { zone: 'utc' }).startOf('month');
}

/** When the allowance that is current at `time` resets. Both are epoch milliseconds. */
export function nextReset(time: number): number {
  return startOfMonth(time).plus({ months: 1 }).toMillis();
}

export function periodAt(time: number): Period {
  return {
    periodStart: startOfMonth(time).toJSDate().toISOString(),
    secondsUntilReset: Math.ceil((nextReset(time) - time) / 1000),
  };
}
