import { tileColours } from '@vireo/design/tokens';
import { words } from '@vireo/vocabulary';
import { hash } from 'node:crypto';
import { readdirSync } from 'node:fs';
import { basename } from 'node:path';
import { boardView } from '../../src/board/view';
import { catalogOf } from '../../src/catalog';
import { BUILT_IN_MESSAGES } from '../../src/emergency/record';
import type { Host } from '../../src/host';
import { languages } from '../../src/i18n';
import { phrasebookOf } from '../../src/phrasebook';
import { ranges, settingsOf } from '../../src/settings';

const DRAWINGS = new URL('../../../../packages/pictures/drawings', import.meta.url);

const each = ({ min, max }) => Array.from({ length: max - min + 1 }, (_, index) => min + index);

const tileIdsOn = (host: Host) =>
  Object.values(catalogOf(host).state.getState().tiles).flatMap(tiles => tiles.map(({ id }) => id));

/** Every built-in id that a stored row may name. */
export function builtInIds(fresh: Host): Record<string, readonly string[]> {
  const { phrases } = phrasebookOf(fresh).state.getState();
  return {
    categories: catalogOf(fresh)
      .state.getState()
      .categories.map(({ id }) => id),
    tiles: tileIdsOn(fresh),
    words: Object.keys(words),
    drawings: readdirSync(DRAWINGS, { recursive: true, encoding: 'utf8' })
      .filter(path => path.endsWith('.svg'))
      .map(path => basename(path, '.svg')),
    phrases: phrases.map(({ id }) => id),
    folders: [...new Set(phrases.map(({ folder }) => folder))],
    emergencyMessages: BUILT_IN_MESSAGES.map(({ id }) => id),
    colours: tileColours,
    languages: languages.map(({ code }) => code),
  };
}

/** A digest of the category, page and cell in which the Board shows each of these tiles. */
export function placesOf(host: Host, tileIds: readonly string[]) {
  const catalog = catalogOf(host).state.getState();
  const wanted = new Set(tileIds);
  const places = catalog.categories.flatMap(({ id }) =>
    each({ min: 0, max: boardView(catalog, id, 0).pageCount - 1 }).flatMap(page =>
      boardView(catalog, id, page).cells.flatMap((tile, cell) =>
        // The pinned row counts once, since an appended word may add a page that repeats it.
        wanted.has(tile?.id) && (page === 0 || tile.categoryId === id)
          ? `${id} ${page} ${cell} ${tile.id}`
          : []
      )
    )
  );
  return `${places.length} tiles, ${hash('sha1', places.join('\n'))}`;
}

export async function placesOnEveryGrid(host: Host, tileIds: readonly string[]) {
  const places = {};
  for (const gridRows of each(ranges.gridRows)) {
    for (const gridCols of each(ranges.gridCols)) {
      await settingsOf(host).update({ gridRows, gridCols, showMatureWords: true });
      places[`${gridRows}×${gridCols}`] = placesOf(host, tileIds);
    }
  }
  return places;
}
