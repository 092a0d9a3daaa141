import type { Join } from '../../grammar/types';

// A closing infinitive or participle has every person, so that a nearer subject cannot undo it.
const ANYONE = '1s.2s.3s.1p.3p';

export const patterns = {
  // Only a verb that has its subject calls fin: ich sehe + du gives dich, sehen + du gives siehst du.
  finite: `* | bare:$1 | bare2:$2 | ask:$3 | 1s:$1 >fin | 2s:$2 >fin | 3s:$3 >fin
    | 1p:$4 >fin | 3p:$4 >fin ; >acc`,
  v: `* | inf.${ANYONE}:* >fin | part.${ANYONE}:$4 >fin ; @finite($1,$2,$3,$5)`,
  weak: '*en | *t >fin | imp:* >fin ; @v(*e,*st,*t,ge*t)',
  weakt: '*en | imp:*e >fin ; @v(*e,*est,*et,ge*et)',
  weaks: '*en | imp:* >fin ; @v(*e,*t,*t,ge*t)',
  ern: '*n ; @v(*e,*st,*t,ge*t)',
  // $1 is the participle, and $2 the stem after du and er.
  strong: '*en | *t >fin ; @v(*e,$2st,$2t,$1)',
  split: '* | imp:$1 $2 >fin ; @v($1e $2,$1st $2,$1t $2,$3,$1en $2)',
  past: '*e | *et >fin ; @finite(*e,*est,*e,*en)',
  pasts: '* ; @finite(*,*st,*,*en)',
  // Cold and nausea happen to someone: ich bin + kalt becomes mir ist kalt. Fear is had.
  sein: `* | seid | sei >fin | felt:(ist) <felt | felt.3p:(sind) | HAVE.1s:(habe)
    | HAVE.2s:(hast) | HAVE.3s:(hat) | HAVE.1p.3p:(haben)
    ; @v(bin,bist,ist,gewesen,sind) >nom.part`,
  pronoun: `nom.acc.dat:* >$1.fin <$1 | fin.nom:* >$1.fin | fin.acc:$2 >whom
    | fin.dat:$3 >acc.whom | felt:($3) ; through`,
  object: 'acc:* | dat.DAT:$1 >acc',

  // Nouns call back M, F, N or PL to articles and adjectives. KM, KF, KN and KP reach words that
  // stand in for an article: nicht becomes keinen, and zu becomes zur.
  m1: '* >3s <M.KM',
  f1: '* >3s <F.KF',
  n1: '* >3s <N.KN',
  p: '* >3p <PL.KP.ARE',
  m: '* | pl:$1 >3p <PL.KP.ARE ; @m1',
  f: '* | pl:$1 >3p <PL.KP.ARE ; @f1',
  n: '* | pl:$1 >3p <PL.KP.ARE ; @n1',
  mn: '* | $1n <PL.KP ; @m($1)',
  fn: '* | $1n <PL.KP ; @f($1)',
  nn: '* | $1n <PL.KP ; @n($1)',
  fe: '* ; @f(*n)',
  fen: '* ; @f(*en)',
  me: '* ; @mn(*e)',
  ne: '* ; @nn(*e)',
  ms: '* ; @m(*s)',
  ns: '* ; @n(*s)',
  mweak: 'nom:* | acc.dat.wa.ma.dd:$1 <M.KM ; @m($1)',
  name: '* >3s <$1 | pl:*s >3p <PL.ARE',
  role: '* | $2in >3s <F.KF | $2innen >3p <PL.KP.ARE ; @m($1)',

  // An article tells the adjective its ending: w after der and m after ein, then n for nominative
  // or a for accusative. dd is any dative.
  ein: `nom.M.N:* >mn | acc.N:* >ma | dat.M.N:*em >dd | nom.F:*e >mn | acc.F:*e >mn
    | acc.M:*en >ma | dat.F:*er >dd`,
  mein: '* | nom.PL:*e >mn <ARE | acc.PL:*e >mn <ARE | dat.PL:*en >dd ; @ein',
  dieser: `nom.M:*er >wn | acc.M:*en >wa | dat.M.N:*em >dd | nom.F:*e >wn | acc.F:*e >wn
    | nom.N:*es >wn | acc.N:*es >wn | dat.F:*er >dd
    | nom.PL:*e >wn <ARE | acc.PL:*e >wn <ARE | dat.PL:*en >dd`,
  // An adjective stays bare, remembering that call, until a noun gives it a gender.
  a: `nom:* | acc:* | dat:* | wn:* | wa:* | mn:* | ma:* | dd:* | F.PL:$1e | M:$1er | N:$1es
    | M.N.wn:$1e | N.wa:$1e | M.acc.wa.ma:$1en | PL.dat.wn.wa.mn.ma:$1en | M.F.N.PL.dd:$1en
    | M.N.dat:$1em | F.dat:$1er ; through`,
};

export const far = ['inf', 'part', 'way', 'DAT'];

const SPLIT_VERB = '^(\\S+) (auf|zu|an|ein|mit|weg|aus)_';
const PRONOUN = 'du|er|sie|es|wir|mich|mir|dich|dir|ihn|ihm|uns';
const ARTICLE = 'de[rnm]|die|das|(?:[mdsk]?ein|unser|dies)(?:e[mnrs]?)?';

export const joins: Join[] = [
  [/^(zu|vo|bei|i|a)n?_dem$/i, '$1m'],
  [/^(zu)_der$/i, '$1r'],
  [/^(in|an)_das$/i, '$1s'],
  [/^(?:zu|nach)_((?:nach|zu) Hause)$/, '$1'],
  [/^nicht_(ein(?:e[mnr]?)?)(?= |$)/, 'k$1'],
  [/^(im|am|zum|zur|in der)_([a-zäöü]\S*e)[mr]$/, '$1_$2n'],
  [/^ins_([a-zäöü]\S*e)s$/, 'ins_$1'],
  [/^Hilfe_(mir|uns|ihm|ihr)$/, 'hilf_$1'],
  [/^(habe|hast|hat|haben) Schmerzen_nicht$/, '$1 keine Schmerzen'],
  [/^(\S+) (mich|dich|sich|uns|nicht)_(ich|du|er|sie|wir)$/, '$1_$3 $2'],
  [/^(\S+) nicht_(es|mich|mir|dich|dir|ihn|ihm)$/, '$1_$2 nicht'],
  [/^(\S+) weh_(nicht|sehr|so|mir|dir|auch|noch|hier|mehr)$/, '$1_$2 weh'],
  // A verb's particle moves behind its object: mache auf + die + Tür gives mache die Tür auf.
  [new RegExp(`${SPLIT_VERB}(${PRONOUN}|${ARTICLE}|nicht|bitte|[A-ZÄÖÜ]\\S+)$`), '$1_$3 $2'],
  [new RegExp(`^(${ARTICLE}) (auf|zu|an|ein|mit|weg|aus)_(\\S+e[mnrs]?)$`), '$1_$3 $2'],
  [/^brauche_(?=\S+ machen$|schlafen$|gehen$)/, 'muss_'],
  [/^anschauen_fernsehen$/, 'fernsehen'],
  [/^(angefasst|bedroht|eingesperrt)_mich$/, 'mich $1'],
  [/^fühle mich_(?=Angst|Fieber|\S*[Ss]chmerzen)/, 'habe_'],
];
