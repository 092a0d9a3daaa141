import { createStore, type StoreApi } from 'zustand';
import { entitlementOf } from '../account';
import { defineService } from '../host';
import { messageOf } from '../message';
import { noticesOf } from '../notices';
import { localeOf } from '../settings';
import { rewordOnDevice } from './onDevice';
import { reword, topicOf, type Rewording, type Topic } from './rewording';

interface Answer {
  source: 'waiting' | 'cloud' | 'device';
  topic: Topic;
  rewordings: Rewording[];
}

interface CloudAiState {
  open: boolean;
  /** Kept while the message is the one asked about or one of its rewordings, so asking again is free. */
  answer: Answer | null;
}

interface CloudAi {
  state: StoreApi<CloudAiState>;
  /** The only thing that sends the message to cloud AI. */
  ask(): Promise<void>;
  /** Changes the message and says nothing: only its owner decides that these are their words. */
  choose(rewording: Rewording): void;
  close(): void;
}

/** Whole sentences for the message so far. Any failure gives the device's own, and no error. */
export const cloudAiOf = defineService<CloudAi>(host => {
  const message = messageOf(host);
  const entitlement = entitlementOf(host);
  const state = createStore<CloudAiState>(() => ({ open: false, answer: null }));

  message.state.subscribe(({ draft }, before) => {
    const { answer } = state.getState();
    if (!answer || draft.text === before.draft.text) return;
    const isKnown = [answer.topic, ...answer.rewordings].some(each => each.draft === draft);
    state.setState({ open: false, answer: isKnown ? answer : null });
  });

  async function answerFor(topic: Topic): Promise<Answer> {
    const { code: language, separator } = localeOf(host).state.getState().language;
    const reply = entitlement.canSpend()
      ? await entitlement.spend(api => api.ai.suggest({ text: topic.text, language }))
      : undefined;
    const rewordings = reply?.value?.map(sentence => reword(topic, sentence, separator)) ?? [];
    return rewordings.length > 0
      ? { source: 'cloud', topic, rewordings }
      : { source: 'device', topic, rewordings: await rewordOnDevice(host, topic) };
  }

  return {
    state,
    close: () => state.setState({ open: false }),
    choose({ draft }) {
      if (message.edit(() => draft)) state.setState({ open: false });
    },
    async ask() {
      const { open, answer } = state.getState();
      if (answer && (open || answer.source !== 'device')) return state.setState({ open: true });
      const topic = topicOf(message.state.getState().draft);
      if (!topic.text) return noticesOf(host).show('message.empty');

      const waiting: Answer = { source: 'waiting', topic, rewordings: [] };
      state.setState({ open: true, answer: waiting });
      const given = await answerFor(topic);
      if (state.getState().answer === waiting) state.setState({ answer: given });
    },
  };
});
