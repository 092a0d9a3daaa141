import { DateTime } from 'luxon';
import { createStore, type StoreApi } from 'zustand';
import { defineService } from '../host';
import { photosOf } from '../picture-choice';
import { MAX_BYTES, Refusal, type Bytes, type Cause, type Progress } from './files';
import { lastBackupOf } from './lastBackup';
import { exportBoards, importBoards, type ImportSummary } from './open-boards';
import { makeBackup, readBackup, restore, type Backup } from './snapshot';
import type { MadeFile } from './storedPictures';

export type Job = 'backingUp' | 'checking' | 'restoring' | 'importing' | 'exporting' | 'removing';

export interface SavedFile {
  what: 'backup' | 'boards';
  name: string;
  madeAt: number;
  missingPictures: number;
}

export type Stage =
  | { is: 'idle' }
  | { is: 'working'; job: Job; done: number }
  | { is: 'refused'; cause: Cause | 'unexpected' }
  | { is: 'saved' | 'unconfirmed'; file: SavedFile }
  | { is: 'asking'; backup: Backup }
  | { is: 'imported'; summary: ImportSummary };

/** None of these rejects: each ends in a stage that says what happened. */
interface Jobs {
  state: StoreApi<Stage>;
  backUp(): Promise<void>;
  /** Takes the caregiver's word that an `unconfirmed` file arrived. */
  confirmSaved(file: SavedFile): Promise<void>;
  /** Reads a backup and stops at `asking`. */
  chooseBackup(): Promise<void>;
  restore(backup: Backup): Promise<void>;
  importBoards(): Promise<void>;
  exportBoards(): Promise<void>;
  /** Runs a deletion of boards, then frees the room that their pictures took. */
  remove(deleteBoards: () => Promise<boolean>): Promise<void>;
  dismiss(): void;
}

const IDLE: Stage = { is: 'idle' };
const EXTENSIONS = { backup: 'vireo', boards: 'obz' };
/** How long a job may hold the thread before a tap or a frame gets its turn. */
const TURN_MS = 50;

const refuse = (cause: Cause) => (): never => {
  throw new Refusal(cause);
};

/** One job at a time. It carries on if the screen is left, so Emergency never has to wait. */
export const jobsOf = defineService<Jobs>(host => {
  const state = createStore<Stage>(() => IDLE);
  const enter = (stage: Stage): void => state.setState(stage, true);
  const isWorking = (): boolean => state.getState().is === 'working';

  async function run(job: Job, work: (progress: Progress) => Promise<Stage>): Promise<void> {
    if (isWorking()) return;
    let restedAt = -Infinity;
    const progress: Progress = async done => {
      if (host.clock.elapsed() - restedAt < TURN_MS) return;
      enter({ is: 'working', job, done });
      await new Promise<void>(resolve => setTimeout(resolve, 0));
      restedAt = host.clock.elapsed();
    };
    try {
      await progress(0);
      enter(await work(progress));
    } catch (error) {
      enter({ is: 'refused', cause: error instanceof Refusal ? error.cause : 'unexpected' });
    }
  }

  /** The job starts after the choice, since some browsers never report a picker that was closed. */
  async function runOnFile(
    job: Job,
    work: (file: Bytes, progress: Progress) => Promise<Stage>
  ): Promise<void> {
    const picked = await host.documents.pick(MAX_BYTES).catch(() => null);
    if (picked?.outcome === 'picked') return run(job, progress => work(picked.bytes, progress));
    if (picked?.outcome !== 'cancelled') return run(job, refuse(picked?.outcome ?? 'unreadable'));
  }

  async function countAsSaved(file: SavedFile): Promise<Stage> {
    if (file.what === 'backup') await lastBackupOf(host).update({ madeAt: file.madeAt });
    return { is: 'saved', file };
  }

  async function save(
    what: SavedFile['what'],
    { bytes, missingPictures }: MadeFile
  ): Promise<Stage> {
    const madeAt = host.clock.now();
    // To the second, so that a new file never takes an earlier one's name.
    const stamp = DateTime.fromMillis(madeAt, { locale: 'en-US' }).toFormat('yyyy-MM-dd-HHmmss');
    const name = `vireo-${what}-${stamp}.${EXTENSIONS[what]}`;
    const file = { what, name, madeAt, missingPictures };
    const isSaved = await host.documents.save(name, bytes).catch(refuse('notSaved'));
    if (isSaved === 'unknown') return { is: 'unconfirmed', file };
    return isSaved ? countAsSaved(file) : IDLE;
  }

  return {
    state,
    backUp: () =>
      run('backingUp', async progress => save('backup', await makeBackup(host, progress))),
    confirmSaved: async file => enter(await countAsSaved(file)),
    exportBoards: () =>
      run('exporting', async progress => save('boards', await exportBoards(host, progress))),
    chooseBackup: () =>
      runOnFile('checking', async (file, progress) => ({
        is: 'asking',
        backup: await readBackup(file, progress),
      })),
    restore: backup =>
      run('restoring', progress => restore(host, backup, progress).then(() => IDLE)),
    importBoards: () =>
      runOnFile('importing', async (file, progress) => ({
        is: 'imported',
        summary: await importBoards(host, file, progress),
      })),
    remove: deleteBoards =>
      run('removing', async progress => {
        if (!(await deleteBoards())) throw new Refusal('notStored');
        await progress(0.5);
        await photosOf(host).removeUnused();
        return IDLE;
      }),
    dismiss() {
      if (!isWorking()) enter(IDLE);
    },
  };
});
