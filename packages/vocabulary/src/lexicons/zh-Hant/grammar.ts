import type { Join } from '../../grammar/types';
import { countingPatterns, numberJoins } from '../zh-Hans/counting';

const CLASSIFIERS = [...'隻張顆台件家條片杯份支塊位瓶根把碗間雙副盤扇封則部朵包頂架艘本堂首匹棵座'];

export const patterns = {
  ...countingPatterns('個', CLASSIFIERS, ['第*', '$1點', '$1歲']),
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
  [/^要_家$/, '要_回家'],
  [/^去_家$/, '回_家'],
  [/^([這那])個_(?=不?是)/, '$1_'],
  ...numberJoins('兩'),
  [/^要_還要$/, '還要'],
  [/^要_廁所$/, '要_上廁所'],
  [/^看看_(?=電[視影])/, '看_'],
  // The tile for "me" is 給我, of which a verb may need only part.
  [/^(?:(給)|(幫)忙)_給我$/, '$1$2我'],
  [/(了我)_給我$/, '$1'],
];
