import { anyWord, common, withoutEnding } from './common';
import type { LanguageRules } from './types';

export const sv: LanguageRules = {
  ...common,
  abbreviations: ['dr', 'kl', 'ex'],
  numberWords:
    anyWord(`noll två tre fyra fem sex sju åtta nio tio elva tolv (?:tret|fjor|fem|sex|sjut|ar|nit)ton
    tjugo.* (?:tret|fyr|fem|sex|sjut|åt|nit)tio.* hundra tusen miljon`),
  slurs:
    anyWord(`mongo(?:t|n|loid)? efterbliv(?:en|et|na) krympling.* missfost.* sinnesslö.* neger.* negrer.* nigger.*
    svartskall.* blatte.* blattar.* zigenar.* tattar.* lappjäv.* judesvin.* guling.* bögjäv.* fjoll(?:a|an|or) transa`),
  swearing:
    anyWord(`fan jävl.* jävel.* djävl.* helvete.* satans fitt(?:a|an|or) kuk(?:en|ar)? knull.* hor(?:a|an|or|unge)
    skit skitstövel röv(?:en|hål)? arsle.* slyna fuck.*`),
  stemFolds: [
    withoutEnding('a e n s t en et ar er or an na ad at ade ades ats as de te arna erna orna', 4),
  ],
  compoundStem: 8,
  sensitive: `*övergrepp*, *våldt*, våld, våldet, våldsam*, *misshand*, ofreda*, trakass*, tafsa*, slår, slog, slagen, slagit, spark*, strypt*,
    rörde mig, rör mig, rörde vid, tog på mig, gjorde mig illa, gör mig illa, skada mig, skadade mig, hot, hota*, mobb*, inlåst*, låste in, självmord*,
    ta mitt liv, sex, sexuell*, naken*, nakna, porr*, incest*, penis*, snopp*, snipp*, vagin*, slida*, vulva*, könsorgan*, underliv*, testik*, pung, pungen, klitoris,
    bröst*, rumpa*, stjärt*, onan*, gravid*, hemlig*`,
  harmless: 'slags vald valde valda',
};
