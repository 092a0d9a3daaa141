import type { Host, Statement } from '../../host';
import { noticesOf } from '../../notices';
import { photosOf } from '../../picture-choice';
import { newId, sql, storageOf, upsert } from '../../storage';
import { Refusal, requireStorage, type Progress } from '../files';
import type { Backup } from './read';
import { GUARDED_NAMES, KEPT_SCOPES, travels } from './scopes';

/** Rows that remain are updated in place, so that tiles keep their use and steps their ticks. */
function tableStatements({ tables }: Backup): Statement[] {
  const all: [string, { id: string }[]][] = Object.entries(tables);
  return [
    ...all.flatMap(([table, rows]) => upsert(table, rows)),
    ...all.map(([table, rows]) => ({
      text: `DELETE FROM ${table} WHERE id NOT IN (SELECT value FROM json_each(?))`,
      params: [JSON.stringify(rows.map(({ id }) => id))],
    })),
  ];
}

const settingStatements = ({ settings }: Backup): Statement[] => [
  sql`DELETE FROM setting
    WHERE scope IN (SELECT value FROM json_each(${JSON.stringify(KEPT_SCOPES)}))
    AND scope || '.' || name NOT IN (SELECT value FROM json_each(${JSON.stringify(GUARDED_NAMES)}))`,
  ...upsert(
    'setting',
    settings
      .filter(travels)
      .map(({ scope, name, value }) => ({ scope, name, json: JSON.stringify(value) }))
  ),
];

/** The new files take the backup's ids. A picture that had one is left unused, to be swept. */
function pictureStatements({ pictures }: Backup, storedIds: readonly string[]): Statement[] {
  const ids = JSON.stringify(pictures.map(({ id }, index) => [storedIds[index], id]));
  return [
    sql`UPDATE picture SET id = id || ${newId()}
      WHERE id IN (SELECT value ->> 1 FROM json_each(${ids}))`,
    sql`UPDATE picture SET id = pair.value ->> 1
      FROM json_each(${ids}) AS pair WHERE picture.id = pair.value ->> 0`,
  ];
}

/** All or nothing. When it succeeds the app starts afresh, on the storage's `successor`. */
export async function restore(host: Host, backup: Backup, progress: Progress): Promise<void> {
  requireStorage(host);
  const storage = storageOf(host);
  await photosOf(host).addAll(backup.pictures, progress, storedIds =>
    storage.writeAndRestart([
      ...tableStatements(backup),
      ...settingStatements(backup),
      ...pictureStatements(backup, storedIds),
    ])
  );
  const { successor } = storage.state.getState();
  if (!successor) throw new Refusal('notStored');
  noticesOf(successor).show('backup.restored');
}
