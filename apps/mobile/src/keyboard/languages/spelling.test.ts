import { expect, it } from 'vitest';
import { typed } from '../test/typist';

// "_" stands for a no-break space.
it.each([
  ['pl', 'tak.żona', 'Tak. Żona'],
  ['es', '¿qué?¡sí!', '¿Qué? ¡Sí!'],
  ['es', 'hola,¿[cómo][estás]?', 'Hola, ¿cómo estás?'],
  ['fr', 'ça va?oui!merci', 'Ça va_? Oui_! Merci'],
  ['fr', 'ça va ?!', 'Ça va_?!'],
  ['fr', '[Veux]-[tu]?', 'Veux-tu_?'],
  ['fr', 'il dit:«oui»et part', 'Il dit_: «_oui_» et part'],
  ['fr', '« viens ! » il rit', '«_Viens_!_» Il rit'],
  ['fr', 'à 10:30', 'À 10:30'],
  ['fr', "[De][l'][eau][jusqu'][ici]", "De l'eau jusqu'ici "],
  ['it', "[Un][po'][d'][acqua]", "Un po' d'acqua "],
  ['pt', '[Dá]-me', 'Dá-me'],
  ['de', 'übel.süß', 'Übel. Süß'],
  ['nl', 'ijs en ijs uit ⇧ijmuiden', 'IJs en ijs uit IJmuiden'],
  ['ru', 'да.ёж«[что]-то»', 'Да. Ёж «что-то»'],
  ['uk', "їсти м'ясо", "Їсти м'ясо"],
  ['ar', '[نعم]،[أين][أمي]؟', 'نعم، أين أمي؟'],
  ['ar', 'لا،شكراً⌫', 'لا، شكرا'],
  ['he', '[מים]?כן', 'מים? כן'],
  ['hi', '[हाँ]।पानी', 'हाँ। पानी'],
  ['hi', 'ाप हुा ्ब', 'आप हुआ अब'],
  ['hi', 'बडा़', 'बड़ा'],
  ['hi', 'स्त्री⌫⌫⌫', 'स्त'],
  ['ko', 'ㄴㅔ.ㅁㅜㄹㅇㅣ', '네. 물이'],
  ['ko', 'ㄷㅏㄹㄱ⌫', '달'],
  ['ko', 'ㅇㅏㄴㅈㅏ', '안자'],
  ['vi', 'ho\u0300a ho\u0300an', 'Hòa hoàn'],
  ['vi', 'ma\u0301\u0323 ma\u0301\u0301', 'Mạ ma'],
  ['vi', '\u0301ng\u0301 cafe\u0301', 'Ng café'],
  ['ja', 'は\u3099\u309aか\u3099\u3099ん\u3099', 'ぱかん'],
])('%s: %s gives %s', (code, keys, text) => {
  expect(typed(code, keys).replaceAll('\u00a0', '_')).toBe(text);
});

it.each(['ar', 'hi', 'ko'])('%s: Backspace takes an emoji whole', code => {
  expect(typed(code, ['❤️', '🙂', '⌫', '⌫'])).toBe('');
});
