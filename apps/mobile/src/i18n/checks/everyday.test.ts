import { readFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import { loadLexicon } from '@vireo/vocabulary';
import { describe, expect, it } from 'vitest';
import { localeOf } from '../../settings';
import { deviceWithPack, launchTalker } from '../../suggestions/test/talker';
import { speakerOf } from '../test/speaker';

it.each([
  ['zh-Hans', 'i want water', '我要水'],
  ['ko', 'water more', '물 더'],
])('%s: spaces "%s" as %s', async (code, selections, text) => {
  expect((await speakerOf(code)).say(selections)).toBe(text);
});

it.each([
  ['de', 'Rücken', 'mag', 'wer'],
  ['es', 'espalda', 'me gusta', 'quién'],
  ['ja', '背中', '好き', 'だれ'],
])('%s: back, like and who have the senses of their pictures', async (code, ...labels) => {
  const { words } = await loadLexicon(code);
  expect(['back-body', 'like', 'who'].map(id => words[id].label)).toEqual(labels);
});

describe.each([
  ['ja', '私は', 'みず', '水'],
  ['ko', '나는 ', '화장', '화장실'],
  ['zh-Hans', '我', 'shui', '水'],
  ['zh-Hant', '我', 'ㄕㄨㄟ', '水'],
  ['zh-HK', '我', 'seoi', '水'],
])('%s: prediction', (code, start, typed, word) => {
  async function launch(read: (code: string) => Promise<Uint8Array>) {
    const talker = await launchTalker(deviceWithPack(), { packs: { read } });
    await localeOf(talker.host).choose(code);
    await talker.suggestions.load();
    return talker;
  }

  it('suggests tiles that follow the message', async () => {
    const { resolve } = createRequire(import.meta.url);
    const { onBoard } = await launch(
      async code => new Uint8Array(await readFile(resolve(`@vireo/prediction/packs/${code}.pack`)))
    );
    expect(onBoard(start)).toHaveLength(4);
    expect(onBoard(start)).not.toEqual(onBoard(''));
  });

  it("offers the board's words without its pack", async () => {
    const { onBoard, offered } = await launch(() => Promise.reject(new Error('Offline')));
    expect(onBoard(start)).toHaveLength(4);
    expect(offered(typed)).toContain(word);
  });
});
