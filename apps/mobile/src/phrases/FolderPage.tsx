import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ListFooter, Page } from '../forms';
import { folderName } from '../phrasebook';
import { PhraseList } from './PhraseList';
import { ReorderList } from './ReorderList';
import { useFolders } from './useFolders';

interface Props {
  folderId: string;
  onBack(): void;
  /** Without an id, for a new phrase. */
  onEdit(phraseId?: string): void;
}

export function FolderPage({ folderId, onBack, onEdit }: Props): ReactNode {
  const { t } = useTranslation();
  const phrases = useFolders()?.find(folder => folder.id === folderId)?.phrases ?? [];
  const [reordering, setReordering] = useState(false);

  const footer = (
    <ListFooter
      labels={{
        add: t('phrases.add'),
        reorder: t('phrases.reorder'),
        done: t('phrases.reorderDone'),
      }}
      count={phrases.length}
      reordering={reordering}
      onReordering={setReordering}
      onAdd={() => onEdit()}
    />
  );

  return (
    <Page title={folderName(folderId, t)} scrolls={false} {...{ onBack, footer }}>
      {reordering ? <ReorderList phrases={phrases} /> : <PhraseList {...{ phrases, onEdit }} />}
    </Page>
  );
}
