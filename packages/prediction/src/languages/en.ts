import { anyKey, common } from './common';
import type { LanguageRules } from './types';

export const en: LanguageRules = {
  ...common,
  abbreviations: ['mr', 'mrs', 'ms', 'dr', 'prof', 'vs'],
  soundFolds: [
    [/^[kgp]n/, 'n'],
    [/^wr/, 'r'],
    [/^ps/, 's'],
    [/^who/, 'ho'],
    [/^hour/, 'our'],
    [/^on(c?e)$/, 'won$1'],
    [/mb$/, 'm'],
    [/ould/g, 'ud'],
    [/alk/g, 'ok'],
    [/(eno|^ro|^to|^co|^la)ugh/g, '$1f'],
    [/gh/g, ''],
    [/ph/g, 'f'],
    [/sch/g, 'sk'],
    [/t?ch|t(?=ure)/g, 'C'],
    [/sh|^s(?=ure|ugar)|(?:ss?|t|c)i(?=on|a[ln]|ous|en[tc])/g, 'S'],
    [/th/g, 'T'],
    [/c(?=[eiy])|z/g, 's'],
    [/qu/g, 'kw'],
    [/[cq]/g, 'k'],
    [/x/g, 'ks'],
    [/dg|j/g, 'g'],
    [/(.)\1+/g, '$1'],
    [/^[aeiou]/, 'A'],
    [/(?:y|ie?)$/, 'Y'],
    [/\B[aeiouyhw]/g, ''],
  ],
  numberWords: anyKey(`zero one two three four five six seven eight nine ten eleven twelve
    (?:thir|four|fif|six|seven|eigh|nine)teen (?:twen|thir|for|fif|six|seven|eigh|nine)ty
    hundred thousand million billion`),
  slurs: anyKey(
    `.*nigg(?:er|a|ah|uh|az) nignog negro negroe negress coon dark(?:ie|y) jigg?aboo sambo
    golliwog wog pickaninny mulatto kaffir chink chinky chinam[ae]n gook jap coolie slanteye paki
    raghead towelhead kike yid heeb spick? beaner wetback wop dago kraut polack gypp?o gypped pikey
    redskin injun squaw abo honk(?:e?y|ie) halfbreed fag faggy fagg?ot (?:bull)?dyke homo lesbo
    poofter trann(?:y|ie) shemale ladyboy retard retarded tard (?:fuck|lib)tard spazz? spazzy
    spacker mong mongoloid crippled? midget gimp schizo`,
    's'
  ),
  swearing: anyKey(
    `.*fuck.* (?:bull|horse|dip|ape|bat)?shit(?:e|ty|ting|ted|head|hole|load)? (?:god)?damn(?:ed|it)?
    (?:god)?dammit (?:dumb|jack|bad|smart|kick)?ass(?:es)? arse (?:ass|arse)hole bitch.* bastard
    bollock bugger crap(?:py|ped|ping)? cunt cock(?:sucker)? dick(?:head)? douche(?:bag)?
    piss(?:ed|es|ing)? puss(?:y|ie) slut(?:ty)? whore skank tit titt(?:y|ie) tosser twat
    wank(?:er|ing)? wtf stfu lmf?ao`,
    's'
  ),
  stemFolds: [
    [/^(?:a|an|the|my|some|really|just|very|so)$/, ''],
    [/^im$/, 'i am'],
    [/^(?:do|did|does)nt$/, 'do not'],
    [/^(?:did|does)$/, 'do'],
    [/^was$/, 'am'],
    [/^somebody/, 'someone'],
    [/^(?:took|taken)$/, 'take'],
    [/^stolen?$/, 'steal'],
    [/^felt$/, 'feel'],
    [/^(?:pic|picture)s?$/, 'photo'],
    [/(..)ie[sd]$/, '$1y'],
    [/(..[^isu])s$/, '$1'],
    [/(...)(?:ing|ed|e)$/, '$1'],
    [/^hitt$/, 'hit'],
  ],
  sensitive: `abuser, abusive, assault, molest, molester, grope, incest, rapist, sexual, sexually,
    nude, porn, threat, punch, slap, slapped, strangle, beat me, hurt me, hurt myself, kill myself,
    suicide, suicidal, unsafe, dangerous, safety, call cops, genital, vaginal, anal, clitoris,
    scrotum, rectum, nipple, boob, tit, butt, buttock, bum, willy, dick, cock, pussy, crotch,
    groin, masturbate, pregnancy, locked me, leave me alone, beaten, bit me, bite me, burn me,
    choke me, drugged, fondle, force me, grab me, grabbed me, grabbing me, harass, harassment,
    neglect, pinch me, shook me, shove me, smack, spank, stalk me, stalker, tie me up, violent,
    violence, scared of, afraid of, frightened of, cut myself, cutting myself, harm myself,
    self harm, overdose, want to die, end my life`,
};
