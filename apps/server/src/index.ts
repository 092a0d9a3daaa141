export { openSession } from './account';
export { createApp } from './app';
export { answerRefusals, listen, parseJson, Refusal } from './http';
export { createPostgresStores, openDatabase, type Database } from './postgres';
export type * from './services';
export type * from './stores';
export { createReceiptCheck } from './subscription';
