import type { getDocumentAsync } from 'expo-document-picker';
import type * as FileSystem from 'expo-file-system';
import type { Documents } from '../host';
import type { System } from './system';

interface Libraries extends Pick<typeof FileSystem, 'Directory' | 'File'> {
  getDocumentAsync: typeof getDocumentAsync;
}

/** Closing the folder picker rejects, with one code on iOS and another on Android. */
const isCancellation = (error: { code?: string }): boolean =>
  error.code === 'ERR_FILE_PICKING_CANCELLED' || error.code === 'ERR_PICKER_CANCELLED';

export function createDocuments(
  { getDocumentAsync, Directory, File }: Libraries,
  system: System
): Documents {
  return {
    async pick(maxBytes) {
      const { assets } = await getDocumentAsync({
        // Neither system knows .obf or .obz, so any narrower type would grey them out.
        type: '*/*',
        // iOS hands over a copy already, which a second one would leave behind.
        copyToCacheDirectory: system === 'android',
      });
      if (!assets?.[0]) return { outcome: 'cancelled' };
      const copy = new File(assets[0].uri);
      try {
        if (copy.size > maxBytes) return { outcome: 'tooLarge' };
        return { outcome: 'picked', bytes: await copy.bytes() };
      } finally {
        copy.delete();
      }
    },

    // Not the share sheet, which never says whether the file went anywhere.
    async save(name, bytes) {
      const folder = await Directory.pickDirectoryAsync().catch((error: { code?: string }) =>
        isCancellation(error) ? null : Promise.reject(error)
      );
      if (!folder) return false;
      // Android adds an extension of its own to a file of any other type.
      const file = folder.createFile(name, 'application/octet-stream');
      try {
        file.write(bytes);
      } catch (error) {
        file.delete();
        throw error;
      }
      return true;
    },
  };
}
