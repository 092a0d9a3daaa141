import { anyWord, common, withoutEnding } from './common';
import type { LanguageRules } from './types';

export const it: LanguageRules = {
  ...common,
  abbreviations: ['sig', 'dott', 'prof', 'dr'],
  numberWords:
    anyWord(`zero due tre quattro cinque sette otto nove dieci (?:un|do|tre|quattor|quin|se)dici
    dici(?:assette|otto|annove) (?:vent|trent|quarant|cinquant|sessant|settant|ottant|novant)(?:uno|otto|[ia](?:due|tr[eé]|quattro|cinque|sei|sette|nove)?)
    cento mille milion[ei]`),
  slurs:
    anyWord(`mongoloid[ei] ritardat[oaie] h?andicappat[oaie] minorat[oaie] subnormal[ei] storpi[oae]?
    cerebroles[oaie] negr[oaie] negrett[oaie] terron[eia] zingar[oaie] crucc(?:o|hi) froci[oa]? ricchion[ei]
    culatton[ei] checc(?:a|he)`),
  swearing: anyWord(`cazz.* incazz.* merd.* stronz.* (?:vaf)?fanculo fott[aeiou].* puttan.* troi[ae]
    coglion.* minchi.* bastard[oaie] fig(?:a|he) fica mignott[ae] zoccola incul[aeo].* pompin[oi]`),
  stemFolds: [
    withoutEnding(
      'a e i o are ere ire at[aeio] it[aeio] ut[aeio] ano ono ava avano ando endo [aei]rmi',
      4
    ),
  ],
  sensitive: `abus*, stupr*, violen*, maltratt*, molest*, aggred*, aggression*, palpeggi*, minacc*, picchi*,
    schiaff*, botte, a calci, strangol*, bull*, mi tocc*, toccarmi, ha toccat*, hanno toccat*, mi ha fatto male,
    fatto del male, farmi del male, rinchius*, suicid*, uccidermi, sesso, sessual*, nudo, nuda, nudi, nude, porno*,
    incest*, pene, pisellino, vagin*, vulv*, genital*, testicol*, clitorid*, capezzol*, seno, tette, culo,
    masturb*, incinta, gravidanz*, segreto`,
  harmless: 'tett[oi] pena',
};
