export { localeOf, useLanguage, type LocaleState } from './locale';
export { selfWordOf } from './selfWord';
export { numberIn, ranges, settingsOf, useSetting, type Range } from './settings';
