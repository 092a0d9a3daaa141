import type { LearnedWord } from '@vireo/prediction';
import { createStore, type StoreApi } from 'zustand';
import { catalogOf } from '../catalog';
import { defineService, lullOf, within } from '../host';
import { messageOf, talkOf } from '../message';
import { phrasebookOf } from '../phrasebook';
import { localeOf, settingsOf } from '../settings';
import { eraseLearned } from './learnedRows';
import type { Session } from './session';
import type { Suggester } from './suggester';

/** The first chips wait this long for the pack, so that they do not change under a finger. */
const PATIENCE_MS = 1500;

interface SuggestionsState {
  /** Null until the engine has loaded. */
  suggester: Suggester | null;
  /** The language's pack is damaged, or has not been fetched yet. */
  packFailed: boolean;
}

export interface Suggestions {
  state: StoreApi<SuggestionsState>;
  /** Loads the engine, or tries again for whatever could not be loaded before. Never rejects. */
  load(): Promise<void>;
  /** Most recently said first, or null if they could not be read. */
  learnedWords(): Promise<LearnedWord[] | null>;
  forget(word: string): Promise<void>;
  /** In every language. */
  forgetAll(): Promise<void>;
}

/** Word prediction for the Keyboard and the Board, in the current language. */
export const suggestionsOf = defineService<Suggestions>(host => {
  const catalog = catalogOf(host);
  const locale = localeOf(host).state;
  const state = createStore<SuggestionsState>(() => ({ suggester: null, packFailed: false }));
  let opening: Promise<Session | null> | undefined;
  let shown: Session | null = null;
  let tilesAreStale = false;
  /** The message on show, as it was spoken under "Don't remember". */
  let offTheRecord: string | undefined;

  function publish(session: Session): void {
    if (session === shown) state.setState({ suggester: session.suggester() });
  }

  async function followPack(session: Session, loading: Promise<boolean>): Promise<void> {
    if (await loading) publish(session);
    else if (session === shown) state.setState({ packFailed: true });
  }

  async function open(isWanted: () => boolean): Promise<Session> {
    const [{ openSession }] = await Promise.all([import('./session'), catalog.loadAll()]);
    await lullOf(host).wait();
    const { language, lexicon } = locale.getState();
    const session = openSession(host, { language: language.code, lexicon });
    const pack = session.loadPack();
    await within(PATIENCE_MS, Promise.all([pack, session.remembered]));
    await lullOf(host).wait();
    session.followPhrases();
    if (isWanted()) shown = session;
    publish(session);
    void followPack(session, pack);
    return session;
  }

  function reopen(): Promise<Session | null> {
    shown = null;
    state.setState(state.getInitialState());
    const attempt: Promise<Session | null> = open(() => opening === attempt).catch(() => null);
    return (opening = attempt);
  }

  const current = (): Promise<Session | null> => opening ?? reopen();

  async function change(apply: (session: Session) => unknown): Promise<void> {
    const session = await current();
    if (!session) return;
    await apply(session);
    publish(session);
  }

  locale.subscribe(() => void reopen());
  phrasebookOf(host).state.subscribe(() => opening && change(session => session.followPhrases()));
  catalog.state.subscribe(async () => {
    if (!opening || tilesAreStale) return;
    // An import changes the catalog once for each of its boards, and one pass serves them all.
    tilesAreStale = true;
    await catalog.loadAll();
    tilesAreStale = false;
    await change(session => session.followTiles());
  });
  messageOf(host).state.subscribe(({ draft }) => {
    if (draft.text !== '') return;
    offTheRecord = undefined;
    void opening?.then(session => session?.endMessage());
  });
  talkOf(host).onTalk(event => {
    // A single tap is not learned: the next tile may turn the message into a disclosure.
    if (event.type === 'tile') return;
    const { remember } = settingsOf(host).state.getState();
    if (!remember && event.type === 'message') offTheRecord = event.text;
    if (!remember || (offTheRecord && event.text.includes(offTheRecord))) return;
    void change(session => session.learn(event));
  });

  return {
    state,
    async load() {
      const hadFailed = state.getState().packFailed;
      const session = (await current()) ?? (await reopen());
      if (!session || !hadFailed) return;
      state.setState({ packFailed: false });
      await followPack(session, session.loadPack());
    },
    async learnedWords() {
      const session = await current();
      return session && (await session.remembered) ? session.learnedWords() : null;
    },
    forget: word =>
      change(async session => {
        // If the write fails the word is still on the disk, and the list must go on saying so.
        if (!(await session.forget(word))) await reopen();
      }),
    async forgetAll() {
      if (await eraseLearned(host)) await reopen();
    },
  };
});
