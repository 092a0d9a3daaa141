export { localeOf, useLanguage, type LocaleState } from './locale';
export { numberIn, ranges, settingsOf, useSetting, type Range } from './settings';
