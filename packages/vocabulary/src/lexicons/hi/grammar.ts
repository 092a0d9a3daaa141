import type { Join } from '../../grammar/types';

const ONGOING =
  '1s.m:* रहा हूँ | 1s.f:* रही हूँ | 3s.m:* रहा है | 3s.f:* रही है | pl.m:* रहे हैं | pl.f:* रही हैं';
const HABITUAL = '1s.m:*ता हूँ | 1s.f:*ती हूँ | 3s.m:*ता है | 3s.f:*ती है | pl.m:*ते हैं | pl.f:*ती हैं';
const FUTURE =
  'fut.1s.m:$1गा | fut.1s.f:$1गी | fut.3s.m:$2गा | fut.3s.f:$2गी | fut.pl.m:$2ंगे | fut.pl.f:($2ंगी)';
/** What a later word needs. Wanting, liking and needing pass the call on to the subject. */
const BOUND = 'stem:(*) | OBL:(*ने) | dat:(*ना) <dat | need:(*ने) <dat';

const intransitivePast = 'past.m.1s.3s:$5 | past.f.1s.3s:$6 | past.m.pl:$7 | past.f.pl:($6ं)';
const transitivePast = 'past:$5 <erg | past:$6 <erg';

/** Parts: the subjunctive of I and of he, the plain and polite requests, and three pasts. */
const verb = (present: string, past: string): string =>
  `inf:*ना | imp.ask:$3 | $4 | ${present} | ${past} | ${FUTURE} | lets:$2ं | ${BOUND} ; >verb`;

export const patterns = {
  transitive: verb(`${ONGOING} | ${HABITUAL}`, transitivePast),
  intransitive: verb(`${ONGOING} | ${HABITUAL}`, intransitivePast),
  stative: verb(HABITUAL, intransitivePast),
  stativeTransitive: verb(HABITUAL, transitivePast),
  // These spell the parts for a kind of stem, and hand them to one of the four above.
  consonant: '*ना ; @$1(*ूँ,*े,*ो,*िए,*ा,*ी,*े)',
  vowel: '*ना ; @$1(*ऊँ,*ए,*ओ,*इए,*या,*ई,*ए)',
  karna: '*करना ; @$1(*करूँ,*करे,*करो,*कीजिए,*किया,*की,*किए)',
  dena: '*ेना ; @$1(*ूँ,*े,*ो,*ीजिए,*िया,*ी,*िए)',

  // With no subject before it, a thing leads to a request: पानी दो.
  thing: '* >imp | obj:* | need:($1) <OBL.dat | OBL:($1) <OBL',
  m: '* ; @thing <M >nm',
  ma: '*ा <M | obj:*ा <M | many:*े <MP >np | many.OBL:(*ों) ; @thing(*े) >nm',
  mp: '* ; @thing($1) <MP >np',
  f: '* >imp | obj:* | OBL:(*) | need:(*) <dat ; <F >nf',
  fi: '*ी | many:*ियाँ >plural | many.OBL:(*ियों) ; @f',
  fc: '* | many:*ें >plural | many.OBL:(*ों) ; @f',
  mbody: '* | ache:($1 में) <OBL.dat ; @thing($1) <M >nm',
  fbody: '* | ache:(* में) <dat ; @f',
  // After a subject, a pronoun is its object, and hands the verb's calls on to that subject.
  pronoun:
    '* | dat:$1 >obj | erg:$2 >obj | has:$3 पास >obj | obj:$1 | obj.dat:(*) <dat | obj.erg:($1) <erg | obj.has:(*) <has',
  he: '* >3s.m.obj | obj:* | need:($1) <OBL.dat | OBL:($1) <OBL ; <M',
  she: '* >3s.f.obj | obj:* | need:(*) <dat ; <F',
  sir: '* >pl.m.obj | obj:* | need:(*) <dat ; <MP',
  madam: '* >pl.f.obj.nf | obj:* | need:(*) <dat ; <F',

  adj: 'M.m.nm:*ा | F.f.nf:*ी | MP.OBL.pl.m.np:*े | pl.f:*ी ; through',
  owner: 'M:*ा | F:*ी | MP.OBL:*े ; through',
  after: '* ; <OBL',
  count: '* ; >many through',
};

export const far = ['1s', '3s', 'pl', 'm', 'f', 'self', 'obj', 'ask', 'lets', 'dat', 'erg', 'has'];

const STEMS: Readonly<Record<string, readonly [oblique: string, owner: string]>> = {
  मैं: ['मुझ', 'मेर'],
  मुझे: ['मुझ', 'मेर'],
  हम: ['हम', 'हमार'],
  हमें: ['हम', 'हमार'],
  आप: ['आप', 'आपक'],
  आपको: ['आप', 'आपक'],
  तुम: ['तुम', 'तुम्हार'],
  यह: ['इस', 'इसक'],
  इसे: ['इस', 'इसक'],
  वह: ['उस', 'उसक'],
  वो: ['उस', 'उसक'],
  उसे: ['उस', 'उसक'],
  वे: ['उन', 'उनक'],
  उन्हें: ['उन', 'उनक'],
  कौन: ['किस', 'किसक'],
};

/** A pronoun and its postposition are one word: मैं + के साथ is मेरे साथ. */
const fusePronoun = (pair: string): string =>
  pair.replace(
    /^(\S+)_(?:(को|से|में|पर)$|क([ाीे])(?= |$))/u,
    (whole, pronoun: string, simple?: string, vowel?: string) => {
      const stems = STEMS[pronoun];
      if (!stems) return whole;
      return simple ? stems[0] + simple : stems[1] + (vowel ?? '');
    }
  );

export const joins: Join[] = [
  fusePronoun,
  [/^(मैं|हम|आप|तुम)_ने$/, '$1ने'],
  [/^(?:वह|वो)_ने$/, 'उसने'],
  [/^वे_ने$/, 'उन्होंने'],
  [/^कौन_ने$/, 'किसने'],
  [/^मुझे_(?=मदद क(?:र|ीजिए))/, 'मेरी_'],
  [/(लग रह[ाी] है|लगी है)_लग रहा है$/, '$1'],
  // नहीं goes inside a phrase that ends in है: पसंद नहीं है, भूख नहीं लगी है.
  [/^((?:सक|जान|समझ|चाह)त[ाीे] \S+|चाहिए|है|हैं|हूँ)_नहीं$/, 'नहीं $1'],
  [/^(.+?) ((?:लगी |(?:(?:लग|आ|हो) )?रह[ाीे] |सकत[ाीे] )?(?:है|हैं|हूँ))_नहीं$/, '$1 नहीं $2'],
  [/^नहीं_(दर्द|भूख|प्यास|डर|नींद|की ज़रूरत) (?!नहीं)(.+)$/, '$1 नहीं $2'],
  // A verb brings its own है, which था replaces and a second है does not double.
  [/(^| )(?:हूँ|हैं|है)_(था|थी|थे|थीं)$/, '$1$2'],
  [/((?:^| )(?:हूँ|हैं|है))_(?:हूँ|हैं|है)$/, '$1'],
  [/^(आप|तुम)_(?=प्यार)/, '$1से_'],
];
