import { anyWord, common, withoutEnding } from './common';
import type { LanguageRules } from './types';

export const pl: LanguageRules = {
  ...common,
  keyFolds: [...common.keyFolds, [/ł/g, 'l']],
  abbreviations: ['np', 'ul', 'prof', 'tzn', 'godz'],
  numberWords:
    anyWord(`zero jeden dwa trzy cztery pięć sześć siedem osiem dziewięć dziesięć .+naście
    dwadzieścia .+dzieści .+dziesiąt sto dwieście trzysta czterysta .+[ćm]set tysiąc milion`),
  slurs:
    anyWord(`debil.* imbecyl.* niedorozw(?:ój|oj).* kalek[aąęio] kuternog.* down czarnuch.* murzyn.*
    ciapat.* żółt(?:ek|ki) żydek żydki żydzisk.* kacap.* szwab(?:y|a|ów)? ciot[ayoę] pedzi[ou].* pedał pedale lesb[ayoę]`),
  swearing:
    anyWord(`.*kurw.* c?huj.* .*pierd[oa]l.* (?:|z|za|po|wy|od|prze|na|u|roz|do)jeb.* pizd.* gówn.*
    dup(?:a|ek|ku|ie|y|ę) suk[aoi] sukinsyn.* dziwk.* kutas.* cholern.* cholera`),
  stemFolds: [
    withoutEnding(
      'a e i o u y em ie om ow ach ami ego emu ej ym ych [aiye]c [aiye]l [aiye]l[aiy] [aiye]l[ae]m uje',
      4
    ),
  ],
  prefixes: 'z|s|po|u|wy|za',
  sensitive: `*gwałc*, gwałt, gwałtu, gwałtem, molest*, przemoc*, znęc*, maltret*, napastow*, wykorzystał mnie, obmac*, dotyk*,
    dotkn*, bije, biją, bił mnie, biła mnie, mnie bił*, pobił*, pobit*, zbił*, uderz*, kopn*, kopie mnie, dusił*, groz*, groźb*,
    *krzywd*, dręcz*, nęka*, dokucz*, zamknął mnie, zamyka mnie, samobój*, zabić się, się zabić, seks*, nagi, naga, nago, nagie*,
    porno*, kazirod*, penis*, siusiak*, pochwa, pochwy, pochwie, pochwę, wagin*, srom*, genital*, jądra, łechtacz*, sutk*, piersi*,
    pupa, pupę, pupie, pupy, pośladk*, odbyt, odbytu, odbycie, masturb*, ciąża, ciąży, sekret, tajemnic*`,
  harmless: 'pochwa[lł]\\S* być był[aoy]?',
};
