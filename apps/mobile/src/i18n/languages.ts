import type { LanguageCode } from '@vireo/vocabulary';

export interface Language {
  code: LanguageCode;
  /** As its own speakers write it. */
  name: string;
  direction: 'ltr' | 'rtl';
  /** What stands between two words. */
  separator: ' ' | '';
  /** Lower-case prefixes of the tags of voices that speak it, best first. */
  voiceTags: readonly string[];
}

const language = (
  code: LanguageCode,
  name: string,
  tags: string,
  rest?: Partial<Language>
): Language => ({
  code,
  name,
  direction: 'ltr',
  separator: ' ',
  voiceTags: tags.split(' '),
  ...rest,
});

const RIGHT_TO_LEFT = { direction: 'rtl' } as const;
const UNSPACED = { separator: '' } as const;

// Never bare `zh` or `zh-hant`, which would let a Cantonese voice read Mandarin.
const MAINLAND = 'zh-cn zh-hans-cn cmn-cn cmn-hans zh-sg';
const TAIWAN = 'zh-tw zh-hant-tw cmn-tw cmn-hant';

const english = language('en', 'English', 'en-us en');

/** In the picker's order: by script, then by name. */
export const languages: readonly Language[] = [
  language('id', 'Bahasa Indonesia', 'id in'),
  language('cs', 'Čeština', 'cs'),
  language('da', 'Dansk', 'da'),
  language('de', 'Deutsch', 'de-de de'),
  english,
  language('es', 'Español', 'es-mx es-us es-419 es'),
  language('fr', 'Français', 'fr-fr fr'),
  language('it', 'Italiano', 'it-it it'),
  language('nl', 'Nederlands', 'nl-nl nl'),
  language('pl', 'Polski', 'pl'),
  language('pt', 'Português', 'pt-br pt'),
  language('ro', 'Română', 'ro'),
  language('sv', 'Svenska', 'sv-se sv'),
  language('vi', 'Tiếng Việt', 'vi'),
  language('tr', 'Türkçe', 'tr'),
  language('ru', 'Русский', 'ru'),
  language('uk', 'Українська', 'uk'),
  language('he', 'עברית', 'he iw', RIGHT_TO_LEFT),
  language('ar', 'العربية', 'ar', RIGHT_TO_LEFT),
  language('hi', 'हिन्दी', 'hi'),
  language('ko', '한국어', 'ko'),
  language('ja', '日本語', 'ja', UNSPACED),
  language('zh-Hans', '简体中文', `${MAINLAND} ${TAIWAN} cmn`, UNSPACED),
  language('zh-Hant', '繁體中文（台灣）', `${TAIWAN} ${MAINLAND} cmn`, UNSPACED),
  language('zh-HK', '廣東話（香港）', 'yue zh-hk zh-hant-hk zh-yue zh-mo', UNSPACED),
];

export const languageByCode = (code: string): Language =>
  languages.find(known => known.code === code) ?? english;
