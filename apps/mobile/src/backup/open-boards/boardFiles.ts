import {
  isArchive,
  LIMITS,
  nameKey,
  parseJson,
  Refusal,
  unpack,
  type Archive,
  type Bytes,
  type Progress,
} from '../files';
import { backupFolder } from '../snapshot';
import { boardShape, MANIFEST_FILE, manifestShape, type Manifest, type ObfBoard } from './format';
import type { NoteOmission } from './omissions';

/** The files of a set, named from the folder that holds its manifest. */
export interface Package {
  files: Archive;
  manifest: Manifest;
}

export interface BoardFile {
  path: string;
  board: ObfBoard;
}

const OPENING_BRACE = 0x7b;

/** Looks past a byte-order mark and blank lines. */
const startsLikeJson = (bytes: Bytes): boolean =>
  bytes.find(byte => byte > 0x20 && byte < 0x80) === OPENING_BRACE;

const shortest = (names: string[]): string | undefined =>
  names.sort((a, b) => a.length - b.length)[0];

export async function openPackage(file: Bytes, progress: Progress): Promise<Package> {
  if (!isArchive(file)) return { files: new Map([['', file]]), manifest: {} };
  const archive = await unpack(file, progress);
  if (backupFolder(archive) !== undefined) throw new Refusal('isBackup');

  const names = [...archive].filter(([, bytes]) => startsLikeJson(bytes)).map(([name]) => name);
  const manifestName = shortest(names.filter(name => `/${name}`.endsWith(`/${MANIFEST_FILE}`)));
  const folder = (manifestName ?? shortest(names) ?? '').replace(/[^/]*$/, '');
  const files = new Map(
    [...archive].map(([name, bytes]) => [
      name.startsWith(folder) ? name.slice(folder.length) : name,
      bytes,
    ])
  );
  const manifest = files.get(MANIFEST_FILE);
  return { files, manifest: manifestShape.parse(manifest && parseJson(manifest)) };
}

/** Every board, whatever its file is called and whether or not it is listed. The root is first. */
export async function readBoards(
  { files, manifest }: Package,
  omit: NoteOmission,
  progress: Progress
): Promise<BoardFile[]> {
  const listed = new Set(
    [manifest.root, ...Object.values(manifest.paths?.boards ?? {})].flatMap(path =>
      path ? [nameKey(path)] : []
    )
  );
  const others = [...files].filter(([path, bytes]) => !listed.has(path) && startsLikeJson(bytes));
  const paths = [...listed, ...others.map(([path]) => path).sort()];
  const boards: BoardFile[] = [];
  let firstFault: unknown;
  let buttons = 0;

  for (const [index, path] of paths.entries()) {
    await progress(index / paths.length);
    try {
      const bytes = files.get(path);
      const board = boardShape.safeParse(bytes && parseJson(bytes)).data;
      if (board) boards.push({ path, board });
      else if (listed.has(path) || path.endsWith('.obf')) throw new Refusal('damaged');
      buttons += board?.buttons.length ?? 0;
    } catch (fault) {
      firstFault ??= fault;
      omit('boardUnreadable', path);
    }
    if (buttons > LIMITS.buttons) throw new Refusal('tooManyButtons');
    if (boards.length > LIMITS.boards) throw new Refusal('tooManyBoards');
  }
  if (boards.length === 0) throw firstFault ?? new Refusal('notBoards');
  return boards;
}
