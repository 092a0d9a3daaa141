import { SHIFT, type Rows } from './scripts';

/** The rows as the engine takes them, for correcting a neighbouring key: a character a column. */
export const neighbourRows = (rows: Rows): string[] =>
  rows.map(row =>
    row
      .split(' ')
      .map(key => (key === SHIFT || key.length > 1 ? ' ' : key))
      .join('')
  );
