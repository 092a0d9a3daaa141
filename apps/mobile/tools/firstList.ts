import type { WatchList } from '@vireo/contracts/watch';
import { BUILT_IN_MESSAGES } from '../src/emergency/record';
import { createTranslator, loadScreenText, type Language } from '../src/i18n';
import { emergencyList } from '../src/watch/emergencyList';

/** What a watch shows until its phone sends a list, in the app's own words. */
export async function firstList(language: Language): Promise<WatchList> {
  const translator = createTranslator();
  translator.addResourceBundle(language.code, 'translation', await loadScreenText(language.code));
  const t = await translator.changeLanguage(language.code);
  const messages = BUILT_IN_MESSAGES.map(({ id, pictureId }) => ({
    text: t(`emergency.messages.${id}`),
    pictureId,
  }));
  return emergencyList(messages, language, t);
}
