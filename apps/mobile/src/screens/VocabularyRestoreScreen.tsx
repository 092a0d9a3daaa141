import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { RestoreList } from '../editor';
import { Page } from '../forms';
import type { ScreenProps } from './routeParams';

export default function VocabularyRestoreScreen({
  navigation,
}: ScreenProps<'VocabularyRestore'>): ReactNode {
  const { t } = useTranslation();
  return (
    <Page title={t('editor.restore')} scrolls={false} onBack={navigation.goBack}>
      <RestoreList />
    </Page>
  );
}
