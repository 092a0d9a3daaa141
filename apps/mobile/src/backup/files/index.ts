export { isArchive, nameKey, pack, unpack, type Archive, type Bytes } from './archive';
export { jsonBytes, parseJson } from './json';
export { pictureSize, pictureType, type PictureType } from './pictureType';
export { part, type Progress } from './progress';
export { LIMITS, MAX_BYTES, Refusal, requireStorage, type Cause } from './refusal';
