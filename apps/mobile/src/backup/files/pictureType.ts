import { strFromU8 } from 'fflate';
import type { Size } from '../../controls';

export interface PictureType {
  extension: string;
  contentType: string;
  start: RegExp;
}

const TYPES: readonly PictureType[] = [
  { extension: 'png', contentType: 'image/png', start: /^\x89PNG/ },
  { extension: 'jpg', contentType: 'image/jpeg', start: /^\xff\xd8\xff/ },
  { extension: 'gif', contentType: 'image/gif', start: /^GIF8[79]a/ },
  { extension: 'webp', contentType: 'image/webp', start: /^RIFF[^]{4}WEBP/ },
  {
    extension: 'svg',
    contentType: 'image/svg+xml',
    start: /^(\xef\xbb\xbf)?\s*(<(\?xml|!--|!DOCTYPE svg)[^]*)?<svg[\s>:]/,
  },
];

/** Room for the licence that may stand before an SVG's first element. */
const START_BYTES = 4096;

/** Judged by content, since board files often name the wrong type. */
export function pictureType(bytes: Uint8Array): PictureType | undefined {
  const start = strFromU8(bytes.subarray(0, START_BYTES), true);
  return TYPES.find(type => type.start.test(start));
}

const JPEG_FRAMES = [0xffc0, 0xffc1, 0xffc2];

/** The size of a PNG or JPEG, in pixels. */
export function pictureSize(bytes: Uint8Array): Size | undefined {
  const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
  const extension = pictureType(bytes)?.extension;
  if (extension === 'png' && bytes.length >= 24)
    return { width: view.getUint32(16), height: view.getUint32(20) };
  if (extension !== 'jpg') return undefined;
  for (let at = 2; at + 9 <= bytes.length; at += 2 + view.getUint16(at + 2)) {
    if (JPEG_FRAMES.includes(view.getUint16(at)))
      return { width: view.getUint16(at + 7), height: view.getUint16(at + 5) };
  }
  return undefined;
}
