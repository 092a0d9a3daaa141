import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import * as z from 'zod/mini';
import { FormPage, TextField } from '../forms';
import { useService } from '../host';
import { folderIdFor, folderName, phrasebookOf } from '../phrasebook';
import { folderNameRule } from './rules';
import { useFolders } from './useFolders';

export function FolderForm({ folderId }: { folderId: string }): ReactNode {
  const { t } = useTranslation();
  const { renameFolder, remove } = useService(phrasebookOf);
  const folders = useFolders() ?? [];
  const phrases = folders.find(({ id }) => id === folderId)?.phrases ?? [];
  const others = folders.filter(({ id }) => id !== folderId);
  const name = folderName(folderId, t);
  const form = useForm({
    resolver: zodResolver(z.object({ name: folderNameRule(t) })),
    defaultValues: { name },
  });

  return (
    <FormPage
      title={t('phrases.editFolder')}
      form={form}
      onSave={async typed =>
        typed.name === name || renameFolder(folderId, folderIdFor(typed.name, others))
      }
      deletion={{
        question: t('phrases.deleteFolderQuestion', { name }),
        body: t('phrases.deleteFolderBody', { count: phrases.length }),
        onDelete: () => remove(phrases.map(phrase => phrase.id)),
      }}
    >
      <TextField
        control={form.control}
        name="name"
        label={t('phrases.folderName')}
        hint={t('phrases.folderNameHint')}
      />
    </FormPage>
  );
}
