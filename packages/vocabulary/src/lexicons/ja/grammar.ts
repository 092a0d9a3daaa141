import type { Join } from '../../grammar/types';
import { nounPatterns } from './nouns';
import { verbPatterns } from './verbs';

// Lower-case tags are inflections, which an ending such as ない calls back for.
// Upper-case tags are the particles that a verb or an adjective asks of the noun before it.
export const patterns = {
  ...nounPatterns,
  ...verbPatterns,
  // $1 is the stem that takes endings: いい has よ.
  i: `*い | neg:$1くない | past:$1かった | neg.past:$1くなかった | $1く | ask:$1くして
    | ask.neg:$1くしないで ; <GA.WA`,
  na: `* | attr:*な | attr.neg:*じゃない | attr.past:*だった | attr.neg.past:*じゃなかった
    | ask:(*にして) | ask.neg:(*にしないで) ; <GA.WA`,
  number: '* | count:$1 | $1人 | $1歳 | $1回',
  // A present state that is said in the past tense: 疲れた.
  became: `*た | neg:*ていない | past:*ていた | neg.past:(*ていなかった) | pol:*ました
    | pol.neg:(*ていません) | pol.past:(*ていました) | pol.neg.past:(*ていませんでした) ; <GA.WA`,
};

export const joins: Join[] = [
  [/([てで])_て(?=い|もいい|ほし|くれ)/, '$1'],
  // Verbs with no potential form.
  [/([うくる])_(?=でき(?:る|な|た|ま))/, '$1ことが'],
  // A later verb's call passes through the copula, which takes no particle.
  [/[がを]_(?=です|だった|じゃな)/, '_'],
  [/です_だった$/, 'でした'],
  [/です_じゃない$/, 'ではありません'],
  [/^トイレが_ほし/, 'トイレに_行きた'],
];
