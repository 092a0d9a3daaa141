import type { Join } from '../../grammar/types';

export const patterns = {
  // After a noun, my and your show their endings.
  n: '* | ku:*ku | mu:*mu | *nya ; >own',
  countable: '* | *-* ; @n',
  // Tiles show the root that people say. Forms has the meN- form, given as $1, and the passive.
  v: '* | $1 | di$2',
  a: '* | lebih * | paling * | * sekali',
  number: '* | ke* | * belas | * puluh ; >counted',
};

export const joins: Join[] = [
  // The owner may be tapped first: milikku + perut gives perutku.
  [/^milik(ku|mu)_(.+\1)$/, '$2'],
  [/^(di|ke|dari)_(?:di|ke) /, '$1 '],
  [/^(di|ke|dari)_pulang$/, '$1_rumah'],
];
