import { words } from '@vireo/vocabulary';
import type { PictureFile } from '../../picture-choice';
import {
  isArchive,
  nameKey,
  parseJson,
  pictureType,
  Refusal,
  unpack,
  type Archive,
  type Bytes,
  type Progress,
} from '../files';
import { CONTENTS_FILE, contentsShape, headerShape, VERSION, type Contents } from './format';

export interface Backup extends Omit<Contents, 'pictures'> {
  pictures: (PictureFile & { id: string })[];
}

/** Where in an archive the backup lies, if it holds one: '' or a folder with its slash. */
export const backupFolder = (archive: Archive): string | undefined =>
  [...archive.keys()]
    .find(name => `/${name}`.endsWith(`/${CONTENTS_FILE}`))
    ?.slice(0, -CONTENTS_FILE.length);

/** Checks the whole of a file, and changes nothing. */
export async function readBackup(file: Bytes, progress: Progress): Promise<Backup> {
  if (!isArchive(file)) throw new Refusal('notBackup');
  const archive = await unpack(file, progress);
  const folder = backupFolder(archive) ?? '';
  const listing = archive.get(folder + CONTENTS_FILE);
  if (!listing) throw new Refusal('notBackup');

  const json = parseJson(listing);
  if ((headerShape.safeParse(json).data?.version ?? 0) > VERSION) throw new Refusal('newer');
  const contents = contentsShape.safeParse(json).data;
  if (!contents) throw new Refusal('damaged');
  // A later release's new words would be blank tiles here.
  if (contents.tables.tile.some(({ wordId, label }) => label === null && !words[wordId ?? '']))
    throw new Refusal('newer');

  const pictures = contents.pictures.map(({ id, file: name, licence }) => {
    const bytes = archive.get(folder + nameKey(name));
    const type = bytes && pictureType(bytes);
    if (!bytes || !type) throw new Refusal('damaged');
    return { id, bytes, extension: type.extension, licence };
  });
  return { ...contents, pictures };
}

type Counted = 'categories' | 'tiles' | 'pictures' | 'phrases' | 'schedules';

export const countsOf = ({ tables, pictures }: Backup): [Counted, number][] => [
  ['categories', tables.category.length],
  ['tiles', tables.tile.length],
  ['pictures', pictures.length],
  ['phrases', tables.phrase.length],
  ['schedules', tables.schedule.length],
];
