import { FlashList } from '@shopify/flash-list';
import { useTheme } from '@vireo/design';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState, Icon, Loading } from '../../controls';
import { useHost } from '../../host';
import { noticesOf } from '../../notices';
import { applyEditOf, restorables, restore, type Restorable } from '../edits';
import { useBoards } from '../useBoards';
import { PictureRow } from './PictureRow';

/** The deleted built-in categories and words. A tap brings one back. */
export function RestoreList(): ReactNode {
  const { t } = useTranslation();
  const host = useHost();
  const { accentText } = useTheme();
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
    <FlashList
      data={deleted}
      keyExtractor={({ id }) => id}
      renderItem={({ item }) => (
        <PictureRow
          label={item.name}
          accessibleName={t('editor.restoreNamed', { name: item.name })}
          hint={item.home?.name ?? t('editor.wholeCategory')}
          pictureId={item.pictureId}
          mark={<Icon icon={ArchiveRestore} size={24} color={accentText} />}
          onSelect={() => void bringBack(item)}
        />
      )}
    />
  );
}
