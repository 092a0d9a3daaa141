import type { WatchCard } from '@vireo/contracts/watch';
import { themes, tilePaint } from '@vireo/design';
import { tabCategories, visibleWords, type CatalogState } from '../catalog';
import type { Phrase } from '../phrasebook';
import { asWord } from '../speech';

/** The first page of the usual grid. More is slower to scroll through than to fetch the phone. */
const WORDS_A_CATEGORY = 16;

const card = (text: string, look: { pictureId: string | null; colour?: string }): WatchCard => ({
  text,
  fill: tilePaint(themes.dark, look.colour ?? 'grey').fill,
  picture: look.pictureId ?? undefined,
});

export const phraseCards = (phrases: readonly Phrase[]): WatchCard[] =>
  phrases
    .filter(phrase => phrase.onWatch && phrase.text)
    .map(phrase => ({
      ...card(phrase.text, phrase),
      says: asWord(phrase.spokenText || phrase.text),
    }));

/** An imported tile or board may have no text, and one such card would make a watch refuse all. */
export function categoryCards(catalog: CatalogState): WatchCard[] {
  const words = visibleWords(catalog).filter(tile => tile.spokenText);
  return tabCategories(catalog.categories).flatMap(category => {
    const cards = words
      .filter(tile => tile.categoryId === category.id)
      .slice(0, WORDS_A_CATEGORY)
      .map(tile => ({
        ...card(tile.label || tile.spokenText, tile),
        says: asWord(tile.spokenText),
      }));
    return category.name && cards.length > 0 ? [{ ...card(category.name, category), cards }] : [];
  });
}
