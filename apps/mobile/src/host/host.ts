import type { BillingService, Network, TokenStore } from './cloud';
import type { Database } from './database';
import type { Clock, OwnerCheck, Sharing } from './device';
import type { Documents } from './documents';
import type { Files } from './files';
import type { HandsFreeInputs } from './handsFree';
import type { Packs } from './packs';
import type { Drawings, Photos } from './pictures';
import type { AudioPlayer, DeviceVoices, Volume } from './sound';
import type { Watch } from './watch';

/** All that the app needs from a phone or a browser. A member is absent where a host lacks it. */
export interface Host {
  openDatabase(): Promise<Database>;
  /** Present while another window holds the database: asks it to hand over. */
  takeOver?(): void;
  files: Files;
  documents: Documents;
  packs: Packs;

  voices: DeviceVoices;
  audio: AudioPlayer;
  volume?: Volume;

  drawings: Drawings;
  photos: Photos;

  handsFree: HandsFreeInputs;
  watch?: Watch;

  clock: Clock;
  sharing: Sharing;
  ownerCheck: OwnerCheck;
  /** The user's languages, best first, as BCP 47 tags. */
  languageTags: readonly string[];
  /** The system's choice of a 12- or 24-hour clock, where it can be read. */
  hourCycle?: 'h12' | 'h23';
  /** The system's first day of the week, from 1 for Monday, where `Intl` cannot tell. */
  firstWeekday?: number;
  /** The system's text size, on a host that does not report it through `fontScale`. */
  textScale?: number;
  /** The system is in dark mode, so a new install starts in the dark theme. */
  prefersDark?: boolean;
  randomBytes(count: number): Uint8Array;
  hapticTap(): void;
  /** Keeps the screen on while the app is in front. */
  keepAwake(): void;
  /** Whether a photo or file picker is open, where that sends the app to the background. */
  isBehindPicker?(): boolean;
  /** Hears the system's Back button, which a listener keeps by returning true. Newest goes first. */
  onBack?(listener: () => boolean): { remove(): void };
  /** Makes a window ask before it closes or reloads, until the function returned is called. */
  askBeforeClosing?(): () => void;
  /** Scrolls a text field to a caret that the app has moved, where fields do not do so themselves. */
  revealCaret?(field: unknown): void;

  /** Absent in a build that has no server. */
  serverUrl?: string;
  /** Absent in a build that has no store. */
  billing?: BillingService;
  network: Network;
  tokenStore: TokenStore;
}
