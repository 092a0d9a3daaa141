export { nanoid as newId } from 'nanoid/non-secure';
export { flag, sql, upsert } from './sql';
export { storageOf } from './storage';
export { defineStoredState } from './storedState';
