import type { Join } from '../../grammar/types';

const CLASSIFIERS = [...'隻張顆台件家條片杯份支塊位瓶根把碗間雙副盤扇封則部朵包頂架艘本堂首匹棵座'];

/** A form with every tag answers any call as it is, so a chosen 第一 stays before a noun. */
const KEPT = ['COUNT', '個', ...CLASSIFIERS].join('.');

const counted = (stem: string): string =>
  CLASSIFIERS.map(unit => `${unit}:(${stem}${unit})`).join(' | ');

// A noun calls back with its classifier, which a number or a pointing word then takes.
export const patterns = {
  n: '* <$1 | 一$1*',
  det: `*個 | COUNT:(*) | ${counted('*')}`,
  number: `* | COUNT:($1) | 個:$1個 | ${counted('$1')} | ${KEPT}:第* | ${KEPT}:$1點 | ${KEPT}:$1歲`,
  pronoun: '* ; <OBJ',
  verb: '* | *了 | 不* | 沒* | 不要*',
  activity: '* | 在* ; @verb',
  action: '* | *過 | *一下 ; @activity',
  state: '* | 不* | 很* | 最*',
  modal: '* | 不* | *不*',
  adj: '* | 很* | 不* | 太*了 | 有點* | 比較* ; through',
  person: '* <個 | *們 | 一個*',
};

export const joins: Join[] = [
  [/^不_(?=有(?!趣))/, '沒_'],
  [/^去_家$/, '回_家'],
  [/^([這那])個_(?=不?是)/, '$1_'],
  // Numbers that are built from several tiles.
  [/十_兩/, '十_二'],
  [/^([一二三四五六七八九兩])_一(?=[百千])/, '$1_'],
  [/^二_(?=[百千])/, '兩_'],
];
