export { photosOf, PICTURE_HOLDERS } from './photos';
export { PictureField } from './PictureField';
export { bundledPictures } from './search';
