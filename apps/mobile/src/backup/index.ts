export { BackupPage } from './BackupPage';
export { useLastBackup } from './lastBackup';
