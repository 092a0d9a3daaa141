import type { AiRequest, NaturalVoice, SpeechRequest } from '@vireo/contracts';
import type { Receipt, Stores } from './stores';

export interface Mailer {
  sendCode(email: string, code: string): Promise<void>;
}

export interface SpeechEngine {
  listVoices(): Promise<NaturalVoice[]>;
  synthesize(request: SpeechRequest, signal: AbortSignal): Promise<Uint8Array<ArrayBuffer>>;
}

export interface AiEngine {
  suggest(request: AiRequest, signal: AbortSignal): Promise<string[]>;
}

/** Gives a genuine receipt's terms, whether or not they have run out, and null for any other. */
export type ReceiptCheck = (token: string) => Promise<Receipt | null>;

/** Everything outside the app. The routes of a part that is left out answer 503. */
export interface Services {
  stores: Stores;
  mailer: Mailer;
  speech?: SpeechEngine;
  ai?: AiEngine;
  checkReceipt?: ReceiptCheck;
  now(): number;
  allowsOrigin(origin: string): boolean;
  log(line: string): void;
}
