import type { Join } from '../../grammar/types';

// A form without gender answers every gender, or a subject would call up the past tense.
const ANY = 'm.f.n.many';
const NOW = `neg.${ANY}`;
const PAST = '1s.2s.3s.past.neg';

/** Each verb pattern comes plain (`@є`) and reflexive (`@є-ся`). */
function verbs(kind: string, end: string): Record<string, string> {
  return {
    // The parts are the я form, the stem of ти, ми and ви, the вони form and the він form.
    [`present${kind}`]: `inf.ipf.${NOW}:* | 1s.${NOW}:$1${end} | 2s.${NOW}:$2ш${end}
      | 3s.${NOW}:$4${end} | 1p.${NOW}:$2мо${end} | 2p.${NOW}:$2те${end} | 3p.${NOW}:$3${end}`,
    [`past${kind}`]: `* | ${PAST}.m:$1${end} | ${PAST}.f:$2а${end} | ${PAST}.n:$2о${end}
      | 1p.2p.3p.past.neg.many:$2и${end} ; self`,
    [`first${kind}`]: `*ти${end} ; @present${kind}($1,$2,$1ть,$2${end && 'ть'}) @past${kind}(*в,*л)`,
    [`second${kind}`]: `*ти${end} ; @present${kind}($1,$2,$3,$2ть) @past${kind}(*в,*л)`,
    [`є${kind}`]: `*ти${end} ; @first${kind}(*ю,*є) @imp(*й${end})`,
    [`ва${kind}`]: `*вати${end} ; @first${kind}(*ю,*є) @imp(*й${end})`,
    // The perfective partner: its infinitive (or stem), its я future and its imperative.
    [`pf${kind}`]: `* ; @partner($1ти${end},$2,$3) @past${kind}($1в,$1л)`,
  };
}

// Subjects call forward with m, f, n and many. Nouns call back with M, F, N and PL, or with MA and
// PLA if animate. DAT and U recast a subject: мені потрібно, у мене болить.
export const patterns = {
  ...verbs('', ''),
  ...verbs('-ся', 'ся'),
  imp: `* | imp.${ANY}:$1`,
  partner: `* | inf.pf.${ANY}:$1 | $2 ; @imp($3) label(pf)`,
  // After не a verb asks for $4: an imperfective, or a genitive.
  refuse: `* | not.neg.1s:$1 >$4 | not.neg.2s:$2ш >$4 | not.neg.3s:$2 >$4 | not.neg.1p:$2мо >$4
    | not.neg.2p:$2те >$4 | not.neg.3p:$3 >$4`,
  did: 'm:* | f:$1ла | n:$1ло | many:$1ли ; self',
  в: '*в ; @did(*)',
  state: '* | subj:* <DAT',
  ail: '* | subj:* <U',
  object: 'acc.gen:* | dat.whom:$1 | acc.gen.prep:$2 | ins:$3 | loc:$4 ; through',
  own: '* >nom | acc:* >acc | gen:* >gen | dat:* >dat | ins:* >ins | loc:* >loc ; through',

  noun: 'nom:* >3s | acc:$1 >list | gen:$2 | dat:$3 | ins:$4 | loc:$5',
  pl: '* | nom.pl:$1 >3p.many <PL | acc.pl:$1 >list <PL | gen.pl:$2 >list <PL',
  ів: '* ; @pl($1и,$1ів)',
  folk: '* | nom.pl:$1 >3p.many <PL | acc.pl:$2 >list <PLA | gen.pl:$2 <PL',
  anim: '* | acc:$1 ; <MA',
  who: '* >subj | whom.DAT:$2 >acc.inf | U:у $1 >nom | goal.kin:до $1',

  f: '* >f | acc:$1 >after-f ; @noun($1,$2,$3,$4,$3) <F',
  а: '*а ; @f(*у,*и,$1і,*ою)',
  аs: '*а ; @а @pl(*и,$1)',
  ка: '*ка ; @а(*ц)',
  ок: '*ка ; @ка @pl(*ки,*ок)',
  ша: '*а ; @f(*у,*і,*і,*ею)',
  я: '*я ; @f(*ю,*і,*і,*ею)',
  ія: '*я ; @f(*ю,*ї,*ї,*єю)',

  // Masculine patterns are named for the stem's end and the genitive ending. $1 is a changed stem.
  masc: '* >m | acc:* >after-m ; @noun(*,$1,$2,$3,$4) <M',
  'm-а': '* ; @masc($1а,$1у,$1ом,$1і)',
  'm-у': '* ; @masc($1у,$1у,$1ом,$1і)',
  'к-а': '* ; @masc($1а,$1у,$1ом,$1у)',
  'к-у': '* ; @masc($1у,$1у,$1ом,$1у)',
  'ж-а': '* ; @masc($1а,$1у,$1ем,$1і)',
  'ь-я': '*ь ; @masc($1я,$1ю,$1ем,$1і)',
  'ь-ю': '*ь ; @masc($1ю,$1ю,$1ем,$1і)',
  beast: '* ; @masc($1а,$1ові,$1ом,$1ові) @anim($1а) @folk($1и,$1ів)',
  man: '* ; @beast($1) @who($1а,$1ові)',
  тато: '*о ; @masc(*а,*ові,*ом,*ові) @anim(*а) @who(*а,*ові)',
  softman: '* ; @masc($1я,$1еві,$1ем,$1еві) @anim($1я) @who($1я,$1еві) @folk($1і,$1ів)',

  n: '* >n | acc:* >after-n ; @noun(*,$1,$2,$3,$4) <N',
  о: '*о ; @n(*а,*у,*ом,*і)',
  ко: '*о ; @n(*а,*у,*ом,*у)',
  е: '*е ; @n(*я,*ю,*ем,*і)',
  ння: '*я ; @n(*я,*ю,*ям,*і)',
  fixed: '* ; @n(*,*,*,*)',
  p: `nom:* >3p.many <PL | acc:* >list.after-pl <PL | gen:$1 <PL | dat:$2м <PL | ins:$2ми <PL
    | loc:$2х <PL`,

  // The parts are the feminine, its accusative, the neuter and the plural, then the stems before
  // го, ї and х. Each form passes its case on, so a place adds no preposition after it.
  adj: `nom.m.M.MA:* >nom | nom.f.F:$1 >nom | nom.n.N:$3 >nom | nom.many.PL:$4 >nom
    | acc.N.after-n:$3 >acc | acc.M.after-m:* >acc | acc.MA:$5го >acc | acc.F.after-f:$2 >acc
    | acc.PL.after-pl:$4 >acc | gen.M.MA.N:$5го >gen | gen.F:$6ї >gen | gen.PL.PLA:$7х >gen
    | dat.M.MA.N:$5му >dat | dat.F:$4й >dat | dat.PL:$7м >dat
    | ins.M.MA.N:$7м >ins | ins.F:$6ю >ins | ins.PL:$7ми >ins
    | loc.M.MA.N:$5му >loc | loc.F:$4й >loc | loc.PL:$7х >loc ; through`,
  ий: '*ий ; @adj(*а,*у,*е,*і,*о,*о,*и)',
  ій: '*ій ; @adj(*я,*ю,*є,*і,*ьо,*ьо,*і)',
  мій: '*ій | dat.M.MA.N:*оєму | loc.M.MA.N:*оєму ; @adj(*оя,*ою,*оє,*ої,*о,*оє,*ої)',
  mood: '*ий ; @ий self <BARE',
  few: '* | loc.PLA:$1 ; through >pl',
  five: '* ; >gen.pl',
};

export const far = ['self', 'm', 'f', 'n', 'many', 'past'];

export const joins: Join[] = [
  // Said in this order, the words would mean being free not to.
  [/^(можу|можеш|можемо)_не$/, 'не $1'],
  [/^не_добре$/, 'недобре'],
  [/^подобається_ти$/, 'подобаєшся_ти'],
  // A place brings its own preposition.
  [/^(?:в|на|до)_((?:[ву]|на|до) .+|додому|вдома|надвір|надворі)$/i, '$1'],
  [/^не_немає$/, 'немає'],
  [/^(мій|мого|моєму|моїм)_\1 /, '$1 '],
  [/^в_(?=[вф])/, 'у_'],
  [/^з_(?=мною$|[зсшщ][^аеєиіїоуюя])/, 'зі_'],
  [/^(над|під|перед)_(?=мною$)/, '$1і_'],
  [/^потріб(?:ен|на|не|ні)_(?=(?:[ву]|на|до|по) |додому$)/, 'потрібно_'],
  // A feeling that needs no почуватися (BARE) leaves no text of it.
  [/^_/, ''],
  // A possessive follows its noun into у мами and мамі.
  [/^(м|тв)оя_у /i, 'у $1оєї_'],
  [/^(м|тв)ій_у /i, 'у $1ого_'],
  [/^(м|тв)оя_(?=(?:мам|сестр|бабус|дружин|доньц|дівчин|тітц|вчительц|родин)і$)/i, '$1оїй_'],
  [/^(м|тв)ій_(?=\S{3,}[оеє]ві$)/i, '$1оєму_'],
  [/^допомоги_(?=(?:мені|тобі|йому|їй|нам|їм|мамі|татові)$)/, 'допомогти_'],
  [/^почуваюся_(?=біль$)/, 'відчуваю_'],
];
