import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton, Loading } from '../controls';
import { LongList, PictureCard } from '../forms';
import { SAVED_FOLDER } from '../phrasebook';
import { useFolders } from './useFolders';

interface Props {
  onOpen(folderId: string): void;
  onEdit(folderId: string): void;
}

export function FolderList({ onOpen, onEdit }: Props): ReactNode {
  const { t } = useTranslation();
  const folders = useFolders();
  if (!folders) return <Loading />;
  return (
    <LongList
      data={folders}
      renderItem={({ item: { id, name, pictureId, phrases } }) => (
        <PictureCard
          label={name}
          hint={t('phrases.count', { count: phrases.length })}
          pictureId={pictureId}
          onSelect={() => onOpen(id)}
        >
          {id !== SAVED_FOLDER && (
            <IconButton
              icon={Pencil}
              tone="quiet"
              label={t('phrases.editFolderNamed', { name })}
              onSelect={() => onEdit(id)}
            />
          )}
        </PictureCard>
      )}
    />
  );
}
