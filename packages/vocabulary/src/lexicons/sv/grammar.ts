import type { Join } from '../../grammar/types';

export const patterns = {
  // Only a verb that has its subject calls obj: jag ser + du gives dig, se + du gives ser du.
  // The infinitive and supine answer pres too, so that a nearer subject cannot undo them.
  v: `* | ask:$1 | pres:$1 >obj | pres.inf:* >obj <VERB | $2 >obj.nom | pres.past:$2 >obj
    | pres.sup:$3 >obj | imp:$4 >obj | to:* >obj | pres.att:att * >obj`,
  ar: '*a ; @v(*ar,*ade,*at)',
  de: '*a ; @v(*er,*de,*t,*)',
  te: '*a ; @v(*er,*te,*t,*)',
  r: '*a ; @v(*,*de,*t,*)',
  finite: 'ask:* | pres:* >obj',
  pronoun: 'nom:* >who.pres.obj.$2 <ask | obj:$1 | obj.nom:* >who.pres.obj.$2 ; through',

  // Nouns call forward to adjectives with c, t and many, and back with C, T and PL.
  // HA turns vill into vill ha. $1 is the definite form.
  c1: 'bare:* >c <C | def.known:$1 >c <C ; >pres <HA',
  t1: 'bare:* >t <T | def.known:$1 >t <T ; >pres <HA',
  p: 'bare:* | def.known:$1na ; >pres.many <PL.HA',
  c: '* | pl:$2 >many <PL | pl.def:$2na >many <PL ; @c1($1)',
  t: '* | pl:$2 >many <PL | pl.def:$3 >many <PL ; @t1($1)',
  en: '* ; @c1($1en)',
  et: '* ; @t1($1et)',
  car: '* ; @c($1en,$1ar)',
  cer: '* ; @c($1en,$1er)',
  cor: '*a ; @c(*an,*or)',
  cel: '*el ; @c(*eln,*lar)',
  care: '*e | pl.def:*na ; @c(*en,*e)',
  tet: '* ; @t($1et,*,$1en)',
  ten: '* ; @t(*t,*n,*na)',
  name: '* >c <C | $1 >many <PL | *s >weak.bare ; >pres <HA',
  n: '* ; >pl.many <HA',
  day: '* | *en | *ar | i *s ; <C',

  a: 'c.C:* | t.T:$1t | many.PL:$2a | weak.C:$2a | weak.T:$2a | weak.PL:$2a ; through',
  are: '* | $2are ; @a($1,$2)',
  ad: 'c.C:*d | t.T:*t | many.PL:*de | weak.C:*de | weak.T:*de | weak.PL:*de ; through',
  own: 'C:* | T:$1 | PL:$2 ; >weak.bare <HA',
};

export const far = ['inf', 'sup', 'c', 't', 'many', 'known', 'VERB'];

const AFTER_VERB = 'jag|du|han|hon|vi|ni|de|inte|också|gärna|bara|aldrig|alltid';

export const joins: Join[] = [
  [new RegExp(`^(\\S+) (ha|ont)_(${AFTER_VERB})$`), '$1_$3 $2'],
  [/^(\S+) ont_(det|mycket|väldigt)$/, '$1_$2 ont'],
  [/^känner [mds]ig_jag$/, 'känner_jag mig'],
  [/^känner [mds]ig_du$/, 'känner_du dig'],
  [/^till_hem(?:ma|met)?$/, 'hem'],
  [/^känner mig_(?=smärta)/, 'känner_'],
];
