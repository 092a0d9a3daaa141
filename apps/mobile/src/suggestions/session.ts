import { createPredictor, openPack, type LearnedWord, type Vocabulary } from '@vireo/prediction';
import { catalogOf } from '../catalog';
import type { Host } from '../host';
import type { TalkEvent } from '../message';
import { phrasebookOf } from '../phrasebook';
import { sensitiveTestOf } from '../usage';
import { boardWordsOf } from './boardWords';
import { readLearned, writeLearned } from './learnedRows';
import { createSuggester, type Sources, type Suggester } from './suggester';

/** The engine for one language, joined to the user's tiles, phrases and learned words. */
export interface Session {
  suggester(): Suggester;
  /** Resolves to whether the pack is in use. Without it, the board's words are predicted. */
  loadPack(): Promise<boolean>;
  /** Resolves to whether the learned words could be read. */
  remembered: Promise<boolean>;
  followTiles(): Promise<void>;
  followPhrases(): void;
  learn(event: Exclude<TalkEvent, { type: 'tile' }>): Promise<void>;
  /** What is spoken from now on is a new message, and counts even if it is the same. */
  endMessage(): void;
  learnedWords(): LearnedWord[];
  /** Resolves to whether the word is gone from the disk too. */
  forget(word: string): Promise<boolean>;
}

/** Knows no saved phrase until `followPhrases`, which is a step of its own to keep each short. */
export function openSession(host: Host, vocabulary: Vocabulary): Session {
  const { language } = vocabulary;
  const predictor = createPredictor(vocabulary);

  function takeTiles(): Omit<Sources, 'phrases'> {
    const board = boardWordsOf(catalogOf(host).state.getState());
    predictor.setTiles(board.ownLabels);
    return { board, isSensitive: sensitiveTestOf(host) };
  }

  function takePhrases({ board, isSensitive }: Omit<Sources, 'phrases'>): Sources {
    const saved = phrasebookOf(host).state.getState().phrases ?? [];
    const offered = saved.filter(
      ({ text, spokenText }) => !isSensitive(`${text} ${spokenText ?? ''}`)
    );
    predictor.setPhrases(offered.map(({ text }) => text));
    const phrases = new Map(offered.map(phrase => [phrase.text.toLowerCase(), phrase]));
    return { board, isSensitive, phrases };
  }

  let sources: Sources = { ...takeTiles(), phrases: new Map() };
  /** The message as it was last learned. Saying it again for a listener does not make it a habit. */
  let counted = '';
  let unlearned: readonly string[] = [];

  /** A word may have been learned before a caregiver put it in Safety. */
  function unlearnPrivateLabels(): void {
    const { privateLabels } = sources.board;
    for (const label of privateLabels.filter(each => !unlearned.includes(each))) {
      const changes = predictor.forget(label);
      if (changes.deletes.length > 0) void writeLearned(host, changes);
    }
    unlearned = privateLabels;
  }

  const remembered = readLearned(host, language, predictor.loadLearned)
    .then(unlearnPrivateLabels)
    .then(
      () => true,
      () => false
    );

  return {
    remembered,
    suggester: () => createSuggester(predictor, sources),
    async followTiles() {
      sources = takePhrases(takeTiles());
      if (await remembered) unlearnPrivateLabels();
    },
    followPhrases: () => void (sources = takePhrases(sources)),
    async loadPack() {
      try {
        predictor.setPack(openPack(await host.packs.read(language)));
        return true;
      } catch {
        await Promise.allSettled([host.packs.discard?.(language)]);
        return false;
      }
    },
    async learn(event) {
      const { phrases, isSensitive } = sources;
      // Quick replies and Emergency's phrases are not the user's own way of putting things.
      const isLearnable =
        event.type === 'phrase'
          ? phrases.has(event.text.toLowerCase())
          : !event.words.some(word => isSensitive(word.label));
      // Counts that could not be read must not be overwritten.
      if (!isLearnable || isSensitive(event.text) || !(await remembered)) return;
      const earlier = event.type === 'message' ? counted : '';
      if (event.type === 'message') counted = event.text;
      void writeLearned(host, predictor.learn(event.text, host.clock.now(), earlier));
    },
    endMessage: () => void (counted = ''),
    learnedWords: predictor.learnedWords,
    forget: word => writeLearned(host, predictor.forget(word)),
  };
}
