export type { Database } from './database';
export { openDatabase } from './open';
export { createPostgresStores } from './stores';
