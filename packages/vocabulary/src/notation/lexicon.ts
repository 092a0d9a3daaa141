import { bestForm, SELF } from '../grammar/calls';
import type { Join } from '../grammar/types';
import type { Lexicon, WordText } from '../types';
import { parseEntry, type Entry, type Patterns } from './entry';

/** A language as it is written down. The package's README explains the notation. */
interface LexiconSource {
  categories: Lexicon['categories'];
  /** Blocks of `id = label | form ; options` lines. */
  words: readonly string[];
  patterns?: Patterns;
  far?: readonly string[];
  joins?: readonly Join[];
  selfWords?: Lexicon['selfWords'];
}

const MENTIONS_SELF = new RegExp(`\\b${SELF}\\b`);

function toWordText({ options, ...entry }: Entry): WordText {
  const first = bestForm(entry.forms, options.label?.split('.') ?? []);
  if (!first?.text) throw new Error('it has no label');
  const forms = [first, ...entry.forms.filter(form => form !== first)].map(form => ({
    ...form,
    calls: [...form.calls, ...entry.calls],
    callsBack: [...form.callsBack, ...entry.callsBack],
  }));
  const label = first.text;
  const others = forms.filter(({ hidden, text }) => !hidden && text !== label);
  return {
    label,
    alt: options.sense ? `${label}, ${options.sense}` : label,
    forms: [...new Set(others.map(form => form.text))],
    spoken: options.say,
    reading: options.reading,
    pictureId: options.picture === 'none' ? null : options.picture,
    grammar: {
      forms,
      through: 'through' in options,
      stop: 'stop' in options,
      absorbed: 'absorbed' in options,
      self: SELF in options,
      answers: options.answers?.split('.'),
    },
  };
}

function parseLine(line: string, patterns: Patterns): WordText {
  try {
    return toWordText(parseEntry(line.slice(line.indexOf('=') + 1), patterns));
  } catch (cause) {
    throw new Error(`Cannot read "${line}". ${String(cause)}`, { cause });
  }
}

/** Each word is worked out when it is first read, since start-up needs only a page of them. */
export function defineLexicon(source: LexiconSource): Lexicon {
  const { categories, selfWords, patterns = {}, far = [], joins = [] } = source;
  const words: Record<string, WordText> = {};
  for (const line of source.words.join('\n').match(/\S.*/g) ?? []) {
    if (line.startsWith('#')) continue;
    const id = /^([a-z-]+)\s*=/.exec(line)?.[1];
    if (!id) throw new Error(`Cannot read "${line}". Expected "id = label".`);
    if (id in words) throw new Error(`"${id}" is defined twice.`);
    let text: WordText | undefined;
    const get = (): WordText => (text ??= parseLine(line, patterns));
    Object.defineProperty(words, id, { get, enumerable: true });
  }
  const isGendered =
    [...source.words, ...Object.values(patterns)].some(text => MENTIONS_SELF.test(text)) &&
    Object.keys(words).some(id => {
      const grammar = words[id]?.grammar;
      return grammar?.self || grammar?.forms.some(form => form.calls.includes(SELF));
    });
  return {
    categories,
    words,
    selfWords,
    grammar: { far, joins, ...(isGendered && { speaker: 'm' }) },
  };
}
