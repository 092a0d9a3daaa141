import { createStore, type StoreApi } from 'zustand';
import { defineService } from '../host';
import { messageOf, splice, talkOf, type Draft } from '../message';
import { localeOf } from '../settings';
import type { Suggestion } from '../suggestions';
import {
  difference,
  eraseCharacter,
  insertChip,
  stepCaret,
  typeKey,
  writingOf,
  type Shift,
  type Writing,
} from './editing';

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
  const writing = (): Writing => writingOf(localeOf(host).state.getState().language);
  const atCaret = (): Span => ({ start: current().caret, end: current().caret });
  const state = createStore<TypingState>(() => ({
    shift: 'auto',
    page: null,
    placement: atCaret(),
  }));
  /** Where the selected text begins. It ends at the caret. */
  let selectedFrom: number | undefined;
  let afterGivenSpace = endsWithTile(current());

  function place(): void {
    selectedFrom = undefined;
    state.setState({ placement: atCaret() });
  }

  message.state.subscribe(({ draft }, before) => {
    if (draft === before.draft) return;
    afterGivenSpace = endsWithTile(draft);
    place();
  });

  /** Returns false if the message would be too long. */
  function commit(draft: Draft): boolean {
    const isTaken = message.edit(() => draft);
    if (isTaken) afterGivenSpace = false;
    place();
    return isTaken;
  }

  const withoutSelection = (): Draft =>
    selectedFrom === undefined ? current() : splice(current(), selectedFrom, current().caret, '');

  function type(draft: Draft, key: string, addsSpaces: boolean): Draft {
    const { shift } = state.getState();
    const typed = typeKey(draft, key, { writing: writing(), shift, afterGivenSpace, addsSpaces });
    if (typed.ended) talkOf(host).echo(typed.ended);
    return typed.draft;
  }

  function settle(backToLetters: boolean): void {
    state.setState(({ shift, page }) => ({
      shift: shift === 'locked' ? shift : 'auto',
      page: backToLetters ? null : page,
    }));
  }

  return {
    state,
    press(key) {
      commit(type(withoutSelection(), key, true));
      settle(/^[\p{L} ]/u.test(key));
    },
    choose(chip) {
      talkOf(host).echo(chip.spokenText);
      const draft = insertChip(current(), chip, writing());
      if (commit(draft)) afterGivenSpace = draft.text.charAt(draft.caret - 1) === ' ';
      settle(true);
    },
    backspace: () =>
      void commit(
        selectedFrom === undefined ? eraseCharacter(current(), writing()) : withoutSelection()
      ),
    moveCaret(forward) {
      if (selectedFrom === undefined) commit(stepCaret(current(), forward));
      else commit(forward ? current() : { ...current(), caret: selectedFrom });
    },
    pressShift: () => state.setState(({ shift }) => ({ shift: NEXT_SHIFT[shift] })),
    showPage: page => state.setState({ page }),
    takeChange({ text, caret, ruled }) {
      const { start, end, inserted } = difference(current().text, text, caret);
      const isRuled = ruled === 'all' || (ruled === 'marks' && /[\s\p{P}]/u.test(inserted));
      commit(
        isRuled && inserted.length === 1
          ? type(splice(current(), start, end, ''), inserted, false)
          : { ...splice(current(), start, end, inserted), caret }
      );
      settle(false);
      if (current().text === text) state.setState({ placement: undefined });
    },
    takeSelection({ start, end }) {
      const draft = current();
      if (end > draft.text.length) return;
      if (end === draft.caret && start === (selectedFrom ?? end)) return;
      commit({ ...draft, caret: end });
      selectedFrom = start < end ? start : undefined;
      state.setState({ placement: undefined });
    },
    reset() {
      place();
      state.setState({ shift: 'auto', page: null });
    },
  };
});
