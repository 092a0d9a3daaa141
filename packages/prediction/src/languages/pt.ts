import { anyWord, common, withoutEnding } from './common';
import type { LanguageRules } from './types';

export const pt: LanguageRules = {
  ...common,
  abbreviations: ['sr', 'sra', 'dr', 'dra', 'prof'],
  numberWords: anyWord(`zero dois duas tr[eê]s quatro cinco seis sete oito nove dez onze doze treze
    (?:c|qu)atorze quinze dez[ea](?:sseis|ssete|nove) dezoito vinte (?:tri|quare|cinque|sesse|sete|oite|nove)nta cem mil milhão`),
  slurs: anyWord(
    `retardad[oa] mongol[oó]ide debil[oó]ide aleijad[oa] perneta crioul[oa] tição japa
    viad(?:o|inho) bicha bichona boiola baitola paneleiro marica sapat(?:ão|ona) fufa traveco`,
    's'
  ),
  swearing: anyWord(
    `merda bosta porra caralho cacete put[oa] putaria f[ou]d(?:a|er|e|eu|am|id[oa]|endo) b[uo]ceta cu
    cuzão piroca arrombad[oa] babaca vadia cabrão escrota otári[oa] punheta`,
    's'
  ),
  stemFolds: [
    withoutEnding(
      'a e o as es os am em ar er ir ou eu iu ad[oa]s? id[oa]s? ando endo avam? aram eram',
      4
    ),
  ],
  sensitive: `abus*, estupr*, violad*, violou, violar*, violação, violen*, maltrat*, maus tratos, assedi*, molest*,
    agred*, agress*, apalp*, ameaç*, espanc*, surra, me bat*, bateu me, bate me, bateu em mim, bate em mim, apanhei, chut*,
    pontapé*, estrangul*, me toc*, tocou me, tocou em mim, me toque, me machuc*, me mago*, magoou me, me tranc*,
    bullying, suicid*, me matar, sexo, sexua*, nu, nua, pelad*, porno*, incest*, pênis, pinto, vagin*, vulva*,
    genita*, testícul*, clitóris, mamilo*, seio, seios, bunda, bumbum, masturb*, grávida, gravidez, segredo`,
  harmless: 'pint(?:a|e|ou)\\S* graves?',
};
