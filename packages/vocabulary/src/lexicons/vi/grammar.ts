import type { Join } from '../../grammar/types';

// Nothing inflects, but a number calls `count`, and the noun then brings its classifier.
export const patterns = {
  n: '* ; >noun',
  c: '* | count:$1 * ; @n',
  cai: '* ; @c(cái)',
  con: '* ; @c(con)',
  chiec: '* ; @c(chiếc)',
  doi: '* ; @c(đôi)',
  qua: '* | trái * ; @c(quả)',
  coc: '* | ly * ; @c(cốc)',
};

export const joins: Join[] = [
  [/^đi_nhà$/, 'về_nhà'],
  [/^(đi|đau|bị|màu)_\1 /, '$1 '],
  [/^ăn_(?:bữa|đồ ăn) /, 'ăn_'],
  [/^không_là$/, 'không phải_là'],
  [/^không_có thể$/, 'không thể'],
  [/^có thể_không phải$/, 'không thể'],
  [/(mươi)_một$/, '$1_mốt'],
  [/^lại đây_ở đây$/, 'lại đây'],
];
