import { createStore, type StoreApi } from 'zustand';
import { defineService } from '../host';
import type { Language } from '../i18n';
import { messageOf, splice, talkOf, type Draft } from '../message';
import { localeOf } from '../settings';
import { suggestionsOf, type Suggestion } from '../suggestions';
import { createCorrections } from './corrections';
import {
  difference,
  eraseCharacter,
  insertChip,
  readingIn,
  settledIn,
  spellingsOf,
  stepCaret,
  toneOfSpace,
  typeKey,
  writingOf,
  type Shift,
  type Typed,
  type Writing,
} from './editing';
import { keyboardFor } from './languages';
import { typedOverOf } from './typedOver';

export interface Span {
  start: number;
  end: number;
}

interface TypingState {
  shift: Shift;
  /** Which of the language's pages is shown, or null for the letters. */
  page: number | null;
  /** Where the field must put its caret. Unset after the field's own changes, to leave it be. */
  placement: Span | undefined;
  /** In Chinese and Japanese, the text before the caret that waits to be converted. */
  reading: string;
}

/** What a system or hardware keyboard, or a paste, has left in the field. */
export interface FieldChange {
  text: string;
  caret: number;
  /** Which typed characters follow our rules. One that may be part of a composition must not. */
  ruled: 'all' | 'marks' | 'none';
}

export interface Typing {
  state: StoreApi<TypingState>;
  press(key: string): void;
  choose(chip: Suggestion): void;
  backspace(): void;
  moveCaret(forward: boolean): void;
  pressShift(): void;
  showPage(page: number | null): void;
  takeChange(change: FieldChange): void;
  takeSelection(selection: Span): void;
  /** Back to the letters, with nothing selected. */
  reset(): void;
}

const NEXT_SHIFT: Record<Shift, Shift> = {
  auto: 'once',
  once: 'locked',
  locked: 'small',
  small: 'once',
};

const endsWithTile = ({ text, caret, marks }: Draft): boolean =>
  marks.some(({ start, label }) => text.slice(start, caret) === `${label} `);

/** Edits the message from our keys, the chips and the text field. */
export const typingOf = defineService<Typing>(host => {
  const message = messageOf(host);
  const current = (): Draft => message.state.getState().draft;
  const language = (): Language => localeOf(host).state.getState().language;
  const writing = (): Writing => writingOf(language());
  const atCaret = (): Span => ({ start: current().caret, end: current().caret });
  /** No reading begins before this. */
  let settled = settledIn(current(), writing());
  const reading = (): string => readingIn(current(), settled, writing());
  const state = createStore<TypingState>(() => ({
    shift: 'auto',
    page: null,
    placement: atCaret(),
    reading: reading(),
  }));
  /** Where the selected text begins. It ends at the caret. */
  let selectedFrom: number | undefined;
  let afterGivenSpace = endsWithTile(current());
  /** What the last key did. It counts only while nothing else has changed the message. */
  let lastKey: Typed | undefined;
  const corrections = createCorrections();

  function place(settledTo = settledIn(current(), writing())): void {
    selectedFrom = undefined;
    settled = Math.min(settledTo, current().caret);
    state.setState({ placement: atCaret(), reading: reading() });
  }

  message.state.subscribe(({ draft, cleared }, before) => {
    if (draft === before.draft) return;
    afterGivenSpace = endsWithTile(draft);
    place();
    if (cleared === before.draft) settle(true);
  });

  /** Returns false if the message would be too long. */
  function commit(draft: Draft, settledTo?: number): boolean {
    const isTaken = message.edit(() => draft);
    if (isTaken) afterGivenSpace = false;
    place(isTaken ? settledTo : settled);
    return isTaken;
  }

  const withoutSelection = (): Draft =>
    selectedFrom === undefined ? current() : splice(current(), selectedFrom, current().caret, '');

  function type(draft: Draft, key: string, addsSpaces: boolean): Draft {
    const { shift } = state.getState();
    const addedSpaces = lastKey?.draft === draft ? lastKey.addedSpaces : 0;
    const spacing = { afterGivenSpace, addsSpaces, addedSpaces };
    lastKey = typeKey(draft, key, { writing: writing(), shift, ...spacing });
    corrections.noteKey(key);
    if (lastKey.ended) talkOf(host).echo(lastKey.ended);
    return lastKey.draft;
  }

  function settle(backToLetters: boolean): void {
    state.setState(({ shift, page }) => ({
      shift: shift === 'locked' ? shift : 'auto',
      page: backToLetters ? null : page,
    }));
  }

  function choose(chip: Suggestion): void {
    talkOf(host).echo(chip.spokenText);
    // Without spaces there is no telling where a word ends.
    const typed = writing().separator ? corrections.withoutRestOfWord(current()) : current();
    const draft = insertChip(typed, chip, writing());
    corrections.noteChip(current(), draft);
    const whole = chip.rest ? splice(draft, draft.caret, draft.caret, chip.rest) : draft;
    if (commit(whole, draft.caret)) afterGivenSpace = draft.text.charAt(draft.caret - 1) === ' ';
    settle(true);
  }

  /** The space bar keeps kana as they are, and turns any other reading into its likeliest word. */
  function endReading(): boolean {
    const typed = state.getState().reading;
    const tone = toneOfSpace(typed, writing());
    if (tone) return commit(type(current(), tone, false), settled);
    if (!typed) return false;
    const before = current().text.slice(0, current().caret);
    const { suggester } = suggestionsOf(host).state.getState();
    const likeliest = writing().transcribe ? null : suggester?.candidates(before, typed.length)[0];
    const word = likeliest ?? spellingsOf(before, typed, writing())[0];
    if (word) choose(word);
    return true;
  }

  function reset(): void {
    place(settled);
    state.setState({ shift: 'auto', page: null });
  }

  localeOf(host).state.subscribe(() => {
    settled = settledIn(current(), writing());
    reset();
  });

  return {
    state,
    choose,
    reset,
    press(key) {
      const { page } = state.getState();
      const spellsWords = page !== null && keyboardFor(language().code).pages[page]?.spellsWords;
      if (key === ' ' && endReading()) return;
      // Latin letters from their own page are meant as they are, and not as pinyin.
      commit(type(withoutSelection(), key, true), spellsWords ? Infinity : settled);
      settle(!spellsWords && /^[\p{L}\p{M} ]/u.test(key));
    },
    backspace() {
      if (selectedFrom !== undefined) commit(withoutSelection(), settled);
      else
        commit(
          corrections.afterBackspace(current(), eraseCharacter(current(), writing())),
          settled
        );
    },
    moveCaret(forward) {
      if (selectedFrom === undefined) commit(stepCaret(current(), forward));
      else commit(forward ? current() : { ...current(), caret: selectedFrom });
      corrections.noteCaret(current());
    },
    pressShift: () => state.setState(({ shift }) => ({ shift: NEXT_SHIFT[shift] })),
    showPage: page => state.setState({ page }),
    takeChange({ text, caret, ruled }) {
      const { start, end, inserted } = difference(current().text, text, caret);
      if (ruled === 'all' && inserted === ' ' && endReading()) return;
      if (inserted && selectedFrom !== undefined) typedOverOf(host).keep();
      const isRuled = ruled === 'all' || (ruled === 'marks' && /[\s\p{P}]/u.test(inserted));
      commit(
        isRuled && inserted.length === 1
          ? type(splice(current(), start, end, ''), inserted, false)
          : { ...splice(current(), start, end, inserted), caret },
        // A system keyboard converts its own readings.
        ruled === 'all' && inserted.length <= 1 ? settled : Infinity
      );
      settle(false);
      if (current().text === text) state.setState({ placement: undefined });
    },
    takeSelection({ start, end }) {
      const draft = current();
      if (end > draft.text.length) return;
      if (end === draft.caret && start === (selectedFrom ?? end)) return;
      commit({ ...draft, caret: end }, start < end ? end : undefined);
      corrections.noteCaret(current());
      // What is typed over a selection begins a new reading.
      if (start < end) selectedFrom = settled = start;
      state.setState({ placement: undefined });
    },
  };
});
