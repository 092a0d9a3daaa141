import { newDevice } from '../../../test/device';
import { boardView } from '../../board/view';
import { catalogOf, isWord, waysIn } from '../../catalog';
import type { Documents, Host } from '../../host';
import { calledWord, EMPTY_DRAFT } from '../../message';
import { localeOf } from '../../settings';
import { finishStartup, startupOf } from '../../startup';
import { storageOf } from '../../storage';
import { jobsOf } from '../jobs';

/** Someone at the Backup screen of a device with real SQLite. */
export async function startCaregiver(device = newDevice(), changes: Partial<Host> = {}) {
  let held: Uint8Array<ArrayBuffer>;
  const documents: Documents = {
    pick: async () => ({ outcome: 'picked', bytes: held }),
    save: async (_, bytes) => Boolean((held = bytes)),
  };
  let host = await device.launch({ documents, ...changes });
  const stage = () => jobsOf(host).state.getState();
  const catalog = () => catalogOf(host).state.getState();
  const category = (name: string) => catalog().categories.findLast(each => each.name === name);
  const rows = (table: string) =>
    device.sqlite.selectObjects(`SELECT * FROM ${table} ORDER BY 1`).map(row => ({ ...row }));

  async function run(job: 'backUp' | 'exportBoards' | 'chooseBackup' | 'importBoards', file?) {
    held = file;
    await jobsOf(host)[job]();
    return stage();
  }

  /** A stored picture's contents, or a drawing's id. */
  function picture(id: string | null) {
    const path = device.sqlite.selectValue('SELECT localPath FROM picture WHERE id = ?', [id]);
    return path ? Buffer.from(device.files.stored.get(path)).toString() : id;
  }

  return {
    device,
    host: () => host,
    stage,
    catalog,
    category,
    rows,
    picture,
    tilesOf: (name: string) => catalog().tiles[category(name).id],
    backUp: () => run('backUp').then(() => held),
    exportBoards: () => run('exportBoards').then(() => held),
    importBoards: (file: Uint8Array) => run('importBoards', file),
    chooseBackup: (file: Uint8Array) => run('chooseBackup', file),

    /** Agrees to restore a file, and follows the app if it starts afresh. */
    async restore(file: Uint8Array) {
      const asked = await run('chooseBackup', file);
      if (asked.is === 'asking') await jobsOf(host).restore(asked.backup);
      const { successor } = storageOf(host).state.getState();
      if (successor) await startupOf((host = successor)).then(() => finishStartup(host));
      return stage();
    },

    /** Every row and file. */
    everything: () => ({
      files: new Map(device.files.stored),
      tables: device.sqlite
        .selectValues("SELECT name FROM sqlite_schema WHERE type = 'table'")
        .map(rows),
    }),

    /** All that the user can see and hear on the boards that came from imports, or on the others. */
    seen(wanted: (importId: string | null) => boolean) {
      const state = catalog();
      const { lexicon } = localeOf(host).state.getState();
      const asShown = tile => tile && { ...tile, ...calledWord(tile, EMPTY_DRAFT, lexicon) };
      const ways = waysIn(state);
      const shown = state.categories.filter(({ id, row }) => ways.has(id) && wanted(row.importId));
      return shown.map(({ id, name, colour, pictureId, parentId }) => ({
        look: [name, colour, picture(pictureId), parentId === null],
        grid: boardView(state, id, 0).paging.grid,
        pages: Array.from({ length: boardView(state, id, 0).pageCount }, (_, page) =>
          boardView(state, id, page)
            .cells.map(asShown)
            .map(
              tile =>
                tile && {
                  look: [tile.label, tile.colour, picture(tile.pictureId), tile.sensitive],
                  says: isWord(tile) ? tile.spokenText : tile.row.actions,
                  opens: shown.findIndex(other => other.id === tile.opensCategoryId),
                }
            )
        ),
      }));
    },
  };
}
