import type { KeyboardLanguage, Layer, Letters, Rows } from '../scripts';

interface Alphabet {
  standard: Letters;
  /** Every letter, in the order taught at school. */
  alphabet: string;
  /** The same letters, commonest first, as counted in the text that the language's pack is made of. */
  frequency: string;
  /** The keys that follow the letters in those two orders. */
  others: string;
  shifted?: Layer;
  /** Those two orders begin at the right, where a reader and a scan begin. */
  fromRight?: boolean;
}

/** Cells are filled in the order of this number, and then from the top. */
type Rank = (row: number, column: number) => number;

const alongRows: Rank = row => row;
/** Scanning reaches a key in row + column steps, so the commonest letters fill the diagonals. */
const alongDiagonals: Rank = (row, column) => row + column;

/** With the space bar, as many as leave a full-size target on the smallest phone. */
const UPRIGHT_ROWS = 5;
const LONGEST_ROW = 12;

function arrange(keys: readonly string[], rowCount: number, rank: Rank): string[][] {
  const columns = Math.ceil(keys.length / rowCount);
  const rows = Array.from({ length: rowCount }, (_, row) => row);
  const cells = rows
    .flatMap(row => Array.from({ length: columns }, (_, at) => ({ row, rank: rank(row, at) })))
    .sort((a, b) => a.rank - b.rank || a.row - b.row);
  return rows.map(row => keys.filter((_, at) => cells[at]?.row === row));
}

/** A language's three key orders. */
export function ordersOf(language: Alphabet): KeyboardLanguage['letters'] {
  const { standard, alphabet, frequency, others, shifted, fromRight } = language;

  function lettersOf(order: string, rank: Rank): Letters {
    const keys = `${order} ${others}`.trim().split(/\s+/);
    const inRows = (count: number): Rows =>
      arrange(keys, count, rank).map(row => (fromRight ? row.reverse() : row).join(' '));
    const rows = inRows(keys.length > 3 * LONGEST_ROW ? 4 : 3);
    return { rows, upright: inRows(UPRIGHT_ROWS), shifted };
  }

  return {
    standard,
    alphabetical: lettersOf(alphabet, alongRows),
    frequency: lettersOf(frequency, alongDiagonals),
  };
}
