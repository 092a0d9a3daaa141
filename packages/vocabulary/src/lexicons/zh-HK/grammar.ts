import type { Join } from '../../grammar/types';
import { counted, countingPatterns, numberJoins } from '../zh-Hans/counting';

const CLASSIFIERS = [...'隻條間張塊粒架杯件支份部把包碗對碟罐盞封副卷餐道幅頂本套首棵朵座'];

export const patterns = {
  ...countingPatterns('個', CLASSIFIERS, ['第*', '$1點', '$1歲']),
  pronoun: '* ; <OBJ',
  verb: '* | *咗 | 唔* | 冇* | 唔好*',
  action: '* | *緊 | *過 | *吓 ; @verb',
  // An aspect marker goes inside a verb that carries its object: 瞓咗覺.
  split: '* | DONE:$1咗$2 | DOING:$1緊$2 | EVER:$1過$2 | 唔* | 冇* | 唔好*',
  state: '* | 唔* | 好* | 最*',
  modal: '* | 唔* | *唔*',
  adj: '* | 好* | 唔* | 太* | 有啲* | *啲 ; through',
  // Possession takes the classifier of the thing owned: 我隻手, but 我媽媽.
  owner: `*嘅 | 個:(*個) | KIN:(*) | ${counted('*', CLASSIFIERS)}`,
};

export const joins: Join[] = [
  [/^唔_有(?!趣)/, '冇'],
  [/^要_屋企$/, '要_返屋企'],
  [/^去_屋企$/, '返_屋企'],
  // A question repeats only the first syllable: 可以 + 唔 + 可以 gives 可唔可以.
  [/^(可以|鍾意|需要|開心|記得|舒服)_唔$/, '$1唔'],
  [/^(.)(.)唔_\1\2$/, '$1唔$1$2'],
  ...numberJoins('兩'),
  [/^要_仲要$/, '仲要'],
  [/^要_廁所$/, '要_去廁所'],
  [/^睇住_(?=電視)/, '睇_'],
  // The tile for "me" is 畀我, of which a verb may need only part.
  [/^(?:(畀)|(幫)手)_畀我$/, '$1$2我'],
  [/(咗我)_畀我$/, '$1'],
];
