import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { createPredictor } from '..';
import { inLanguage, offered, texts } from '../../test/predictors';
import { loadPredictor } from '../../tools/pack-file';

const lexiconOf = (label: string, reading?: string, forms: string[] = []) => ({
  categories: {},
  words: { water: { label, alt: label, reading, forms } },
});

describe('a reading', () => {
  it.each([
    ['zh-Hans', 'woyaoheshui', '我要喝水'],
    ['zh-Hant', 'ㄨㄛˇㄧㄠˋㄏㄜㄕㄨㄟˇ', '我要喝水'],
    ['zh-Hant', 'ㄨㄛㄧㄠㄏㄜㄕㄨㄟ', '我要喝水'],
    ['zh-HK', 'ngojiujamseoi', '我要飲水'],
    ['ja', 'みずがのみたい', '水が飲みたい'],
  ])('in %s, %s, is converted whole or piece by piece', async (language, reading, wanted) => {
    const predictor = await inLanguage(language);
    expect(offered(predictor, reading)[0]).toBe(wanted);

    let [done, rest, picks] = ['', reading, 0];
    for (; rest !== ''; picks++) {
      const [chip] = predictor
        .candidates(done + rest, { composing: rest.length })
        .filter(({ text }) => wanted.startsWith(done + text))
        .sort((a, b) => (b.rest ?? '').length - (a.rest ?? '').length);
      expect(chip).toMatchObject({ start: done.length, replace: rest.length });
      [done, rest] = [done + chip.text, chip.rest ?? ''];
    }
    expect(done).toBe(wanted);
    expect(picks).toBeGreaterThanOrEqual(4);
  });

  it.each([
    ['zh-Hans', "ji'e", '饥饿'],
    ['zh-Hans', 'nv', '女'],
    ['zh-Hans', 'nü', '女'],
    ['zh-Hans', 'nuedai', '虐待'],
    ['zh-Hans', 'nvedai', '虐待'],
    ['zh-Hans', 'Nihao', '你好'],
    ['zh-Hans', 'nihoa', '你好'],
    ['zh-Hant', 'ㄇㄚˉ', '媽'],
    ['zh-Hant', 'ㄇㄞˇ', '買'],
    ['zh-Hant', 'ㄇㄞˋ', '賣'],
    ['zh-HK', 'ngodei', '我哋'],
    ['ja', 'ありか', 'ありがとう'],
    ['ja', 'がつ', '学校'],
    ['ja', 'といれ', 'トイレ'],
    ['ja', 'りるぞーる', 'リルゾール'],
  ])('in %s, %s, gives %s among three chips', async (language, reading, wanted) => {
    expect(offered(await inLanguage(language), reading, { count: 3 })).toContain(wanted);
  });

  it.each([
    ['zh-Hans', 'yi', '一以已意义亿椅姨疫翼毅逸'],
    ['zh-Hant', 'ㄕˋ', '是事市式室試視士世釋誓柿'],
    ['zh-HK', 'si', '是事時市試思詩師史絲獅匙'],
    ['ja', 'こう', '高校公工口交光効考航康孝'],
  ])('in %s, %s, lists its rarer characters too, once each', async (language, reading, wanted) => {
    const listed = texts((await inLanguage(language)).candidates(reading));
    expect(listed).toEqual(expect.arrayContaining([...wanted]));
    expect(new Set(listed).size).toBe(listed.length);
  });

  it('lists swearing only once it is spelled out, and never as a chip', async () => {
    const predictor = await inLanguage('zh-HK');
    expect(texts(predictor.candidates('diu'))).toContain('屌');
    const unasked = ['', 'di'].flatMap(reading => texts(predictor.candidates(reading)));
    expect([...unasked, ...offered(predictor, 'diu')]).not.toContain('屌');
  });

  it('is only what the keyboard says it is', async () => {
    const predictor = await inLanguage('ja');
    expect(predictor.predict('これはみず', { count: 3, composing: 2 })[0]).toMatchObject({
      text: '水',
      start: 3,
    });
    expect(
      predictor.predict('これは', { count: 3, composing: 0 }).map(chip => chip?.replace)
    ).toEqual([0, 0, 0]);
  });

  it.each([
    ['zh-Hans', "abeghinosuvz'"],
    ['zh-Hant', 'ㄅㄕㄧㄨㄛㄢˊˇˋ˙'],
    ['ja', 'あかがっんーょはみ'],
  ])('in %s loses no key, whatever is typed', async (language, keys) => {
    const predictor = await inLanguage(language);
    const typing = fc.string({ unit: fc.constantFrom(...keys), minLength: 1, maxLength: 12 });
    fc.assert(
      fc.property(typing, reading => {
        const chips = predictor.candidates(`水${reading}`, { composing: reading.length });
        return chips.every(
          ({ start, rest = '' }) => start === 1 && reading.endsWith(rest) && rest !== reading
        );
      }),
      { seed: 9, numRuns: 100 }
    );
  });
});

describe('words outside the pack', () => {
  it.each([
    ['zh-Hans', '曾晓茗', 'zengxiaom'],
    ['zh-Hant', '曾曉茗', 'ㄗㄥㄒㄧㄠˇㄇ'],
    ['zh-HK', '曾曉梅', 'zanghium'],
    ['ja', '山田ミカサ', 'やまだみ'],
  ])('are typed by reading in %s when they are on a tile', async (language, label, reading) => {
    const predictor = await inLanguage(language);
    expect(offered(predictor, reading)).not.toContain(label);
    predictor.setTiles([label]);
    expect(offered(predictor, reading)).toContain(label);
  });

  it('are typed by reading once they have been said', async () => {
    const [chinese, japanese] = [await inLanguage('zh-Hans'), await inLanguage('ja')];
    chinese.learn('我想见王筱茗', 1);
    japanese.learn('リルゾールをください', 1);
    expect(offered(chinese, 'wangxiaoming')).toContain('王筱茗');
    expect(offered(japanese, 'りる')).toContain('リルゾール');
  });

  it('include the board, which needs no pack if it has readings', () => {
    const lexicon = lexiconOf('飲む', 'のむ', ['飲みたい']);
    expect(offered(createPredictor({ language: 'ja', lexicon }), 'のみ')).toContain('飲みたい');
    expect(offered(loadPredictor('zh-Hans', lexiconOf('胃造口')), 'weizaok')).toContain('胃造口');
  });
});

describe('Korean', () => {
  it.each(['감', '감ㅅ', '감사', '감샇', '감사하', '감사합ㄴ', '감사합닏'])(
    'offers 감사합니다 at %s',
    async typed => {
      expect(offered(await inLanguage('ko'), typed)).toContain('감사합니다');
    }
  );

  it('gives a name the particles that suit its last sound', async () => {
    const predictor = await inLanguage('ko');
    predictor.setTiles(['서윤', '지후']);
    expect(offered(predictor, '서윤')).toContain('서윤을');
    expect(offered(predictor, '지후')).toContain('지후를');
  });

  it('finds a double vowel from its first key', async () => {
    expect(offered(await inLanguage('ko'), '호').join()).toContain('화');
  });
});
