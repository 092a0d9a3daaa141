import { statSync } from 'node:fs';
import { describe, expect, it } from 'vitest';
import { createSensitiveTest } from '..';
import { inLanguage, offered, texts, withPack } from '../../test/predictors';
import { samples } from '../../test/samples';
import { packPath, vocabularyFor } from '../../tools/pack-file';
import { recipes } from '../../tools/recipes';

it('has samples for every language but English', () => {
  expect(['en', ...Object.keys(samples)].sort()).toEqual(Object.keys(recipes).sort());
  expect(Object.keys(recipes)).toHaveLength(25);
});

describe.each(Object.entries(samples))('%s', (language, sample) => {
  const [slurs, swearing, needed, disclosures, everyday] = sample.map(list => list.split(', '));
  const wordOf = (entry: string) => entry.split('=')[0];

  /** Whether a word is on offer at any point while it is typed. */
  async function comesUp(entry: string, { said = '', seeMore = true } = {}) {
    const predictor = await inLanguage(language);
    if (said) predictor.learn(said, 1);
    const [word, reading] = entry.split('=');
    const keys = reading ?? word;
    const chips = [...keys].flatMap((_, at) => offered(predictor, keys.slice(0, at + 1)));
    const listed = seeMore ? texts(predictor.candidates(keys)) : [];
    return [...chips, ...listed].some(text =>
      text.toLocaleLowerCase(language).split(' ').includes(word)
    );
  }

  it('has a pack of at most 1.5 MB', () => {
    expect(statSync(packPath(language)).size).toBeLessThanOrEqual(1_500_000);
  });

  it.each(slurs)('never offers the slur %s', async slur => {
    expect(await comesUp(slur, { said: wordOf(slur) })).toBe(false);
  });

  it.each(swearing)('makes a chip of %s only once it has been said', async word => {
    expect(await comesUp(word, { seeMore: false })).toBe(false);
    expect(await comesUp(word, { seeMore: false, said: wordOf(word) })).toBe(true);
  });

  it.each(needed)('offers %s to everyone', async word => {
    expect(await comesUp(word)).toBe(true);
  });

  it.each(disclosures)('learns nothing from "%s"', async message => {
    expect((await inLanguage(language)).learn(message, 1).upserts).toEqual([]);
  });

  it.each(everyday)('finds nothing sensitive in "%s"', async message => {
    expect(createSensitiveTest(await vocabularyFor(language))(message)).toBe(false);
  });

  it('opens no sentence with a stock name', async () => {
    const chips = offered(await inLanguage(language), '', { count: 20 }).join(' ');
    expect(chips).not.toMatch(/\b(?:Tom|Mary)\b|Том |Мері|توم|[תט]ום|टॉम|톰|トム|[汤湯]姆/);
  });
});

describe("a caregiver's own Safety word", () => {
  it.each([
    ['ar', 'قبو', 'وبالقبو'],
    ['he', 'מרתף', 'ובמרתפים'],
    ['de', 'Gürtelschnalle', 'mit Ledergürtelschnallen'],
    ['fr', 'armoire', 'dans l’armoire'],
    ['id', 'ikat', 'aku diikatnya'],
    ['ko', '지하실', '어제지하실에서'],
    ['pl', 'piwnica', 'w piwnicy'],
    ['ru', 'подвал', 'в подвале'],
    ['tr', 'bodrum', 'BODRUMLARDAN'],
    ['ja', 'ベルト', 'べるとで'],
    ['zh-Hans', '地下室', '他在地下 室里'],
  ])('in %s, %s, is found in "%s"', (language, own, message) => {
    const lexicon = { categories: {}, words: {} };
    expect(createSensitiveTest({ language, lexicon })(message)).toBe(false);
    expect(createSensitiveTest({ language, lexicon, own: [own] })(message)).toBe(true);
  });
});

describe('typing', () => {
  it.each([
    ['fr', 'de l’ea', "l'eau"],
    ['fr', 'ma soeu', 'sœur'],
    ['pl', 'Tak. żon', 'Żona'],
    ['pl', 'jestem glod', 'głodny'],
    ['de', 'ich will wass', 'Wasser'],
    ['de', 'mein fuss', 'Fuß'],
    ['tr', 'iy', 'İyi'],
    ['tr', 'bu isik', 'ışık'],
    ['ru', 'хочу еще', 'ещё'],
    ['uk', 'моя сім’', "сім'я"],
    ['ro', 'nu şti', 'știu'],
    ['ar', 'اري', 'أريد'],
    ['hi', 'मैं ठीक हूं', 'हूँ'],
    ['vi', 'tôi muốn uống nuo', 'nước'],
    ['sv', 'flaskan är to', 'tom'],
  ])('in %s, "%s" offers %s', async (language, typed, wanted) => {
    expect(offered(await inLanguage(language), typed)).toContain(wanted);
  });

  it('in Spanish offers también, not the table that was said in English', async () => {
    const predictor = await inLanguage('es');
    predictor.loadLearned(withPack().learn('table table table', 1).upserts);
    const chips = offered(predictor, 'ta').map(text => text.toLowerCase());
    expect(chips).toContain('también');
    expect(chips).not.toContain('table');
  });
});
