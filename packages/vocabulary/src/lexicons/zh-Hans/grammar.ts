import type { Join } from '../../grammar/types';
import { countingPatterns, numberJoins } from './counting';

const CLASSIFIERS = [...'只条张块家颗杯件辆把位份根瓶台碗副片顿双支头包扇朵卷顶架本封节部首匹棵座'];

export const patterns = {
  ...countingPatterns('个', CLASSIFIERS, ['第*', '$1点', '$1岁']),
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
  [/^要_家$/, '要_回家'],
  [/^去_家$/, '回_家'],
  [/^([这那])个_(?=不?是)/, '$1_'],
  ...numberJoins('两'),
  [/^要_还要$/, '还要'],
  [/^要_厕所$/, '要_上厕所'],
  [/^看看_(?=电[视影])/, '看_'],
  // The tile for "me" is 给我, of which a verb may need only part.
  [/^(?:(给)|(帮)忙)_给我$/, '$1$2我'],
  [/(了我)_给我$/, '$1'],
];
