import type { Host } from '../../host';
import { storageOf } from '../../storage';

export const LIMITS = { megabytes: 200, buttons: 20_000, boards: 5000, side: 16 } as const;

export const MAX_BYTES = LIMITS.megabytes * 1_000_000;

export type Cause =
  | 'tooLarge'
  | 'tooLargeToSave'
  | 'tooManyButtons'
  | 'tooManyBoards'
  | 'damaged'
  | 'notUtf8'
  | 'unreadable'
  | 'notBackup'
  | 'notBoards'
  | 'isBackup'
  | 'newer'
  | 'noGrid'
  | 'gridTooLarge'
  | 'noButtons'
  | 'notStored'
  | 'notSaved'
  | 'noStorage';

/** Ends a job, with nothing changed, for a cause that the caregiver is told. */
export class Refusal extends Error {
  override readonly cause: Cause;

  constructor(cause: Cause) {
    super(cause);
    this.cause = cause;
  }
}

/** Without the database every read is empty, which would pass for a backup of nothing. */
export function requireStorage(host: Host): void {
  if (!storageOf(host).state.getState().usable) throw new Refusal('noStorage');
}
