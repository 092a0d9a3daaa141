import type { Join } from '../../grammar/types';

export const patterns = {
  // Você takes the third person, so verbs need no second.
  v: `inf:* <bare | 1s:$1 | 3s:$2 >se | 1p:$3 >nos | 3p:$4 >se | 1s.past:$5 | 3s.past:$6 >se
    | 1p.past:$7 >nos | 3p.past:$8 >se | ger:$9 ; >def`,
  ar: '*ar ; @v($1o,$1a,*amos,$1am,*ei,*ou,*amos,*aram,*ando)',
  car: '*car | 1s.past:*quei ; @ar',
  gar: '*gar | 1s.past:*guei ; @ar',
  er: '*er ; @v(*o,*e,*emos,*em,*i,*eu,*emos,*eram,*endo)',
  cer: '*cer | 1s:*ço ; @er',
  ir: '*ir ; @v(*o,*e,*imos,*em,*i,*iu,*imos,*iram,*indo)',
  air: '*ir ; @v(*io,*i,*ímos,*em,*í,*iu,*ímos,*íram,*indo)',
  fazer: 'fazer * ; @v(faço *,faz *,fazemos *,fazem *,fiz *,fez *,fizemos *,fizeram *,fazendo *)',
  de: `inf:*ar de | 1s:*o de | 3s:*a de >se | 1p:*amos de >nos | 3p:*am de >se | 1s.past:*ei de
    | 3s.past:*ou de >se`,
  // Precisar drops its de before a verb: preciso de água, but preciso dormir.
  bare: `*ar de | inf.bare:(*ar) | 1s.bare:(*o) | 3s.bare:(*a) | 1p.bare:(*amos) | 3p.bare:(*am)
    | 1s.past.bare:(*ei) | 3s.past.bare:(*ou)`,
  reflexive: `inf:* <bare | 1s:me $2 | 3s:se $3 | 1p:nos $4 | 3p:se $5 | 1s.past:me $6
    | 3s.past:se $7 | inf.se:se $1 <bare | inf.nos:nos $1 <bare`,
  mear: 'me *ar ; @reflexive(*ar,*o,*a,*amos,*am,*ei,*ou)',
  persons: '1s:* | 3s:$1 >se | 1p:$2 >nos | 3p:$3 >se',
  ia: '*ia ; @persons(*ia,*íamos,*iam)',
  com: `estou com * | inf:estar com * | state:com * | have:*
    ; @persons(está com *,estamos com *,estão com *)`,

  // A noun brings what the word before asks for: some (um), def (o), to (ao), at (no) or of (do).
  mu: `noun.some:* >3s.one <SG | def:o * >3s.one <SG | to:ao * >one | at:no * >one | of:do * >one
    ; >m <M`,
  fu: `noun.some:* >3s.one <SG | def:a * >3s.one <SG | to:à * >one | at:na * >one | of:da * >one
    ; >f <F`,
  mx: 'noun:* | some:um * >one | pl:$1 >3p.many <PL | os $1 >3p.many <PL | nos $1 >many ; @mu',
  fx: 'noun:* | some:uma * >one | pl:$1 >3p.many <PL | as $1 >3p.many <PL | nas $1 >many ; @fu',
  m: '* ; @mx(*s)',
  f: '* ; @fx(*s)',
  mp: 'noun.some.pl:* | def:os * | to:aos * | at:nos * | of:dos * ; >3p.many.m <PL.M',
  fp: 'noun.some.pl:* | def:as * | to:às * | at:nas * | of:das * ; >3p.many.f <PL.F',
  n: '* ; >pl',

  adj: 'm.one.M.SG:* | f.one.F.SG:$1 | m.many.M.PL:$2 | f.many.F.PL:$3 ; through >noun',
  o: '*o ; @adj(*a,*os,*as)',
  feeling: '* ; @o self',
  two: 'one.SG:* | many.PL:$1 ; through >noun',
  e: '* ; @two(*s)',
  possessive: 'M.SG:* | F.SG:$1 | M.PL:*s >pl | F.PL:$1s >pl ; through >noun',
  determiner: '*o ; @possessive(*a)',
};

export const far = ['self', 'm', 'f', 'one', 'many', 'past', 'told'];

const CONTRACTS = '(?=(?:[oa]s?|el[ea]s?|is[st]o|es[st][ea]s?|aquel[ea]s?|aquilo)(?: |$))(?!o que)';

export const joins: Join[] = [
  [new RegExp(`(^| )de_${CONTRACTS}`), '$1d'],
  [new RegExp(`^em_${CONTRACTS}`), 'n'],
  [/^por_(?=[oa]s?(?: |$))/, 'pel'],
  [/^a_(?=os?(?: |$))/, 'a'],
  [/^a_a(?=s?(?: |$))/, 'à'],
  [/^a_casa$/, 'para_casa'],
  [/^com_mim$/, 'comigo'],
  [/^com_nós$/, 'conosco'],
  [/^(pode|quer)_você$/, 'você $1'],
  [/(^| )(é|são)_\2 /, '$1$2_'],
  [/\bdor_(?=[oa]s?$)/, 'dor_n'],
  [/\bdor_meu(s?)$/, 'dor_no$1 meu$1'],
  [/\bdor_minha(s?)$/, 'dor_na$1 minha$1'],
  [/ de_de$/, ' de'],
  [/^com_estou com /, 'com_'],
  [/^muito_com (?=fome|sede|dor|raiva|saudade|vergonha|coceira|febre|tosse)/, 'com muita_'],
  [/^muito_com (?=medo|sono|ciúme|calor|frio)/, 'com muito_'],
  [
    /^(?:me|se|nos) (s[ie]nt\S+)_(?=dor\b|frio|calor|fome|sede|medo|sono|raiva|saudade|vergonha)/,
    '$1_',
  ],
  [/^(ajud(?:a|ar|ou)|escutar?|esperar?|dar|levar?|limpar?|virar?|mostrar?)_(me|te)$/, '$2 $1'],
  [/^(me \S+)_me$/, '$1'],
  [/^(me|se|nos)_\1 /, '$1 '],
  [/^(bateu?|(?:chut|empurr|toc)(?:a|ou))_me$/, 'me $1'],
  [/( mim)_me$/, '$1'],
  [/^onde_é$/, 'onde_está'],
  [/^(lig(?:ar|a|o|ou|uei))_(?=[oa] (?:pai|mãe|av[óô]|irmã|ti[oa]$|polícia))/, '$1_para '],
  [/saudade_(?=você|meu|minha)/, 'saudade_de '],
];
