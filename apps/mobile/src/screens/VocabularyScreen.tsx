import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { boardOf } from '../board';
import { VocabularyEditor } from '../editor';
import { Page } from '../forms';
import { useServiceState } from '../host';
import type { ScreenProps } from './routeParams';

export default function VocabularyScreen({ navigation }: ScreenProps<'Vocabulary'>): ReactNode {
  const { t } = useTranslation();
  const boardAt = useServiceState(boardOf, state => state);
  return (
    <Page wide title={t('editor.title')} onBack={navigation.goBack}>
      <VocabularyEditor
        boardAt={boardAt}
        onEditTile={place => navigation.navigate('Tile', place)}
        onEditCategory={id => navigation.navigate('Category', { id })}
        onCategories={() => navigation.navigate('CategoryList')}
        onRestore={() => navigation.navigate('VocabularyRestore')}
      />
    </Page>
  );
}
