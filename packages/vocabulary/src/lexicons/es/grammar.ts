import type { Join } from '../../grammar/types';

// Nouns call forward to adjectives with m, f, one and many, and back to articles with M, F, SG and PL.
export const patterns = {
  v: `inf:* >clitic | 1s:$1 | 2s:$2 >te | 3s:$3 >se | 1p:$4 >nos | 3p:$5 >se
    | 1s.past:$6 | 2s.past:$7 >te | 3s.past:$8 >se | ger:$9`,
  // $1 is the stem under stress (piens), and $2 the stem that the past changes (busqu, durm).
  ar: `*ar | 1p.past:*amos | 3p.past:*aron | part:*ado
    ; @v($1o,$1as,$1a,*amos,$1an,$2é,*aste,*ó,*ando)`,
  er: `*er | 1p.past:*imos | 3p.past:*ieron | part:*ido
    ; @v($1o,$1es,$1e,*emos,$1en,*í,*iste,*ió,*iendo)`,
  ir: `*ir | 1p.past:*imos | 3p.past:$2ieron | part:*ido
    ; @v($1o,$1es,$1e,*imos,$1en,*í,*iste,$2ió,$2iendo)`,
  eer: `*er | 1p.past:*ímos | 3p.past:*yeron | part:*ído ; @v(*o,*es,*e,*emos,*en,*í,*íste,*yó,*yendo)`,
  reflexive: `inf:*me | 1s:me $1 | 2s:te $2 | 3s:se $3 | 1p:nos $4 | 3p:se $5 | 1s.past:me $6
    | 3s.past:se $7 | inf.te:*te | inf.se:*se | inf.nos:*nos`,
  arme: '*arme | ger:*ándome ; @reflexive($1o,$1as,$1a,*amos,$1an,$2é,*ó)',
  hacer: `inf:hacer * | 1s:hago * | 2s:haces * | 3s:hace * | 1p:hacemos * | 3p:hacen *
    | 1s.past:hice * | 3s.past:hizo * | ger:haciendo *`,
  // Hunger is had, not been: estoy + hambre becomes tengo hambre.
  tengo: `1s:tengo * | 2s:tienes * | 3s:tiene * | 1p:tenemos * | 3p:tienen * | inf:tener *
    | state:* <have`,
  state: `* | 1s.have:(tengo) | 2s.have:(tienes) | 3s.have:(tiene) | 1p.have:(tenemos)
    | 3p.have:(tienen) ; >state`,
  // What pleases or hurts is the subject: yo + me gusta becomes a mí me gusta.
  dative: `d1:me * | d2:te * | d3:le * | d4:nos * | d5:les *
    | d1.PL:me *n | d2.PL:te *n | d3.PL:le *n | d4.PL:nos *n | d5.PL:les *n ; <dat`,

  m1: 'noun:* >3s.one <SG ; >m <M',
  f1: 'noun:* >3s.one <SG ; >f <F',
  m: '* | pl:*s >3p.many <PL ; @m1',
  f: '* | pl:*s >3p.many <PL ; @f1',
  mes: '* | pl:$1es ; @m',
  fes: '* | pl:$1es ; @f',
  mp: '* ; >3p.many.m <M.PL',
  fp: '* ; >3p.many.f <F.PL',
  person: `* >3s.one.m <M.SG | $1a >3s.one.f <F.SG | pl:$2s >3p.many.m <M.PL
    | $1as >3p.many.f <F.PL`,
  al: '* | to:al *',
  ala: '* | to:a la *',
  mf: '*o ; @person(*,*o)',
  either: '* >3s.one <SG | pl:*s >3p.many <PL',

  o: 'm.one.M.SG:*o | f.one.F.SG:*a | m.many.M.PL:*os | f.many.F.PL:*as ; through',
  feeling: '*o ; @o self',
  e: 'one.SG:* | many.PL:*s ; through',
  es: 'one.SG:* | many.PL:$1es ; through',
  determiner: 'M.SG:*o | F.SG:*a | M.PL:*os >pl | F.PL:*as >pl ; through >noun',
};

export const far = ['self', 'm', 'f', 'one', 'many', 'past'];

export const joins: Join[] = [
  [/(^| )a_el$/i, '$1al'],
  [/(^| )de_el$/i, '$1del'],
  [/^con_mí$/i, 'conmigo'],
  [/^con_ti$/i, 'contigo'],
  [/^y_(?=h?i[^e])/, 'e_'],
  [/^o_(?=h?o)/, 'u_'],
  [/^ayuda_me$/, 'ayúdame'],
  [/^mira_me$/, 'mírame'],
  [/^dame_me$/, 'dame'],
  [/^(me|te|le|nos|les)_\1 /, '$1 '],
  [/ (a|de)_\1$/, ' $1'],
  [/^(quiero|quieres|necesito|tengo|hago|veo|sé)_(lo|la|los|las)$/, '$2 $1'],
  [/^qué_eres$/, 'qué_es'],
  [/^dónde_es$/, 'dónde_está'],
  [/^(amo|extraño|necesito|odio|ayudo|escucho|veo|entiendo)_tú$/, 'te $1'],
  [/^me gusta_tú$/, 'me gustas_tú'],
  [/^((?:golpe|pate|acos|empuj|toc|bes|ayud)(?:a[sn]?|aste|ó|aron))_me$/, 'me $1'],
  [/^(me .+)_me$/, '$1'],
  [/^me siento_(?=dolor)/, 'siento_'],
  [/^(amo|extraño|llamar?|ver)_(?=(?:mamá|papá)$)/, '$1_a '],
];
