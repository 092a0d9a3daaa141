import type { CategoryRow, TileRow } from '../../catalog';
import type { Host } from '../../host';
import { localeOf } from '../../settings';
import { newId } from '../../storage';
import { part, Refusal, type Bytes, type Progress } from '../files';
import { openPackage, readBoards } from './boardFiles';
import { licenceToStore } from './format';
import { parentsOf, targetFinder } from './links';
import { newOmissions, type Omission } from './omissions';
import { pictureFinder, type FoundPicture } from './pictures';
import { privacyTest } from './privateWords';
import { laySheets } from './sheets';
import { standInFinder } from './standIns';
import { tileFor } from './tiles';

export interface ImportPlan {
  /** The root first, with positions counted from zero. */
  categories: (CategoryRow & { licence: string | null })[];
  tiles: TileRow[];
  /** By the id of the tile or category that shows it. */
  pictures: Map<string, FoundPicture>;
  omissions: Omission[];
}

/** Works out the rows for an .obf or .obz file, and changes nothing. */
export async function planImport(host: Host, file: Bytes, progress: Progress): Promise<ImportPlan> {
  const { state: locale, translator } = localeOf(host);
  const { omit, list } = newOmissions();
  const opened = await openPackage(file, part(progress, 0, 0.5));
  const boards = await readBoards(opened, omit, part(progress, 0.5, 0.75));
  const sheets = laySheets(boards, locale.getState().language, omit);
  const findTarget = targetFinder(sheets, opened.manifest);
  const findPicture = pictureFinder(opened, host.drawings);
  const privacyOn = privacyTest(locale.getState());
  const standInsOn = standInFinder(locale.getState());

  const tiles: TileRow[] = [];
  const pictures = new Map<string, FoundPicture>();
  for (const [index, sheet] of sheets.entries()) {
    await progress(0.75 + (0.25 * index) / sheets.length);
    const isPrivate = privacyOn(sheet);
    const findStandIn = standInsOn(sheet);
    let firstPicture: FoundPicture | undefined;
    for (const { slot, button } of sheet.placed) {
      const tile = tileFor(button, findTarget(button), omit);
      if (!tile) {
        omit('wordless', sheet.name);
        continue;
      }
      const id = `${tile.actions === null && isPrivate(button) ? 'safety/' : ''}${newId()}`;
      const label = tile.label ?? '';
      const { picture, lack } = findPicture(sheet, button.image_id);
      const standIn = lack && tile.actions === null ? findStandIn(label) : undefined;
      const { categoryId } = sheet;
      tiles.push({ ...tile, id, categoryId, position: slot, pictureId: standIn ?? null });
      if (picture) pictures.set(id, picture);
      if (lack) omit(lack, label);
      if (standIn) omit('pictureReplaced', label);
      firstPicture ??= picture ?? standIn;
    }

    // The format gives a board no picture, and someone who cannot read needs one on its tab.
    const { ext_vireo_navigation: isFromVireo, ext_vireo_image_id: ownId } = sheet.board;
    const own = isFromVireo ? findPicture(sheet, ownId).picture : firstPicture;
    if (own) pictures.set(sheet.categoryId, own);
  }

  const omissions = list();
  if (tiles.length === 0) {
    const reasons = omissions.map(({ reason }) => reason);
    throw new Refusal(
      reasons.find(reason => reason === 'noGrid' || reason === 'gridTooLarge') ?? 'noButtons'
    );
  }

  const importId = newId();
  const parents = parentsOf(sheets, tiles);
  const categories = sheets.map(({ categoryId, name, grid, board }, position) => ({
    id: categoryId,
    name: name || translator.t('backup.unnamedBoard', { number: position + 1 }),
    pictureId: null,
    colour: board.ext_vireo_colour ?? 'grey',
    position,
    builtIn: false,
    hidden: false,
    gridRows: grid.rows,
    gridCols: grid.cols,
    importId,
    parentId: parents.get(categoryId) ?? null,
    licence: licenceToStore(board.license),
  }));
  return { categories, tiles, pictures, omissions };
}
