export { FolderForm } from './FolderForm';
export { FolderList } from './FolderList';
export { FolderPage } from './FolderPage';
export { PhraseBoard } from './PhraseBoard';
export { PhraseForm } from './PhraseForm';
