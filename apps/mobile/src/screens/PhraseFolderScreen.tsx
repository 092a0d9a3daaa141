import type { ReactNode } from 'react';
import { FolderPage } from '../phrases';
import type { ScreenProps } from './routeParams';

export default function PhraseFolderScreen({
  navigation,
  route,
}: ScreenProps<'PhraseFolder'>): ReactNode {
  const { folderId } = route.params;
  return (
    <FolderPage
      folderId={folderId}
      onBack={navigation.goBack}
      onEdit={phraseId => navigation.navigate('PhraseEdit', { folderId, phraseId })}
    />
  );
}
