import { expect, it } from 'vitest';
import { keyboardFor, keyboards, type Rows } from '.';

const keysOf = (rows: Rows) => rows.flatMap(row => row.split(' ')).sort();

it.each(Object.entries(keyboards))(
  '%s has the same keys, once each, in every order',
  (_, { letters }) => {
    const keys = [...new Set(keysOf(letters.standard.rows))];
    for (const { rows, upright = rows } of Object.values(letters)) {
      expect([keysOf(rows), keysOf(upright)]).toEqual([keys, keys]);
    }
  }
);

it('reaches every ASCII character, and common accents, in English', () => {
  const { letters, pages, endMarks } = keyboardFor('en');
  const keys = keysOf([...letters.standard.rows, ...pages.flatMap(page => page.rows), ...endMarks]);
  const ascii = Array.from({ length: 94 }, (_, n) => String.fromCharCode(33 + n).toLowerCase());
  expect([...ascii, ...'éèàçñöüßøåłżč£€'].filter(wanted => !keys.includes(wanted))).toEqual([]);
});
