/** The endings of each class: plain, before ない, before ます, te form, past, potential, volitional. */
const CLASSES = {
  ichidan: ['る', '', '', 'て', 'た', 'られ', 'よう'],
  suru: ['する', 'し', 'し', 'して', 'した', 'でき', 'しよう'],
  iku: ['く', 'か', 'き', 'って', 'った', 'け', 'こう'],
  u: ['う', 'わ', 'い', 'って', 'った', 'え', 'おう'],
  ku: ['く', 'か', 'き', 'いて', 'いた', 'け', 'こう'],
  gu: ['ぐ', 'が', 'ぎ', 'いで', 'いだ', 'げ', 'ごう'],
  su: ['す', 'さ', 'し', 'して', 'した', 'せ', 'そう'],
  tsu: ['つ', 'た', 'ち', 'って', 'った', 'て', 'とう'],
  nu: ['ぬ', 'な', 'に', 'んで', 'んだ', 'ね', 'のう'],
  bu: ['ぶ', 'ば', 'び', 'んで', 'んだ', 'べ', 'ぼう'],
  mu: ['む', 'ま', 'み', 'んで', 'んだ', 'め', 'もう'],
  ru: ['る', 'ら', 'り', 'って', 'った', 'れ', 'ろう'],
} as const;

/** `@ruState` is for a verb such as わかる, which has no potential form. */
export const verbPatterns: Record<string, string> = {};
for (const [name, [plain, nai, masu, te, past, can, lets]] of Object.entries(CLASSES)) {
  const forms = `*${plain} | neg:*${nai}ない >denied | past:*${past} | neg.past:*${nai}なかった >denied
    | pol:*${masu}ます | pol.neg:*${masu}ません >denied | pol.past:*${masu}ました
    | pol.neg.past:(*${masu}ませんでした) | te:*${te} | te.neg:*${nai}ないで >denied | stem:(*${masu})
    | vol:(*${lets}) | vol.pol:(*${masu}ましょう) | vol.neg:(*${nai}ないでおこう)
    | vol.neg.pol:(*${nai}ないでおきましょう)`;
  verbPatterns[`${name}State`] = `${forms} ; >verb <WA`;
  verbPatterns[name] =
    `${forms} | pot:*${can}る | pot.neg:*${can}ない >denied | pot.past:(*${can}た)
    | pot.neg.past:(*${can}なかった) | pot.pol:(*${can}ます) | pot.pol.neg:(*${can}ません)
    | pot.pol.past:(*${can}ました) | pot.pol.neg.past:(*${can}ませんでした) ; >verb <WA`;
}
