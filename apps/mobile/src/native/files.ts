import { fromByteArray, toByteArray } from 'base64-js';
import { takeTurns, type Files } from '../host';
import { folderPath, makeFolder, type FileSystem } from './folder';

export function createFiles(fs: FileSystem): Files {
  const root = folderPath(fs);
  const unfinished = `${root}/unfinished`;
  // Each job takes several native calls, which must not mingle with another's.
  const inTurn = takeTurns();

  function locate(path: string): string {
    if (path.split('/').some(part => ['', '.', '..'].includes(part)))
      throw new Error("The path is not inside the app's folder");
    return `${root}/${path}`;
  }

  async function discard(file: string): Promise<void> {
    if (await fs.exists(file)) await fs.unlink(file);
  }

  /** By way of another file, so that a full disk never leaves half of one. */
  async function write(file: string, bytes: Uint8Array): Promise<void> {
    await makeFolder(fs);
    await fs.mkdir(file.slice(0, file.lastIndexOf('/')));
    try {
      await fs.writeFile(unfinished, fromByteArray(bytes), 'base64');
      // iOS will not move a file onto another.
      await discard(file);
      await fs.moveFile(unfinished, file);
    } finally {
      await discard(unfinished);
    }
  }

  async function list(folder: string): Promise<string[]> {
    if (!(await fs.exists(locate(folder)))) return [];
    const found = (await fs.readDir(locate(folder))).map(entry => {
      const path = `${folder}/${entry.name}`;
      return entry.isDirectory() ? list(path) : [path];
    });
    return (await Promise.all(found)).flat();
  }

  return {
    read: path =>
      inTurn(async () => new Uint8Array(toByteArray(await fs.readFile(locate(path), 'base64')))),
    write: (path, bytes) => inTurn(() => write(locate(path), bytes)),
    remove: path => inTurn(() => discard(locate(path))),
    list: folder => inTurn(() => list(folder)),
    async uri(path) {
      if (!(await fs.exists(locate(path)))) throw new Error('No such file');
      return `file://${locate(path).split('/').map(encodeURIComponent).join('/')}`;
    },
  };
}
