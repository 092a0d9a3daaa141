import type { FileSystem } from '../folder';

export const DOCUMENTS = '/app 1/Documents';

const parentOf = (path: string) => path.slice(0, path.lastIndexOf('/'));

/** react-native-fs as RNFSManager.m behaves, which is the stricter of its two sides. */
export function fakeFs() {
  const files = new Map<string, string>();
  const folders = new Set([DOCUMENTS]);
  const excluded = new Set<string>();
  const disk = { full: false };

  function need(found: boolean) {
    if (!found) throw new Error('ENOENT');
  }

  const library = {
    DocumentDirectoryPath: DOCUMENTS,
    exists: async (path: string) => files.has(path) || folders.has(path),
    async mkdir(path: string, options?: { NSURLIsExcludedFromBackupKey?: boolean }) {
      for (let folder = path; folder; folder = parentOf(folder)) folders.add(folder);
      if (options?.NSURLIsExcludedFromBackupKey) excluded.add(path);
    },
    async writeFile(path: string, base64: string) {
      need(folders.has(parentOf(path)));
      files.set(path, disk.full ? '' : base64);
      if (disk.full) throw new Error('ENOSPC');
    },
    async readFile(path: string) {
      need(files.has(path));
      return files.get(path);
    },
    async moveFile(from: string, to: string) {
      need(files.has(from) && folders.has(parentOf(to)));
      if (files.has(to)) throw new Error('An item with the same name already exists');
      files.set(to, files.get(from) as string).delete(from);
    },
    unlink: async (path: string) => need(files.delete(path)),
    async readDir(folder: string) {
      need(folders.has(folder));
      return [...files.keys(), ...folders]
        .filter(path => parentOf(path) === folder)
        .map(path => ({ name: path.split('/').at(-1), isDirectory: () => folders.has(path) }));
    },
  };

  const isBackedUp = (path: string) => ![...excluded].some(folder => path.startsWith(`${folder}/`));
  return { library: library as unknown as FileSystem, files, disk, isBackedUp };
}
