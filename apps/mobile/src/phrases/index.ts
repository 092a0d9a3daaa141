export { PhraseTiles } from './PhraseTiles';
