export const VOICED = '\u3099';
export const HALF_VOICED = '\u309a';
export const SMALL = '小文字';

/** Each kana stands beside its small form. */
const SIZES = 'あぁいぃうぅえぇおぉつっやゃゆゅよょわゎ';

function resized(kana: string): string {
  const at = [...SIZES].indexOf(kana);
  return at < 0 ? kana : SIZES.charAt(at % 2 ? at - 1 : at + 1);
}

function voiced(kana: string, mark: string): string {
  const [plain = '', present] = kana.normalize('NFD');
  const marked = present === mark ? plain : (plain + mark).normalize('NFC');
  return marked.length === 1 ? marked : kana;
}

/** Three keys change the last kana, and change it back. They leave alone one that cannot change. */
export function addKana(text: string, key: string): string {
  if (![VOICED, HALF_VOICED, SMALL].includes(key)) return text + key;
  return text.replace(/[ぁ-ゖ]$/, kana => (key === SMALL ? resized(kana) : voiced(kana, key)));
}
