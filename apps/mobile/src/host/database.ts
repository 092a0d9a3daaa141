export type SqlValue = string | number | null;

/** One SQL statement. Values go in `params`, never in the text. */
export interface Statement {
  text: string;
  params: SqlValue[];
}

/** SQLite. Calls take effect in the order in which they are made. */
export interface Database {
  query(statement: Statement): Promise<Record<string, unknown>[]>;
  /** Runs all of the statements or none, and resolves once they are on disk. */
  transact(statements: Statement[]): Promise<void>;
}
