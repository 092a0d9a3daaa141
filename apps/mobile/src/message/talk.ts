import type { Tile } from '../catalog';
import { defineService } from '../host';
import { noticesOf } from '../notices';
import { MAX_PHRASE_LENGTH, phrasebookOf } from '../phrasebook';
import { localeOf, settingsOf } from '../settings';
import { speechOf } from '../speech';
import { calledWord } from './calledWord';
import { addWord, removeLastWord } from './clause';
import { spokenTextOf, type MessageWord } from './draft';
import { DOUBLE_TAP_MS, messageOf } from './message';
import { unspell } from './spelling';

/** What the user said, for the features that learn from it or count it. */
export type TalkEvent =
  | { type: 'tile'; tile: Tile }
  | { type: 'message'; text: string; words: readonly MessageWord[] }
  | { type: 'phrase'; text: string };

export interface Talk {
  /** Says a word that has just been chosen, if speak on tap is on. */
  echo(spokenText: string): void;
  addTile(tile: Tile): void;
  /** Takes back the letter just spelled, or else the last word and what it did to those before it. */
  backspace(): void;
  /** Speaks the message and keeps it. */
  speak(): void;
  /** The same, but while a message is being spoken it stops that instead. */
  speakOrStop(): void;
  /** Says something whole, leaving the message alone. */
  sayPhrase(text: string, spokenText?: string | null): void;
  sayAgain(): void;
  saveAsPhrase(): Promise<void>;
  onTalk(listener: (event: TalkEvent) => void): void;
}

/** What a communicator does with words: each action speaks first, then shows, then stores. */
export const talkOf = defineService<Talk>(host => {
  const speech = speechOf(host);
  const message = messageOf(host);
  const notices = noticesOf(host);
  const listeners: ((event: TalkEvent) => void)[] = [];
  let lastSaid: { text: string; spokenText: string } | undefined;
  let speakPressedAt = -Infinity;

  // What was said under "Don't remember" must not be there for the next person to say again.
  settingsOf(host).state.subscribe((now, before) => {
    if (now.remember && !before.remember) lastSaid = undefined;
  });

  // In a later task, so that learning and counting never hold up the frame that shows the word.
  const emit = (event: TalkEvent): void =>
    void setTimeout(() => listeners.forEach(listener => listener(event)), 0);

  function echo(spokenText: string): void {
    if (settingsOf(host).state.getState().speakOnTap) speech.say(spokenText, 'word');
  }

  function sayWhole(kind: 'message' | 'phrase', text: string, spokenText: string): void {
    speech.say(spokenText, kind, text);
    lastSaid = { text, spokenText };
  }

  function speak(mayStop: boolean): void {
    const { draft } = message.state.getState();
    const text = draft.text.trim();
    const isRepeat =
      text === lastSaid?.text && host.clock.elapsed() - speakPressedAt < DOUBLE_TAP_MS;
    if (isRepeat) return;
    speakPressedAt = host.clock.elapsed();
    if (mayStop && speech.state.getState().speaking === 'message') return speech.stop();
    if (!text) return notices.show('message.empty');
    sayWhole('message', text, spokenTextOf(draft));
    // As chosen, so that a private word is known even inside l'anus or 성기를.
    emit({ type: 'message', text, words: draft.marks.flatMap(mark => mark.chosen ?? mark) });
  }

  return {
    echo,
    onTalk: listener => void listeners.push(listener),
    addTile(tile) {
      const locale = localeOf(host).state.getState();
      const { draft } = message.state.getState();
      const next = addWord(draft, calledWord(tile, draft, locale.lexicon), locale);
      // An ending or a particle is said with the word that it has joined.
      echo(next.marks.at(-1)?.spokenText ?? tile.spokenText);
      message.edit(() => next);
      emit({ type: 'tile', tile });
    },
    backspace: () =>
      void message.edit(
        draft => unspell(draft) ?? removeLastWord(draft, localeOf(host).state.getState())
      ),
    speak: () => speak(false),
    speakOrStop: () => speak(true),
    sayPhrase(text, spokenText) {
      sayWhole('phrase', text, spokenText ?? text);
      emit({ type: 'phrase', text });
    },
    sayAgain() {
      if (lastSaid) sayWhole('phrase', lastSaid.text, lastSaid.spokenText);
      else notices.show('message.nothingSaid');
    },
    async saveAsPhrase() {
      const { draft } = message.state.getState();
      const pictureId = draft.marks.filter(mark => mark.pictureId).at(-1)?.pictureId ?? null;
      const outcome = await phrasebookOf(host).save({
        text: draft.text,
        spokenText: spokenTextOf(draft),
        pictureId,
      });
      notices.show(outcome === 'empty' ? 'message.empty' : `message.saveOutcome.${outcome}`, {
        limit: MAX_PHRASE_LENGTH,
      });
    },
  };
});
