import { zodResolver } from '@hookform/resolvers/zod';
import { countCharacters } from '@vireo/contracts/allowance';
import { Text } from '@vireo/design';
import { useState, type ReactNode } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import * as z from 'zod/mini';
import { useLayout } from '../controls';
import { FormPage, TextField, textRule } from '../forms';
import { useService } from '../host';
import { newId } from '../storage';
import { MAX_NOTE_LENGTH, notebookOf } from './notebook';
import { useNoteDate } from './useNoteDate';

/** Edits a note, or writes a new one if it is given no id. */
export function NoteForm({ noteId }: { noteId?: string }): ReactNode {
  const { t } = useTranslation();
  const { height } = useLayout();
  const dates = useNoteDate();
  const { find, save, remove } = useService(notebookOf);
  const [id] = useState(() => noteId ?? newId());
  const [note] = useState(() => find(id));
  const form = useForm({
    resolver: zodResolver(z.object({ body: textRule(t, { max: MAX_NOTE_LENGTH }) })),
    defaultValues: { body: note?.body ?? '' },
  });
  const length = countCharacters(useWatch({ control: form.control, name: 'body' }).trim());

  return (
    <FormPage
      title={t(note ? 'notes.edit' : 'notes.add')}
      form={form}
      onSave={({ body }) => save(id, body)}
      deletion={
        note && {
          question: t('notes.deleteQuestion'),
          body: t('notes.deleteWarning'),
          onDelete: () => remove(id),
        }
      }
    >
      <TextField
        control={form.control}
        name="body"
        label={t('notes.body')}
        hint={t('notes.length', { length, max: MAX_NOTE_LENGTH })}
        multiline
        autoFocus={!note}
        style={{ height: height * 0.35 }}
      />
      {note && (
        <Text variant="caption">
          {t(note.updatedAt === note.createdAt ? 'notes.written' : 'notes.writtenAndEdited', {
            written: dates.format(note.createdAt),
            edited: dates.format(note.updatedAt),
          })}
        </Text>
      )}
    </FormPage>
  );
}
