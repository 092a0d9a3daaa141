import { anyWord, common, withoutEnding } from './common';
import type { LanguageRules } from './types';

export const es: LanguageRules = {
  ...common,
  abbreviations: ['sr', 'sra', 'srta', 'dr', 'dra', 'ud', 'uds'],
  numberWords: anyWord(`cero uno dos tres cuatro cinco seis siete ocho nueve diez once doce trece
    catorce quince dieci.+ veint[ei].* (?:trei|cuare|cincue|sese|sete|oche|nove)nta cien .*cient[oa]s mil millón`),
  slurs: anyWord(
    `subnormal(?:es)? retrasad[oa] retardad[oa] mongol[oa] mong[oó]lic[oa] mongolit[oa] tarad[oa] tullid[oa]
    lisiad[oa] minusv[aá]lid[oa] maric(?:a|[oó]n|ona|ones) joto bollera tortillera marimacho travelo
    sudaca negrata panchito moraco gachup[ií]n`,
    's'
  ),
  swearing: anyWord(
    `mierda jod(?:er.*|id[oa]|e|a|an|iendo|ió) j[oó]dete put[oa] putada hij[oa]puta hijueputa coño
    cabr(?:[oó]n|ona|ones) gilipolla gilipollez pendej[oa] ching(?:a|ar|ad[oa]|ue) carajo coj(?:ón|ones) hostia
    polla verga foll(?:ar|ando|ado) culero bolud[oa] pelotud[oa] capullo zorra imb[eé]cil(?:es)?`,
    's'
  ),
  stemFolds: [
    withoutEnding(
      'a e o as es os an en ar er ir ad[oa]s? id[oa]s? ando iendo aba[ns]? aron ieron [ai]ste [aei]r[mts]e',
      4
    ),
  ],
  sensitive: `abus*, viola*, violo, violen*, maltrat*, acoso, acosa*, agredi*, agresion, agresor*, manose*,
    amenaz*, golpe*, paliza, patada*, patea*, pateo, abofete*, estrangul*, me peg*, pegarme, me toco,
    me toca, me tocab*, me tocaron, tocarme, tocandome, me toques, me lastim*, me encerr*, me encierr*, hizo daño, hace daño,
    hacen daño, hecho daño, hacerme daño, suicid*, matarme, sexo, sexual*, desnud*, porno*, incesto, pene, penes,
    vagin*, vulva*, genital*, testicul*, clitoris, pezon*, teta, tetas, senos, culo, nalga*, masturb*,
    embarazo, embarazada, secreto`,
  harmless: 'años?',
};
