import { anyWord, common, withoutEnding } from './common';
import type { LanguageRules } from './types';

export const nl: LanguageRules = {
  ...common,
  digraph: 'ij',
  abbreviations: ['dhr', 'mevr', 'dr', 'bijv', 'nr'],
  numberWords: anyWord(`nul één twee drie vier vijf zes zeven acht negen elf twaalf .*tien
    .*(?:twin|der|veer|vijf|zes|zeven|negen)tig (?:.*n)?tachtig .*honderd .*duizend miljoen`),
  slurs: anyWord(
    `mongool(?:tje)? mongolen debiel imbeciel achterlijke? zwakzinnige? spast neger(?:in|tje)? nikker roetmop
    spleetoog spleetogen poepchinees geitenneuker zandneger zigeuner flikker mietje manwijf`,
    's|en'
  ),
  swearing: anyWord(
    `kut.* klootzak(?:ken)? klote.* lul godver.* verdom(?:me|de?) (?:ge)?neuk.* fuck.* shit hoer slet
    trut tering(?:lijer)? tyfuslijer kanker(?:lijer|hoer|zooi) stront oprotten`,
    's|en'
  ),
  stemFolds: [withoutEnding('e en s t d te de ten den je jes', 4)],
  prefixes: 'ge|aan|aange|op|opge',
  compoundStem: 7,
  sensitive: `*misbruik*, *mishandel*, *verkracht*, aanrand*, aangerand, geweld, gewelddadig*, betast*, aangeraakt,
    aanrak*, raakt me, raakte me, raak me, zat aan me, zit aan me, geslagen, slaat, sloeg*, geschopt, schopt*, gewurgd,
    *dreig*, gepest, pest*, opgesloten, pijn gedaan, doet me pijn, deed me pijn, zelfmoord*, zelfdoding, suïcid*, seks*,
    sex, naakt*, bloot, blote, *porno*, incest*, penis*, piemel*, vagin*, vulva*, geslachtsde*, testikel*, clitoris,
    tepel*, borsten, billen, kont, masturb*, zwanger*, geheim*`,
  harmless: '(?:ge)?stel(?:t|d|de|den)? vrije? scheen bill pesto',
};
