export { purgeLegacyPictures } from './purge';
