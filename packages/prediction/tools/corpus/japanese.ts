import { createRequire } from 'node:module';
import { dirname, join } from 'node:path';
import type { IpadicFeatures, Tokenizer } from 'kuromoji';
import { toHiragana } from '../../src/languages/kana';
import type { Reader } from '../recipes';
import type { Corpus } from './read';

type Analyser = Tokenizer<IpadicFeatures>;
type Readings = Map<string, readonly string[]>;

const KANJI = { first: 0x4e00, last: 0x9fff };

async function loadAnalyser(): Promise<Analyser> {
  const { default: kuromoji } = await import('kuromoji');
  const folder = dirname(createRequire(import.meta.url).resolve('kuromoji/package.json'));
  return new Promise((resolve, reject) => {
    kuromoji
      .builder({ dicPath: join(folder, 'dict') })
      .build((error: Error | null, analyser) => (error ? reject(error) : resolve(analyser)));
  });
}

function addReading(readings: Readings, word: string, reading: string): void {
  const known = readings.get(word) ?? [];
  if (/^[ぁ-ゖー]+$/.test(reading) && !known.includes(reading))
    readings.set(word, [...known, reading]);
}

const readingOf = (token: IpadicFeatures): string =>
  toHiragana(token.reading ?? token.surface_form);

/** Many kanji are never a word alone. In 学校, がっこう, 校 is what is left once 学 is read. */
function addKanji(readings: Readings, analyser: Analyser): void {
  for (let code = KANJI.first; code <= KANJI.last; code++) {
    const kanji = String.fromCharCode(code);
    addReading(readings, kanji, analyser.tokenize(kanji).map(readingOf).join(''));
  }
  const compounds = [...readings].filter(([word]) => /^[一-鿿](?:[一-鿿]|[ぁ-ゖ]+)$/.test(word));
  const addRemainder = (kanji: string, sound: string): void => {
    if (/^[一-鿿]$/.test(kanji) && /^(?![っゃゅょんー]).{0,3}[^っ]$/.test(sound))
      addReading(readings, kanji, sound);
  };
  // The second pass reads compounds by what the first has found.
  for (const [word, [reading = '']] of [...compounds, ...compounds]) {
    const [head, tail] = [word.charAt(0), word.slice(1)];
    const longest = (sounds: readonly string[]): string | undefined =>
      [...sounds].sort((a, b) => b.length - a.length)[0];
    const opening = longest((readings.get(head) ?? []).filter(each => reading.startsWith(each)));
    const ending = longest(
      [tail, ...(readings.get(tail) ?? [])].filter(each => reading.endsWith(each))
    );
    if (ending) addRemainder(head, reading.slice(0, -ending.length));
    else if (opening) addRemainder(tail, reading.slice(opening.length));
  }
}

/** Whether a token is an ending without which the one before is no word: 行っ|た, まし|た. */
function completes(token: IpadicFeatures, before: IpadicFeatures): boolean {
  const isEnding =
    token.pos === '助動詞' ||
    (token.pos_detail_1 === '接続助詞' && /^[てでば]$/.test(token.surface_form));
  if (!isEnding || before.conjugated_form === '基本形') return false;
  const isAuxiliary =
    before.pos === '助動詞' || (before.pos === '動詞' && before.pos_detail_1 !== '自立');
  const isLightVerb = before.pos === '動詞' && /^(?:する|ある|いる|なる)$/.test(before.basic_form);
  return (
    isAuxiliary || isLightVerb || /^(?:連用タ接続|未然ウ接続|仮定形)$/.test(before.conjugated_form)
  );
}

/** Cuts Japanese into stems and whole endings, and notes the reading of each as it goes. */
export async function loadJapaneseReader(given: Corpus['readings']): Promise<Reader> {
  const analyser = await loadAnalyser();
  const readings: Readings = new Map(given);
  addKanji(readings, analyser);

  function segment(run: string): string[] {
    const words: IpadicFeatures[][] = [];
    for (const token of analyser.tokenize(run)) {
      const before = words.at(-1)?.at(-1);
      if (before && completes(token, before)) words.at(-1)?.push(token);
      else words.push([token]);
    }
    return words.map(tokens => {
      const word = tokens.map(token => token.surface_form).join('');
      addReading(readings, word, tokens.map(readingOf).join(''));
      return word;
    });
  }
  return { segment, readings };
}
