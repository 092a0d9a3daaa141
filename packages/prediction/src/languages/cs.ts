import { anyWord, common, withoutEnding } from './common';
import type { LanguageRules } from './types';

export const cs: LanguageRules = {
  ...common,
  abbreviations: ['např', 'tzv', 'mudr', 'ing', 'p'],
  numberWords:
    anyWord(`nula jedna dva dvě tři čtyři pět šest sedm osm devět deset .+náct dvacet třicet
    čtyřicet .+desát sto tisíc milion`),
  slurs:
    anyWord(`retard.* debil.* dement(?:i|e|a|ní)? imbecil.* mrzá[kc].* kripl.* mongoloid.* negr.* cikán.* cigoš.* židá[kc].*
    rákosní[kc].* čmoud.* buzerant.* buzn[ayuo] teplouš.*`),
  swearing:
    anyWord(`.*kurv.* p[ií]č[aeiou].* kund[ayuo] č[uůú]rá[kc].* kokot.* hovn[oaeu].* prdel.* srač.* (?:po|na|za|vy)?sr(?:át|al[ai]?|an[ýáé])
    ser[ue] mrd.* zmrd.* šuk[aá].* hajzl.* děvk.*`),
  stemFolds: [
    withoutEnding(
      'a e i o u y em ou ach ech ami eho emu ym ych [aie]t [aie]l [aie]l[aiy] uje oval ovala ovat',
      4
    ),
  ],
  prefixes: 'z|u|po|vy|za',
  sensitive: `znásil*, násil*, zneuž*, týr*, obtěž*, osahá*, sahá*, sáhl*, dotýk*, dotkl*, nedotýk*, nesahej*, bije*, bijí, bil, zbil*, mlát*, uhodil*, praštil*,
    fack*, kopl*, kope, kopal*, škrt*, vyhrož*, šikan*, ublíž*, zamkl*, zamyká, sebevra*, sebepošk*, se zabít, sex*, nahý, nahá, nahé*, nahou, porn*, incest*,
    penis*, pindík*, vagín*, pochva, pochvu, pochvě, vulv*, genitál*, přirození, varle, varlat*, klitoris*, bradavk*, prsa, prsou, zadek, zadku, zadeč*, konečník*, masturb*,
    těhot*, tajemstv*`,
  harmless: 'bíl[áýéí] přirozen[ěéýá] vás',
};
