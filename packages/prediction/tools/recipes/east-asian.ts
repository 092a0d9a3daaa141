import { anyWord } from '../../src/languages/common';
import { loadJapaneseReader } from '../corpus/japanese';
import { smallPack } from './small';
import type { Recipe } from './types';

const chinese = smallPack(
  anyWord('[汤湯]姆 [玛瑪][丽麗莉] 波士[顿頓] [约約]翰 [萨薩]米 [莱萊]拉'),
  { maxWords: 18_000, network: { rows: [2_000, 1_200, 600, 100, 800], textShare: 1, passes: 4 } }
);

export const eastAsian: Readonly<Record<string, Recipe>> = {
  ja: smallPack(
    anyWord('トム メアリー? ボストン ジョン ケン ジェーン トニー ボブ ジム タトエバ 松井'),
    {
      maxWords: 22_000,
      // A fifth of the text is translated English about "him". Speakers leave the subject out.
      lineFolds: [[/^彼(?:女|ら)?は、?/, '']],
      loadReader: loadJapaneseReader,
    }
  ),
  ko: smallPack(anyWord('톰.* 메리(?!크).* 보스턴.* 탐[은이을의과] 마쓰이.* 다나카.* 마고즈위.*'), {
    maxWords: 34_000,
  }),
  'zh-Hans': chinese,
  'zh-Hant': {
    ...chinese,
    maxWords: 22_000,
    // Half of the text was converted from Simplified, and keeps the mainland's words.
    lineFolds: [
      [/出租車/g, '計程車'],
      [/公交車|公共汽車/g, '公車'],
      [/自行車/g, '腳踏車'],
      [/西紅柿/g, '番茄'],
      [/土豆/g, '馬鈴薯'],
      [/衛生間/g, '洗手間'],
      [/冰激凌/g, '冰淇淋'],
      [/視頻/g, '影片'],
      [/軟件/g, '軟體'],
      [/互聯網/g, '網路'],
    ],
  },
  'zh-HK': { ...chinese, maxWords: 28_000, network: undefined },
};
