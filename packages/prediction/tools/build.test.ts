import { describe, expect, it } from 'vitest';
import { createPredictor, openPack } from '../src';
import { common } from '../src/languages/common';
import { createDictionary } from '../src/model/dictionary';
import { BOUNDARY } from '../src/pack/format';
import { ngramProbability, ngramState } from '../src/pack/ngrams';
import { offered, withPack } from '../test/predictors';
import { buildPack } from './build';
import { seededRandom } from './numbers';

const lexicon = { categories: {}, words: {} };

async function build(
  lines: string[],
  { language = 'xx', rules = common, readings = {}, recipe = {} } = {}
) {
  const corpus = {
    sources: [{ name: 'text', lines: () => lines }],
    readings: new Map<string, string[]>(Object.entries(readings)),
  };
  const bytes = await buildPack(
    { language, lexicon },
    corpus,
    { maxBytes: 100_000, maxWords: 1_000, minCount: 1, ...recipe },
    rules
  );
  const predictor = createPredictor({ language, lexicon }, rules);
  predictor.setPack(openPack(bytes));
  return { bytes, predictor };
}

const random = seededRandom(1);
const letter = () => 'abcdefghijklmnop'.charAt(16 * random() ** 2);
const noise = Array.from({ length: 600 }, () => Array.from({ length: 6 }, letter).join(' '));
const network = { rows: [30, 30, 30, 30, 30], textShare: 1, passes: 4 };

describe('the pack builder', () => {
  it('gives the same bytes each time, within the size allowed', async () => {
    const recipe = { maxBytes: 14_000, network };
    const { bytes } = await build(noise, { recipe });
    expect(bytes.length).toBeLessThanOrEqual(14_000);
    expect((await build(noise, { recipe })).bytes).toEqual(bytes);
  });

  it('leaves probabilities that sum to one after pruning', async () => {
    const pack = openPack((await build(noise, { recipe: { maxBytes: 5_000 } })).bytes);
    const { idOf } = createDictionary(pack, common);
    for (const context of ['', 'a', 'ab', 'aaa', 'pon', 'z']) {
      const state = ngramState(pack, [BOUNDARY, ...[...context].map(idOf)]);
      expect(
        [...pack.wordCosts.keys()].reduce((sum, id) => sum + ngramProbability(pack, state, id), 0)
      ).toBeCloseTo(1, 1);
    }
  });

  it('trains a network that sees further back than the n-grams', async () => {
    const lines = Array.from({ length: 200 }, (_, at) =>
      at % 2 ? 'thirsty so I would like some water' : 'hungry so I would like some bread'
    );
    const { predictor } = await build(lines, { recipe: { network } });
    expect(offered(predictor, 'thirsty so I would like some ')[0]).toBe('water');
    expect(offered(predictor, 'hungry so I would like some ')[0]).toBe('bread');
  });

  it('keeps the rarest words of a supplement, ahead of commoner ones', async () => {
    const supplement = { name: 'care', lines: () => ['pass the washcloth'] };
    const { predictor } = await build(['the wine', 'the wine', 'pass the wrench'], {
      recipe: { supplement, minCount: 2, maxWords: 3 },
    });
    expect(offered(predictor, 'pass the w')).toEqual(['washcloth']);
  });

  it('leaves out stock names, but not the same letters as a word', async () => {
    const { predictor } = await build(
      ['Där är Tom.', 'Jag ser Tom.', 'Koppen är tom.', 'Här är Mary.'],
      { recipe: { stockNames: { text: /^(Tom|Mary)$/ } } }
    );
    expect(offered(predictor, 'den är t')).toEqual(['tom']);
    expect(offered(predictor, 'den är m')).toEqual([]);
  });
});

describe('other languages', () => {
  it('are found without accents, and with either apostrophe', async () => {
    const { predictor } = await build([
      'Je veux de l’eau.',
      "Il boit de l'eau.",
      'Je vais à l’école.',
    ]);
    expect(offered(predictor, 'de l’ea')).toContain("l'eau");
    expect(offered(predictor, 'à leco')).toContain("l'école");
  });

  it('do not share what was learned in English', async () => {
    const { predictor } = await build(['Yo también.'], { language: 'es' });
    predictor.loadLearned(withPack().learn('table table table', 1).upserts);
    expect(offered(predictor, 'yo ta')).toEqual(['también']);
  });

  it('can have their own rules of case', async () => {
    const { predictor } = await build(['Ben iyiyim.', 'Su ılık.'], {
      rules: { ...common, caseLocale: 'tr' },
    });
    expect(offered(predictor, 'İ')).toEqual(['İyiyim']);
    expect(offered(predictor, 'I')).toEqual(['Ilık']);
  });

  it('can be written without spaces, and typed by any of several readings', async () => {
    const rules = {
      ...common,
      reading: /[a-z]+$/i,
      keyFolds: [[/[\d ]/g, '']] as const,
      sensitive: '打我',
    };
    const readings = {
      我: ['wo3'],
      要: ['yao4'],
      水: ['shui3'],
      谁: ['shei2', 'shui2'],
      是: ['shi4'],
      你: ['ni3'],
      睡觉: ['shui4 jiao4'],
    };
    const { predictor } = await build(
      ['我要水。', '你要水。', '你是谁？', '我是谁？', '我睡觉。'],
      { rules, readings }
    );
    expect(predictor.predict('我要shui', { count: 3 })[0]).toEqual({
      text: '水',
      kind: 'word',
      replace: 4,
      start: 2,
    });
    expect(offered(predictor, '你是shui')[0]).toBe('谁');
    expect(offered(predictor, '你是shei')[0]).toBe('谁');
    expect(offered(predictor, 'OKshuij', { composing: 5 })[0]).toBe('睡觉');
    expect(predictor.learn('你打我了', 1).upserts).toEqual([]);
    predictor.learn('我要睡觉', 1);
    expect(
      predictor
        .learnedWords()
        .map(({ word }) => word)
        .sort()
    ).toEqual(['我', '睡觉', '要']);
  });
});
