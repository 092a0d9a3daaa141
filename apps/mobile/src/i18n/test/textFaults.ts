import type { ScreenText } from '../translations';

const flat = (text: ScreenText, path = ''): [string, string][] =>
  Object.entries(text).flatMap(([key, value]) =>
    typeof value === 'string' ? [[path + key, value]] : flat(value, `${path}${key}.`)
  );

const PLACEHOLDER = /\{\{.*?\}\}/g;
const placeholders = (text: string) => [...new Set(text.match(PLACEHOLDER))].sort();

/** Each key that a language needs, with the English that it translates. */
function wantedText(english: ScreenText, rules: Intl.PluralRules) {
  const { pluralCategories } = rules.resolvedOptions();
  return new Map(
    flat(english)
      .filter(([key]) => !key.endsWith('_one'))
      .flatMap(([key, text]) =>
        key.endsWith('_other')
          ? pluralCategories.map(category => [key.replace(/other$/, category), text] as const)
          : [[key, text] as const]
      )
  );
}

/** All that is wrong with a translation. `sameAsEnglish` lists the keys that rightly are. */
export function textFaults(
  english: ScreenText,
  translation: ScreenText,
  code: string,
  sameAsEnglish: string[] = []
): string[] {
  const rules = new Intl.PluralRules(code);
  const wanted = wantedText(english, rules);
  const given = new Map(flat(translation));
  const categories = Array.from({ length: 200 }, (_, count) => rules.select(count));
  // A form for one number alone, such as the Arabic dual, can do without the digits.
  const impliesCount = (key: string) =>
    categories.filter(category => key.endsWith(`_${category}`)).length === 1;

  const faultOf = ([key, original]: [string, string]) => {
    const text = given.get(key);
    if (!text?.trim()) return `${key} is missing`;
    const [own, due] = [text, original].map(each =>
      placeholders(each).filter(name => !(name.startsWith('{{count') && impliesCount(key)))
    );
    if (own.join() !== due.join()) return `${key} needs exactly: ${due.join(' ')}`;
    const isEnglish = text === original && /\p{L}{2}/u.test(text.replace(PLACEHOLDER, ''));
    return isEnglish && !sameAsEnglish.includes(key) ? `${key} is still English` : [];
  };
  return [
    ...[...wanted].flatMap(faultOf),
    ...[...given.keys()].filter(key => !wanted.has(key)).map(key => `${key} is extra`),
  ];
}
