import { english } from '@vireo/vocabulary';
import * as z from 'zod/mini';
import { catalogOf, NO_PICTURE } from '../catalog';
import type { Host, Statement } from '../host';
import { sameTextKey } from '../i18n';
import { bundledPictures, PICTURE_HOLDERS } from '../picture-choice';
import { localeOf } from '../settings';
import { storageOf } from '../storage';

const LEGACY_IDS = `SELECT id FROM picture WHERE source NOT IN ('bundled', 'user')`;

const holderRow = z.object({ id: z.string(), label: z.nullable(z.string()) });

/** Capitals make ß equal to SS and ı to I; the dot that İ leaves behind is dropped. */
const labelKey = (label: string): string =>
  sameTextKey(label)
    .toUpperCase()
    .replace(/ |\u0307/g, '');

/** Finds a label's bundled picture in the user's language, or else in English. */
function createLabelMatch(host: Host): (label: string) => string | undefined {
  const pictures = [localeOf(host).state.getState().lexicon, english]
    .flatMap(lexicon => bundledPictures(lexicon, host.drawings))
    // A map keeps the last entry for a key, and the first picture should win.
    .reverse();
  const ids = new Map(pictures.map(({ id, label }) => [labelKey(label), id]));
  return label => ids.get(labelKey(label));
}

/** In one transaction, gives whatever shows an old picture a new one or none, and drops the old. */
export async function replaceLegacyPictures(host: Host): Promise<boolean> {
  const storage = storageOf(host);
  const match = createLabelMatch(host);

  async function remap([table, column]: [string, string]): Promise<Statement[]> {
    const rows = await storage.read(holderRow, {
      text: `SELECT id, ${column} AS label FROM ${table} WHERE pictureId IN (${LEGACY_IDS})`,
      params: [],
    });
    // In these two, null brings back a built-in picture, which suits only an unedited label.
    const none = table === 'tile' || table === 'category' ? NO_PICTURE : null;
    return rows.map(({ id, label }) => ({
      text: `UPDATE ${table} SET pictureId = ? WHERE id = ?`,
      params: [label === null ? null : (match(label) ?? none), id],
    }));
  }

  const updates = await Promise.all(Object.entries(PICTURE_HOLDERS).map(remap));
  const isStored = await storage.write([
    ...updates.flat(),
    { text: `DELETE FROM picture WHERE id IN (${LEGACY_IDS})`, params: [] },
  ]);
  // On a slow device the Board does not wait for this, and may have read the old rows.
  const catalog = catalogOf(host);
  await catalog.refresh(Object.keys(catalog.state.getState().tiles));
  return isStored;
}
