import { createStore, type StoreApi } from 'zustand';
import { defineService, useServiceState } from '../host';
import { localeOf } from '../settings';
import { BUILT_IN_MESSAGES, emergencyRecordOf, storeRecord } from './record';
import { placed, restored, without, type Slots } from './slots';

export interface EmergencyMessage {
  id: string;
  text: string;
  pictureId: string | null;
}

interface MessagesState {
  slots: Slots<EmergencyMessage>;
  /** The same without their gaps. */
  messages: readonly EmergencyMessage[];
}

interface EmergencyMessages {
  /** In the user's language. Read it only after start-up, which opens the database. */
  state: StoreApi<MessagesState>;
  /** Changes a message in its place, or adds it in the first free one. */
  put(message: EmergencyMessage): Promise<boolean>;
  remove(id: string): Promise<boolean>;
  /** Adds the built-in messages that were deleted. */
  restore(): Promise<boolean>;
}

export const emergencyMessagesOf = defineService<EmergencyMessages>(host => {
  const record = emergencyRecordOf(host).state;
  const { translator } = localeOf(host);

  function builtInText(id: string): string {
    const builtIn = BUILT_IN_MESSAGES.find(message => message.id === id);
    return builtIn ? translator.t(`emergency.messages.${builtIn.id}`) : '';
  }

  function worded(): MessagesState {
    const stored = record.getState().messages;
    const slots = stored.map(each => each && { ...each, text: each.text ?? builtInText(each.id) });
    return { slots, messages: slots.filter(each => each !== null) };
  }

  const state = createStore(worded);
  const refresh = (): void => state.setState(worded());
  record.subscribe((now, before) => now.messages !== before.messages && refresh());
  translator.on('languageChanged', refresh);

  return {
    state,
    put({ id, text, pictureId }) {
      const stored = { id, pictureId, text: text === builtInText(id) ? null : text };
      return storeRecord(host, { messages: placed(record.getState().messages, stored) });
    },
    remove: id => storeRecord(host, { messages: without(record.getState().messages, id) }),
    restore: () =>
      storeRecord(host, { messages: restored(record.getState().messages, BUILT_IN_MESSAGES) }),
  };
});

export const useEmergencyMessages = (): readonly EmergencyMessage[] =>
  useServiceState(emergencyMessagesOf, state => state.messages);
