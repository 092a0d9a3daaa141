export { folderIdFor, folderName, foldersOf, SAVED_FOLDER, type Folder } from './folders';
export { MAX_PHRASE_LENGTH, type Phrase } from './phrase';
export { phrasebookOf } from './phrasebook';
