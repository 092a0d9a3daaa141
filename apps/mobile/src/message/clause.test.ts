import { describe, expect, it } from 'vitest';
import { defineLexicon } from '../../../../packages/vocabulary/src/notation';
import { speakerOf } from '../i18n/test/speaker';
import { spokenTextOf } from './draft';
import { talkOf } from './talk';

const speaking = (words: string, rest = {}, separator: ' ' | '' = ' ') =>
  speakerOf('en', defineLexicon({ categories: {}, words: [words], ...rest }), separator);

it('elides in French, and restores the word on Backspace or a new form', async () => {
  const { say, draft } = await speaking(
    `i = je ; >1s
     not = ne ; through
     have = avoir | 1s:ai
     go = aller | 1s:vais | irai`,
    { joins: [[/^([jn])e_(?=[aeiou])/i, "$1'"]] }
  );
  expect(say('i have')).toBe("j'ai");
  expect(draft().marks).toMatchObject([{ pictureId: 'have', spokenText: "j'ai" }]);
  expect(say('i not have')).toBe("je n'ai");
  expect(say('i have ⌫ go')).toBe('je vais');
  expect(say('i go [irai]')).toBe("j'irai");
  expect(say('i go [irai] [vais]')).toBe('je vais');
  expect(say('"Oui. Je " have')).toBe("Oui. J'ai");
});

it('carries a Turkish subject to a final verb, and harmonises the question particle', async () => {
  const { say } = await speaking(
    `i = ben ; >1s
     water = su
     drink = inf:içmek | 1s:içiyorum
     want = istiyor | 1s:istiyorum | neg:istemiyor | 1s.neg:istemiyorum ; <inf
     not = değil ; <neg absorbed
     but = ama ; stop
     do = mi`,
    { far: ['1s'], joins: [[/([ou][^aeıioöuü]*)_mi$/, '$1_mu']] }
  );
  expect(say('i water drink want not')).toBe('ben su içmek istemiyorum');
  expect(say('water not')).toBe('su değil');
  expect(say('i but want do')).toBe('ben ama istiyor mu');
});

it('lets a final Hindi verb choose the case of its subject', async () => {
  const words = 'i = मैं | dat:मुझे \n water = पानी \n want = चाहिए ; <dat';
  expect((await speaking(words, { far: ['dat'] })).say('i water want')).toBe('मुझे पानी चाहिए');
});

it('passes a Hindi postposition’s call from the noun to its possessive', async () => {
  const { say } = await speaking(
    'my = मेरा | obl:मेरे \n room = कमरा | obl:कमरे <obl \n ball = बल्ला \n in = में ; <obl'
  );
  expect(['my room in', 'my ball room in', 'my room in ⌫'].map(say)).toEqual([
    'मेरे कमरे में',
    'मेरा बल्ला कमरे में',
    'मेरा कमरा',
  ]);
});

it('attaches the Korean particle that the last syllable needs', async () => {
  const afterVowel = (pair: string) => /[\u1161-\u1175]_/.test(pair.normalize('NFD'));
  const { say } = await speaking('water = 물 \n milk = 우유 \n the = +을', {
    joins: [(pair: string) => (afterVowel(pair) ? pair.replace(/_을$/, '_를') : pair)],
  });
  expect(say('water the milk the')).toBe('물을 우유를');
  expect(say('"민수" the')).toBe('민수를');
});

it('tells learning of each word that a joined one was made of', async () => {
  const { host, say } = await speaking('penis = 고추 \n the = +가');
  const events = [];
  talkOf(host).onTalk(event => events.push(event));
  say('penis the');
  talkOf(host).speakOrStop();
  await expect
    .poll(() => events.at(-1))
    .toMatchObject({ text: '고추가', words: [{ label: '고추' }, { label: '가' }] });
});

it('puts a Japanese ending on a stem that Forms does not offer', async () => {
  const { say, draft } = await speaking(
    'i = 私 \n is = +は ; say(わ) \n eat = 食べる ; @ru \n want = ほしい | verb:+たい <stem',
    { patterns: { ru: '*る | stem:(*) ; >verb' } },
    ''
  );
  expect(say('i is eat want')).toBe('私は食べたい');
  expect(spokenTextOf(draft())).toBe('私わ食べたい');
  expect(() => say('eat [食べ]')).toThrow('Forms lacks');
});

it('gives a Chinese number the classifier of its noun', async () => {
  const { say } = await speaking(
    'i = 我 \n want = 要 \n water = 水 ; <杯 \n two = 二 | 个:两个 | 杯:两杯',
    {},
    ''
  );
  expect(['i want water', 'i want two water'].map(say)).toEqual(['我要水', '我要两杯水']);
});

it('attaches Hebrew prefixes', async () => {
  const { say } = await speaking('and = ו+ \n to = ל+ \n the = ה+ \n park = פארק', {
    joins: [[/ל_ה$/, 'ל']],
  });
  expect(say('and to the park')).toBe('ולפארק');
});

it('keeps the case of a Russian adjective when its noun changes its gender', async () => {
  const { say } = await speaking(
    `want = хочу ; >acc
     cold = nom.M:холодный | nom.F:холодная | acc.M:холодный | acc.F:холодную ; through
     water = вода | acc:воду ; <F`
  );
  expect(['cold water', 'want cold water'].map(say)).toEqual([
    'холодная вода',
    'хочу холодную воду',
  ]);
});

describe('beside typed text', () => {
  it.each([
    ['"Tú " want', 'Tú quieres'],
    ['"Tú. " want', 'Tú. quiero'],
    ['"yo " like', 'yo me gusta'],
    ['"a_el  x " to the park ⌫ ⌫', 'a_el  x a'],
  ])('%s gives %s', async (selections, text) => {
    expect((await speakerOf('es')).say(selections)).toBe(text);
  });
});

it.each([
  ['want querer', 'id = label'],
  ['want = querer ; @nope', 'neither an option nor a pattern'],
  ['want = querer ; @ar', 'does not fit'],
  ['want = a \n want = b', 'defined twice'],
])('refuses the line "%s"', (line, reason) => {
  const source = { categories: {}, words: [line], patterns: { ar: '*ar' } };
  expect(() => defineLexicon(source).words.want).toThrow(reason);
});
