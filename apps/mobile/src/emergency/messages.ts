import { createStore, type StoreApi } from 'zustand';
import { defineService, useServiceState } from '../host';
import { localeOf } from '../settings';
import { BUILT_IN_MESSAGES, emergencyRecordOf, storeRecord } from './record';

export interface EmergencyMessage {
  id: string;
  text: string;
  pictureId: string | null;
}

interface EmergencyMessages {
  /** In the user's language. Read it only after start-up, which opens the database. */
  state: StoreApi<{ messages: readonly EmergencyMessage[] }>;
  /** Changes a message in its place, or adds it at the end. */
  put(message: EmergencyMessage): Promise<boolean>;
  remove(id: string): Promise<boolean>;
  /** Adds the built-in messages that were deleted. */
  restore(): Promise<boolean>;
}

export const missingBuiltIns = (
  messages: readonly { id: string }[]
): (typeof BUILT_IN_MESSAGES)[number][] =>
  BUILT_IN_MESSAGES.filter(({ id }) => !messages.some(message => message.id === id));

export const emergencyMessagesOf = defineService<EmergencyMessages>(host => {
  const record = emergencyRecordOf(host).state;
  const { translator } = localeOf(host);

  function builtInText(id: string): string {
    const builtIn = BUILT_IN_MESSAGES.find(message => message.id === id);
    return builtIn ? translator.t(`emergency.messages.${builtIn.id}`) : '';
  }

  const worded = (): EmergencyMessage[] =>
    record.getState().messages.map(each => ({ ...each, text: each.text ?? builtInText(each.id) }));

  const state: EmergencyMessages['state'] = createStore(() => ({ messages: worded() }));
  const refresh = (): void => state.setState({ messages: worded() });
  record.subscribe((now, before) => now.messages !== before.messages && refresh());
  translator.on('languageChanged', refresh);

  return {
    state,
    put({ id, text, pictureId }) {
      const { messages } = record.getState();
      const stored = { id, pictureId, text: text === builtInText(id) ? null : text };
      return storeRecord(host, {
        messages: messages.some(each => each.id === id)
          ? messages.map(each => (each.id === id ? stored : each))
          : [...messages, stored],
      });
    },
    remove: id =>
      storeRecord(host, { messages: record.getState().messages.filter(each => each.id !== id) }),
    restore() {
      const { messages } = record.getState();
      return storeRecord(host, { messages: [...messages, ...missingBuiltIns(messages)] });
    },
  };
});

export const useEmergencyMessages = (): readonly EmergencyMessage[] =>
  useServiceState(emergencyMessagesOf, state => state.messages);
