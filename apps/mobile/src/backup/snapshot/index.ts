export { makeBackup } from './make';
export { backupFolder, countsOf, readBackup, type Backup } from './read';
export { restore } from './restore';
