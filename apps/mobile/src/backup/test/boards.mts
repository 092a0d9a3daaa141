import { strToU8, zipSync } from 'fflate';

export const json = (value: unknown) => strToU8(JSON.stringify(value));

export const svg = (mark: string) =>
  strToU8(
    `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 9 9"><desc>${mark}</desc><circle cx="4.5" cy="4.5" r="40%" fill="teal"/></svg>`
  );

export const dataUri = (bytes: Uint8Array, type = 'image/svg+xml') =>
  `data:${type};base64,${Buffer.from(bytes).toString('base64')}`;

type Cell = string | Record<string, unknown> | null;

/** A board from its rows. A cell is a label, a button's fields, or a gap. */
export function board(name: string, rows: Cell[][], rest: Record<string, unknown> = {}) {
  const buttons = rows.map((cells, row) =>
    cells.map((cell, column) =>
      cell === null
        ? null
        : { id: `${row}.${column}`, ...(typeof cell === 'string' ? { label: cell } : cell) }
    )
  );
  return {
    format: 'open-board-0.1',
    id: name,
    name,
    buttons: buttons.flat().filter(Boolean),
    grid: {
      rows: rows.length,
      columns: rows[0].length,
      order: buttons.map(cells => cells.map(button => button?.id ?? null)),
    },
    ...rest,
  };
}

export const linkTo = (name: string, rest = {}) => ({
  label: name,
  load_board: { path: `boards/${name}.obf` },
  ...rest,
});

/** The files of a set whose root is the first board. */
export function setFiles(boards: { id: string }[], others: Record<string, Uint8Array> = {}) {
  const paths = Object.fromEntries(boards.map(({ id }) => [id, `boards/${id}.obf`]));
  return {
    'manifest.json': json({ root: paths[boards[0].id], paths: { boards: paths } }),
    ...Object.fromEntries(boards.map(each => [paths[each.id], json(each)])),
    ...others,
  };
}

export const obz = (...parts: Parameters<typeof setFiles>) => zipSync(setFiles(...parts));
