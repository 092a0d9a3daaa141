import type { Join } from '../../grammar/types';

export const patterns = {
  // A verb puts the next in the subjunctive of its own person, s1 to s5: vreau să mănânc.
  persons: '1s:* >s1 | 2s:$1 >s2 | 3s:$2 >s3 | 1p:$3 >s4 | 2p:$4 >s5 | 3p:$5 >s3',
  // The parts: tu, el, noi, ei, the third person after să, the participle, and voi.
  v: `* | s1:să * >s1 | s2:să $1 >s2 | s3:să $5 >s3 | s4:să $3 >s4 | s5:să $7 >s5 | bare:$5 >s3
    | 1s.past:am $6 >s1 | 2s.past:ai $6 >s2 | 3s.past:a $6 >s3 | 3p.past:au $6 >s3
    | 1p.past:am $6 >s4 ; @persons($1,$2,$3,$7,$4) >def.object`,
  esc: '*esc ; @v(*ești,*ește,*im,*esc,*ească,*it,*iți)',
  iesc: '*iesc ; @v(*iești,*iește,*im,*iesc,*iască,*it,*iți)',
  ez: '*ez ; @v(*ezi,*ează,*ăm,*ează,*eze,*at,*ați)',
  // $1 is the tu form of an a verb, or the participle of an e verb. $2 is the stem for el.
  a: '* ; @v($1,$2ă,*ăm,$2ă,*e,*at,*ați)',
  e: '* ; @v(*i,$2e,*em,*,$2ă,$1,*eți)',
  fac: 'fac * ; @v(faci *,face *,facem *,fac *,facă *,făcut *,faceți *)',
  reflexive: `* | 1s.past:m-am $6 | 2s.past:te-ai $6 | 3s.past:s-a $6 | 3p.past:s-au $6
    | 1p.past:ne-am $6 ; @v(te $1,se $2,ne $3,se $4,se $5,$6,vă $7)`,
  maesc: 'mă *esc ; @reflexive(*ești,*ește,*im,*esc,*ească,*it,*iți)',
  maez: 'mă *ez ; @reflexive(*ezi,*ează,*ăm,*ează,*eze,*at,*ați)',
  // Hunger and cold happen to one: eu sunt + foame becomes mie îmi e foame.
  fi: `sunt >felt.self | s1:să fiu | s2:să fii | s4:să fim | s5:să fiți | 1s.future:fiu
    | 2s.future:fii | 1p.future:fim | 2p.future:fiți | 1s.felt:(îmi e) <dat | 2s.felt:(îți e) <dat
    | 3s.felt:(îi e) <dat | 1p.felt:(ne e) <dat | 2p.felt:(vă e) <dat | 3p.felt:(le e) <dat
    ; @v(ești,este,suntem,sunt,fie,fost,sunteți) >state`,
  am: 'am * ; @persons(ai *,are *,avem *,aveți *,au *)',
  past: 'am * ; @persons(ai *,a *,am *,ați *,au *)',
  would: 'aș * ; @persons(ai *,ar *,am *,ați *,ar *)',
  dative: `d1:îmi * >s1 | d2:îți * >s2 | d3:îi * >s3 | d4:ne * >s4 | d5:vă * >s5 | d6:le * >s3
    ; <dat`,
  plac: `îmi *e | d1.PL:îmi * | d2.PL:îți * | d3.PL:îi * | d4.PL:ne * | d5.PL:vă * | d6.PL:le *`,
  mie: 'îmi e * | state:* <felt ; @dative',
  hurts: `d1.m.f:mă * | d2:te * | d3.m:îl * | d3.f:o * | d4:ne * | d5:vă * | d1.PL.3p.m.f:mă $1
    | d6.3p.m.f:îi * | d2.PL:te $1 | d3.m.PL:îl $1 | d3.f.PL:o $1 | d4.PL:ne $1 ; <acc >def`,

  // The parts: the definite form, the plural, and the definite plural.
  mu: `noun.some.sg:* >3s.one.m <M.SG | def.DEF.sg:$1 >3s.one.m | mine:$1 >3s.one.m <PM
    | to:la * >one.m ; >owned`,
  fu: `noun.some.sg:* >3s.one.f <F.SG | def.DEF.sg:$1 >3s.one.f | mine:$1 >3s.one.f <PF
    | to:la * >one.f ; >owned`,
  mpl: `* | noun.pl:$1 >3p.many.m <M.PL | def.DEF.pl:$2 >3p.many.m <PL
    | mine.pl:$2 >3p.many.m <PMM.PL`,
  fpl: `* | noun.pl:$1 >3p.many.f <F.PL | def.DEF.pl:$2 >3p.many.f <PL
    | mine.pl:$2 >3p.many.f <PFF.PL`,
  m: 'noun.sg:* | some:un * >one.m ; @mu($1) @mpl($2,$3)',
  n: 'noun.sg:* | some:un * >one.m ; @mu($1) @fpl($2,$3)',
  f: 'noun.sg:* | some:o * >one.f ; @fu($1) @fpl($2,$3)',
  mp: 'noun.some.pl:* <M | def.DEF:$1 | mine:$1 <PMM | to:la * ; >owned.3p.many.m <PL',
  fp: 'noun.some.pl:* <F | def.DEF:$1 | mine:$1 <PFF | to:la * ; >owned.3p.many.f <PL',
  de: '* | PL:(* de) ; >pl',

  adj: 'm.one:* | f.one:$1 | m.many:$2 | f.many:$3 ; through',
  o: '* ; @adj(*ă,*i,*e)',
  t: '*t ; @adj(*tă,*ți,*te)',
  os: '*os ; @adj(*oasă,*oși,*oase)',
  or: '*or ; @adj(*oare,*ori,*oare)',
  feeling: '* ; @t self',
  two: 'one:* | many:$1 ; through',
  // Tapped before its noun, a possessive takes a form marked …, which a join moves behind the noun.
  possessive: `m.f.one.many:* >mine | owned.m.one:* <DEF | owned.f.one:$1 <DEF | owned.m.many:$2 <DEF
    | owned.f.many:$3 <DEF | PM:(… *) | PF:(… $1) | PMM:(… $2) | PFF:(… $3) ; through`,
};

export const far = ['self', 'm', 'f', 'one', 'many', 'past', 'told'];

export const joins: Join[] = [
  [/^(eu|tu)_\1 /, '$1 '],
  [/(mă (?:mai )?(?:doare|dor|mănâncă|ustură))_… \S+$/, '$1'],
  [/^… (\S+)_(.+)$/, '$2 $1'],
  [/ nevoie_(?!(?:să|de|la|acum|te rog)(?: |$))/, ' nevoie de_'],
  [/^să (\S+)_(mă|te|ne|îl|îmi|îți)$/, 'să $2 $1'],
  [/^(mă|te|ne|îl|îmi|îți|mai)_să (?!mă |te |se |ne )/, 'să $1 '],
  [/^(ajut|ajuți|iubesc|iubești|văd|vezi|aud|auzi|înțeleg|înțelegi|vreau)_(mă|te|îl)$/, '$2 $1'],
  [/^ajutor_mă$/, 'ajută-mă'],
  [/^(dă-mi|lasă-mă)_mă$/, '$1'],
  [/^(mă|te|se|ne|îmi|îți)_\1 /, '$1 '],
  [/(^| )mai_(mă|te|se|ne|îmi|îți|îi|îl) /, '$1$2 mai '],
  [/^(m-au? .+|mă hărțuiește)_mă$/, '$1'],
  [/ e dor_(?!(?:să|de|și|foarte|mult|acum)(?: |$))/, ' e dor de_'],
  [/ place_te$/, ' place_de tine'],
  [/^mă simt_durerea$/, 'simt_durere'],
];
