const SENTENCE_END = /(?:[.!?…؟।]["'”’)]*\s|[。！？][」』”）]*|\n)/u.source;
const BREAKS = [new RegExp(`^.*${SENTENCE_END}`, 'su'), /^.*[\s，、]/su];
// Marks alone cannot be spoken, so they stay with the sentence before them.
const SENTENCE = new RegExp(`.+?(?:${SENTENCE_END}(?=\\s*\\S?[\\p{L}\\p{N}])|$)`, 'gsu');

/** Splits long text after a sentence, or else a word, since every engine limits an utterance. */
export function passagesOf(text: string, limit: number): string[] {
  const passages: string[] = [];
  let rest = text.trim();
  while (rest.length > limit) {
    const head = rest.slice(0, limit).replace(/[\ud800-\udbff]$/, '');
    const passage = BREAKS.map(pattern => pattern.exec(head)?.[0]).find(Boolean) ?? head;
    passages.push(passage.trim());
    rest = rest.slice(passage.length).trim();
  }
  return rest ? [...passages, rest] : passages;
}

/** Every sentence by itself, and one that is over the limit in pieces. */
export const sentencesOf = (text: string, limit: number): string[] =>
  (text.match(SENTENCE) ?? []).flatMap(sentence => passagesOf(sentence, limit));
