import type * as RNFS from 'react-native-fs';

export type FileSystem = typeof RNFS;

/** Inside the documents directory, which is also where nitro-sqlite looks for its `location`. */
export const FOLDER_NAME = 'vireo';

export const folderPath = (fs: FileSystem): string => `${fs.DocumentDirectoryPath}/${FOLDER_NAME}`;

/** Makes the folder that holds all of the user's data, and keeps it out of iCloud backups. */
export const makeFolder = (fs: FileSystem): Promise<void> =>
  fs.mkdir(folderPath(fs), { NSURLIsExcludedFromBackupKey: true });
