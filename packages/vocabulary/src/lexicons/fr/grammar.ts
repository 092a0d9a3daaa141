import type { Join } from '../../grammar/types';

// A conjugated verb calls `fin`, which makes the negator wrap it; `plain` keeps the negator bare.
export const patterns = {
  v: `inf:* >clitic | 1s:$1 | 2s:$2 >te | 3s:$3 >se | 1p:$4 >nos | 2p:$5 >vos | 3p:$6 >se
    | part:$7 >plain | 1s.past:ai $7 | 2s.past:as $7 | 3s.past:a $7 | 1p.past:avons $7
    | 2p.past:avez $7 | 3p.past:ont $7 ; >fin.def`,
  // $1 is the stem before a silent ending (achèt, appell).
  er: '*er ; @v($1e,$1es,$1e,*ons,*ez,$1ent,*é)',
  ger: '*er | 1p:*eons ; @er',
  ir: '*ir ; @v(*is,*is,*it,*issons,*issez,*issent,*i)',
  re: '*re ; @v(*s,*s,*,*ons,*ez,*ent,*u)',
  uire: '*re ; @v(*s,*s,*t,*sons,*sez,*sent,*t)',
  prendre: '*dre ; @v(*ds,*ds,*d,*ons,*ez,*nent,$1)',
  etre: `* | 1s.past:suis $1 | 2s.past:es $1 | 3s.past:est $1 | 1p.past:sommes $1s
    | 2p.past:êtes $1 | 3p.past:sont $1s | suis $1e | es $1e | est $1e | sont $1es`,
  came: `1s.m:suis * | 1s.f:suis *e | 2s:es * | es *e | 3s.m:est * | 3s.f:est *e | 1p:sommes *s
    | 3p.m:sont *s | 3p.f:sont *es ; self >fin`,
  reflexive: `inf:* >plain | 1s:me $1 | 2s:te $2 | 3s:se $3 | 1p:nous $4 | 2p:vous $5 | 3p:se $6
    | inf.te:te $7 >plain | inf.se:se $7 >plain | inf.nos:nous $7 >plain | inf.vos:vous $7 >plain
    ; >fin`,
  mer: 'me *er ; @reflexive($1e,$1es,$1e,*ons,*ez,$1ent,*er)',
  elided: "* | 1s:m'$2 | 2s:t'$2s | 3s:s'$2 | 3p:s'$2nt | inf.te:t'$1 | inf.se:s'$1",
  faire: 'faire * ; @v(fais *,fais *,fait *,faisons *,faites *,font *,fait *)',
  ais: '1s:*ais | 2s:*ais >te | 3s:*ait >se | 1p:*ions >nos | 2p:*iez >vos | 3p:*aient >se ; >fin',
  negative: `1s:ne * pas | 2s:ne $1 pas >te | 3s:ne $2 pas >se | 1p:ne $3 pas >nos
    | 2p:ne $4 pas >vos | 3p:ne $5 pas >se`,
  // Hunger is had, not been: je suis + faim becomes j'ai faim.
  avoir: `j'ai * | 1s:ai * | 2s:as * >te | 3s:a * >se | 1p:avons * >nos | 2p:avez * >vos
    | 3p:ont * >se | inf:avoir * >plain | state:* >plain <have ; >fin`,
  state: `* | 1s.have:(ai) | 2s.have:(as) | 3s.have:(a) | 1p.have:(avons) | 2p.have:(avez)
    | 3p.have:(ont) ; >state.part`,

  // A noun brings the article that the word before asks for: some (du), def (le) or to (au).
  mu: 'noun:* >3s.one <SG | some:du * >one | def:le * >3s.one | to:au * >one ; >m <M',
  fu: 'noun:* >3s.one <SG | some:de la * >one | def:la * >3s.one | to:à la * >one ; >f <F',
  plural: '* | pl:$1 >3p.many <PL | des $1 >many | les $1 >3p.many',
  mx: '* | some:un * ; @mu @plural($1)',
  fx: '* | some:une * ; @fu @plural($1)',
  m: '* ; @mx(*s)',
  f: '* ; @fx(*s)',
  l: "* | def:l'* | to:à l'*",
  lu: "* | some:de l'* ; @l",
  several: 'noun.pl:* | some:des * | def:les * | to:aux * ; >3p.many <PL',
  mp: '* ; @several >m <M',
  fp: '* ; @several >f <F',
  person: '* | $1 >3s.one.f <F.SG | une $1 >one.f | $1s >3p.many.f <F.PL ; @m',
  n: '* ; >pl',

  adj: 'm.one.M.SG:* | f.one.F.SG:$1 | m.many.M.PL:*s | f.many.F.PL:$1s ; through >plain',
  adjs: '* | m.many.M.PL:* ; @adj($1)',
  a: '* ; @adj(*e)',
  e: '* ; @adj(*)',
  eux: '*x ; @adjs(*se)',
  feeling: '* ; @a self',
};

export const far = ['self', 'm', 'f', 'one', 'many', 'object'];

const VOWEL = '(?=(?!oui|onze|ou$|où)[aeiouâéèêîôœ]|h(?!a[mnru]|ot-|onte|uit|âte)|y(?:$|[ _]))';
const beforeVowel = (words: string): RegExp => new RegExp(`(^|[ _'])${words}${VOWEL}`, 'gi');

const SUBJECT = '((?:je|tu|il|elle|on|ils|elles|ce|ça) )?';
const VERB = "((?:(?:me|te|se|le|la|les|lui|nous|vous|y|en) |[mtsl]')*[^ _]+)";
const TAKES_PERSON =
  '(?:aim|ador|détest|aid|écout|regard|touch|cherch|frapp|pouss|harcèl|embrass)es?|veu[xt]|voi[st]|(?:ent|att|compr)ends?';

export const joins: Join[] = [
  [/^me sens_douleur$/, 'sens_une douleur'],
  [/^me sens_m'ennuyer$/, "m'ennuie"],
  [/^quoi_est$/, "c'est quoi"],
  [/^(m'a .+)_(?:moi|me)$/, '$1'],
  [/^(je|tu)_\1 /, '$1 '],
  [/^ne ([mts]e)_\1 /, 'ne_$1 '],
  [/^([mts]e)_\1 /, '$1 '],
  // The negator wraps the verb, whether it is tapped before it or after.
  [/^(.*\bpas\b.*)_(?:ne … )?pas$/, '$1'],
  [/^([jc])'(?=.*_ne … pas$)/i, '$1e '],
  [/^(\S+)-([mt])oi_ne … pas$/, 'ne $2e $1 pas'],
  [new RegExp(`^${SUBJECT}${VERB}(.*)_ne … pas$`, 'i'), '$1ne $2 pas$3'],
  [/^ne_(me|te|se|le|la|les|lui|nous)$/, 'ne $1'],
  [new RegExp(`^(ne(?: (?:me|te|se|le|la|les|lui|nous))?)_(?!ne\\b|n')${VERB}`), '$1 $2 pas'],
  [/^(n[e'].*) pas_(rien|jamais|plus|personne|pas encore)$/, '$1_$2'],
  [/^(aide|regarde|donne|écoute|attends)_(?:moi|me)$/, '$1-moi'],
  [/^(peux|veux|pourrais|sais|es|as|vas|fais)_tu$/, '$1-tu'],
  [/^(c'est|ce n'est pas)_t[ue]$/, '$1_toi'],
  [new RegExp(`^(${TAKES_PERSON})_([mt])(?:e|oi)$`), '$2e $1'],
  [new RegExp(`^j'(${TAKES_PERSON})_te$`), 'je te $1'],
  [/^(?!encore)([^ ']+(?:er|ir|re))_(me|te|lui)$/, '$2 $1'],
  [
    /besoin_(?=(?:[mts]e |[mts]')?(?!pour$|encore$|sur$)[^ ']+(?:er|ir|re)$|faire |rentrer )/,
    'besoin de_',
  ],
  [/besoin_(?=(?:une?|l[ea]s?|[mts](?:on|a|es)|ça|ce|cette|ces|maman|papa)(?: |$))/, 'besoin de_'],
  [/((?:ai|as?|fait) mal)_(?:mon|le)$/, '$1_au'],
  [/((?:ai|as?|fait) mal)_[ml]a$/, '$1_à la'],
  [/((?:ai|as?|fait) mal)_[ml]es$/, '$1_aux'],
  [/besoin_te$/, 'besoin de_toi'],
  [
    /(^|^n(?:e |')(?!est ).* | n'ai | a )pas_(?:du |de la |de l'|des |une? (?!peu|jour))/,
    '$1pas_de ',
  ],
  [/(besoin|beaucoup|trop|peu|plus|moins|assez)_(?:du |de la |de l'|des )/, '$1_de '],
  [/(^| )à_le( (?![aeioué])|$)/, '$1au$2'],
  [/(^| )à_les\b/, '$1aux'],
  [/(^| )de_le\b/, '$1du'],
  [/(^| )de_les\b/, '$1des'],
  [beforeVowel('au_'), "$1à l'"],
  [beforeVowel('du_'), "$1de l'"],
  [beforeVowel('([mts])a_'), '$1$2on_'],
  [/^(?:ce|ça)_(?=est$|était$)/, "c'"],
  [beforeVowel('ce_'), '$1cet_'],
  [beforeVowel('(?:([jmtsnld]|qu)e|(l)a)[ _]'), "$1$2$3'"],
  [/^si_(?=ils?\b)/, "s'"],
];
