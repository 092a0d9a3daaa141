export { plainDigits } from '@vireo/contracts/digits';
export type { ParseKeys as StringKey } from 'i18next';
export { languageByCode, languages, type Language } from './languages';
export { deviceLanguage } from './deviceLanguage';
export { normalTag, tagStartsWith } from './tags';
export { loadScreenText } from './translations';
export { createTranslator } from './translator';
export { sameTextKey, searchKey, tidy } from './text';
