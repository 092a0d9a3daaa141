import { languageByCode, languages, type Language } from './languages';

/** Android still reports the withdrawn codes of Hebrew and Indonesian. */
const ALIASES = new Map([
  ['iw', 'he'],
  ['in', 'id'],
  ['yue', 'zh-HK'],
]);

function codeOf(tag: string): string {
  const [primary = '', ...rest] = tag.toLowerCase().split(/[-_#]+/);
  if (primary !== 'zh' && primary !== 'cmn') return ALIASES.get(primary) ?? primary;
  const has = (...subtags: string[]): boolean => subtags.some(subtag => rest.includes(subtag));
  if (has('hans')) return 'zh-Hans';
  if (primary === 'zh' && has('hk', 'mo', 'yue')) return 'zh-HK';
  return has('hant', 'tw') ? 'zh-Hant' : 'zh-Hans';
}

/** The first of the user's languages that Vireo has, or else English. */
export const deviceLanguage = (tags: readonly string[]): Language =>
  tags.flatMap(tag => languages.find(({ code }) => code === codeOf(tag)) ?? [])[0] ??
  languageByCode('en');
