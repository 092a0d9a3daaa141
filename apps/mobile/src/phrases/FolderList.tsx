import { FlashList } from '@shopify/flash-list';
import { space } from '@vireo/design';
import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { IconButton, Loading } from '../controls';
import { PictureRow } from '../forms';
import { SAVED_FOLDER } from '../phrasebook';
import { ListCard } from './ListCard';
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
    <FlashList
      data={folders}
      keyExtractor={folder => `folder ${folder.id}`}
      renderItem={({ item: { id, name, pictureId, phrases } }) => (
        <ListCard>
          <PictureRow
            label={name}
            hint={t('phrases.count', { count: phrases.length })}
            pictureId={pictureId}
            style={styles.fill}
            onSelect={() => onOpen(id)}
          />
          {id !== SAVED_FOLDER && (
            <IconButton
              icon={Pencil}
              tone="quiet"
              label={t('phrases.editFolderNamed', { name })}
              style={styles.edit}
              onSelect={() => onEdit(id)}
            />
          )}
        </ListCard>
      )}
    />
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1, paddingEnd: space.sm },
  edit: { marginEnd: space.sm },
});
