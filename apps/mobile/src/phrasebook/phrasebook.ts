import { countCharacters } from '@vireo/contracts/allowance';
import * as z from 'zod/mini';
import { createStore, type StoreApi } from 'zustand';
import { defineService } from '../host';
import { sameTextKey, tidy } from '../i18n';
import { flag, newId, sql, storageOf, upsert } from '../storage';

export const MAX_PHRASE_LENGTH = 500;

/** Where Save puts a message. The folder's name is shown in the user's language. */
export const SAVED_FOLDER = '';

const phraseRow = z.object({
  id: z.string(),
  folder: z.string(),
  text: z.string(),
  /** Set where the voice says something other than `text`. */
  spokenText: z.nullable(z.string()),
  pictureId: z.nullable(z.string()),
  position: z.number(),
  onWatch: flag,
  createdAt: z.number(),
});

export type Phrase = z.infer<typeof phraseRow>;

export type SaveOutcome = 'saved' | 'duplicate' | 'empty' | 'tooLong' | 'failed';

interface Phrasebook {
  /** In order, or null until they have been read. */
  state: StoreApi<{ phrases: readonly Phrase[] | null }>;
  load(): Promise<void>;
  save(message: {
    text: string;
    spokenText: string;
    pictureId: string | null;
  }): Promise<SaveOutcome>;
}

export const phrasebookOf = defineService<Phrasebook>(host => {
  const storage = storageOf(host);
  const state = createStore<{ phrases: readonly Phrase[] | null }>(() => ({ phrases: null }));
  const current = (): readonly Phrase[] => state.getState().phrases ?? [];
  let loading: Promise<void> | undefined;

  async function read(): Promise<void> {
    const phrases = await storage
      .read(phraseRow, sql`SELECT * FROM phrase ORDER BY position`)
      .catch(storage.giveUp);
    state.setState({ phrases: phrases ?? [] });
  }

  const load = (): Promise<void> => (loading ??= read());

  return {
    state,
    load,
    async save(message) {
      const [text, spokenText] = [tidy(message.text), tidy(message.spokenText)];
      if (!text) return 'empty';
      if (countCharacters(text) > MAX_PHRASE_LENGTH) return 'tooLong';
      await load();
      const key = sameTextKey(text);
      if (current().some(phrase => sameTextKey(phrase.text) === key)) return 'duplicate';

      const phrase: Phrase = {
        id: newId(),
        folder: SAVED_FOLDER,
        text,
        spokenText: spokenText === text ? null : spokenText,
        pictureId: message.pictureId,
        position: (current().at(-1)?.position ?? -1) + 1,
        onWatch: false,
        createdAt: host.clock.now(),
      };
      // Listed before it is written, so that a double tap finds it as a duplicate.
      state.setState({ phrases: [...current(), phrase] });
      if (await storage.write(upsert('phrase', [phrase]))) return 'saved';
      state.setState({ phrases: current().filter(other => other !== phrase) });
      return 'failed';
    },
  };
});
