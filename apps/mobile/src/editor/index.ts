export { CategoryForm } from './details/CategoryForm';
export { TileForm } from './details/TileForm';
export { deleteImport } from './edits/imports';
export { VocabularyEditor } from './grid/VocabularyEditor';
export { CategoryList } from './lists/CategoryList';
export { RestoreList } from './lists/RestoreList';
