import * as z from 'zod/mini';
import { catalogOf } from '../../catalog';
import { USER_PICTURE_PREFIX } from '../../controls';
import type { Host } from '../../host';
import { localeOf } from '../../settings';
import { sql, storageOf } from '../../storage';
import {
  jsonBytes,
  pack,
  part,
  pictureSize,
  requireStorage,
  type Bytes,
  type Progress,
} from '../files';
import { asPicture, storedPictures, type MadeFile } from '../storedPictures';
import { exportPages } from './exportPages';
import { licenceToWrite, MANIFEST_FILE, OBF_FORMAT, type ObfImage } from './format';
import { boardPath, pictureIdsOf, writeBoard } from './writeBoard';

/** Other apps expect a size even for an SVG, and Vireo shows every picture within a square. */
const SQUARE = { width: 256, height: 256 };

const isStored = (pictureId: string): boolean => pictureId.startsWith(USER_PICTURE_PREFIX);

async function boardLicences(host: Host): Promise<Map<string | undefined, string>> {
  const rows = await storageOf(host).read(
    z.object({ id: z.string(), licence: z.string() }),
    sql`SELECT id, licence FROM category WHERE licence IS NOT NULL`
  );
  return new Map(rows.map(({ id, licence }) => [id, licence]));
}

/** The boards as the user sees them now, as an .obz file. */
export async function exportBoards(host: Host, progress: Progress): Promise<MadeFile> {
  const catalog = catalogOf(host);
  const { state: locale, translator } = localeOf(host);
  await catalog.loadAll();
  requireStorage(host);
  const { language, lexicon } = locale.getState();
  const pages = exportPages(catalog.state.getState(), lexicon, translator.t);
  const pictureIds = [...new Set(pages.flatMap(pictureIdsOf))].filter(
    id => isStored(id) || host.drawings.has(id)
  );

  const readStored = await storedPictures(host);
  const files = new Map<string, Bytes>();
  const images = new Map<string, ObfImage>();
  for (const [index, pictureId] of pictureIds.entries()) {
    await progress((0.6 * index) / pictureIds.length);
    const drawing = isStored(pictureId) ? undefined : pictureId;
    const picture = drawing
      ? asPicture(await host.drawings.file(drawing))
      : await readStored(pictureId);
    if (!picture) continue;
    const { bytes, extension, contentType, licence } = picture;
    const id = `image-${index + 1}`;
    const image = {
      id,
      path: `images/${id}.${extension}`,
      content_type: contentType,
      ...(pictureSize(bytes) ?? SQUARE),
      license: licenceToWrite(licence),
      ext_vireo_drawing: drawing,
    };
    files.set(image.path, bytes);
    images.set(pictureId, image);
  }

  const boards = Object.fromEntries(pages.map(({ id }) => [id, boardPath(id)]));
  const licences = await boardLicences(host);
  for (const page of pages) {
    const license = licenceToWrite(licences.get(page.category?.id));
    files.set(
      boardPath(page.id),
      jsonBytes({ ...writeBoard(page, language.code, images), license })
    );
  }
  const paths = {
    boards,
    images: Object.fromEntries([...images.values()].map(({ id, path }) => [id, path])),
    sounds: {},
  };
  const [root] = Object.values(boards);
  files.set(MANIFEST_FILE, jsonBytes({ format: OBF_FORMAT, root, paths }));
  return {
    bytes: await pack(files, part(progress, 0.6, 1)),
    missingPictures: pictureIds.length - images.size,
  };
}
