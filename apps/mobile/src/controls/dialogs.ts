import type { Tone } from '@vireo/design';
import { createStore, type StoreApi } from 'zustand';
import { defineService } from '../host';
import type { IconProps } from './Icon';

export interface Question<Id extends string = string> {
  title: string;
  body?: string;
  /** Cancel is added after these. A communicator, who may not read, needs an icon on each. */
  choices: readonly { id: Id; label: string; tone?: Tone; icon?: IconProps['icon'] }[];
  cancelLabel?: string;
}

interface Dialogs {
  state: StoreApi<{ question: Question | null }>;
  /** Resolves to the choice made, or to null if the dialog is cancelled or left. */
  ask<Id extends string>(question: Question<Id>): Promise<Id | null>;
  answer(id: string | null): void;
}

export const dialogsOf = defineService<Dialogs>(() => {
  const state = createStore<{ question: Question | null }>(() => ({ question: null }));
  let settle: ((id: string | null) => void) | undefined;

  function answer(id: string | null): void {
    settle?.(id);
    settle = undefined;
    state.setState({ question: null });
  }

  return {
    state,
    answer,
    ask(question) {
      answer(null);
      state.setState({ question });
      return new Promise(resolve => {
        settle = id => resolve(question.choices.find(choice => choice.id === id)?.id ?? null);
      });
    },
  };
});
