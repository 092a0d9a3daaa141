import type { Join } from '../../grammar/types';

export const patterns = {
  // Only a verb that has its subject calls obj: ik zie + jij gives jou, zien + jij gives zie jij.
  finite: `* | bare.JIJ:$1 | ask:$2 | 1s:$1 >obj | 2s.3s:$2 >obj | many:$3 >obj`,
  // A closing infinitive or participle has every person, so that a nearer subject cannot undo it.
  v: '* | inf.1s.2s.3s.many:* >obj | part.1s.2s.3s.many:$3 >obj ; @finite($1,$2,$4)',
  // $1 is the stem. Strong verbs add their participle, and their singular and plural past.
  s: '* ; @v($1,$1t,$2) @before($3,$4)',
  st: '* ; @v($1,$1,$2) @before($3,$4)',
  before: '* | $1 >obj.nom | $2 >obj.nom | 1s.2s.3s.past:$1 >obj | many.past:$2 >obj',
  t: '*en ; @s($1,ge$1t,$1te,$1ten)',
  d: '*en ; @s($1,ge$1d,$1de,$1den)',
  tt: '*en ; @st($1,ge$1,$1te,$1ten)',
  split: '* ; @v($1 $2,$1t $2,$3,$4 $2)',
  past: '* ; @finite(*,*,$1)',
  zijn: `* | YOU:bent >obj | wees | HAVE.1s.JIJ:(heb) | HAVE.YOU:(hebt)
    | HAVE.3s:(heeft) | HAVE.many:(hebben) ; @v(ben,is,geweest) >nom.part`,
  pronoun: 'nom:* >$1.obj <$2 | obj:$3 >whom | obj.nom:* >$1.obj ; through',

  // Nouns call back DE or HET to articles and adjectives, and GEEN to niet.
  de1: '* >3s <DE.GEEN',
  het1: '* >3s <HET.GEEN',
  p: '* >many <DE.GEEN.ARE',
  de: '* | pl:$1en >many <DE.GEEN.ARE ; @de1',
  het: '* | pl:$1en >many <DE.GEEN.ARE ; @het1',
  des: '* | pl:$1s ; @de',
  hets: '* | pl:$1s ; @het',
  naarde: '* | goal:naar de *',
  naarhet: '* | goal:naar het *',
  name: "* >3s <DE | pl:*'s >many <DE.ARE",
  // An adjective takes -e before any noun but an indefinite het word.
  a: '* | def:* | DE:$1e | HET:* | HET.def:$1e ; through',
};

export const far = ['inf', 'part'];

const PARTICLE = '(open|dicht|mee|op|uit|aan|af|vast|weg|nodig)';
const DETERMINER = 'de|het|een|geen|mijn|jouw|deze|dit|die|dat';

export const joins: Join[] = [
  [/^heb nodig_wc$/, 'moet_naar de wc'],
  [/^heb nodig_(?=(?:plassen|poepen|slapen|gaan)$)/, 'moet_'],
  [/^niet_een$/, 'geen'],
  [/^naar_thuis$/, 'naar huis'],
  [/^naar_naar /, 'naar '],
  [/^(hou|houdt|houden|jij|hij|zij|wij|ze) van_(jij|hij|zij|wij|ze|niet|ook)$/, '$1_$2 van'],
  [
    /^(heb|hebt|heeft|hebben|jij|hij|zij|wij|geen|meer|\S+e) nodig_(?!(?:en|maar|want|of|ik|alsjeblieft)$)(.+)$/,
    '$1_$2 nodig',
  ],
  [/^(hou|houdt|houden|jij|hij|zij|wij|ze) van_geen$/, '$1_niet van'],
  [/^(?:ben|voel me)_(koud|warm|heet)$/, 'heb_het $1'],
  [/^(\S+) (me|je|zich|ons|niet)_(ik|jij|hij|zij|wij|ze)$/, '$1_$3 $2'],
  [/^(\S+) niet_(het|dat|dit|mij|jou|hem)$/, '$1_$2 niet'],
  [/^(\S+) pijn_niet$/, '$1 geen pijn'],
  [/^(\S+) pijn_(veel|ook|nog|hier|mij)$/, '$1_$2 pijn'],
  // A verb's particle moves behind its object: doe open + de + deur gives doe de deur open.
  [new RegExp(`^(\\S+) ${PARTICLE}_(${DETERMINER}|jij|hij|zij|wij|mij|niet)$`), '$1_$3 $2'],
  [new RegExp(`^(${DETERMINER}) ${PARTICLE}_(?!(?:en|maar|want|of|ik)$)(\\S+)$`), '$1_$3 $2'],
  [/^voel me_(?=(?:honger|dorst|jeuk|koorts|\S*pijn)$)/, 'heb_'],
];
