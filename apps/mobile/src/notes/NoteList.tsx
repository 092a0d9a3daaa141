import { radius, space, Text, useTheme } from '@vireo/design';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button, EmptyState, Loading } from '../controls';
import { LongList } from '../forms';
import { useService, useServiceState } from '../host';
import { tidy } from '../i18n';
import { Selectable } from '../selection';
import { notebookOf } from './notebook';
import { useNoteDate } from './useNoteDate';

/** More than the widest card's three lines hold. */
const PREVIEW_LENGTH = 400;

export function NoteList({ onOpen }: { onOpen(id: string): void }): ReactNode {
  const { t } = useTranslation();
  const theme = useTheme();
  const dates = useNoteDate();
  const { open, readOlder } = useService(notebookOf);
  const { notes, failed } = useServiceState(notebookOf, state => state);
  useEffect(() => void open(), [open]);

  if (failed) {
    return (
      <EmptyState
        icon={TriangleAlert}
        title={t('notes.unreadable')}
        advice={t('notes.unreadableAdvice')}
      >
        <Button label={t('frame.retry')} onSelect={open} />
      </EmptyState>
    );
  }
  if (!notes) return <Loading />;
  const [newest] = notes;
  if (!newest) {
    return <EmptyState icon={NotebookPen} title={t('notes.none')} advice={t('notes.noneAdvice')} />;
  }
  return (
    <LongList
      // A new note takes the list back to its top, where that note is.
      key={newest.id}
      data={notes}
      onEndReached={readOlder}
      onEndReachedThreshold={2}
      renderItem={({ item: { id, body, createdAt } }) => {
        const date = dates.format(createdAt);
        const preview = tidy(body.slice(0, PREVIEW_LENGTH));
        return (
          <Selectable
            testID="note"
            label={`${date}\n${preview}`}
            onSelect={() => onOpen(id)}
            style={[styles.card, { backgroundColor: theme.surface, borderColor: theme.divider }]}
          >
            <Text variant="label" color={theme.accentText}>
              {date}
            </Text>
            <Text numberOfLines={3}>{preview}</Text>
          </Selectable>
        );
      }}
    />
  );
}

const styles = StyleSheet.create({
  card: {
    gap: space.xs,
    padding: space.lg,
    marginBottom: space.sm,
    borderWidth: 1,
    borderRadius: radius.lg,
  },
});
