import type { Join } from '../../grammar/types';

/** Parts: the present stem, the same before a suffix, then the past of he, of I and of she. */
const VERB = [
  '1s:* >1s | 2m:ت$1 >2m | 2f:ت$2ين >2f | 3m:ي$1 >3m | 3f:ت$1 >3f | 1p:ن$1 >1p | 3p:ي$2ون >3p',
  '1s.past:$4تُ >1s | 2m.past:$4تَ >2m | 2f.past:$4تِ >2f | 3m.past:$3 >3m | 3f.past:$5تْ >3f',
  '1p.past:$4نا >1p | 3p.past:$5وا >3p | 2f.sub:ت$2ي >2f | 3p.sub:ي$2وا >3p',
].join(' | ');

export const patterns = {
  verb: `${VERB} ; <V >acc`,
  commanded: '* | imp:$6 >2m | $7ي >2f ; @verb($1,$2,$3,$4,$5)',
  // Named after the measures; II also serves III and V, and VIII serves VII and X.
  v1: 'أ* ; @commanded(*,*,*,*,*,ا*,ا*)',
  v2: 'أ* ; @commanded(*,*,*,*,*,*,*)',
  v4: 'أ* ; @commanded(*,*,أ*,أ*,أ*,أ*,أ*)',
  v8: 'أ* ; @commanded(*,*,ا*,ا*,ا*,ا*,ا*)',
  hollow: 'أ* ; @verb(*,*,$1,$2,$1)',
  weak: 'أ*ي ; @verb(*ي,*,$1ى,$1ي,$1)',
  // A verb that gains أن once another follows it.
  modal:
    'أ* | 1s.V:(أ* أن) | 2m.V:(ت* أن) | 2f.V:(ت*ين أن) | 3m.V:(ي* أن) | 3f.V:(ت* أن) | 1p.V:(ن* أن) | 3p.V:(ي*ون أن) | 1s.past.V:($2تُ أن) | 2m.past.V:($2تَ أن) | 2f.past.V:($2تِ أن) | 3m.past.V:($1 أن) | 3f.past.V:($1تْ أن) | 1p.past.V:($2نا أن) | 3p.past.V:($1وا أن) ; @hollow($1,$2) >sub',

  mx: '* | def:ال* >def ; <M >m.3m.noun',
  fx: '* | def:ال* >def ; <F >f.3f.noun',
  m: '* | acc:*ًا >acc | my:*ي | your:*ك ; @mx',
  f: '*ة | my:*تي | your:*تك ; @fx',
  hamza: '*ء | my:*ئي | your:*ؤك | your.acc:(*ءك) | acc:*ء >acc ; @mx',
  // Feminine without ة, as the plurals of things are too.
  fem: '* | my:*ي | your:*ك ; @fx',
  mp: '* | pl:$1 >f.3f | pl.def:ال$1 >def.f.3f | dual:*ان | dual.acc:*ين ; @m',
  fp: '*ة | acc:*ة | pl:$1 | pl.def:ال$1 >def | dual:*تان | dual.acc:*تين ; @f',
  man: '* | pl:$1 >many.3p | pl.def:ال$1 >many.3p ; @m',
  role: '* | *ة >f.3f <F | ال*ة >f.3f <F | *تي >f.3f <F ; @man($1)',
  mof: '* | def:$1 ال$2 >def | my:$1 ال$2 الخاص بي | your:($1 ال$2 الخاص بك) ; <M >m.3m.noun',
  fof: '* | def:$1 ال$2 >def | my:$1 ال$2 الخاصة بي | your:($1 ال$2 الخاصة بك) ; <F >f.3f.noun',
  mbody: '* | his:*ه | her:*ها ; @m',
  fbody: '*ة | his:*ته | her:*تها ; @f',
  limb: '* | his:*ه | her:*ها ; @fem',

  adj: 'm:* | f.acc:*ة | m.acc:*ًا | m.def:ال* | f.def:ال*ة',
  state: '* | many:$1 | m.felt:أنني * | f.felt:أنني *ة ; @adj self',
  pair: 'm:* | f:$1 | m.def:ال* | f.def:ال$1',
  count: 'M:*ة | F:* ; >pl',
};

export const far = ['past'];

export const joins: Join[] = [
  [/ أن_(?=أن$|مساعدة$)/, '_'],
  [/^مساعدة_ـني$/, 'مساعدة'],
  [/^(عند\S+)_\1 /, '$1_'],
  [/^(و?س?[أتينا]تصل\S*)_ـني$/, '$1_بي'],
  [/^(و?س?[أتينا]تصل\S*)_(?:ـ|(?=ماما|بابا|أخت?ي|جدّي|جدتي|ال(?!آن|يوم|ليلة)))/, '$1_ب'],
  [/^ماذا_(?=هذ|ذلك|اسم)/, 'ما_'],
  [/^(و?ل)ـ_ال/, '$1ل'],
  [/ـ_ـني$/, 'ي'],
  [/ـ_ـ?/, ''],
  // Pronoun endings, which tiles show after a stroke.
  [/^ـ([يك])_(.*\1)$/, '$2'],
  [/^(و?(?:إل|عل))ى_ـن?ي$/, '$1يّ'],
  [/^(و?(?:إل|عل))ى_ـ/, '$1ي'],
  [/^(و?(?:مع|عند|خلف|أمام|تحت|فوق|بجانب|حول|بدون|قبل|بعد|مثل))_ـني$/, '$1ي'],
  [/^(و?[مع]ن)_ـنا$/, '$1ا'],
  [/ي_ـي$/, 'ي'],
  [/ني_ـني$/, 'ني'],
  [/ة_ـ/, 'ت'],
  [/ى_ـ/, 'ا'],
  [/وا_ـ/, 'و'],
  [/_ـ/, ''],
];
