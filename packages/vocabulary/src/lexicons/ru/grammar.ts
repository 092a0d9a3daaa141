import type { Join } from '../../grammar/types';

// A form without gender answers every gender, or a subject would call up the past tense.
const ANY = 'm.f.n.many';
const NOW = `neg.${ANY}`;
const PAST = '1s.2s.3s.past.neg';

/** Each verb pattern comes plain (`@е`) and reflexive (`@е-ся`), with its two endings. */
function verbs(kind: string, hard: string, soft: string): Record<string, string> {
  return {
    [`persons${kind}`]: `inf.ipf.${NOW}:* | 1s.${NOW}:$1${soft} | 2s.${NOW}:$2${hard}
      | 3s.${NOW}:$3${hard} | 1p.${NOW}:$4${hard} | 2p.${NOW}:$5${soft} | 3p.${NOW}:$6${hard}`,
    // The parts are the я form, the stem of the next four, and the они form.
    [`present${kind}`]: `* ; @persons${kind}($1,$2шь,$2т,$2м,$2те,$3)`,
    [`past${kind}`]: `* | ${PAST}.m:$1${hard} | ${PAST}.f:$2а${soft} | ${PAST}.n:$2о${soft}
      | 1p.2p.3p.past.neg.many:$2и${soft} ; self`,
    [`v${kind}`]: `*ть${hard} ; @present${kind}($1,$2,$3) @past${kind}(*л,*л)`,
    [`е${kind}`]: `*ть${hard} ; @v${kind}(*ю,*е,*ют) @imp(*й${hard})`,
    [`и${kind}`]: `*ить${hard} ; @v${kind}($1,*и,*ят) @imp($2)`,
    [`ова${kind}`]: `*овать${hard} ; @v${kind}(*ую,*уе,*уют) @imp(*уй${hard})`,
    [`ава${kind}`]: `*авать${hard} ; @v${kind}(*аю,*аё,*ают)`,
    // The perfective partner: its infinitive (or stem), its я future and its imperative.
    [`pf${kind}`]: `* ; @partner($1ть${hard},$2,$3) @past${kind}($1л,$1л)`,
  };
}

// Subjects call forward with m, f, n and many. Nouns call back with M, F, N and PL, or with MA and
// PLA if animate. DAT and U recast a subject: мне нужно, у меня болит.
export const patterns = {
  ...verbs('', '', ''),
  ...verbs('-ся', 'ся', 'сь'),
  imp: `* | imp.${ANY}:$1`,
  partner: `* | inf.pf.${ANY}:$1 | $2 ; @imp($3) label(pf)`,
  // A refusal takes the imperfective.
  refuse: `* | not.neg.1s:$1 >ipf | not.neg.2s:$2 >ipf | not.neg.3s:$3 >ipf | not.neg.1p:$4 >ipf | not.neg.2p:$5 >ipf
    | not.neg.3p:$6 >ipf`,
  did: 'm:* | f:$1а | n:$1о | many:$1и ; self',
  short: 'm:* | f:$1а | n:$1о | many:$1ы ; self',
  state: '* | subj:* <DAT',
  ail: '* <ILL | subj:* <U',
  other: `nom:* >subj | acc.gen:$1 | dat.whom.DAT:$2 >acc.inf | acc.gen.prep:н$1 | dat.prep:н$2
    | ins:$3 | loc:$4 | U:у н$1 >nom`,
  object: 'acc.gen:* | dat.whom:$1 | acc.gen.prep:н* | dat.prep:н$1 | ins:$2 | loc:$3 ; through',
  own: '* >nom | acc:* >acc | gen:* >gen | dat:* >dat | ins:* >ins | loc:* >loc ; through',

  noun: 'nom:* >3s | acc:$1 >list | gen:$2 | gen.few:$2 >list | dat:$3 | ins:$4 | loc:$5',
  pl: '* | nom.pl:$1 >3p.many <PL | acc.pl:$1 >list <PL | gen.pl:$2 >list <PL',
  folk: '* | nom.pl:$1 >3p.many <PL | acc.pl:$2 >list <PLA | gen.pl:$2 >list <PL',
  anim: '* | acc:$1 ; <MA',
  pet: '* >subj | whom.DAT:$2 >acc.inf | U:у $1 >nom | miss:по $2',
  who: '* | goal.kin:к $2 ; @pet($1,$2)',

  f: '* >f | acc:$1 >after-f ; @noun($1,$2,$3,$4,$3) <F',
  ы: '*а ; @f(*у,*ы,*е,*ой)',
  ыs: '*а ; @ы @pl(*ы,$1)',
  ка: '*а ; @f(*у,*и,*е,*ой)',
  ок: '*ка ; @ка @pl(*ки,*ок)',
  ек: '*ка ; @ка @pl(*ки,*ек)',
  ца: '*а ; @f(*у,*ы,*е,*ей)',
  я: '*я ; @f(*ю,*и,*е,*ей)',
  ия: '*я ; @f(*ю,*и,*и,*ей)',
  ь: '*ь ; @f(*ь,*и,*и,*ью)',

  // $1 is the stem where it loses a vowel.
  masc: '* >m | acc:* >after-m ; @noun(*,$1,$2,$3,$4) <M',
  m: '* ; @masc($1а,$1у,$1ом,$1е)',
  ms: '* ; @m($1) @pl($1ы,$1ов)',
  ks: '* ; @m($1) @pl($1и,$1ов)',
  soft: '*ь ; @masc($1я,$1ю,$1ем,$1е)',
  ём: '*ь ; @masc($1я,$1ю,$1ём,$1е)',
  й: '*й ; @masc(*я,*ю,*ем,*е)',
  man: '* ; @m($1) @anim($1а) @who($1а,$1у)',
  beast: '* ; @m($1) @anim($1а) @folk($2,$1ов)',
  папа: '* >m ; @noun($1,$2,$3,$4,$3) @who($2,$3) <MA',

  n: '* >n | acc:* >after-n ; @noun(*,$1,$2,$3,$4) <N',
  о: '*о ; @n(*а,*у,*ом,*е)',
  ье: '*е ; @n(*я,*ю,*ем,*е)',
  ие: '*е ; @n(*я,*ю,*ем,*и)',
  fixed: '* ; @n(*,*,*,*)',
  p: `nom:* >3p.many <PL | acc:* >list.after-pl <PL | gen:$1 <PL | dat:$2м <PL | ins:$2ми <PL
    | loc:$2х <PL`,

  // The parts are the feminine, neuter and plural, the stem before го and before м, and the
  // feminine accusative. Each form passes its case on, so a place adds no preposition after it.
  adj: `nom.m.M.MA:* >nom | nom.f.F:$1 >nom | nom.n.N:$2 >nom | nom.many.PL:$3 >nom
    | acc.N.after-n:$2 >acc | acc.M.after-m:* >acc | acc.MA:$4го >acc | acc.F.after-f:$6 >acc
    | acc.PL.after-pl:$3 >acc | gen.M.MA.N:$4го >gen | gen.F:$4й >gen | gen.PL.PLA:$5х >gen
    | gen.few.M.MA.F.N:$5х >gen | dat.M.MA.N:$4му >dat | dat.F:$4й >dat | dat.PL:$5м >dat
    | ins.M.MA.N:$5м >ins | ins.F:$4й >ins | ins.PL:$5ми >ins
    | loc.M.MA.N:$4м >loc | loc.F:$4й >loc | loc.PL:$5х >loc ; through`,
  ый: '*ый ; @adj(*ая,*ое,*ые,*о,*ы,*ую)',
  ой: '*ой ; @adj(*ая,*ое,*ые,*о,*ы,*ую)',
  кий: '*ий ; @adj(*ая,*ое,*ие,*о,*и,*ую)',
  кой: '*ой ; @adj(*ая,*ое,*ие,*о,*и,*ую)',
  ший: '*ий ; @adj(*ая,*ее,*ие,*е,*и,*ую)',
  ний: '*ий ; @adj(*яя,*ее,*ие,*е,*и,*юю)',
  мой: '*й | loc.M.MA.N:*ём ; @adj(*я,*ё,*и,*е,*и,*ю)',
  five: '* ; >gen.pl',
};

export const far = ['self', 'm', 'f', 'n', 'many', 'past'];

export const joins: Join[] = [
  // Said in this order, the words would mean being free not to.
  [/^(могу|можешь|можем)_не$/, 'не $1'],
  [/^не_хорошо$/, 'нехорошо'],
  [/^нравится_ты$/, 'нравишься_ты'],
  // A place brings its own preposition.
  [/^(?:в|на|к)_((?:во?|на|ко?) .+|домой|дома)$/i, '$1'],
  [/^(в|с|к|над|под|перед)_(?=мн(?:е|ой)$)/i, '$1о_'],
  [/^с_(?=[сзшж][^аеёиоуыэюя]|вс)/, 'со_'],
  [/^о_(?=мне$|всём$)/, 'обо_'],
  [/^о_(?=[аиоуэ])/, 'об_'],
  [/^нуж(?:ен|на|ны)_(?=(?:в|на|к|за) |домой$)/, 'нужно_'],
  [/^не_((?:у меня )?нет|нельзя)$/i, '$1'],
  // A feeling that needs no чувствовать себя (BARE) leaves no text of it.
  [/^_/, ''],
  // A possessive follows its noun into у мамы and маме.
  [/^(мо|тво|наш)[яа]_у /i, 'у $1ей_'],
  [/^(мо|тво|наш)й?_у /i, 'у $1его_'],
  [
    /^(мо|тво|наш)[яа]_(?=(?:мам|сестр|бабушк|семь|жен|дочк|девушк|тёт|сиделк|собак|кошк)е$)/i,
    '$1ей_',
  ],
  [
    /^(мо|тво|наш)й?_(?=(?:(?:пап|дедушк|дяд)е|(?:брат|друг|муж|сын|внук|врач|ребёнк|партнёр|помощник)у|(?:парн|учител)ю)$)/i,
    '$1ему_',
  ],
  [/^помощи_(?=(?:мне|тебе|ему|ей|нам|им|маме|папе)$)/, 'помочь_'],
  [/^чувствую себя_(?=боль$)/, 'чувствую_'],
];
