import type { Join } from '../../grammar/types';

export const patterns = {
  // $1 to $4 are the present, past, participle and imperative. A verb calls obj once it has its
  // subject, so jeg ser + du gives dig. Forms that a helping verb asks for also answer pres.
  v: `* | ask:$1 | pres:$1 >obj | pres.inf:* >obj <VERB | $2 >obj.nom | pres.past:$2 >obj
    | pres.part:$3 >obj | imp:$4 >obj | to:* >obj | pres.at:at * >obj`,
  ede: '*e ; @v(*er,*ede,*et,$1)',
  te: '*e ; @v(*er,*te,*t,*)',
  s: '*e ; @v(*er,$1,$2,$3)',
  finite: 'ask:* | pres:* >obj',
  pronoun: 'nom:* >who.pres.obj.$2 <ask | obj:$1 | obj.nom:* >who.pres.obj.$2 ; through',

  // Common and neuter nouns call c, t or many forward, and C, T or PL back. HAVE makes vil have.
  en: 'bare:* >c <C | def.known:$1en >c <C ; >pres <HAVE',
  et: 'bare:* >t <T | def.known:$1et >t <T ; >pres <HAVE',
  p: 'bare:* | def.known:$1ne ; >pres.many <PL.HAVE',
  plural: '* | pl:$1 >many <PL | pl.def:$2ne >many <PL',
  // $1 is the stem before an ending (katt, kag), and $2 an irregular plural.
  c: '* ; @en($1) @plural($2,$2)',
  t: '* ; @et($1) @plural($2,$2)',
  ce: '* ; @c($1,$1e)',
  cer: '* ; @c($1,$1er)',
  cr: '*e ; @cer(*)',
  cere: '* ; @en @plural(*e,*)',
  c0: '* ; @en($1) @plural(*,$1e)',
  tte: '* ; @t($1,$1e)',
  ter: '* ; @t($1,$1er)',
  tr: '*e ; @ter(*)',
  t0: '* ; @et($1) @plural(*,$1e)',
  name: '* >c <C | $1 >many <PL | *s >weak.bare ; >pres <HAVE',
  day: '* | om *en | i *s ; <C',
  n: '* ; >pl.many <HAVE',

  a: 'c.C:* | t.T:$1t | many.PL:$2e | weak.C:$2e | weak.T:$2e | weak.PL:$2e ; through',
  ere: '* | $2ere ; @a($1,$2)',
  same: 'c.C.t.T:* | many.PL:$1e | weak.C.T.PL:$1e ; through',
  aet: '*et ; @same(*ed)',
  own: 'C:* | T:$1 | PL:$2 ; >weak.bare <HAVE',
};

export const far = ['inf', 'part', 'c', 't', 'many', 'known', 'VERB'];

// A subject or a short adverb goes straight after the first verb: kan ikke lide, vil du have.
const AFTER_VERB = 'jeg|du|han|hun|vi|I|de|ikke|også|gerne|kun|bare|aldrig|altid';

export const joins: Join[] = [
  [new RegExp(`^(\\S+) (have|lide|brug for|nødt til|ondt)_(${AFTER_VERB})$`), '$1_$3 $2'],
  [/^(\S+) ondt_(det|meget)$/, '$1_$2 ondt'],
  [/^føler [mds]ig_jeg$/, 'føler_jeg mig'],
  [/^føler [mds]ig_du$/, 'føler_du dig'],
  [/^har det_(jeg|du|han|hun|vi|I|de)$/, 'har_$1 det'],
  [/^(?:er|føler mig)_(keder \S+)$/, '$1'],
  [/^til_hjem(?:met?)?$/, 'hjem'],
  [/^i_(?:i )?(skole|bad)(?:n|et)?$/, 'i_$1'],
  [/^føler mig_(god|varm|kold)$/, 'har det_$1t'],
  [/^føler mig_(?=smerte|kvalme)/, 'føler_'],
];
