import type { Join } from '../../grammar/types';

const PERSONS = ['1s', '2s', '3s', '1p', '3p'];

/** A tense in the five persons. `spell` writes the form around each person's ending. */
const tense = (tags: string, endings: string, spell: (ending: string) => string): string[] =>
  endings.split(',').map((ending, index) => `${PERSONS[index] ?? ''}.${tags}:${spell(ending)}`);

/** Parts: the stem before -yor, the stem before a vowel, the past's d or t, and the high vowel. */
function verb(a: string, i: string): string {
  const now = 'yorum,yorsun,yor,yoruz,yorlar';
  const past = `m,n,,k,l${a}r`;
  const future = `ğ${i}m,ks${i}n,k,ğ${i}z,kl${a}r`;
  const forms = [
    `inf:*m${a}k | imp:*`,
    ...tense('now', now, end => `$1${end}`),
    // A negative verb takes the place of a değil that was chosen before it.
    ...tense('now.neg', now, end => `*m$4${end} <spent >neg`),
    ...tense('past', past, end => `*$3$4${end}`),
    ...tense('past.neg', past, end => `*m${a}d${i}${end} <spent >neg`),
    ...tense('fut', future, end => `$2${a}c${a}${end}`),
    ...tense('fut.neg', future, end => `(*m${a}y${a}c${a}${end})`),
    ...tense('can', 'im,sin,,iz,ler', end => `($2${a}bilir${end})`),
    ...tense('can.neg', now, end => `($2${a}m${i}${end})`),
    ...tense('need', `m,n,s${i},m${i}z,l${a}r${i}`, end => `(*m${a}${end}) <gen`),
    `imp.neg:*m${a} <spent >neg | polite:$2$4n | lets:$2${a}l${i}m | liked:(*m${a}y${i})`,
    `aim:(*m${a}k) | aim.neg:(*m${a}m${a}k)`,
  ];
  return `${forms.join(' | ')} ; label(imp)`;
}

/** Parts: the high and low vowels. The arguments are the stems that each ending follows. */
function noun(cased: string, placed: string, owned: string, its: string, isBeing = false): string {
  // A person or an animal that opens the clause is its subject, and takes no case from the verb.
  const forms = (tags: string, text: string): string =>
    isBeing
      ? `${tags}.acc.dat.pron:${text} >3s.obj.opens3s | obj.${tags}:${text}`
      : `obj.${tags}:${text}`;
  return [
    forms('plain.pron', '*'),
    `obj.plain.acc:${cased}$1 | obj.plain.dat:${cased}$2 | ${placed}$2 | ${placed}$2n`,
    forms('my.owned', `${owned}m`),
    forms('your.owned', `${owned}n`),
    forms('its.owned', its),
    `obj.my.acc.pron:(${owned}m$1) | obj.my.dat:(${owned}m$2)`,
    `obj.your.acc.pron:(${owned}n$1) | obj.your.dat:(${owned}n$2)`,
    `obj.its.acc.pron:(${its}n$1) | obj.its.dat:(${its}n$2)`,
    `own1s.owned:(${owned}m) <gen | own2s:(${owned}n) <gen | own3s:(${its}) <gen`,
    `own1p.owned:${owned}m$1z <gen`,
  ].join(' | ');
}

const plural = (i: string, calls = ''): string =>
  `pl.pron:*l$2r ${calls} | pl.acc.obj:(*l$2r${i}) | pl.dat.obj:(*l$2r$2) | pl.owned.own1s:(*l$2r${i}m) <gen`;

export const patterns = {
  mek: verb('e', 'i'),
  mak: verb('a', 'ı'),
  vowel: `${noun('*y', '*d', '*', '*s$1')} | ${plural('$3')} ; <attr`,
  consonant: `${noun('$3', '*$4', '$3$1', '$3$1')} | ${plural('$5')} ; <attr`,
  vowelBeing: `${noun('*y', '*d', '*', '*s$1', true)} | ${plural('$3', '>3s')}`,
  consonantBeing: `${noun('$3', '*$4', '$3$1', '$3$1', true)} | ${plural('$5', '>3s')}`,
  compound: `${noun('*n', '*nd', '$3', '*')} | loc:(*nd$2) | abl:(*nd$2n) ; <attr`,
  // Parts: the high vowel, the stem before a vowel, and what opens the past ending.
  state:
    'bare.3s.3p:* | 1s:$2$1m | 2s:*s$1n | 1p:$2$1z | neg.3s.3p:* değil <spent >neg | 1s.neg:* değilim <spent >neg | 2s.neg:* değilsin <spent >neg | 1p.neg:* değiliz <spent >neg | 3s.3p.past:(*$3$1) | 1s.past:*$3$1m | 2s.past:(*$3$1n) | 1p.past:(*$3$1k) | 3s.3p.past.neg:(* değildi) | 1s.past.neg:(* değildim) | 2s.past.neg:(* değildin) | 1p.past.neg:(* değildik) | 3s.3p.ask:(* m$1) | 1s.ask:(* m$1y$1m) | 2s.ask:(* m$1s$1n) | 1p.ask:(* m$1y$1z) | 3s.3p.ask.neg:(* değil mi) | 1s.ask.neg:(* değil miyim) | 2s.ask.neg:(* değil misin) | 1p.ask.neg:(* değil miyiz)',
  // Parts: the person, then the accusative, the dative and the genitive.
  pronoun: 'acc.dat.pron:* >$1.obj.opens$1 | obj:* | obj.acc.pron:$2 | obj.dat.need:$3 | gen:$4',
  past: '*m | 2s:*n | 3s.3p:* | 1p:*k',
};

export const far = [...PERSONS, 'obj', 'need', 'gen', 'past', 'fut', 'lets'];

const HIGH: Readonly<Record<string, string>> = { a: 'ı', â: 'ı', e: 'i', o: 'u', ö: 'ü' };

function highVowel(word: string): string {
  if (/(saat|harf|kalp)$/.test(word)) return 'i';
  const last =
    word
      .toLocaleLowerCase('tr')
      .match(/[aâeıioöuü]/g)
      ?.at(-1) ?? 'e';
  return HIGH[last] ?? last;
}

/** Ending tiles: I and A follow vowel harmony, Y parts two vowels, and D hardens to t. */
const ENDINGS: Readonly<Record<string, string>> = {
  '-i': 'YI',
  '-e': 'YA',
  '-de': 'DA',
  '-den': 'DAn',
  '-le': 'YlA',
  '-in': 'NIn',
  '-ler': 'lAr',
  '-li': 'lI',
  '-siz': 'sIz',
  '-im': 'YIm',
  '-sin': 'sIn',
  '-iz': 'YIz',
  '-di': 'YDI',
  mi: '_mI',
  misin: '_mIsIn',
  miyim: '_mIyIm',
  de: '_dA',
};

function harmonise(pair: string): string {
  const [word = '', tile = ''] = pair.split('_');
  const ending = Object.hasOwn(ENDINGS, tile) && ENDINGS[tile];
  if (!ending) return pair;
  const high = highVowel(word);
  const isOpen = /[aeıioöuü]$/.test(word);
  const suffix = ending
    .replace(/[YN]/, buffer => (isOpen ? buffer.toLowerCase() : ''))
    .replace('D', /[çfhkpsşt]$/.test(word) ? 't' : 'd')
    .replace(/I/g, high)
    .replace('A', 'ıu'.includes(high) ? 'a' : 'e');
  const softens = /^[aeıiuü]/.test(suffix) && /[aeıioöuü]\S*[aeıiuü]k$/.test(word);
  return (softens ? word.replace(/k$/, 'ğ') : word) + suffix;
}

export const joins: Join[] = [
  [/^tuvalet_(?=ist(?:em)?iyor)/, 'tuvalete gitmek_'],
  [/^_|^değil_(?=yapamıyor|olmayacak)/, ''],
  [/^(ben|benim)_benim$/, '$1'],
  [/([ıiuü]m)_-im$|(s[ıiuü]n)_-sin$/, '$1$2'],
  [/^ben(?:i)?_(?=-le$|için$|gibi$)/, 'benim_'],
  [/^biz(?:i)?_(?=-le$|için$|gibi$)/, 'bizim_'],
  [/^(sen|kim)_(?=-le$|için$|gibi$)/, '$1in_'],
  [/^(o|bu|şu)(?:nu)?_(?=-le$|için$|gibi$)/, '$1nun_'],
  [/^(o|bu|şu)_(?=-den?$)/, '$1n_'],
  [/^(ben|biz)_-in$/, '$1im'],
  // The question word takes the person: istiyorsun + mi is istiyor musun.
  [/yor(um|uz)_mi$/, 'yor_muy$1'],
  [/yorsun_mi$/, 'yor_musun'],
  [/bilir(im|iz)_mi$/, 'bilir_miy$1'],
  [/(c[ae])ğ([ıi])([mz])_mi$/, '$1k_m$2y$2$3'],
  [/(bilir|c[ae]k)s([ıi])n_mi$/, '$1_m$2s$2n'],
  [/^benim_ağrıyor$/, 'benim_ağrım var'],
  harmonise,
];
