import { MAX_LABEL_LENGTH } from '../../catalog';
import type { Grid } from '../../controls';
import type { Language } from '../../i18n';
import { newId } from '../../storage';
import { LIMITS, Refusal } from '../files';
import type { BoardFile } from './boardFiles';
import { buttonShape, type ObfButton, type ObfImage } from './format';
import type { NoteOmission } from './omissions';
import { cutTo, translatorFor } from './wording';

/** A board that will be a category, with its buttons in their slots and in Vireo's language. */
export interface Sheet extends BoardFile {
  categoryId: string;
  name: string;
  grid: Grid;
  pages: number;
  placed: { slot: number; button: ObfButton }[];
  images: Map<string, ObfImage>;
}

function laySheet(file: BoardFile, language: Language, omit: NoteOmission): Sheet | undefined {
  const { board, path } = file;
  const translate = translatorFor(board, language);
  const name = cutTo(MAX_LABEL_LENGTH, translate(board.name));
  if (!board.grid) return void omit('noGrid', name || path);

  const addedRows = board.ext_vireo_navigation === 'row' ? 1 : 0;
  const { order, rows: statedRows = 0, columns = 0 } = board.grid;
  const rows = Math.max(statedRows, order.length) - addedRows;
  const cols = order.reduce((most, row) => Math.max(most, row.length), columns);
  if (Math.min(rows, cols) < 1) return void omit('noGrid', name || path);
  if (Math.max(rows, cols) > LIMITS.side) return void omit('gridTooLarge', name || path);

  const placedIds = new Set(order.flat());
  const buttons = new Map<string, ObfButton>();
  let unreadable = 0;
  for (const entry of board.buttons) {
    const button = buttonShape.safeParse(entry).data;
    const label = translate(button?.label);
    if (!button) unreadable += 1;
    else if (!placedIds.has(button.id) || buttons.has(button.id)) omit('unplaced', label);
    else buttons.set(button.id, { ...button, label, vocalization: translate(button.vocalization) });
  }
  // A damaged button and the cell that names it are one loss.
  const dangling = [...placedIds].filter(id => id && !buttons.has(id)).length;
  for (let lost = Math.max(unreadable, dangling); lost > 0; lost -= 1)
    omit('buttonUnreadable', name || path);

  const placed = order.slice(0, rows).flatMap((ids, row) =>
    ids.flatMap((id, column) => {
      const button = id === undefined ? undefined : buttons.get(id);
      return button ? [{ slot: row * cols + column, button }] : [];
    })
  );
  const images = new Map(board.images?.flatMap(image => (image ? [[image.id, image]] : [])));
  return { ...file, categoryId: newId(), name, grid: { rows, cols }, pages: 1, placed, images };
}

function addPage(first: Sheet, page: Sheet): void {
  const start = first.pages * first.grid.rows * first.grid.cols;
  first.pages += 1;
  for (const { slot, button } of page.placed) first.placed.push({ slot: start + slot, button });
  for (const [id, image] of page.images) first.images.set(id, image);
}

/** Lays out each board that has a grid. The pages that Vireo exported are joined again. */
export function laySheets(
  files: readonly BoardFile[],
  language: Language,
  omit: NoteOmission
): Sheet[] {
  const sheets: Sheet[] = [];
  let cells = 0;
  for (const file of files) {
    const sheet = file.board.ext_vireo_navigation !== 'board' && laySheet(file, language, omit);
    if (!sheet) continue;
    // One button may stand in many cells.
    cells += sheet.placed.length;
    if (cells > LIMITS.buttons) throw new Refusal('tooManyButtons');

    const last = sheets.at(-1);
    const continues =
      last?.board.id !== undefined &&
      last.board.id === file.board.ext_vireo_continues &&
      last.grid.rows === sheet.grid.rows &&
      last.grid.cols === sheet.grid.cols;
    if (continues) addPage(last, sheet);
    else sheets.push(sheet);
  }
  return sheets;
}
