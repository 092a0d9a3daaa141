export { nanoid as newId } from 'nanoid/non-secure';
export { pictureUri } from './pictureUri';
export { flag, sql, upsert } from './sql';
export { storageOf } from './storage';
export { defineStoredState } from './storedState';
