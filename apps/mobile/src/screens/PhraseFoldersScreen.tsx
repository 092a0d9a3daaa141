import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../controls';
import { Page } from '../forms';
import { FolderList } from '../phrases';
import type { ScreenProps } from './routeParams';

export default function PhraseFoldersScreen({
  navigation,
}: ScreenProps<'PhraseFolders'>): ReactNode {
  const { t } = useTranslation();
  return (
    <Page
      title={t('phrases.editorTitle')}
      onBack={navigation.goBack}
      scrolls={false}
      footer={
        <Button
          grows
          tone="primary"
          icon={Plus}
          label={t('phrases.add')}
          onSelect={() => navigation.navigate('PhraseEdit', {})}
        />
      }
    >
      <FolderList
        onOpen={folderId => navigation.navigate('PhraseFolder', { folderId })}
        onEdit={folderId => navigation.navigate('PhraseFolderEdit', { folderId })}
      />
    </Page>
  );
}
