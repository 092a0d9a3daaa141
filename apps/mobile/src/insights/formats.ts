interface Format {
  format(value: number): string;
}

export type Formats = Record<'number' | 'percent' | 'weekday' | 'shortDate' | 'date', Format>;

/** Made once for the whole page, since each one is slow to make. */
export const formatsFor = (language: string): Formats => ({
  number: new Intl.NumberFormat(language, { maximumFractionDigits: 1 }),
  percent: new Intl.NumberFormat(language, { style: 'percent' }),
  weekday: new Intl.DateTimeFormat(language, { weekday: 'short' }),
  shortDate: new Intl.DateTimeFormat(language, { month: 'short', day: 'numeric' }),
  date: new Intl.DateTimeFormat(language, { weekday: 'short', month: 'short', day: 'numeric' }),
});
