import type { Voice } from '../host';
import { languages } from '../i18n';
import { voicesFor } from '../speech';

/** A voice's language by its own name, and its country. Hermes has no `Intl.DisplayNames`. */
export function accentOf(voice: Voice): string {
  const language = languages.find(each => voicesFor([voice], each, []).length > 0);
  if (!language) return voice.language;
  const country = /[-_]([A-Z]{2})(?![a-zA-Z])/.exec(voice.language)?.[1];
  return country ? `${language.name} · ${country}` : language.name;
}
