import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex, utf8ToBytes } from '@noble/hashes/utils.js';
import type { SpeechRequest } from '@vireo/contracts';
import { MAX_TEXT_CHARACTERS } from '@vireo/contracts/allowance';
import type { Host } from '../../host';
import { tidy } from '../../i18n';
import { localeOf, settingsOf } from '../../settings';
import { sentencesOf } from '../passages';

/** Beyond this a message goes by the sentence: it starts sooner, and an edit costs one sentence. */
const LONGEST_SENT_WHOLE = 160;

/** What one clip says, and in whose voice. */
export type Line = SpeechRequest;

/** Names a line's clip, so that neither the database nor a file name holds the words. */
export const keyOf = ({ text, voice, language }: Line): string =>
  bytesToHex(sha256(utf8ToBytes(JSON.stringify([text, voice, language]))));

/** Null unless a caregiver has turned the natural voice on and picked one for this language. */
export function chosenVoice(host: Host): Omit<Line, 'text'> | null {
  const { naturalVoice, naturalVoiceIds } = settingsOf(host).state.getState();
  const language = localeOf(host).state.getState().language.code;
  const voice = naturalVoiceIds[language];
  return naturalVoice && voice !== undefined ? { voice, language } : null;
}

/** The clips that say a text in the chosen natural voice: none, if there is no such voice. */
export function linesOf(host: Host, text: string): Line[] {
  const chosen = chosenVoice(host);
  if (!chosen) return [];
  const isLong = tidy(text).length > LONGEST_SENT_WHOLE;
  return (isLong ? sentencesOf(text.normalize('NFC'), MAX_TEXT_CHARACTERS) : [text])
    .map(part => ({ ...chosen, text: tidy(part) }))
    .filter(line => line.text !== '');
}
