import type { Join } from '../../grammar/types';

const DATIVES = Object.entries({
  '1s': 'לי',
  '2m.2f': 'לך',
  '3m': 'לו',
  '3f': 'לה',
  '1p': 'לנו',
  '3p': 'להם',
});

/** One form for each person, as in יש לי and יש לך. Only the first person's is offered if `rare`. */
const withDatives = (word: string, tag: string, rare = false): string =>
  DATIVES.map(([person, dative]) => {
    const text = `${word} ${dative}`;
    return `${person}.${tag}:${rare && person !== '1s' ? `(${text})` : text}`;
  }).join(' | ');

/** Parts: feminine, plural stem, infinitive; past of I, he and they; two future stems; she's past. */
const VERB = [
  'm.nm.1s.2m.3m:* | f.nf.1s.2f.3f:$1 | mp.1p.3p:$2ים | fp.1p.3p:$2ות | inf:$3 <INF',
  'past.1s.m.f:$4תי | past.2m.m:$4ת | past.2f.f:$4ת | past.3m.m.nm:$5 | past.3f.f.nf:$9 | past.3p.mp.fp:$6ו | past.1p.mp:$4נו',
  'fut.1s.m.f:א$7 | fut.2m.m:ת$7 | fut.3f.f.nf:ת$7 | fut.2f.f:ת$8י | fut.3m.m.nm:י$7 | fut.3p.mp.fp:י$8ו | fut.1p.mp:נ$7',
].join(' | ');

/** A noun turns definite before שלי: with את as an object, and with no ה after a prefix. */
const noun = (bare: string, definite: string, number: string, calls: string): string =>
  [
    `${number}:${bare}`,
    `${number}.acc:${bare}`,
    `${number}.def:${definite}`,
    `${number}.def.acc:(את ${definite})`,
    `${number}.def.bound:${bare}`,
  ]
    .map(form => `${form} ${calls}`)
    .join(' | ');

export const patterns = {
  verb: `${VERB} ; self <V`,
  v: '* ; @verb($1,$2,$3,$4,$5,$6,$7,$8,$6ה)',
  hifil: 'מ* ; @v(מ$2ה,מ$2,לה*,ה$1,ה*,ה$2,*,$2)',
  hitpael: 'מ* ; @v(מ$1ת,מ$1,לה*,ה$1,ה*,ה$1,*,$1)',
  // Roots that end in ה. Parts: the stems of the infinitive, the past and the future.
  // Their feminine is spelled like the masculine, so a kamatz tells the voice which it is.
  weak: '*ה ; @verb(*ָה,*,$1ות,$2י,$2ה,$2,$3ה,$3,$2תה)',
  dative: `${withDatives('*', 'M')} ; <dat.V`,
  hurt: [
    withDatives('כואב', 'M.nm'),
    withDatives('כואבת', 'F.nf', true),
    withDatives('כואבים', 'MP.mp', true),
    withDatives('כואבות', 'FP.fp', true),
  ].join(' | '),
  // A subject gives way to the לי of יש לי or כואב לי.
  subject: '* | dat:()',

  mdef: noun('*', '$1', 'one', '<M >nm'),
  fdef: noun('*', '$1', 'one', '<F >nf'),
  m: '* ; @mdef(ה*)',
  f: '* ; @fdef(ה*)',
  mp: noun('*', 'ה*', 'many', '<MP >mp'),
  fp: noun('*', 'ה*', 'many', '<FP >fp'),
  ms: `* | ${noun('$1', 'ה$1', 'many', '<MP >mp')} ; @m`,
  fs: `* | ${noun('$1', 'ה$1', 'many', '<FP >fp')} ; @f`,
  adj: 'm.nm:* | f.nf:$1 | mp:$2ים | fp:$2ות ; <V',
  state: '* ; @adj($1,$2) self',
  count: 'F.FP:* | M.MP:$1 ; >many',
};

export const far = ['past', 'fut'];

const PRONOUNS = ['אני אותי', 'אתה אותך', 'הוא אותו', 'היא אותה', 'אנחנו אותנו', 'הם אותם'];
const TO = 'לי לך לו לה לנו להם';
const INFLECTED: Readonly<Record<string, string>> = {
  'ל-': TO,
  'ב-': 'בי בך בו בה בנו בהם',
  'מ-': 'ממני ממך ממנו ממנה מאיתנו מהם',
  עם: 'איתי איתך איתו איתה איתנו איתם',
  של: 'שלי שלך שלו שלה שלנו שלהם',
  על: 'עליי עליך עליו עליה עלינו עליהם',
  אצל: 'אצלי אצלך אצלו אצלה אצלנו אצלם',
  ליד: 'לידי לידך לידו לידה לידנו לידם',
  בלי: 'בלעדיי בלעדיך בלעדיו בלעדיה בלעדינו בלעדיהם',
  בשביל: 'בשבילי בשבילך בשבילו בשבילה בשבילנו בשבילם',
};

/** A preposition and its pronoun are one word: עם + אני is איתי. */
function inflectPreposition(pair: string): string {
  const [left = '', right = ''] = pair.split('_');
  const person = PRONOUNS.findIndex(forms => forms.split(' ').includes(right));
  return (Object.hasOwn(INFLECTED, left) && INFLECTED[left]?.split(' ')[person]) || pair;
}

export const joins: Join[] = [
  inflectPreposition,
  [/^(ו?)_/, '$1'],
  [/^(כואב\S* לי)_שלי$/, '$1'],
  [/^(ו?)לא_יש(?= |$)/, '$1אין'],
  [/^(ו?)ל-_(?=הביתה$)/, '$1'],
  [/^(ו?[לב])-_ה-$/, '$1-'],
  [/^([לב]?ה?)-_ו(?=[^ו])/, '$1וו'],
  [/-_/, ''],
  [/^עזרה_לי$/, 'תעזרו_לי'],
  [/^((?:נגע|בעט)[הו]?|(?:נוגע|בועט)ת?)_אות([יךוה])$/, '$1_ב$2'],
  [/^(לצפות|צופ\S+)_(?=טלוויזיה|סרט)/, '$1_ב'],
  [/^מרגישה?_(?=מפחד|כועס|מתרגש)/, ''],
];
