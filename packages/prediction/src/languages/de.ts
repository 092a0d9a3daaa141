import { anyWord, common, withoutEnding } from './common';
import type { LanguageRules } from './types';

export const de: LanguageRules = {
  ...common,
  keyFolds: [...common.keyFolds, [/ß/g, 'ss']],
  abbreviations: ['dr', 'prof', 'bzw', 'ca', 'nr', 'z', 'b'],
  numberWords: anyWord(`null eins zwei zwo drei vier fünf sechs sieben acht neun elf zwölf .*zehn
    .*(?:zwanzig|drei(?:ß|ss)ig|vierzig|fünfzig|sechzig|siebzig|achtzig|neunzig|tausend) (?!jahr).*hundert million(?:en)?`),
  slurs: anyWord(
    `spasti? spacko mongo mongoloid kr(?:ü|ue)ppel missgeburt behindi schwachsinnige liliputaner
    neger.* nigger.* bimbo kanac?ke polacke itaker schlitzauge kameltreiber zigeuner.* judensau
    untermensch schwuchtel tunte kampflesbe transe`,
    'e|n|en|r|s'
  ),
  swearing: anyWord(
    `.*schei(?:ß|ss).* beschissen.* arsch.* verarsch.* (?:ge|ver)?fick.* fuck fotze hure hurensohn nutte
    schlampe wichs.* kacke verdammt.* verpiss.* piss(?:e|t) mistkerl miststück drecksau bastard titte`,
    'n|e'
  ),
  stemFolds: [withoutEnding('e en er es em n s t st et te ten test', 4)],
  prefixes: 'ge|an|ange|ver|zu',
  compoundStem: 7,
  sensitive: `*missbrauch*, *misshandl*, *misshandel*, *vergewaltig*, gewalt, gewalttät*, *belästig*, *grapsch*,
    angefasst, anfass*, fasst mich, fass mich, mich berührt, berührt mich, geschlagen, schlägt, schlug*, *prügel*,
    gehauen, haut mich, getreten, tritt mich, gewürgt, *ohrfeig*, bedroh*, gedroht, droh*, *mobb*, eingesperrt, wehgetan,
    weh getan, selbstmord*, suizid*, umbringen, sex*, nackt*, *porno*, inzest*, penis*, pimmel*, vagin*, vulva*,
    scheide, *genital*, geschlechtsteil*, intim*, hoden*, klitoris, brustwarze*, brüste*, busen, po, popo, masturb*,
    schwanger*, geheimnis*`,
  harmless: 'gefahren (?:vor|fehl|nach)geschlagen entscheide\\S* versicher\\S*',
};
