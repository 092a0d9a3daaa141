import type { Join } from '../../grammar/types';

const CLASSIFIERS = [...'只条张块家颗杯件辆把位份根瓶台碗副片顿双支头包扇朵卷顶架本封节部首匹棵座'];

/** A form with every tag answers any call as it is, so a chosen 第一 stays before a noun. */
const KEPT = ['COUNT', '个', ...CLASSIFIERS].join('.');

const counted = (stem: string): string =>
  CLASSIFIERS.map(unit => `${unit}:(${stem}${unit})`).join(' | ');

// A noun calls back with its classifier, which a number or a pointing word then takes.
export const patterns = {
  n: '* <$1 | 一$1*',
  det: `*个 | COUNT:(*) | ${counted('*')}`,
  number: `* | COUNT:($1) | 个:$1个 | ${counted('$1')} | ${KEPT}:第* | ${KEPT}:$1点 | ${KEPT}:$1岁`,
  pronoun: '* ; <OBJ',
  verb: '* | *了 | 不* | 没* | 别*',
  activity: '* | 在* ; @verb',
  action: '* | *过 | *一下 ; @activity',
  state: '* | 不* | 很* | 最*',
  modal: '* | 不* | *不*',
  adj: '* | 很* | 不* | 太*了 | 有点* | 更* ; through',
  person: '* <个 | *们 | 一个*',
};

export const joins: Join[] = [
  [/^不_(?=有)/, '没_'],
  [/^去_家$/, '回_家'],
  [/^([这那])个_(?=不?是)/, '$1_'],
  // Numbers that are built from several tiles.
  [/十_两/, '十_二'],
  [/^([一二三四五六七八九两])_一(?=[百千])/, '$1_'],
  [/^二_(?=[百千])/, '两_'],
];
