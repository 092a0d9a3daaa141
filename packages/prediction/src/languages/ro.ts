import { anyWord, common, withoutEnding } from './common';
import type { LanguageRules } from './types';

export const ro: LanguageRules = {
  ...common,
  abbreviations: ['dl', 'dna', 'dr', 'nr', 'str'],
  numberWords:
    anyWord(`zero unu doi două trei patru cinci șase șapte opt zece .+sprezece .+zeci sută
    sute mii milion`),
  slurs:
    anyWord(`handicapa[tțţ].* retarda?[tțţ]?(?:ul|ule|ă|a|i|e)? mongoloi[dz].* schilo[dz].* olog(?:ul|i)? oligofren.*
    [țţt]igan.* [țţ]igănc.* cioroi.* negrotei.* jidan.* jidov.* bozgor.* poponar.* bulangi.* găozar.*`),
  swearing:
    anyWord(`pul[aăie] pizd.* mui(?:e|st).* fut fut[eaiuăâ].* c[ăa]cat.* curv[aăe].* coaie.* cur curul
    târf.* dracu.* labagi.*`),
  stemFolds: [
    withoutEnding(
      'a e i u ul ului ii ei ele ile lor ilor elor uri at ata ate it ita ite este esc eaza',
      4
    ),
  ],
  sensitive: `abuz*, viol, violul*, viola*, violea*, violen*, maltrat*, molest*, agres*, hărțu*, pipăi*, ameninț*, lovit*,
    loveș*, lovesc, bătut*, mă bat*, bătaie, pălmui*, sugrum*, m-a atins, m-au atins, mă ating*, m-a rănit, făcut rău, încuiat*,
    sinuci*, mă omor, sex*, dezbrăcat*, porno*, incest*, penis*, puță, vagin*, vulv*, genital*, testicul*, clitoris*, sfârc*,
    sân, sâni, sânii, sânul, fund, fundul*, anus*, masturb*, însărcinată, gravidă, secret`,
};
