import { readFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import { describe, expect, it } from 'vitest';
import { messageOf } from '../message';
import { localeOf } from '../settings';
import { deviceWithPack, launchTalker, nextTask } from '../suggestions/test/talker';
import { spellingsOf, writingOf } from './editing';
import { keyboardFor } from './languages';
import { keystrokes, reachOf } from './test/keystrokes';
import { typed } from './test/typist';
import { typingOf } from './typing';

const { resolve } = createRequire(import.meta.url);
const read = async (code: string) =>
  new Uint8Array(await readFile(resolve(`@vireo/prediction/packs/${code}.pack`)));

async function launchIn(code: string, device = deviceWithPack()) {
  const talker = await launchTalker(device, { packs: { read } });
  const [typing, locale] = [typingOf(talker.host), localeOf(talker.host)];
  const draft = () => messageOf(talker.host).state.getState().draft;
  const reading = () => typing.state.getState().reading;

  async function changeTo(language: string) {
    await locale.choose(language);
    await talker.suggestions.load();
  }

  function choose(label: string) {
    const before = draft().text.slice(0, draft().caret);
    const { suggester } = talker.suggestions.state.getState();
    const writing = writingOf(locale.state.getState().language);
    const words = reading()
      ? [
          ...spellingsOf(before, reading(), writing),
          ...suggester.candidates(before, reading().length),
        ]
      : talker.chips(before);
    typing.choose(
      words.find(word => word.label === label) ??
        expect.unreachable(`"${before}" offers ${words.map(word => word.label).join()}`)
    );
  }

  /** `[word]` is a chip or one of the further words, and ⌫ and ← are those keys. */
  function press(keys: string) {
    for (const [key, label] of keys.matchAll(/\[(.+?)\]|./gu)) {
      if (label) choose(label);
      else if (key === '⌫') typing.backspace();
      else if (key === '←') typing.moveCaret(false);
      else keystrokes(code, key).forEach(typing.press);
    }
  }

  /** The message, with its reading in braces. */
  function shown() {
    const { text, caret } = draft();
    const marked = reading() && `{${reading()}}`;
    return text.slice(0, caret - reading().length) + marked + text.slice(caret);
  }

  await changeTo(code);
  return { ...talker, typing, changeTo, press, shown };
}

it.each([
  ['zh-Hans', 'woyaoshui', '{woyaoshui}'],
  ['zh-Hans', 'woyaoheshui[我要喝水]。', '我要喝水。'],
  ['zh-Hans', 'woyaoshui[我]', '我{yaoshui}'],
  ['zh-Hans', 'nihao ma⌫', '你好{m}'],
  ['zh-Hans', "lv[绿]xi'an[西安]", '绿西安'],
  ['zh-Hans', 'ok[ok]le', 'ok{le}'],
  ['zh-Hans', 'shui。⌫', '{shui}'],
  ['zh-Hans', 'wo shui[水]←yao', '我{yao}水'],
  ['zh-Hant', 'ㄨㄛˇ ㄏㄜ ', '我{ㄏㄜˉ}'],
  ['zh-Hant', 'ㄨㄛˇ ㄏㄜ  ㄕㄨㄟ[水]', '我喝水'],
  ['zh-HK', 'mgoi ', '唔該'],
  ['zh-HK', 'seoi ', '水'],
  ['ja', 'これは みず', 'これは{みず}'],
  ['ja', 'これ は⌫⌫み', 'こ{み}'],
  ['ja', 'みずを[水]', '水{を}'],
  ['ja', 'ぴっぴゅー[ピッピュー]', 'ピッピュー'],
  ['nl', 'ijsl[IJsland]', 'IJsland '],
  ['pl', 'tak.żona', 'Tak. Żona'],
  ['tr', 'iyi.ılık', 'İyi. Ilık'],
])('%s: %s gives %s', async (code, keys, text) => {
  const { press, shown } = await launchIn(code);
  press(keys);
  expect(shown()).toBe(text);
});

it.each(['ja', 'zh-Hans', 'zh-Hant', 'zh-HK'])(
  "%s: every board word's reading converts to it",
  async code => {
    const { host, suggestions } = await launchIn(code);
    const { suggester } = suggestions.state.getState();
    const keys = reachOf(keyboardFor(code).letters.standard);
    const converts = (reading: string, wanted: string): boolean =>
      reading === wanted ||
      suggester
        .candidates(reading, reading.length)
        .some(({ label, rest }) =>
          rest
            ? wanted.startsWith(label) && converts(rest, wanted.slice(label.length))
            : label === wanted
        );
    const missed = Object.values(localeOf(host).state.getState().lexicon.words)
      .filter(({ label }) => /^[ぁ-ヶー-鿿々]+$/.test(label))
      .filter(({ label, reading = label }) => {
        const pressed = keystrokes(code, reading).filter(key => keys.includes(key));
        return !converts(typed(code, pressed), label);
      });
    expect(missed.map(({ label, reading }) => `${label} ${reading}`).join()).toBe('');
  }
);

describe('a reading', () => {
  it('is still there to convert after a restart', async () => {
    const first = await launchIn('zh-Hans');
    first.press('wo shui');
    await nextTask();
    const { shown } = await launchIn('zh-Hans', first.device);
    expect(shown()).toBe('我{shui}');
  });

  it("is begun by a hardware keyboard's letters, and never by a system keyboard's", async () => {
    const { typing, shown } = await launchIn('zh-Hans');
    const holds = (text: string, ruled: 'all' | 'marks' | 'none') => {
      typing.takeChange({ text, caret: text.length, ruled });
      return shown();
    };
    expect(['w', 'wo', 'wo '].map(text => holds(text, 'all'))).toEqual(['{w}', '{wo}', '我']);
    for (const ruled of ['marks', 'none'] as const) {
      const composed = ['我n', '我ni', '我ni ', '我ni h', '我你好'];
      expect(composed.map(text => holds(text, ruled))).toEqual(composed);
      expect(typing.state.getState().placement).toBeUndefined();
    }
  });

  it('is not begun on the page of Latin letters, which stays open', async () => {
    const { typing, press, shown } = await launchIn('zh-Hans');
    typing.showPage(1);
    press('tv');
    expect([shown(), typing.state.getState().page]).toEqual(['tv', 1]);
  });
});

it('completes a word after a curly apostrophe, in French', async () => {
  const { typing, chips, shown } = await launchIn('fr');
  typing.takeChange({ text: 'De l’ea', caret: 7, ruled: 'marks' });
  typing.choose(chips(shown()).find(chip => chip.label.endsWith('eau')) ?? expect.unreachable());
  expect(shown()).toMatch(/^De l['’]eau $/);
});

it("does not offer one language's learned words in another", async () => {
  const { speak, offered, changeTo } = await launchIn('en');
  for (const text of ['my table', 'that table', 'table please']) await speak(text);
  expect(offered('yo ta')).toContain('table');
  await changeTo('es');
  expect(offered('yo ta')).toContain('también');
  expect(offered('yo ta')).not.toContain('table');
});
