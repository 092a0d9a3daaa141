import type { Join } from '../../grammar/types';
import { nounPatterns } from './nouns';

/** The four stems of a verb or an adjective, as in 먹어, 먹, 먹었 and 먹을. */
type Stems = readonly [string, string, string, string];

const tenses = (tag: string, [casual, stem, past, future]: Stems): string =>
  `${tag}:${casual}요 | ${tag}.past:${past}어요 | ${tag}.future:${future} 거예요
  | ${tag}.casual:${casual} | ${tag}.go:(${stem}고) | ${tag}.l:(${future})`;

const OWN: Stems = ['*', '$1', '$2', '$3'];
const WITH_AN: Stems = ['안 *', '안 $1', '안 $2', '안 $3'];
const WITH_ANTA: Stems = ['$1지 않아', '$1지 않', '$1지 않았', '$1지 않을'];

const state = (yes: Stems, no: Stems): string => `${tenses('yes', yes)} | ${tenses('neg', no)}`;
const verb = (yes: Stems, no: Stems): string =>
  `${state(yes, no)} | yes.ask:(${yes[0]}) | neg.ask:(${yes[1]}지 말아) | ji:(${yes[1]}지)
  ; >verb <TOPIC`;

// Lower-case tags are inflections, which a helper such as 싶어요 calls back for.
// Upper-case tags are the particles that a verb or an adjective asks of the noun before it.
export const patterns = {
  ...nounPatterns,
  verb: verb(OWN, WITH_AN),
  verbLong: verb(OWN, WITH_ANTA),
  // 안 splits a noun from its 하다: 공부 안 해요.
  hada: verb(['*해', '*하', '*했', '*할'], ['* 안 해', '* 안 하', '* 안 했', '* 안 할']),
  alda: verb(['*알아', '*알', '*알았', '*알'], ['*몰라', '*모르', '*몰랐', '*모를']),
  state: `${state(OWN, WITH_AN)} ; <SUBJ.TOPIC`,
  stateLong: `${state(OWN, WITH_ANTA)} ; <SUBJ.TOPIC`,
  // $4 is the form before a noun: 큰 공.
  quality: `${state(OWN, WITH_AN)} | yes.attr:$4 | neg.attr:(안 $4) ; <SUBJ.TOPIC`,
  issda: `${state(['*있어', '*있', '*있었', '*있을'], ['*없어', '*없', '*없었', '*없을'])} ; <SUBJ.TOPIC`,
  number: '* | native:$1 | sino:$2 | $1 개 | $1 명 | $1 살 | $1 번',
};

const AFTER_VOWEL = new Map([
  ['은', '는'],
  ['이', '가'],
  ['을', '를'],
  ['이랑', '랑'],
  ['이나', '나'],
  ['이에요', '예요'],
  ['이었어요', '였어요'],
  ['이야', '야'],
  ['으로', '로'],
]);

function fitParticle(pair: string): string {
  const [word = '', particle = ''] = pair.split('_');
  // 으로 alone also shortens after ㄹ.
  const ending = particle === '으로' ? /[\u1161-\u1175]$|\u11af$/ : /[\u1161-\u1175]$/;
  return ending.test(word.normalize('NFD'))
    ? `${word}_${AFTER_VOWEL.get(particle) ?? particle}`
    : pair;
}

export const joins: Join[] = [
  fitParticle,
  [/^저_가$/, '제가'],
  [/^나_가$/, '내가'],
  [/^너_가$/, '네가'],
  [/^누구_가$/, '누가'],
  // The negative form that 안 calls for carries its own negation.
  [/^안_(?=(?:.* )?[안못] |.*(?:않|없|마세요|말아)|몰[라랐]|모[르를])/, ''],
  // Two is written 2, because 이 would be taken for the subject particle.
  [/^2_(?=[분년원백천만]$)/, '2'],
  [/([일삼사오육칠팔구십])_(?=[백천]$)/, '$1'],
  [/요_요\?$/, '요?'],
  [/^(도와주세요)_(?:주세요|원해요)$/, '$1'],
  [/^화장실을_원해요$/, '화장실에_가고 싶어요'],
];
