import type { Join } from '../../grammar/types';

export const patterns = {
  // After a noun, my and your show their endings.
  n: '* | ku:*ku | mu:*mu | *nya ; >own',
  place: '* | go:ke * ; @n',
  countable: '* | *-* ; @n',
  // Tiles show the root that people say. Forms has the meN- form, given as $1, and the passive.
  v: '* | $1 | di$2',
  a: '* | lebih * | paling * | * sekali',
  number: '* | ke* | * belas | * puluh ; >counted',
};

const ACTIVE: Readonly<Record<string, string>> = {
  disentuh: 'menyentuh',
  dibuli: 'membuli',
  diperkosa: 'memerkosa',
  diancam: 'mengancam',
  dikurung: 'mengurung',
};

/** Safety tiles are passive, so a saya after one would name the speaker as the one who did it. */
const inActiveVoice = (pair: string): string =>
  pair.replace(/^di\S+(?=_(?:saya|aku)$)/, passive => ACTIVE[passive] ?? passive);

export const joins: Join[] = [
  [/^pergi_pulang$/, 'pulang'],
  [/^merasa_bagus$/, 'merasa_baik'],
  [/^bukan_(?=(?:mau|suka|bisa|perlu|tahu|ada)$)/, 'tidak_'],
  inActiveVoice,
  // The owner may be tapped first: milikku + perut gives perutku.
  [/^milik(ku|mu)_(.+\1)$/, '$2'],
  [/^(di|ke|dari)_(?:di|ke) /, '$1 '],
  [/^(di|ke|dari)_pulang$/, '$1_rumah'],
];
