import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import type * as English from '../../apps/mobile/src/i18n/en';
import type * as Languages from '../../apps/mobile/src/i18n/languages';

// To Node, the app's package is CommonJS.
const fromApp = createRequire(new URL('../../apps/mobile/src/i18n/', import.meta.url));
const en: typeof English = fromApp('./en/index.ts');
const { languages }: typeof Languages = fromApp('./languages.ts');

const translations: (typeof en)[] = languages
  .filter(({ code }) => code !== 'en')
  .map(({ code }) => `apps/mobile/src/i18n/translations/${code}/text.json`)
  .map(path => JSON.parse(readFileSync(path, 'utf8')));

const inEveryLanguage = (pick: (text: typeof en) => string) => [en, ...translations].map(pick);

/** The few words that the run must know. It finds all else by role. */
export const labels = {
  board: inEveryLanguage(text => text.frame.Board),
  caregiver: inEveryLanguage(text => text.frame.Caregiver),
  clear: inEveryLanguage(text => text.message.clear),
  crashed: inEveryLanguage(text => text.frame.crashedAdvice),
  unopened: inEveryLanguage(text => text.storage.unusable),
  save: inEveryLanguage(text => text.common.save),
  savePhrase: inEveryLanguage(text => text.message.save),
  phraseSaved: inEveryLanguage(text => text.message.saveOutcome.saved),
  discard: inEveryLanguage(text => text.common.discard),
  chooseHeir: inEveryLanguage(text => text.editor.moveTilesTo),
  settings: inEveryLanguage(text => text.settings.title),
  pin: inEveryLanguage(text => text.pin.title),
  erase: inEveryLanguage(text => text.pin.erase),
  unlock: inEveryLanguage(text => text.pin.unlock),
  next: inEveryLanguage(text => text.common.next),
  restore: inEveryLanguage(text => text.backup.restore),
};

export type Labels = typeof labels;

export const voiceForEachLanguage = languages.map(({ name, voiceTags: [lang = ''] }) => ({
  name,
  lang,
}));

export const oddTexts = [
  '',
  '  ',
  'I want water',
  'Neev',
  ' tea\twith\r\nmilk ',
  'don’t',
  '<b>more</b> &amp;',
  '\'); "quoted" --',
  '{{count}} $t(x) $& %_',
  '\\ ( [ * ? ../',
  '__proto__',
  'constructor',
  'null',
  'e\u0301 İı ß ǅ',
  '👩‍👩‍👧🏳️‍🌈👍🏽',
  'half \ud83d',
  'a\u0000b',
  '\u200b\u202e\ufeff',
  'أنا أريد iPad',
  '我要水',
  'ㅎㅏㄴ 한 क्षि',
  '...!?',
  '7:30',
  '٢٥:٦١',
  '-1e99',
  'w'.repeat(30),
  'a long story. '.repeat(30),
  'x'.repeat(6000),
];
