import type { TFunction } from 'i18next';
import * as z from 'zod/mini';
import type { Host, Statement } from '../host';
import { localeOf } from '../settings';
import { defineStoredState, upsert } from '../storage';
import type { BuiltInFolderId } from './folders';
import type { Phrase } from './phrase';

const STARTERS = [
  { id: 'hello', folder: 'starter:chat', pictureId: 'hello' },
  { id: 'fine', folder: 'starter:chat', pictureId: 'fine' },
  { id: 'thanks', folder: 'starter:chat', pictureId: 'thank-you' },
  { id: 'tell', folder: 'starter:chat', pictureId: 'i-have-something-to-say' },
  { id: 'join', folder: 'starter:chat', pictureId: 'join' },
  { id: 'funny', folder: 'starter:chat', pictureId: 'funny' },
  { id: 'sorry', folder: 'starter:chat', pictureId: 'sorry' },
  { id: 'love', folder: 'starter:chat', pictureId: 'i-love-you' },
  { id: 'bye', folder: 'starter:chat', pictureId: 'see-you-later' },

  { id: 'toilet', folder: 'starter:needs', pictureId: 'toilet' },
  { id: 'drink', folder: 'starter:needs', pictureId: 'drink' },
  { id: 'hungry', folder: 'starter:needs', pictureId: 'hungry' },
  { id: 'rest', folder: 'starter:needs', pictureId: 'i-need-a-break' },
  { id: 'help', folder: 'starter:needs', pictureId: 'help' },
  { id: 'unwell', folder: 'starter:needs', pictureId: 'sick' },
  { id: 'loud', folder: 'starter:needs', pictureId: 'too-loud' },
  { id: 'move', folder: 'starter:needs', pictureId: 'move-me' },
  { id: 'stop', folder: 'starter:needs', pictureId: 'stop' },

  { id: 'device', folder: 'starter:me', pictureId: 'i-use-this-to-talk' },
  { id: 'wait', folder: 'starter:me', pictureId: 'wait-im-typing' },
  { id: 'understand', folder: 'starter:me', pictureId: 'i-understand-you' },
  { id: 'direct', folder: 'starter:me', pictureId: 'talk-to-me-directly' },
  { id: 'yesOrNo', folder: 'starter:me', pictureId: 'ask-me-yes-or-no' },
  { id: 'mistake', folder: 'starter:me', pictureId: 'thats-not-what-i-meant' },
  { id: 'again', folder: 'starter:me', pictureId: 'say-it-again' },
  { id: 'myself', folder: 'starter:me', pictureId: 'let-me-do-it' },
  { id: 'ask', folder: 'starter:me', pictureId: 'ask-me-first' },

  { id: 'where', folder: 'starter:out', pictureId: 'where' },
  { id: 'long', folder: 'starter:out', pictureId: 'clock' },
  { id: 'order', folder: 'starter:out', pictureId: 'restaurant' },
  { id: 'cost', folder: 'starter:out', pictureId: 'how-much' },
  { id: 'findToilet', folder: 'starter:out', pictureId: 'bathroom' },
  { id: 'excuse', folder: 'starter:out', pictureId: 'excuse-me' },
  { id: 'appointment', folder: 'starter:out', pictureId: 'appointment' },
  { id: 'lost', folder: 'starter:out', pictureId: 'i-am-lost' },
  { id: 'home', folder: 'starter:out', pictureId: 'home' },
] as const satisfies { id: string; folder: BuiltInFolderId; pictureId: string }[];

const seedingOf = defineStoredState(
  'phrasebook',
  z.object({ seeded: z.catch(z.boolean(), false) })
);

/** The starter phrases and the statements that store them, on a device that has never had them. */
export function seedFor(
  host: Host,
  stored: readonly Phrase[]
): { starters: Phrase[]; statements: Statement[] } {
  const seeding = seedingOf(host);
  if (seeding.state.getState().seeded) return { starters: [], statements: [] };
  const first = (stored.at(-1)?.position ?? -1) + 1;
  const starters = STARTERS.map(({ id, folder, pictureId }, index) => ({
    id: `starter:${id}`,
    folder,
    text: localeOf(host).translator.t(`phrases.starters.${id}`),
    spokenText: null,
    pictureId,
    position: first + index,
    onWatch: false,
    createdAt: host.clock.now(),
    starterId: id,
  })).filter(({ id }) => !stored.some(phrase => phrase.id === id));
  return {
    starters,
    statements: [...upsert('phrase', starters), ...seeding.statements({ seeded: true })],
  };
}

export function inLanguage(phrase: Phrase, t: TFunction): Phrase {
  const starter = phrase.starterId && STARTERS.find(({ id }) => id === phrase.starterId);
  return starter ? { ...phrase, text: t(`phrases.starters.${starter.id}`) } : phrase;
}
