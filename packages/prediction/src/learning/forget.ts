import { wordsIn, type Knowledge } from '../model/knowledge';
import { spellingOf } from '../text/fold';
import { runsOf } from '../text/sentences';

/** An apostrophe parts words, so that "Priya's" and "l'abri" go with "Priya" and "abri". */
const spaced = (words: string): string => ` ${words.replace(/'/g, ' ')} `;

/** Forgets whatever holds a word, or several words in a row. */
export function forgetWords(knowledge: Knowledge, text: string): void {
  const { rules, memory } = knowledge;
  const spellings = wordsIn(knowledge, text).map(word => word.spelling);
  const [first] = spellings;
  if (first === undefined) return;
  const joined = spellings.join(rules.reading ? '' : ' ');
  // Unspaced text may have been cut into other words when it was learned.
  const sought = [spaced(spellings.join(' ')), spaced(joined)];
  const holds = (words: string): boolean =>
    words.includes(first) && sought.some(run => spaced(words).includes(run));

  for (const { spelling } of memory.words.items.filter(word => holds(word.spelling)))
    memory.removeWord(spelling);
  memory.sequences.entries.forEach((_, gram) => {
    if (holds(gram)) memory.sequences.remove(gram);
  });
  memory.sentences.entries.forEach((sentence, key) => {
    const spelling = spellingOf(sentence.text, rules);
    if (!spelling.includes(first)) return;
    if (rules.reading ? spelling.includes(joined) : holds(runsOf(spelling).join(' ')))
      memory.sentences.remove(key);
  });
}
