import { createInstance, type i18n } from 'i18next';
import * as en from './en';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

export function createTranslator(): i18n {
  const translator = createInstance();
  void translator.init({
    lng: 'en',
    fallbackLng: 'en',
    resources: { en: { translation: { ...en } } },
    load: 'currentOnly',
    initAsync: false,
    // React shows strings as text, so escaping would only garble apostrophes.
    interpolation: { escapeValue: false },
  });
  // The built-in one makes a new, slow `Intl.NumberFormat` for each value, and keeps them all.
  const formats: Record<string, Intl.NumberFormat> = {};
  translator.services.formatter?.add('number', (value: number, language = 'en') =>
    (formats[language] ??= new Intl.NumberFormat(language)).format(value)
  );
  return translator;
}
