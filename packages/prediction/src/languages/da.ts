import { anyWord, common, withoutEnding } from './common';
import type { LanguageRules } from './types';

export const da: LanguageRules = {
  ...common,
  keyFolds: [...common.keyFolds, [/ø/g, 'o']],
  abbreviations: ['hr', 'dr', 'kl', 'ca', 'eks'],
  numberWords:
    anyWord(`nul to tre fire fem seks syv otte ni ti elleve tolv (?:tret|fjor|fem|seks|syt|at|nit)ten
    (?:.+og)?(?:tyve|tredive|fyrre|halvtreds|tres|halvfjerds|firs|halvfems) hundrede? tusinde? million`),
  slurs:
    anyWord(`spasser.* mongol(?:en|er|barn)? retardere[td]e? åndssvage? evnesvage? krøbling.* neger.* negre.* nigger.* perker.*
    sigøjner.* skævøje.* jødesvin bøsserøv.* bøssekarl.* svans(?:en|et)?`),
  swearing:
    anyWord(`fuck.* lort(?:e.*)? pis pisse.* fanden fandeme satans sgu helvede kraftedeme røv(?:en|hul.*)? pik(?:ken)?
    fisse.* kusse.* knep(?:pe.*) luder.* kælling.* skide`),
  stemFolds: [withoutEnding('e n r s t en et er es ne ede te ene erne', 4)],
  compoundStem: 8,
  sensitive: `*overgreb*, voldt*, vold, volden, voldelig*, *mishandl*, *misbrug*, krænk*, chikan*, befaml*, gramse*, slår, slog, slået, spark*, kvæl*,
    rørte mig, rørte ved, rører ved, rør mig, gjorde mig fortræd, gjorde mig ondt, true, truer, truede, truet, trussel*, trusler, mobb*, mobning, låst inde, låste mig, spærret inde, selvmord*,
    selvskad*, sex*, seksuel*, nøgen*, nøgne, porno*, incest*, penis*, tissemand*, tissekone*, vagin*, skeden, vulva*, kønsdel*, kønsorgan*, underliv*, testik*, klitoris,
    bryst*, numse*, onan*, gravid*, hemmelig*`,
  harmless: 'nogen\\S* noget nogle',
};
