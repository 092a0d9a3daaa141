import { expect, it } from 'vitest';
import { loadLexicon } from '..';

it.each([
  ['ar', 'ظَهر', 'أحب', 'مَن'],
  ['cs', 'záda', 'mám rád', 'kdo'],
  ['da', 'ryg', 'kan lide', 'hvem'],
  ['de', 'Rücken', 'mögen', 'wer'],
  ['es', 'espalda', 'me gusta', 'quién'],
  ['fr', 'dos', 'aimer', 'qui'],
  ['he', 'גב', 'אוהב', 'מי'],
  ['hi', 'पीठ', 'पसंद है', 'कौन'],
  ['id', 'punggung', 'suka', 'siapa'],
  ['it', 'schiena', 'mi piace', 'chi'],
  ['ja', '背中', '好き', 'だれ'],
  ['ko', '등', '좋아해요', '누구'],
  ['nl', 'rug', 'houden van', 'wie'],
  ['pl', 'plecy', 'lubić', 'kto'],
  ['pt', 'costas', 'gostar de', 'quem'],
  ['ro', 'spate', 'îmi place', 'cine'],
  ['ru', 'спина', 'нравится', 'кто'],
  ['sv', 'rygg', 'gilla', 'vem'],
  ['tr', 'sırt', 'sevmek', 'kim'],
  ['uk', 'спина', 'подобається', 'хто'],
  ['vi', 'lưng', 'thích', 'ai'],
  ['zh-HK', '背脊', '鍾意', '邊個'],
  ['zh-Hans', '背', '喜欢', '谁'],
  ['zh-Hant', '背', '喜歡', '誰'],
] as const)(
  '%s: "back" is of the body, "like" is to enjoy, and "who" asks',
  async (code, ...senses) => {
    const { words } = await loadLexicon(code);
    const forms = ['back-body', 'like', 'who'].map(id => [words[id].label, ...words[id].forms]);
    expect(forms).toEqual(senses.map(sense => expect.arrayContaining([sense])));
  }
);
