import type { Join } from '../../grammar/types';

// A form without gender answers every gender, or a subject would call up the past tense.
const ANY = 'm.f.n.many';
const NOW = `neg.${ANY}`;

/**
 * Se, si and jsem stand second in a clause. A `whole` form carries its own (bojím se); after já, ty
 * or my a `mid` form hands them back to the pronoun (já se bojím).
 */
function withClitics(tags: string, verb: string, clitics: string, back: string): string {
  return clitics
    ? `${tags}.whole:${verb}${clitics} | ${tags}.mid:${verb} <${back}`
    : `${tags}.whole.mid:${verb}`;
}

/** Each verb pattern comes plain (`@at`) and reflexive (`@at-se`, `@at-si`). */
function verbs(clitic: '' | 'se' | 'si'): Record<string, string> {
  const [kind, end, start] = [
    clitic && `-${clitic}`,
    clitic && ` ${clitic}`,
    clitic && `${clitic} `,
  ];
  const back = clitic.toUpperCase();
  const form = (tags: string, verb: string): string => withClitics(tags, verb, end, back);
  const past = (tags: string, verb: string, helper: string): string =>
    withClitics(`${tags}.past.neg`, verb, ` ${helper}${end}`, back ? `AUX.${back}` : 'AUX');
  return {
    // The parts are the já, on and oni forms.
    [`present${kind}`]: `${form(`inf.ipf.${NOW}`, '*')} | ${form(`1s.${NOW}`, '$1')}
      | ${form(`2s.ask.${NOW}`, '$2š')} | 3s.${NOW}:${start}$2 | ${form(`1p.${NOW}`, '$2me')}
      | 2p.${NOW}:$2te${end} | 3p.${NOW}:${start}$3 ; <V`,
    [`past${kind}`]: `* | ${past('1s.m', '$1', 'jsem')} | ${past('1s.f', '$2a', 'jsem')}
      | ${past('2s.m', '$1', 'jsi')} | ${past('2s.f', '$2a', 'jsi')} | 3s.past.neg.m:${start}$1
      | 3s.past.neg.f:${start}$2a | 3s.past.neg.n:${start}$2o | ${past('1p.many', '$2i', 'jsme')}
      | 3p.past.neg.many:${start}$2i ; self`,
    [`v${kind}`]: `* ; @present${kind}($1,$2,$3) @past${kind}($4,$4)`,
    [`at${kind}`]: `*at${end} ; @v${kind}(*ám,*á,*ají,*al) @imp(*ej${end})`,
    [`ovat${kind}`]: `*ovat${end} ; @v${kind}(*uju,*uje,*ují,*oval) @imp(*uj${end})`,
    [`it${kind}`]: `*it${end} ; @v${kind}(*ím,*í,*í,*il)`,
    // The perfective partner: its infinitive, já future, imperative and past.
    [`partner${kind}`]: `* | ${form(`inf.pf.${ANY}`, '$1')} | ${form('future', '$2')}
      ; @imp($3${end}) label(pf)`,
    [`pf${kind}`]: `* ; @partner${kind}($1,$2,$3) @past${kind}($4,$4)`,
  };
}

// Subjects call forward with m, f, n and many. Nouns call back with M, F, N and PL, or with MA and
// PLA if animate. Verbs call back with V, which joins ne to them.
export const patterns = {
  ...verbs(''),
  ...verbs('se'),
  ...verbs('si'),
  imp: `* | imp.${ANY}.whole.mid:$1`,
  be: `inf:* | 1s:jsem >subj.self | 2s:jsi >subj | 3s:je | 1p:jsme >men.many | 2p:jste >men.many
    | 3p:jsou >many | DAT:(je) | BARE:() ; through >nom <V`,
  did: `1s.m.whole:* jsem | 1s.f.whole:$1a jsem | 1s.2s.m.mid:* <AUX | 1s.2s.f.mid:$1a <AUX
    | 2s.m.whole:* jsi | 2s.f.whole:$1a jsi | 3s.m:* | 3s.f:$1a | 3s.n:$1o | 1p.whole:$1i jsme
    | 1p.mid:$1i <AUX | 3p:$1i ; self <V`,
  mám: '1s:mám * | 2s:máš * | 3s:má * | 1p:máme * | 3p:mají * | acc:* ; <V.BARE',
  state: '* | adv:* | subj:* <DAT | je mi *',
  // The parts are the person's calls, and its form of být.
  subject: `nom:* >$1 | SE:(* se) >$1 | SI:(* si) >$1 | AUX:(* $2) >$1 | AUX.SE:(* $2 se) >$1
    | AUX.SI:(* $2 si) >$1`,
  own: '* >nom | acc:* >acc | gen:* >gen | dat:* >dat | loc:* >loc | ins:* >ins ; through',

  noun: 'nom:* >3s | acc:$1 >list | gen:$2 | dat:$3 | loc:$4 | ins:$5',
  pl: '* | nom.pl:$1 >3p.many <PL | acc.pl:$1 >list <PL | gen.pl:$2 >list <PL',
  ů: '* ; @pl($1y,$1ů)',
  npl: '* | nom.pl:$1 >3p.many <NPL | acc.pl:$1 >list <NPL | gen.pl:$2 >list <PL',
  men: '* | nom.pl:$1 >3p.men.many <PLA.PL | acc.pl:$2y >list <PL | gen.pl:$2ů <PL',
  who: '* >subj | whom.DAT:$1 >acc | ACC:($2) | goal.kin:k $1',

  f: '* >f | acc:$1 >after-f ; @noun($1,$2,$3,$3,$4) <F',
  hard: '*a ; @f(*u,*y,$1,*ou)',
  a: '*a ; @hard(*ě)',
  as: '*a ; @a @pl(*y,$1)',
  la: '*a ; @hard(*e)',
  ka: '*ka ; @hard(*ce)',
  ek: '*ka ; @ka @pl(*ky,*ek)',
  woman: '*ka ; @ek @who(*ce,*ku)',
  e: '*e ; @f(*i,*e,*i,*í)',
  ě: '*ě ; @f(*i,*ě,*i,*í)',
  st: '* ; @f(*,*i,*i,*í)',

  // Masculine patterns are named for the locative ending. $1 is a changed stem.
  m: '* >m | acc:* >after-m ; @noun(*,$1,$2,$3,$4) <M',
  u: '* ; @m($1u,$1u,$1u,$1em)',
  us: '* ; @u($1) @ů($1)',
  'm-ě': '* ; @m($1u,$1u,$1ě,$1em)',
  i: '* ; @m($1e,$1i,$1i,$1em)',
  alive: '* >m ; @noun($1,$2,$3,$3,$4) <MA',
  beast: '* ; @alive($2a,$2a,$2ovi,$2em) @men($1,$2)',
  pán: '* ; @beast($1,$2) @who($2ovi,$2a)',
  muž: '* ; @alive($1e,$1e,$1i,$1em) @who($1i,$1e)',
  táta: '*a ; @alive(*u,*y,*ovi,*ou) @who(*ovi,*u)',

  n: '* >n | acc:* >after-n ; @noun(*,$1,$2,$3,$4) <N',
  o: '*o ; @n(*a,*u,*$1,*em)',
  í: '* ; @n(*,*,*,*m)',
  p: `nom:* >3p.many <PL | acc:* >list.after-pl <PL | gen:$1 <PL | dat:$2 <PL | loc:$3 <PL
    | ins:$4 <PL`,
  mp: '*y ; @p(*ů,*ům,*ech,*y)',
  fp: '*y ; @p($1,*ám,*ách,*ami)',

  // Each form passes its case on, so a place adds no preposition after it.
  adj: `nom.m.M.MA:* >nom | nom.f.F:$1 >nom | nom.n.N:$3 >nom | nom.many.PL:$3 >nom | nom.NPL:$1 >nom
    | acc.N.after-n:$3 >acc | acc.M.after-m:* >acc | acc.MA:$4ho >acc | acc.F.after-f:$2 >acc
    | acc.PL.after-pl:$3 >acc | acc.NPL:$1 >acc | gen.M.MA.N:$4ho >gen | gen.F:$5 >gen
    | gen.PL:$6ch >gen | dat.M.MA.N:$4mu >dat | dat.F:$5 >dat | dat.PL:$6m >dat
    | loc.M.MA.N:$4m >loc | loc.F:$5 >loc | loc.PL:$6ch >loc
    | ins.M.MA.N:$6m >ins | ins.F:$7 >ins | ins.PL:$6mi >ins ; through`,
  ý: '*ý ; @adj(*á,*ou,*é,*é,*é,*ý,*ou)',
  soft: '* ; @adj',
  mood: '*ý | nom.many.men.PLA:$1í ; @ý self',
  můj: '*ůj | nom.PLA:*oji ; @adj(*oje,*oji,*oje,*é,*ojí,*ý,*ojí)',
  few: '* ; through >pl',
  five: '* ; >gen.pl',
};

export const far = ['self', 'm', 'f', 'n', 'many', 'past', 'mid', 'whole', 'SE', 'SI', 'AUX'];

export const joins: Join[] = [
  // Said in this order, the words would mean being free not to.
  [/^(můž\S+)_ne-?$/, 'ne$1'],
  [/^ne-_je( |$)/, 'není$1'],
  [/^ne-_(se|si) /, '$1 ne_'],
  // A feeling that is a verb (BARE) leaves no text of být or cítit se, and takes over their ne.
  [/^ne-_(?=m[áa]\S* |boj|nud|styd|zlob|těš)/, 'ne'],
  [/^_/, ''],
  [/^ne-_(?=.)/, 'ne_'],
  // A place brings its own preposition.
  [/^(?:do|v|na|k)_((?:do|ve?|na|ke?|o) .+|domů|doma|ven|venku)$/i, '$1'],
  [/^v_(?=[vf]|[sšz][^aáeéěiíoóuúůyý]|mn|měst|dv|tř|čt)/, 've_'],
  [/^([sz])_(?=[szšž]|mn|vš|ps)/, '$1e_'],
  [/^k_(?=[kg]|[sšz][^aáeéěiíoóuúůyý]|mn|ps|dv)/, 'ke_'],
  [
    /^((?:ne)?(?:chce|chtějí|může|můžou|musí|potřebuje|bude|budou|jde))_(\S+t) (se|si)$/,
    '$3 $1_$2',
  ],
  [/^((?:ne)?(?:chc|můž|mus|potřeb|bud|jd|pojď)\S*)_(\S+t) (se|si)$/i, '$1_$3 $2'],
  [
    /^(já|ty|my|vy|rád[ai]?|co|kde|kam|kdy|jak|proč|protože|že|když|dnes|včera|zítra|teď|už)_(\S+) ((?:js(?:em|i|me)(?: s[ei])?|s[ei]))$/i,
    '$1_$3 $2',
  ],
  [/^chybí_ty$/, 'chybíš'],
  [/^pomoc_(?=(?:mi|ti|mu|jí|nám|jim|mámě|tátovi)$)/, 'pomoct_'],
  [/^je_(?=[sj]e )/, ''],
  [/^já se_(?=mám )/, 'já_'],
];
