import type { ReactNode } from 'react';
import { BackupPage } from '../backup';
import { deleteImport } from '../editor';
import { useHost } from '../host';
import type { ScreenProps } from './routeParams';

export default function BackupScreen({ navigation }: ScreenProps<'Backup'>): ReactNode {
  const host = useHost();
  return <BackupPage onBack={navigation.goBack} deleteImport={id => deleteImport(host, id)} />;
}
