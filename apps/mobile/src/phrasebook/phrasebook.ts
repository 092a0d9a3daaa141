import { countCharacters } from '@vireo/contracts/allowance';
import { createStore, type StoreApi } from 'zustand';
import { defineService, type Statement } from '../host';
import { sameTextKey, tidy } from '../i18n';
import { localeOf } from '../settings';
import { newId, sql, storageOf, upsert } from '../storage';
import { SAVED_FOLDER } from './folders';
import { MAX_PHRASE_LENGTH, moved, phraseRow, type Phrase } from './phrase';
import { inLanguage, seedFor } from './starters';

export type SaveOutcome = 'saved' | 'duplicate' | 'empty' | 'tooLong' | 'failed';

type PhraseFields = Pick<Phrase, 'text' | 'folder' | 'pictureId' | 'onWatch'>;

interface PhrasebookState {
  /** In order and in the user's language, or null until they have been read. */
  phrases: readonly Phrase[] | null;
  /** The phrase that was last added, or that Save found to be there already. */
  justSavedId: string | null;
}

/** Each edit resolves to whether it was stored, and changes nothing if it was not. */
interface Phrasebook {
  state: StoreApi<PhrasebookState>;
  load(): Promise<void>;
  save(message: {
    text: string;
    spokenText: string;
    pictureId: string | null;
  }): Promise<SaveOutcome>;
  add(fields: PhraseFields): Promise<boolean>;
  edit(id: string, change: Partial<PhraseFields>): Promise<boolean>;
  /** Moves a phrase `by` places within its folder. */
  move(id: string, by: number): Promise<boolean>;
  renameFolder(from: string, to: string): Promise<boolean>;
  remove(ids: readonly string[]): Promise<boolean>;
}

export const phrasebookOf = defineService<Phrasebook>(host => {
  const storage = storageOf(host);
  const state = createStore<PhrasebookState>(() => ({ phrases: null, justSavedId: null }));
  const current = (): readonly Phrase[] => state.getState().phrases ?? [];
  const endPosition = (): number => (current().at(-1)?.position ?? -1) + 1;
  let loading: Promise<void> | undefined;
  let lastTurn: Promise<unknown> | undefined;
  /** Goes with every write until one succeeds, since the disk may be full at the first launch. */
  let unwrittenSeed: Statement[] = [];

  async function commit(changed: Phrase[], removed: readonly string[] = []): Promise<boolean> {
    const deletes = removed.map(id => sql`DELETE FROM phrase WHERE id = ${id}`);
    const written = await storage.write([
      ...unwrittenSeed,
      ...upsert('phrase', changed),
      ...deletes,
    ]);
    if (!written) return false;
    unwrittenSeed = [];
    const stale = new Set([...removed, ...changed.map(phrase => phrase.id)]);
    const phrases = [...current().filter(phrase => !stale.has(phrase.id)), ...changed];
    state.setState({ phrases: phrases.sort((a, b) => a.position - b.position) });
    return true;
  }

  async function read(): Promise<void> {
    const { translator } = localeOf(host);
    const show = (phrases: readonly Phrase[]): void =>
      state.setState({ phrases: phrases.map(phrase => inLanguage(phrase, translator.t)) });
    const reading = storage.read(phraseRow, sql`SELECT * FROM phrase ORDER BY position`);
    const stored = (await reading.catch(storage.giveUp)) ?? [];
    const { starters, statements } = seedFor(host, stored);
    show([...stored, ...starters]);
    translator.on('languageChanged', () => show(current()));
    if (!(await storage.write(statements))) unwrittenSeed = statements;
  }

  const load = (): Promise<void> => (loading ??= read());

  /** Edits run one at a time, so that the second half of a double tap sees what the first did. */
  function inTurn<Result>(edit: () => Promise<Result>): Promise<Result> {
    const turn = (lastTurn ?? load()).then(edit, edit);
    lastTurn = turn;
    return turn;
  }

  async function append(fields: PhraseFields, spokenText: string | null = null): Promise<boolean> {
    const { folder, pictureId, onWatch } = fields;
    const phrase: Phrase = {
      ...{ folder, pictureId, onWatch, spokenText },
      id: newId(),
      text: tidy(fields.text),
      position: endPosition(),
      createdAt: host.clock.now(),
      starterId: null,
    };
    const written = await commit([phrase]);
    if (written) state.setState({ justSavedId: phrase.id });
    return written;
  }

  const save: Phrasebook['save'] = async message => {
    const [text, spokenText] = [tidy(message.text), tidy(message.spokenText)];
    if (!text) return 'empty';
    if (countCharacters(text) > MAX_PHRASE_LENGTH) return 'tooLong';
    const key = sameTextKey(text);
    const twin = current().find(phrase => sameTextKey(phrase.text) === key);
    if (twin) {
      state.setState({ justSavedId: twin.id });
      return 'duplicate';
    }
    const fields = { text, folder: SAVED_FOLDER, pictureId: message.pictureId, onWatch: false };
    return (await append(fields, spokenText === text ? null : spokenText)) ? 'saved' : 'failed';
  };

  const edit: Phrasebook['edit'] = async (id, change) => {
    const before = current().find(phrase => phrase.id === id);
    if (!before) return false;
    const after = { ...before, ...change, text: tidy(change.text ?? before.text) };
    if (after.text !== before.text) after.spokenText = after.starterId = null;
    if (after.folder !== before.folder) after.position = endPosition();
    return commit([after]);
  };

  const renameFolder: Phrasebook['renameFolder'] = (from, to) => {
    // Phrases that join another folder go after its own, which then keep their places.
    const joins = from !== to && current().some(phrase => phrase.folder === to);
    return commit(
      current()
        .filter(phrase => phrase.folder === from)
        .map((phrase, index) => ({
          ...phrase,
          folder: to,
          position: joins ? endPosition() + index : phrase.position,
        }))
    );
  };

  return {
    state,
    load,
    save: message => inTurn(() => save(message)),
    add: fields => inTurn(() => append(fields)),
    edit: (id, change) => inTurn(() => edit(id, change)),
    move: (id, by) => inTurn(() => commit(moved(current(), id, by))),
    renameFolder: (from, to) => inTurn(() => renameFolder(from, to)),
    remove: ids => inTurn(() => commit([], ids)),
  };
});
