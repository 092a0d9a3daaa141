import * as z from 'zod/mini';
import type { SqlValue, Statement } from '../host';

type Value = SqlValue | boolean;

/** A statement whose interpolated values are bound as parameters. */
export function sql(parts: TemplateStringsArray, ...values: Value[]): Statement {
  return {
    text: parts.join('?'),
    params: values.map(value => (typeof value === 'boolean' ? Number(value) : value)),
  };
}

/** Inserts rows of one shape, or updates those whose key exists, in a single statement. */
export function upsert<Row extends Record<keyof Row, Value>>(
  table: string,
  rows: readonly Row[]
): Statement[] {
  const [first] = rows;
  if (!first) return [];
  const each = (write: (column: string) => string): string =>
    Object.keys(first).map(write).join(', ');
  const text = `INSERT INTO ${table} (${each(column => `"${column}"`)})
    SELECT ${each(column => `value ->> '${column}'`)} FROM json_each(?) WHERE true
    ON CONFLICT DO UPDATE SET ${each(column => `"${column}" = excluded."${column}"`)}`;
  return [{ text, params: [JSON.stringify(rows)] }];
}

/** Reads SQLite's 0 or 1 as a boolean. */
export const flag = z.pipe(
  z.number(),
  z.transform(value => value !== 0)
);
