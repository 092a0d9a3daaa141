import { english, loadLexicon, type Lexicon } from '@vireo/vocabulary';
import type { i18n } from 'i18next';
import { createStore, type StoreApi } from 'zustand';
import { defineService, useServiceState } from '../host';
import {
  createTranslator,
  deviceLanguage,
  languageByCode,
  loadScreenText,
  type Language,
} from '../i18n';
import { storageOf } from '../storage';
import { inOwnWords, selfWordOf, type Wording } from './selfWord';
import { settingsOf } from './settings';

export interface LocaleState {
  language: Language;
  lexicon: Lexicon;
}

interface Locale {
  state: StoreApi<LocaleState>;
  translator: i18n;
  /** Shows the stored language, or the device's if none was ever chosen. It never rejects. */
  open(): Promise<void>;
  /** Loads a language, then shows and stores it. If it cannot be loaded: false, and no change. */
  choose(code: string): Promise<boolean>;
}

/** The chosen language, with its built-in words and its screen text. */
export const localeOf = defineService<Locale>(host => {
  const settings = settingsOf(host);
  const translator = createTranslator();
  const state = createStore<LocaleState>(() => ({
    language: languageByCode('en'),
    lexicon: english,
  }));
  let wanted = state.getState().language;
  let written: Wording = { lexicon: english, text: {} };

  function forSpeaker(lexicon: Lexicon): Lexicon {
    const speaker = settings.state.getState().speakerGender;
    const { grammar } = lexicon;
    return grammar?.speaker ? { ...lexicon, grammar: { ...grammar, speaker } } : lexicon;
  }

  function present(language: Language): void {
    const { lexicon, text } = inOwnWords(written, selfWordOf(host).state.getState().selfWord);
    translator.addResourceBundle(language.code, 'translation', text);
    // With its text in memory this takes effect at once, so words and screens change together.
    void translator.changeLanguage(language.code);
    state.setState({ language, lexicon: forSpeaker(lexicon) });
  }

  async function show(code: string): Promise<'shown' | 'overtaken' | 'failed'> {
    const language = (wanted = languageByCode(code));
    if (language === state.getState().language) return 'shown';
    const loading = Promise.all([loadLexicon(language.code), loadScreenText(language.code)]);
    const [lexicon, text] = await loading.catch(() => []);
    if (language !== wanted) return 'overtaken';
    if (!lexicon || !text) return 'failed';
    written = { lexicon, text };
    present(language);
    return 'shown';
  }

  async function choose(code: string): Promise<boolean> {
    const outcome = await show(code);
    if (outcome === 'shown') await settings.update({ language: code });
    return outcome !== 'failed';
  }

  settings.state.subscribe((now, before) => {
    if (now.language !== before.language) void show(now.language);
    if (now.speakerGender !== before.speakerGender)
      state.setState(({ lexicon }) => ({ lexicon: forSpeaker(lexicon) }));
  });
  selfWordOf(host).state.subscribe(() => present(state.getState().language));

  return {
    state,
    translator,
    choose,
    async open() {
      const { language, firstRunDone } = settings.state.getState();
      const isChosen = firstRunDone || 'language' in storageOf(host).settingsAtOpen('profile');
      const code = isChosen ? language : deviceLanguage(host.languageTags).code;
      await (code === language ? show(code) : choose(code));
    },
  };
});

export const useLanguage = (): Language => useServiceState(localeOf, locale => locale.language);
