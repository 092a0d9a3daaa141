import { toByteArray } from 'base64-js';
import { strFromU8, strToU8 } from 'fflate';
import type { Drawings } from '../../host';
import type { PictureFile } from '../../picture-choice';
import { nameKey, pictureType, type Bytes } from '../files';
import type { Package } from './boardFiles';
import { licenceToStore } from './format';
import type { Reason } from './omissions';
import type { Sheet } from './sheets';

/** One of Vireo's own drawings by id, or a file that has yet to be stored. */
export type FoundPicture = string | PictureFile;

export type FindPicture = (
  sheet: Sheet,
  imageId: string | undefined
) => { picture?: FoundPicture; lack?: Reason };

function dataUriBytes(uri: string): Bytes {
  const comma = uri.indexOf(',');
  const payload = uri.slice(comma + 1);
  const unescaped = (text: string): string =>
    text.replace(/%([\da-f]{2})/gi, (_, hex: string) => String.fromCharCode(parseInt(hex, 16)));
  // Byte by byte, since an SVG may hold a bare "%", which decodeURIComponent refuses.
  if (comma >= 0 && !/;\s*base64/i.test(uri.slice(0, comma)))
    return strToU8(unescaped(strFromU8(strToU8(payload), true)), true);
  const digits = unescaped(payload).replace(/[\s=]/g, '');
  return new Uint8Array(toByteArray(digits.padEnd(Math.ceil(digits.length / 4) * 4, '=')));
}

/** Looks only inside the file. A picture that several buttons show is found as the same object. */
export function pictureFinder({ files, manifest }: Package, drawings: Drawings): FindPicture {
  const listed = new Map(Object.entries(manifest.paths?.images ?? {}));
  const known = new Map<string, PictureFile | undefined>();

  function once(source: string, read: () => Bytes | undefined): PictureFile | undefined {
    if (!known.has(source)) {
      const bytes = read();
      const type = bytes && pictureType(bytes);
      known.set(source, bytes && type && { bytes, extension: type.extension });
    }
    return known.get(source);
  }

  const inline = (uri?: string): PictureFile | undefined =>
    uri ? once(uri, () => dataUriBytes(uri)) : undefined;
  const packed = (path?: string): PictureFile | undefined =>
    path ? once(nameKey(path), () => files.get(nameKey(path))) : undefined;

  return (sheet, imageId) => {
    if (!imageId) return {};
    const image = sheet.images.get(imageId);
    const drawing = image?.ext_vireo_drawing;
    if (drawing && drawings.has(drawing)) return { picture: drawing };
    const picture = inline(image?.data) ?? packed(image?.path) ?? packed(listed.get(imageId));
    if (!picture)
      return { lack: image?.url || image?.symbol ? 'pictureElsewhere' : 'pictureUnreadable' };
    picture.licence ??= licenceToStore(image?.license);
    return { picture };
  };
}
