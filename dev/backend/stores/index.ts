export type { DevStores } from './devStores';
export { createMemoryStores } from './memory';
export { openPostgresStores } from './postgres';
