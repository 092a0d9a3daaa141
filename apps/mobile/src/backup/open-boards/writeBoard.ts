import { themes, tileColours, tilePaint } from '@vireo/design/tokens';
import { colord } from 'colord';
import type { Cell, ExportPage } from './exportPages';
import { OBF_FORMAT, type ObfButton, type ObfImage } from './format';

export const boardPath = (pageId: string): string => `boards/${pageId}.obf`;

export const pictureIdsOf = ({ cells, category }: ExportPage): string[] => [
  ...new Set([...cells, category].flatMap(holder => holder?.pictureId ?? [])),
];

/** @param images The entry for each of Vireo's picture ids that has a file in the archive */
export function writeBoard(
  page: ExportPage,
  locale: string,
  images: ReadonlyMap<string, ObfImage>
): object {
  const { id, name, cols, cells, category } = page;
  const imageId = (pictureId?: string | null): string | undefined =>
    images.get(pictureId ?? '')?.id;

  const buttonFor = (cell: Cell, index: number): ObfButton => ({
    id: `${id}-${index + 1}`,
    label: cell.label,
    vocalization: cell.spokenText,
    // The format asks for `action` beside `actions`, for apps that know only one.
    action: cell.actions?.[0],
    actions: cell.actions,
    image_id: imageId(cell.pictureId),
    load_board: cell.opens ? { id: cell.opens, path: boardPath(cell.opens) } : undefined,
    ext_vireo_colour: tileColours.find(colour => colour === cell.colour),
    ext_vireo_private: cell.sensitive || undefined,
  });
  const buttons = cells.map((cell, index) => {
    if (!cell) return null;
    const { fill, edge } = tilePaint(themes.light, cell.colour);
    return {
      ...buttonFor(cell, index),
      background_color: colord(fill).toRgbString(),
      border_color: colord(edge).toRgbString(),
    };
  });

  const rows = Math.ceil(cells.length / cols);
  const order = Array.from({ length: rows }, (_, row) =>
    Array.from({ length: cols }, (_, column) => buttons[row * cols + column]?.id ?? null)
  );
  return {
    format: OBF_FORMAT,
    id,
    locale,
    name,
    buttons: buttons.filter(button => button !== null),
    grid: { rows, columns: cols, order },
    images: pictureIdsOf(page).flatMap(pictureId => images.get(pictureId) ?? []),
    sounds: [],
    ext_vireo_navigation: category ? 'row' : 'board',
    ext_vireo_continues: page.continues,
    ext_vireo_tab: category?.parentId === null,
    ext_vireo_colour: category?.colour,
    ext_vireo_image_id: imageId(category?.pictureId),
  };
}
