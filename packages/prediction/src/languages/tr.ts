import { anyWord, common, withoutEnding } from './common';
import type { LanguageRules } from './types';

export const tr: LanguageRules = {
  ...common,
  caseLocale: 'tr',
  keyFolds: [...common.keyFolds, [/ı/g, 'i']],
  abbreviations: ['dr', 'prof', 'sn', 'vb'],
  numberWords: anyWord(`sıfır iki üç dört beş altı yedi sekiz dokuz on yirmi otuz kırk elli altmış
    yetmiş seksen doksan yüz bin milyon`),
  slurs: anyWord(
    `gerizek[aâ]l[ıi] özürlü embesil moron mongol ibne.* puşt nonoş götveren zenci çingene kıro g[aâ]vur`,
    '(?:l[ae]r)?(?:[yn]?[ıiuüae]|n?[ıiuü]n|s[ıiuü]n|d[ıiuü]r)?'
  ),
  swearing:
    anyWord(`sik sik(?:tir|er|ey|iş|ik|im|ti|ici|mek).* amk amına amını amcı[kğ].* orospu.* piç(?:i|ler|in)? göt
    göt(?:ü|ün|üne|ünü|ler) yarr?a[kğ] yarr?ağ.* bok bok(?:u|tan|a|lu) kahpe.* kalta[kğ].* pezeven[kg].* sürtü[kğ].* yavşak`),
  stemFolds: [
    withoutEnding(
      '(?:l[ae]r)?(?:[iu]?[mn](?:[iu]z)?|s?[iu])?(?:[yn]?[iuae]|n?[dt][ae]n?|n?[iu]n|y?l[ae])? m[ae]k (?:[dt][iu]|m[iu]s|[iu]?yor(?:du)?)(?:[iu]?m|n|l[ae]r)?',
      4
    ),
  ],
  sensitive: `istismar*, tecavüz*, taciz*, şiddet, şiddete, şiddeti, saldır*, sarkıntı*, elledi*, elliyor*, elleme*, dokundu*, dokunuyor*,
    dokunma*, vurdu*, vuruyor*, vurma*, dövdü*, dövüyor*, dövül*, dayak*, tokat*, tekme*, boğazımı sık*, tehdi*, zorba*, canımı yak*, canımı acıt*,
    zarar ver*, kilitle*, intihar*, kendimi öldür*, seks, seksi, cinsel*, çıplak*, porno*, ensest*, penis*, pipi*, vajina*, vulva*, genital*,
    testis*, klitoris*, meme*, göğüsler*, popo*, makat*, anüs*, mastürb*, hamile*, özel bölge*, sır, sırr*`,
  harmless: 'adeta sıra\\S*',
};
