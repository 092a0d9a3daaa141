import { DateTime } from 'luxon';

export interface Period {
  /** 00:00 UTC on the 1st, as in `2027-01-01T00:00:00.000Z`. Later periods sort later as text. */
  periodStart: string;
  /** Rounded up, so whoever waits this long is in the next period. */
  secondsUntilReset: number;
}

// Every request asks, and nearly always about the same month as the last.
let month = { start: 0, end: 0, periodStart: '' };

function monthAt(time: number): typeof month {
  if (time < month.start || time >= month.end) {
    const first = DateTime.fromMillis(time, { zone: 'utc' }).startOf('month');
    month = {
      start: first.toMillis(),
      end: first.plus({ months: 1 }).toMillis(),
      periodStart: first.toJSDate().toISOString(),
    };
  }
  return month;
}

/** When the allowance that is current at `time` resets. Both are epoch milliseconds. */
export function nextReset(time: number): number {
  return monthAt(time).end;
}

export function periodAt(time: number): Period {
  const { periodStart, end } = monthAt(time);
  return { periodStart, secondsUntilReset: Math.ceil((end - time) / 1000) };
}
