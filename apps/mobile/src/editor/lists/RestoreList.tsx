import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState, Loading } from '../../controls';
import { LongList, PictureCard } from '../../forms';
import { useHost } from '../../host';
import { noticesOf } from '../../notices';
import { applyEditOf, restorables, restore, type Restorable } from '../edits';
import { useBoards } from '../useBoards';

/** The deleted built-in categories and words. A tap brings one back. */
export function RestoreList(): ReactNode {
  const { t } = useTranslation();
  const host = useHost();
  const boards = useBoards();

  async function bringBack({ id, name, placeIsTaken }: Restorable): Promise<void> {
    if (await applyEditOf(host)(restore(id)))
      noticesOf(host).show(placeIsTaken ? 'editor.restoredAtEnd' : 'editor.restored', { name });
  }

  if (!boards) return <Loading />;
  const deleted = restorables(boards);
  if (deleted.length === 0) {
    return (
      <EmptyState
        icon={ArchiveRestore}
        title={t('editor.nothingDeleted')}
        advice={t('editor.nothingDeletedAdvice')}
      />
    );
  }
  return (
    <LongList
      data={deleted}
      renderItem={({ item }) => (
        <PictureCard
          label={item.name}
          accessibleName={t('editor.restoreNamed', { name: item.name })}
          hint={item.home?.name ?? t('editor.wholeCategory')}
          pictureId={item.pictureId}
          icon={ArchiveRestore}
          onSelect={() => void bringBack(item)}
        />
      )}
    />
  );
}
