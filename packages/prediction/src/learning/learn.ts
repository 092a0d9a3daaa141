import { segmenterOf, standardText, type Knowledge } from '../model/knowledge';
import { isListed, wordOf } from '../model/word';
import { LONGEST_WORD } from '../text/caret';
import { isShouted } from '../text/fold';
import { endOf, hasDigit, splitSentences, type Token } from '../text/sentences';
import { contextsAfter, SENTENCE_MARK, SENTENCE_START } from './memory';
import type { Said } from './table';

const LONGEST_MESSAGE = 5_000;
const LONGEST_SENTENCE = 100;
const CLOSING_MARK = /[.!?。！？؟।]$/;
const CODE_OR_ADDRESS = /[\p{N}@]|:\/\/|^www\.|\.[a-z]{2,}\/|\.(?:com?|org|net|edu|gov)(?:\.|$)/iu;

/** The letters of a code such as "AB-1234" or of an address are as private as digits. */
function maskCodes({ rules }: Knowledge, message: string): string {
  const chunks = rules.reading ? /\w(?:[!-~]*\w)?/g : /[\p{L}\p{N}](?:\S*[\p{L}\p{N}])?/gu;
  return message.replace(chunks, chunk =>
    CODE_OR_ADDRESS.test(chunk) ? '0'.repeat(chunk.length) : chunk
  );
}

function mayLearn({ rules }: Knowledge, { text }: Token): boolean {
  if (text.length > LONGEST_WORD || hasDigit(text)) return false;
  const word = wordOf(text, rules);
  return !isListed(word, rules.numberWords) && !isListed(word, rules.slurs);
}

function gramsOf(knowledge: Knowledge, message: string, tokens: readonly Token[]): string[] {
  const first = tokens[0];
  const last = tokens[tokens.length - 1];
  if (!first || !last) return [];
  const sentence = message.slice(first.start, endOf(last));
  const shouted = isShouted(sentence);

  /** Capitals that open a sentence, or fill it, say little about how a word is written. */
  const writtenForm = (token: Token): string => {
    if (token !== first && !shouted) return token.text;
    const known =
      knowledge.memory.words.get(token.spelling)?.text ?? standardText(knowledge, token.spelling);
    return known ?? (knowledge.dictionary && !shouted ? token.text : token.spelling);
  };

  const grams: string[] = [];
  let history = [SENTENCE_START];
  for (const token of tokens) {
    if (mayLearn(knowledge, token)) {
      grams.push(
        writtenForm(token),
        ...contextsAfter(history).map(context => `${context} ${token.spelling}`)
      );
      history.push(token.spelling);
    } else {
      history = [];
    }
  }
  const isWhole = history[0] === SENTENCE_START;
  if (isWhole && tokens.length > 1 && sentence.length <= LONGEST_SENTENCE) {
    const closingMark = CLOSING_MARK.exec(message.charAt(endOf(last)))?.[0] ?? '';
    grams.push(SENTENCE_MARK + sentence + closingMark);
  }
  return grams;
}

function gramsIn(knowledge: Knowledge, message: string): string[] {
  const masked = maskCodes(knowledge, message);
  return splitSentences(masked, knowledge.rules, segmenterOf(knowledge)).flatMap(tokens =>
    gramsOf(knowledge, masked, tokens)
  );
}

/** Returns the entries that changed. */
export function learnMessage(
  knowledge: Knowledge,
  message: string,
  now: number,
  earlier = ''
): Said[] {
  if (message.length > LONGEST_MESSAGE || knowledge.isSensitive(message)) return [];
  const bare = (gram: string): string => gram.toLowerCase().replace(CLOSING_MARK, '');
  const counted = new Set(gramsIn(knowledge, earlier).map(bare));
  return gramsIn(knowledge, message)
    .filter(gram => !counted.has(bare(gram)))
    .map(gram => knowledge.memory.add(gram, 1, now));
}
