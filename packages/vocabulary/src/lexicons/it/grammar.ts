import type { Join } from '../../grammar/types';

export const patterns = {
  v: `inf:* >clitic | 1s:$1 | 2s:$2 >ti | 3s:$3 >si | 1p:$4 >ci | 2p:$5 >vi | 3p:$6 >si | part:$7
    | 1s.past:ho $7 | 2s.past:hai $7 | 3s.past:ha $7 | ger:$8 ; >def`,
  are: '*are ; @v(*o,*i,*a,*iamo,*ate,*ano,*ato,*ando)',
  care: '*are | 2s:*hi | 1p:*hiamo ; @are',
  iare: '*iare | 2s:*i | 1p:*iamo ; @are',
  // $1 is the past participle.
  ere: '*ere ; @v(*o,*i,*e,*iamo,*ete,*ono,$1,*endo)',
  ire: '*ire ; @v(*o,*i,*e,*iamo,*ite,*ono,$1,*endo)',
  isc: '*ire ; @v(*isco,*isci,*isce,*iamo,*ite,*iscono,*ito,*endo)',
  gliere: '*gliere ; @v(*lgo,*gli,*glie,*gliamo,*gliete,*lgono,*lto,*gliendo)',
  essere: '* | 1s.past:sono $1o | 2s.past:sei $1o | 3s.past:è $1o | sono $1a | sei $1a | è $1a',
  sono: `1s.m:sono *o | 1s.f:sono *a | 2s:sei *o | sei *a | 3s.m:è *o | 3s.f:è *a | 1p:siamo *i
    | 2p:siete *i | 3p:sono *i ; self`,
  reflexive: `inf:*mi | 1s:mi $1 | 2s:ti $2 | 3s:si $3 | 1p:ci $4 | 2p:vi $5 | 3p:si $6
    | inf.ti:*ti | inf.si:*si | inf.ci:*ci | inf.vi:*vi`,
  armi: '*armi ; @reflexive(*o,*i,*a,*iamo,*ate,*ano)',
  fare: 'fare * ; @v(faccio *,fai *,fa *,facciamo *,fate *,fanno *,fatto *,facendo *)',
  persons: '1s:* | 2s:$1 >ti | 3s:$2 >si | 1p:$3 >ci | 2p:$4 >vi | 3p:$5 >si',
  rei: '*ei ; @persons(*esti,*ebbe,*emmo,*este,*ebbero)',
  // Hunger is had, and health is stayed in: sono + fame becomes ho fame, and sono + bene, sto bene.
  ho: 'ho * | inf:avere * | state:* <have ; @persons(hai *,ha *,abbiamo *,avete *,hanno *)',
  state: `* | you:(sei) | 1s.have:(ho) | 2s.have:(hai) | 3s.have:(ha) | 1p.have:(abbiamo) | 2p.have:(avete)
    | 3p.have:(hanno) | 1s.stay:(sto) | 2s.stay:(stai) | 3s.stay:(sta) | 1p.stay:(stiamo)
    | 2p.stay:(state) | 3p.stay:(stanno) ; >state`,
  // What pleases or hurts is the subject: io + mi piace becomes a me piace.
  dative: `d1:mi * | d2:ti * >ti | d3:gli * >si | d3f:le * >si | d4:ci * >ci | d5:vi * >vi
    | d6:gli * >si | d1.PL:mi $1 | d2.PL:ti $1 | d3.PL:gli $1 | d3f.PL:le $1 | d4.PL:ci $1
    | d5.PL:vi $1 | d6.PL:gli $1 ; <dat >def`,

  // A noun brings the article that the word before asks for: some (un), def (il) or to (al).
  mu: 'noun:* >3s.one <SG | def:il * >3s.one | some:il * >one | to:al * >one ; >m <M',
  fu: 'noun:* >3s.one <SG | def:la * >3s.one | some:la * >one | to:alla * >one ; >f <F',
  mx: '* | some:un * | noun.pl:$1 >3p.many <PL | def.pl:i $1 >3p.many <PL ; @mu',
  le: '* | noun.pl:$1 >3p.many.f <PL.F | def.pl:le $1 >3p.many.f <PL.F',
  fx: '* | some:una * ; @fu @le($1)',
  mo: '*o ; @mx(*i)',
  mio: '*io ; @mx(*i)',
  mco: '*o ; @mx(*hi)',
  me: '*e ; @mx(*i)',
  fa: '*a ; @fx(*e)',
  fca: '*a ; @fx(*he)',
  fe: '*e ; @fx(*i)',
  mp: 'noun.pl:* | def.some:i * | to:ai * ; >3p.many.m <PL.M',
  fp: 'noun.pl:* | def.some:le * | to:alle * ; >3p.many.f <PL.F',
  // Articles before a vowel (l), and before z or s with a consonant (lo, gli).
  l: "* | def:l'* | to:all'*",
  lf: "* | some:un'* ; @l",
  lu: "* | some:l'* ; @l",
  lo: '* | def:lo * | some:uno * | to:allo *',
  lou: '* | some:lo * ; @lo',
  gli: '* | def.some:gli * | to:agli *',
  n: '* ; >pl',

  adj: 'm.one.M.SG:*o | f.one.F.SG:*a | m.many.M.PL:$1 | f.many.F.PL:$2 ; through',
  o: '*o ; @adj(*i,*e)',
  co: '*o ; @adj(*hi,*he)',
  io: '*io ; @adj(*i,*ie)',
  feeling: '* ; @o self',
  e: 'one.SG:*e | many.PL:*i ; through',
  possessive: 'M.SG:il * | F.SG:la $1 | M.PL:i $2 >pl | F.PL:le $3 >pl ; through >noun',
};

export const far = ['self', 'm', 'f', 'one', 'many', 'object'];

const PREPOSITIONS: Record<string, string> = { a: 'a', di: 'de', da: 'da', in: 'ne', su: 'su' };

/** A preposition and the article after it are one word: a + il is al, and di + la is della. */
const withArticle = (pair: string): string =>
  pair.replace(
    /(^| )(a|di|da|in|su)_(l'|(?:il|lo|la|i|gli|le)(?= |$))/,
    (_, start: string, preposition: string, article: string) =>
      start + (PREPOSITIONS[preposition] ?? '') + article.replace(/^l/, 'll').replace('il', 'l')
  );

const IMPURE = '(?=s[^aeiouàèìòù]|z|gn|ps|y)';
const KIN = 'fratello|sorella|figli[oa]|marito|moglie|nonn[oa]|zi[oa]|cugin[oa]|nipote';

export const joins: Join[] = [
  [/^io_io /, 'io '],
  [new RegExp(`^(?:il|la) ((?:mi|tu|su|nostr)[oa])_(?=(?:${KIN})$)`), '$1_'],
  [/^a_(?:la|il) (scuola|casa|letto)$/, 'a_$1'],
  withArticle,
  [/(^| )(a|da|de|ne|su|que)(?:l|lla)_(?=[aeiouh])/, "$1$2ll'"],
  [/^(?:il|la)_(?=[aeiouh])/, "l'"],
  [/^una_(?=[aeiou]..)/, "un'"],
  [new RegExp(`^il_${IMPURE}`), 'lo_'],
  [new RegExp(`^un_${IMPURE}`), 'uno_'],
  [new RegExp(`(^| )(a|da|de|ne|su|que)l_${IMPURE}`), '$1$2llo_'],
  [new RegExp(`(^| )(a|de|ne|su|que)?i_(?:${IMPURE}|(?=[aeiouh]))`), '$1$2gli_'],
  [/^(dov|com)e_è$/, "$1'è"],
  [/^(a (?:me|te|lui|lei|noi|loro))_(?:mi|ti|gli|le|ci) /, '$1_'],
  [/^(andare|vado|vai|va|andiamo|vanno|venire|vieni|vengo)_(?=\S+[aei]r(?:e|[mtsc]i)\b)/, '$1_a '],
  [/^(\S+[aei]r)e_(mi|ti|ci|si|lo|li|le|gli)$/, '$1$2'],
  [/^(mi|ti)_(\S+[aei]r)e$/, '$2$1'],
  [/((?:fa|fanno) male)_(il|la|i|le) mi(?:[oae]|ei)$/, '$1_$2'],
  [/^aiuto_mi$/, 'aiutami'],
  [/^(guarda|aspetta)_mi$/, '$1mi'],
  [/^(dammi|lasciami)_mi$/, '$1'],
  [/^(mi|ti|ci|si)_\1 /, '$1 '],
  [
    /^(voglio|vuoi|vuole|vedo|so|faccio|prendo|amo|aiuti|capisco|picchia|tocca|spinge|bullizza)_(lo|li|mi|ti)$/,
    '$2 $1',
  ],
  [/^(mi (?:ha|hanno) .+)_mi$/, '$1'],
  [/piace_ti$/, 'piaci_tu'],
  [/manca_ti$/, 'manchi_tu'],
  [/^((?:che )?cosa)_sei$/, '$1_è'],
  [/ di_ti$/, ' di_te'],
];
