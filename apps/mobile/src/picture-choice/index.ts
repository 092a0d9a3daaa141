export { photosOf, PICTURE_HOLDERS, type PictureFile } from './photos';
export { PictureField } from './PictureField';
export { bundledPictures } from './pictures';
