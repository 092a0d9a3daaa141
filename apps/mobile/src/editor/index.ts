export { CategoryForm } from './details/CategoryForm';
export { TileForm } from './details/TileForm';
export { VocabularyEditor } from './grid/VocabularyEditor';
export { CategoryList } from './lists/CategoryList';
export { RestoreList } from './lists/RestoreList';
