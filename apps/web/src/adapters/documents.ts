import type { Documents } from '@vireo/mobile/host';
import { chooseFile } from './chooseFile';

/** A browser may read the address only after it has asked where to save. */
const DOWNLOAD_MS = 10 * 60_000;

export const documents: Documents = {
  async pick(maxBytes) {
    // With `accept`, iOS greys out the extensions that it does not know, such as .obz.
    const file = await chooseFile();
    if (!file) return { outcome: 'cancelled' };
    if (file.size > maxBytes) return { outcome: 'tooLarge' };
    return { outcome: 'picked', bytes: new Uint8Array(await file.arrayBuffer()) };
  },
  async save(name, bytes) {
    const href = URL.createObjectURL(new Blob([bytes], { type: 'application/octet-stream' }));
    Object.assign(document.createElement('a'), { href, download: name }).click();
    setTimeout(() => URL.revokeObjectURL(href), DOWNLOAD_MS);
    // No browser reports a download that was cancelled, blocked or cut short.
    return 'unknown';
  },
};
