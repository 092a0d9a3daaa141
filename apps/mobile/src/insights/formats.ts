interface Format {
  format(value: number): string;
}

export type Formats = Record<'number' | 'percent' | 'weekday' | 'shortDate' | 'date', Format>;

const makeFormats = (language: string): Formats => ({
  number: new Intl.NumberFormat(language, { maximumFractionDigits: 1 }),
  percent: new Intl.NumberFormat(language, { style: 'percent' }),
  weekday: new Intl.DateTimeFormat(language, { weekday: 'short' }),
  shortDate: new Intl.DateTimeFormat(language, { month: 'short', day: 'numeric' }),
  date: new Intl.DateTimeFormat(language, { weekday: 'short', month: 'short', day: 'numeric' }),
});

const made: Record<string, Formats> = {};

/** Kept, since each is slow to make. A date format holds on to the time zone that it was made in. */
export const formatsFor = (language: string): Formats =>
  (made[`${language} ${new Date().getTimezoneOffset()}`] ??= makeFormats(language));
