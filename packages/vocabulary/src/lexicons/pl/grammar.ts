import type { Join } from '../../grammar/types';

// A form without gender answers every gender, or a subject would call up the past tense.
const ANY = 'm.f.n.many';
const NOW = `neg.${ANY}`;

/** Each verb pattern comes plain (`@ać`) and reflexive (`@ać-się`). */
function verbs(kind: string, end: string): Record<string, string> {
  return {
    // The parts are the ja, on and oni forms.
    [`present${kind}`]: `inf.ipf.${NOW}:*${end} | 1s.${NOW}:$1${end} | 2s.ask.${NOW}:$2sz${end}
      | 3s.${NOW}:$2${end} | 1p.${NOW}:$2my${end} | 2p.${NOW}:$2cie${end} | 3p.${NOW}:$3${end}`,
    [`imp${kind}`]: `* | imp.${ANY}:$1${end}`,
    // The parts are the masculine, feminine and plural stems.
    [`past${kind}`]: `* | 1s.past.neg.m:$1łem${end} | 1s.past.neg.f:$2łam${end}
      | 2s.past.neg.m:$1łeś${end} | 2s.past.neg.f:$2łaś${end} | 3s.past.neg.m:$1ł${end}
      | 3s.past.neg.f:$2ła${end} | 3s.past.neg.n:$2ło${end} | 1p.past.neg.many:$3liśmy${end}
      | 3p.past.neg.many:$3li${end} ; self`,
    [`v${kind}`]: `*ć${end} ; @present${kind}($1,$2,$3) @imp${kind}($4) @past${kind}(*,*,*)`,
    [`eć${kind}`]: `*eć${end} ; @present${kind}($1,$2,$3) @past${kind}(*a,*a,*e)`,
    [`ać${kind}`]: `*ać${end} ; @v${kind}(*am,*a,*ają,*aj)`,
    [`ować${kind}`]: `*ować${end} ; @v${kind}(*uję,*uje,*ują,*uj)`,
    // The perfective partner: its infinitive (or stem), its ja future and its imperative.
    [`partner${kind}`]: `* | inf.pf.${ANY}:$1${end} | $2${end} ; @imp${kind}($3) label(pf)`,
    [`pf${kind}`]: `* ; @partner${kind}($1ć,$2,$3) @past${kind}($1,$1,$1)`,
  };
}

// Subjects call forward with m, f, n and many. Nouns call back with M, F, N and PL, with MA if
// animate, and with VIR and MEN for men in the plural. An object (obj) is genitive after nie (neg).
export const patterns = {
  ...verbs('', ''),
  ...verbs('-się', ' się'),
  be: `inf:* | 1s:jestem >subj.self | 2s:jesteś >subj | 3s:jest | 1p:jesteśmy >vir.many
    | 2p:jesteście >vir.many | 3p:są >many | DAT:(jest) | BARE:() ; through >nom`,
  // A refusal takes the imperfective.
  refuse: `* | not.neg.1s:$1 >ipf | not.neg.2s:$2 >ipf | not.neg.3s:$3 >ipf | not.neg.1p:$4 >ipf | not.neg.2p:$5 >ipf
    | not.neg.3p:$6 >ipf`,
  did: `1s.m:*łem | 1s.f:$1łam | 2s.ask.m:*łeś | 2s.ask.f:$1łaś | 3s.m:*ł | 3s.f:$1ła | 3s.n:$1ło
    | 1p:$2liśmy | 3p:$1ły | 3p.vir:$2li ; self`,
  mam: '1s:mam * | 2s:masz * | 3s:ma * | 1p:mamy * | 3p:mają *',
  robić: 'inf:* | pf:zrobić * | ipf:robić * | 1s:robię * | 3s:robi * | zrobiłem * | zrobiłam *',

  noun: 'nom:* >3s | acc.obj:$1 >list | gen.obj.neg:$2 >list | ins:$3 | loc:$4',
  pl: '* | nom.pl:$1 >3p.many <PL | acc.obj.pl:$1 >list <PL | gen.obj.neg.pl:$2 >list <PL',
  fem: '* >f | acc.obj:$1 >after-f ; @noun($1,$2,$3,$4) <F',
  f: '*a ; @fem(*ę,*y,*ą,$1)',
  a: '*a ; @f(*ie)',
  as: '*a ; @a @pl(*y,*)',
  ta: '*ta ; @f(*cie)',
  ra: '*ra ; @f(*rze)',
  fy: '*a ; @f(*y)',
  fi: '*a ; @fem(*ę,*i,*ą,*i)',
  ia: '*ia ; @fem(*ię,*i,*ią,*i)',
  ka: '*ka ; @fem(*kę,*ki,*ką,*ce)',
  kas: '*ka ; @ka @pl(*ki,*ek)',
  ć: '*ć ; @fem(*ć,*ci,*cią,*ci)',

  // Masculine patterns are named for the stem's end and the genitive ending. $1 is a changed stem.
  m: '* >m | acc.obj:* >after-m ; @noun(*,$1,$2,$3) <M',
  'm-u': '* ; @m($1u,$1em,$1ie)',
  'm-a': '* ; @m($1a,$1em,$1ie)',
  'soft-u': '* ; @m($1u,$1em,$1u)',
  'soft-a': '* ; @m($1a,$1em,$1u)',
  'r-u': '* ; @m($1u,$1em,$1ze)',
  'r-a': '* ; @m($1a,$1em,$1ze)',
  'k-u': '* ; @m($1u,$1iem,$1u)',
  'k-a': '* ; @m($1a,$1iem,$1u)',
  't-u': '*t ; @m(*tu,*tem,*cie)',
  't-a': '*t ; @m(*ta,*tem,*cie)',
  anim: '* | acc.obj:$1 ; <MA',
  who: '* >subj | dat.DAT:$1 >obj | ACC:($2)',
  man: '* ; @anim($2) @who($1,$2)',
  tata: '*ta >m ; @noun(*tę,*ty,*tą,*cie) @who(*cie,*tę) <MA',
  woman: '*ka ; @kas @who(*ce,*kę)',
  men: '* | nom.pl:$1 >3p.vir.many <VIR.PL | acc.gen.obj.neg.pl:$2 <MEN',

  n: '* >n | acc.obj:* >after-n ; @noun(*,$1,$2,$3) <N',
  o: '*o ; @n(*a,*em,$1ie)',
  ko: '*o ; @n(*a,*iem,*u)',
  e: '*e ; @n(*a,*em,*u)',
  p: `nom:* >3p.many <PL | acc.obj:* >list <PL | gen.obj.neg:$1 >list <PL | ins:$2 <PL
    | loc:$3 <PL`,
  py: '*y ; @p($1,*ami,*ach)',
  pi: '*i ; @p($1,*ami,*ach)',

  // The parts are the stems before a, before e and before m.
  adj: `nom.m.M.MA:* >nom | nom.f.F:$1a >nom | nom.n.N:$2e >nom | nom.many.PL:$2e >nom
    | acc.obj.N.after-n:$2e >acc | acc.obj.M.after-m:* >acc | acc.obj.MA:$2ego >acc
    | acc.obj.F.after-f:$1ą >acc | acc.obj.PL:$2e >acc
    | gen.obj.neg.M.MA.N:$2ego >gen | gen.obj.neg.F:$2ej >gen | gen.obj.neg.PL.MEN:$3ch >gen
    | ins.M.MA.N:$3m >ins | ins.F:$1ą >ins | ins.PL:$3mi >ins
    | loc.M.MA.N:$3m >loc | loc.F:$2ej >loc | loc.PL:$3ch >loc
    | to.M.MA.N:$2emu | to.F:$2ej ; through`,
  y: '*y ; @adj(*,*,*y)',
  i: '*i ; @adj(*,*i,*i)',
  ni: '*i ; @adj(*i,*i,*i)',
  mood: '*y | nom.many.vir.VIR:$1i ; @y self',
  ony: '*ony ; @mood(*en)',
  own: '* >nom | acc.obj:* >acc | gen.obj.neg:* >gen | ins:* >ins | loc:* >loc ; through',
  few: '* | VIR:$1 | loc.MEN:$2 ; through >pl',
  five: '* ; >gen.pl',
};

export const far = ['self', 'm', 'f', 'n', 'many', 'past', 'neg'];

export const joins: Join[] = [
  // Said in this order, the words would mean being free not to.
  [/^(mogę|możesz|możemy)_nie$/, 'nie $1'],
  [/^nie_dobrze$/, 'niedobrze'],
  // A place brings its own preposition.
  [/^(?:do|w|na)_((?:do|we?|nad?|pod) .+)$/i, '$1'],
  [/^(w|z|przed|nad|pod|od|bez|przez)_(?=mn)/i, '$1e_'],
  [/^w_(?=[wf][^aąeęioóuy])/, 'we_'],
  [/^z_(?=(?:sz|[zśż]|s(?!z))[^aąeęioóuy])/, 'ze_'],
  // A feeling that is a verb (BARE) leaves no text of być or czuć się.
  [/^_/, ''],
  [/^((?:chc|mog|moż|mus|lub|będ)\S+)_(\S+ć) się$/i, '$1_się $2'],
  [/^pomocy_(?=(?:mi|ci|mu|jej|nam|im|mamie|tacie)$)/, 'pomóc_'],
  [/^czuję się_(?=ból)/, 'czuję_'],
];
