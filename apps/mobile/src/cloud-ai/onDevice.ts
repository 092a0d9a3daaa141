import type { Host } from '../host';
import { searchKey } from '../i18n';
import { splice, spliceWord, type Draft, type MessageWord } from '../message';
import { phrasebookOf } from '../phrasebook';
import { localeOf } from '../settings';
import { suggestionsOf, type Suggestion } from '../suggestions';
import type { Rewording, Topic } from './rewording';

const MOST_OFFERED = 3;
const MOST_PHRASES = 2;
const CHIPS_READ = 5;

/** Saved phrases that hold the message's words, then the message as the predictor would go on. */
export async function rewordOnDevice(host: Host, topic: Topic): Promise<Rewording[]> {
  await suggestionsOf(host).load();
  const { suggester } = suggestionsOf(host).state.getState();
  const { separator } = localeOf(host).state.getState().language;
  const typed = topic.draft.text;

  const chipsAfter = (text: string): Suggestion[] =>
    suggester?.forTyping(text, { count: CHIPS_READ }).filter(chip => chip !== null) ?? [];

  function endingIn(word: MessageWord, base: Draft, from: number): Rewording {
    const draft =
      word.spokenText === word.label
        ? splice(base, from, base.text.length, word.label + separator)
        : spliceWord(base, from, base.text.length, word, separator);
    return { draft, sentence: draft.text.slice(topic.start).trim() };
  }

  const wordsOf = (text: string): string[] => searchKey(text).split(separator);
  const words = wordsOf(topic.text);
  const saved = (phrasebookOf(host).state.getState().phrases ?? [])
    .filter(({ text }) => words.every(word => wordsOf(text).includes(word)))
    .slice(0, MOST_PHRASES)
    .map(({ text, spokenText, pictureId }) => {
      const word = { label: text, spokenText: spokenText ?? text, pictureId, wordId: null };
      return endingIn(word, topic.draft, topic.start);
    });

  // People press the button without a last space. A word is whole if the predictor would offer it.
  const endsInWholeWord =
    /[.,!?]$/.test(typed) ||
    chipsAfter([...typed].slice(0, -1).join('')).some(chip => chip.follows + chip.label === typed);
  const base = splice(topic.draft, typed.length, typed.length, endsInWholeWord ? separator : '');
  const continued = chipsAfter(base.text).map(chip => endingIn(chip, base, chip.follows.length));

  const distinct = new Map([...saved, ...continued].map(each => [searchKey(each.sentence), each]));
  distinct.delete(searchKey(topic.text));
  return [...distinct.values()].slice(0, MOST_OFFERED);
}
