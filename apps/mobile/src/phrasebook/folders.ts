import type { TFunction } from 'i18next';
import { sameTextKey, tidy } from '../i18n';
import type { Phrase } from './phrase';

/** Where Save puts a message. The folder's name is shown in the user's language. */
export const SAVED_FOLDER = '';

const BUILT_IN_FOLDERS = [
  { id: SAVED_FOLDER, nameKey: 'phrases.saved', pictureId: 'star' },
  { id: 'starter:chat', nameKey: 'phrases.folders.chat', pictureId: 'category-chat' },
  { id: 'starter:needs', nameKey: 'phrases.folders.needs', pictureId: 'need' },
  { id: 'starter:me', nameKey: 'phrases.folders.me', pictureId: 'i' },
  { id: 'starter:out', nameKey: 'phrases.folders.out', pictureId: 'bus' },
] as const;

export type BuiltInFolderId = (typeof BUILT_IN_FOLDERS)[number]['id'];

export interface Folder {
  id: string;
  name: string;
  pictureId: string | null;
  phrases: Phrase[];
}

export function folderName(id: string, t: TFunction): string {
  const builtIn = BUILT_IN_FOLDERS.find(folder => folder.id === id);
  return builtIn ? t(builtIn.nameKey) : id;
}

/** Built-in folders come first. Only the one that Save uses is listed while it is empty. */
export function foldersOf(phrases: readonly Phrase[], t: TFunction): Folder[] {
  const folders = new Map<string, Folder>();
  function open(id: string, pictureId: string | null): Folder {
    const folder = folders.get(id) ?? { id, name: folderName(id, t), pictureId, phrases: [] };
    folder.pictureId ??= pictureId;
    folders.set(id, folder);
    return folder;
  }
  for (const { id, pictureId } of BUILT_IN_FOLDERS) open(id, pictureId);
  for (const phrase of phrases) open(phrase.folder, phrase.pictureId).phrases.push(phrase);
  return [...folders.values()].filter(each => each.phrases.length > 0 || each.id === SAVED_FOLDER);
}

/** The id for a typed name: that of the folder which has the name already, if one does. */
export const folderIdFor = (name: string, folders: readonly Folder[]): string =>
  folders.find(folder => sameTextKey(folder.name) === sameTextKey(name))?.id ?? tidy(name);
