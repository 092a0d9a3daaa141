import type { TileColour } from '@vireo/design/tokens';
import { categories, CORE_ID, words, type Lexicon, type WordClass } from '@vireo/vocabulary';
import type { Grid } from '../controls';
import { sameTextKey } from '../i18n';
import { coreSlot } from './coreSlots';
import { NO_PICTURE, type CategoryRow, type TileRow } from './rows';

export interface Category {
  id: string;
  name: string;
  pictureId: string | null;
  colour: string;
  hidden: boolean;
  /** An imported board keeps the grid that it came with. */
  ownGrid: Grid | null;
  /** Set on a category that a tile opens, and that has no tab. */
  parentId: string | null;
  row: CategoryRow;
}

export interface Tile {
  id: string;
  categoryId: string;
  wordId: string | null;
  /** Counted in reading order across the category's pages. */
  slot: number;
  label: string;
  spokenText: string;
  /** For screen readers: the label, then its picture's sense where Vireo knows it. */
  altText: string;
  forms: readonly string[];
  /** Whether it shows the form that the message calls for. An edited word stays as it was written. */
  inflects: boolean;
  /** How Find's keys spell it, where that is not as it is written. */
  reading?: string;
  pictureId: string | null;
  colour: string;
  hidden: boolean;
  sensitive: boolean;
  opensCategoryId: string | null;
  row: TileRow;
}

/** All that decides how a stored row is shown. */
export interface Viewpoint {
  lexicon: Lexicon;
  grid: Grid;
  showMatureWords: boolean;
}

const CLASS_COLOURS: Record<WordClass, TileColour> = {
  pronoun: 'yellow',
  verb: 'green',
  adjective: 'blue',
  adverb: 'blue',
  noun: 'orange',
  preposition: 'pink',
  social: 'pink',
  question: 'purple',
  negation: 'red',
  grammar: 'grey',
};

export const colourOfWord = (wordId: string | null): TileColour =>
  CLASS_COLOURS[words[wordId ?? '']?.wordClass ?? 'noun'];

/** A language may drop or swap the picture of a slot that it gives another sense. */
export function pictureOfWord(wordId: string, lexicon: Lexicon): string | null {
  const swapped = lexicon.words[wordId]?.pictureId;
  return swapped === undefined ? (words[wordId]?.pictureId ?? null) : swapped;
}

const pictureOf = (stored: string | null, builtIn?: string | null): string | null =>
  stored === NO_PICTURE ? null : (stored ?? builtIn ?? null);

export function resolveCategory(row: CategoryRow, { lexicon }: Viewpoint): Category {
  const builtIn = row.builtIn ? categories.find(category => category.id === row.id) : undefined;
  return {
    id: row.id,
    name: row.name ?? lexicon.categories[row.id] ?? '',
    pictureId: pictureOf(row.pictureId, builtIn?.pictureId),
    colour: row.colour ?? CLASS_COLOURS[builtIn?.wordClass ?? 'noun'],
    hidden: row.hidden,
    ownGrid: row.gridRows && row.gridCols ? { rows: row.gridRows, cols: row.gridCols } : null,
    parentId: row.parentId,
    row,
  };
}

/** A drawing is named after its word, whose sense holds only under that word's own label. */
function altOfPicture(pictureId: string | null, label: string, lexicon: Lexicon): string {
  const text = lexicon.words[pictureId ?? ''];
  const isItsWord = text?.label !== undefined && sameTextKey(text.label) === sameTextKey(label);
  return isItsWord ? label + text.alt.slice(text.label.length) : label;
}

export function resolveTile(row: TileRow, { lexicon, grid, showMatureWords }: Viewpoint): Tile {
  const word = row.wordId === null ? undefined : words[row.wordId];
  // A relabelled word no longer has the built-in word's sense or forms.
  const text = word && row.label === null ? lexicon.words[word.id] : undefined;
  const label = row.label ?? text?.label ?? '';
  const pictureId = pictureOf(row.pictureId, word && pictureOfWord(word.id, lexicon));
  return {
    id: row.id,
    categoryId: row.categoryId,
    wordId: row.wordId,
    slot: row.categoryId === CORE_ID ? coreSlot(row.position, grid) : row.position,
    label,
    spokenText: row.spokenText ?? text?.spoken ?? label,
    altText: text?.alt ?? altOfPicture(pictureId, label, lexicon),
    forms: text?.forms ?? [],
    inflects: row.spokenText === null && (text?.grammar?.forms.length ?? 0) > 1,
    reading: text?.reading,
    pictureId,
    colour: row.colour ?? colourOfWord(row.wordId),
    hidden: row.hidden ?? (word?.mature === true && !showMatureWords),
    sensitive:
      word?.sensitive === true || row.categoryId === 'safety' || row.id.startsWith('safety/'),
    opensCategoryId: row.opensCategoryId,
    row,
  };
}
