import { zodResolver } from '@hookform/resolvers/zod';
import { useState, type ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import * as z from 'zod/mini';
import { ChoiceRow, FormPage, Section, SwitchRow, TextField, textRule } from '../forms';
import { useService } from '../host';
import {
  folderIdFor,
  folderName,
  MAX_PHRASE_LENGTH,
  phrasebookOf,
  SAVED_FOLDER,
} from '../phrasebook';
import { PictureField } from '../picture-choice';
import { folderNameRule } from './rules';
import { useFolders } from './useFolders';

interface Props {
  /** Absent for a new phrase. */
  phraseId?: string;
  folderId?: string;
  /** Says whether a watch is paired and up to date. */
  watchStatus: string;
}

const AS_EDIT = { shouldDirty: true };

export function PhraseForm({ phraseId, folderId = SAVED_FOLDER, watchStatus }: Props): ReactNode {
  const { t } = useTranslation();
  const { state, add, edit, remove } = useService(phrasebookOf);
  const folders = useFolders() ?? [];
  const [stored] = useState(() => state.getState().phrases?.find(({ id }) => id === phraseId));

  const rules = z.object({
    text: textRule(t, { max: MAX_PHRASE_LENGTH }),
    pictureId: z.nullable(z.string()),
    /** Null while a new folder is being named. */
    folder: z.nullable(z.string()),
    folderName: folderNameRule(t),
    onWatch: z.boolean(),
  });
  const form = useForm({
    resolver: zodResolver(rules),
    defaultValues: {
      text: stored?.text ?? '',
      pictureId: stored?.pictureId ?? null,
      folder: folders.some(({ id }) => id === folderId) ? folderId : null,
      folderName: folderName(folderId, t),
      onWatch: stored?.onWatch ?? false,
    },
  });
  const { control, setValue, watch } = form;
  const chosenId = watch('folder');

  function choose(id: string | null, name: string): void {
    if (id === chosenId) return;
    setValue('folder', id, AS_EDIT);
    setValue('folderName', name, AS_EDIT);
  }

  function save({ folderName: name, ...values }: z.infer<typeof rules>): Promise<boolean> {
    const fields = { ...values, folder: values.folder ?? folderIdFor(name, folders) };
    return stored ? edit(stored.id, fields) : add(fields);
  }

  return (
    <FormPage
      title={t(stored ? 'phrases.edit' : 'phrases.add')}
      form={form}
      onSave={save}
      deletion={
        stored && {
          question: t('phrases.deleteQuestion'),
          body: stored.text,
          onDelete: () => remove([stored.id]),
        }
      }
    >
      <TextField control={control} name="text" label={t('phrases.text')} multiline />
      <PictureField control={control} name="pictureId" searchHint={watch('text')} followsHint />
      <Section>
        <SwitchRow
          label={t('watch.onWatch')}
          hint={watchStatus}
          value={watch('onWatch')}
          onChange={on => setValue('onWatch', on, AS_EDIT)}
        />
      </Section>
      <Section title={t('phrases.folder')} choiceOf={t('phrases.folder')}>
        {folders.map(({ id, name }) => (
          <ChoiceRow
            key={id}
            label={name}
            chosen={id === chosenId}
            onSelect={() => choose(id, name)}
          />
        ))}
        <ChoiceRow
          label={t('phrases.newFolder')}
          chosen={chosenId === null}
          onSelect={() => choose(null, '')}
        />
      </Section>
      {chosenId === null && (
        <TextField
          control={control}
          name="folderName"
          label={t('phrases.folderName')}
          autoFocus={watch('folderName') === ''}
        />
      )}
    </FormPage>
  );
}
