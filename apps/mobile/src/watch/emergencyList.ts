import { WATCH_LIST_VERSION, type WatchCard, type WatchList } from '@vireo/contracts/watch';
import { themes } from '@vireo/design/tokens';
import type { TFunction } from 'i18next';
import type { Language } from '../i18n';

const URGENT = { fill: themes.dark.tones.danger.fill, urgent: true };

/**
 * A list of the emergency card alone, which says the first message and opens them all.
 * The watch apps' build also calls this, so it imports nothing that needs React Native.
 */
export function emergencyList(
  messages: readonly { text: string; pictureId: string | null }[],
  language: Language,
  t: TFunction
): WatchList {
  const cards = messages.map(({ text, pictureId }): WatchCard => ({
    ...URGENT,
    text,
    says: text,
    picture: pictureId ?? undefined,
  }));
  return {
    version: WATCH_LIST_VERSION,
    language: language.code,
    rightToLeft: language.direction === 'rtl',
    voiceTags: [...language.voiceTags],
    rate: 1,
    emergency: { ...cards[0], ...URGENT, text: t('frame.Emergency'), cards },
    cards: [],
    photos: {},
  };
}
