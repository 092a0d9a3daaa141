import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { VocabularyEditor } from '../editor';
import { Page } from '../forms';
import type { ScreenProps } from './routeParams';

export default function VocabularyScreen({ navigation }: ScreenProps<'Vocabulary'>): ReactNode {
  const { t } = useTranslation();
  return (
    <Page wide title={t('editor.title')} onBack={navigation.goBack}>
      <VocabularyEditor
        onEditTile={place => navigation.navigate('Tile', place)}
        onEditCategory={id => navigation.navigate('Category', { id })}
        onCategories={() => navigation.navigate('CategoryList')}
        onRestore={() => navigation.navigate('VocabularyRestore')}
      />
    </Page>
  );
}
