import { disassemble } from 'es-hangul';
import { SHIFT, SMALL, type Letters, type Rows } from '../scripts';

const large = (small: string) => String.fromCharCode(small.charCodeAt(0) + 1);

/** The keys that a writer presses for a text, leaving Shift aside. */
export function keystrokes(code: string, text: string): string[] {
  const lower = text.toLocaleLowerCase(code).replace(/[’ʼ]/g, "'");
  if (code === 'ko') return [...disassemble(lower)];
  if (code === 'ja')
    return [...lower.normalize('NFD')].flatMap(kana =>
      'ぁぃぅぇぉっゃゅょゎ'.includes(kana) ? [large(kana), SMALL] : kana
    );
  if (code !== 'vi') return [...lower];
  return [...lower].flatMap(letter => {
    const parts = letter.normalize('NFD');
    const [tone] = /[\u0300\u0301\u0303\u0309\u0323]/.exec(parts) ?? [];
    return tone ? [parts.replace(tone, '').normalize('NFC'), tone] : letter;
  });
}

export const keysOf = (rows: Rows) => rows.flatMap(row => row.split(' '));

/** The keys, and what Shift makes of them if there is a Shift. */
export function reachOf({ rows, shifted }: Letters) {
  const keys = keysOf(rows);
  const layer = keys.includes(SHIFT) ? keys.flatMap(key => shifted?.[key] ?? []) : [];
  return [...keys, ...layer];
}
