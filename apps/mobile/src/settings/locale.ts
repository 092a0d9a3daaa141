import { english, type Lexicon } from '@vireo/vocabulary';
import type { i18n } from 'i18next';
import { createStore, type StoreApi } from 'zustand';
import { defineService, useServiceState } from '../host';
import { createTranslator, languageByCode, type Language } from '../i18n';
import { settingsOf } from './settings';

interface Locale {
  state: StoreApi<{ language: Language; lexicon: Lexicon }>;
  translator: i18n;
}

/** The chosen language, with its built-in words and its screen text. */
export const localeOf = defineService<Locale>(host => ({
  state: createStore(() => ({
    language: languageByCode(settingsOf(host).state.getState().language),
    lexicon: english,
  })),
  translator: createTranslator(),
}));

export const useLanguage = (): Language => useServiceState(localeOf, locale => locale.language);
