import type { Database, Statement } from '../host';
import { sql } from './sql';

/** Times are milliseconds since 1970, and dates are local `YYYY-MM-DD`. */
const initialSchema = [
  sql`CREATE TABLE setting (
    scope TEXT NOT NULL, name TEXT NOT NULL, json TEXT NOT NULL, PRIMARY KEY (scope, name)
  ) WITHOUT ROWID`,

  // A built-in category or tile holds NULL in each field that nobody has edited.
  sql`CREATE TABLE category (
    id TEXT PRIMARY KEY, name TEXT, pictureId TEXT, colour TEXT, position INTEGER NOT NULL,
    builtIn INTEGER NOT NULL, hidden INTEGER NOT NULL DEFAULT 0,
    gridRows INTEGER, gridCols INTEGER, importId TEXT, parentId TEXT, licence TEXT
  )`,
  sql`CREATE TABLE tile (
    id TEXT PRIMARY KEY, categoryId TEXT NOT NULL REFERENCES category ON DELETE CASCADE,
    position INTEGER NOT NULL, wordId TEXT, label TEXT, spokenText TEXT, pictureId TEXT,
    colour TEXT, hidden INTEGER, opensCategoryId TEXT, useCount INTEGER NOT NULL DEFAULT 0
  )`,
  sql`CREATE INDEX tileByCategory ON tile (categoryId)`,
  sql`CREATE TABLE removedBuiltIn (id TEXT PRIMARY KEY) WITHOUT ROWID`,
  sql`CREATE TABLE picture (
    id TEXT PRIMARY KEY, source TEXT NOT NULL, localPath TEXT NOT NULL, altText TEXT NOT NULL,
    licence TEXT
  )`,

  sql`CREATE TABLE phrase (
    id TEXT PRIMARY KEY, folder TEXT NOT NULL, text TEXT NOT NULL, spokenText TEXT, pictureId TEXT,
    position INTEGER NOT NULL, onWatch INTEGER NOT NULL, createdAt INTEGER NOT NULL, starterId TEXT
  )`,
  sql`CREATE TABLE speechCache (
    key TEXT PRIMARY KEY, filePath TEXT NOT NULL, chars INTEGER NOT NULL, bytes INTEGER NOT NULL,
    pinned INTEGER NOT NULL, createdAt INTEGER NOT NULL, lastUsedAt INTEGER NOT NULL
  )`,
  sql`CREATE TABLE learned (
    language TEXT NOT NULL, gram TEXT NOT NULL, count REAL NOT NULL, lastUsed INTEGER NOT NULL,
    PRIMARY KEY (language, gram)
  ) WITHOUT ROWID`,

  sql`CREATE TABLE schedule (
    id TEXT PRIMARY KEY, name TEXT NOT NULL, date TEXT, repeatDays TEXT NOT NULL
  )`,
  sql`CREATE TABLE scheduleStep (
    id TEXT PRIMARY KEY, scheduleId TEXT NOT NULL REFERENCES schedule ON DELETE CASCADE,
    pictureId TEXT, label TEXT NOT NULL, time TEXT NOT NULL, position INTEGER NOT NULL
  )`,
  sql`CREATE TABLE stepDone (
    stepId TEXT NOT NULL REFERENCES scheduleStep ON DELETE CASCADE, date TEXT NOT NULL,
    PRIMARY KEY (stepId, date)
  ) WITHOUT ROWID`,

  sql`CREATE TABLE gameSession (
    id TEXT PRIMARY KEY, game TEXT NOT NULL, startedAt INTEGER NOT NULL,
    correct INTEGER NOT NULL, total INTEGER NOT NULL
  )`,
  sql`CREATE TABLE note (
    id TEXT PRIMARY KEY, body TEXT NOT NULL, createdAt INTEGER NOT NULL, updatedAt INTEGER NOT NULL
  )`,
  sql`CREATE INDEX noteByTime ON note (createdAt, id)`,
  sql`CREATE TABLE usageEvent (
    id INTEGER PRIMARY KEY, tileId TEXT, text TEXT NOT NULL, words INTEGER NOT NULL,
    spokenAt INTEGER NOT NULL
  )`,
  sql`CREATE INDEX usageByTime ON usageEvent (spokenAt)`,
  // Each day's totals, so that Insights never reads the events. `tileId` is '' for typed words.
  sql`CREATE TABLE usageDay (
    date TEXT NOT NULL, tileId TEXT NOT NULL, uses INTEGER NOT NULL, words INTEGER NOT NULL,
    PRIMARY KEY (date, tileId)
  ) WITHOUT ROWID`,
];

const gamesByTime = [sql`CREATE INDEX gameByTime ON gameSession (startedAt)`];

const tileActions = [sql`ALTER TABLE tile ADD COLUMN actions TEXT`];

/** Append only: a database's `user_version` counts the migrations that it has had. */
const migrations: readonly Statement[][] = [initialSchema, gamesByTime, tileActions];

export async function migrate(database: Database, steps = migrations): Promise<void> {
  const [row] = await database.query(sql`PRAGMA user_version`);
  const applied = Number(row?.user_version);
  if (!(applied <= steps.length)) throw new Error('The database was made by a newer Vireo');
  for (const [index, statements] of steps.entries()) {
    if (index < applied) continue;
    await database.transact([
      ...statements,
      { text: `PRAGMA user_version = ${index + 1}`, params: [] },
    ]);
  }
}
