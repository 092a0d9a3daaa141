export interface Language {
  code: string;
  /** As its own speakers write it. */
  name: string;
  direction: 'ltr' | 'rtl';
  /** What stands between two words. */
  separator: ' ' | '';
  /** Lower-case prefixes of the tags of voices that speak it, best first. */
  voiceTags: readonly string[];
}

const english: Language = {
  code: 'en',
  name: 'English',
  direction: 'ltr',
  separator: ' ',
  voiceTags: ['en-us', 'en'],
};

export const languages: readonly Language[] = [english];

export const languageByCode = (code: string): Language =>
  languages.find(language => language.code === code) ?? english;
