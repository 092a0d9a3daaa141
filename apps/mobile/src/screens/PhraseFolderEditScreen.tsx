import type { ReactNode } from 'react';
import { FolderForm } from '../phrases';
import type { ScreenProps } from './routeParams';

export default function PhraseFolderEditScreen({
  route,
}: ScreenProps<'PhraseFolderEdit'>): ReactNode {
  return <FolderForm {...route.params} />;
}
