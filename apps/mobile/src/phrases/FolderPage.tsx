import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import Check from 'lucide-react-native/icons/check';
import Plus from 'lucide-react-native/icons/plus';
import { space } from '@vireo/design';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../controls';
import { Page } from '../forms';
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

  const footer = reordering ? (
    <Button
      grows
      tone="primary"
      icon={Check}
      label={t('phrases.reorderDone')}
      onSelect={() => setReordering(false)}
    />
  ) : (
    <View style={styles.actions}>
      {phrases.length > 1 && (
        <Button
          grows
          icon={ArrowUpDown}
          label={t('phrases.reorder')}
          style={styles.action}
          onSelect={() => setReordering(true)}
        />
      )}
      <Button
        grows
        tone="primary"
        icon={Plus}
        label={t('phrases.add')}
        style={styles.action}
        onSelect={() => onEdit()}
      />
    </View>
  );

  return (
    <Page title={folderName(folderId, t)} scrolls={false} {...{ onBack, footer }}>
      {reordering ? <ReorderList phrases={phrases} /> : <PhraseList {...{ phrases, onEdit }} />}
    </Page>
  );
}

const styles = StyleSheet.create({
  actions: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  action: { paddingHorizontal: space.sm },
});
