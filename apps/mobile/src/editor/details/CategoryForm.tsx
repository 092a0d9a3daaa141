import { zodResolver } from '@hookform/resolvers/zod';
import { CORE_ID } from '@vireo/vocabulary';
import { useState, type ReactNode } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import * as z from 'zod/mini';
import { colourOfWord, type Category } from '../../catalog';
import { Cover } from '../../controls';
import { Callout, Page, Section, SwitchRow, TextField, textRule } from '../../forms';
import { useHost } from '../../host';
import { noticesOf } from '../../notices';
import { newId } from '../../storage';
import { editorOf } from '../state';
import {
  currentBoards,
  deleteCategory,
  findCategory,
  isEditedCategory,
  resetCategory,
  saveCategory,
  uneditedCategory,
  type CategoryValues,
} from '../edits';
import { CategoryRows } from '../lists/CategoryRows';
import { askHowToDelete } from './askHowToDelete';
import { DetailsPage, MAX_LABEL_LENGTH } from './DetailsPage';
import { AS_CHANGE, useFinish } from './useFinish';

interface Props {
  /** Absent for a new category. */
  categoryId?: string;
  onBack(): void;
}

export function CategoryForm({ categoryId, onBack }: Props): ReactNode {
  const { t } = useTranslation();
  const host = useHost();
  const [boards] = useState(() => currentBoards(host));
  const [id] = useState(() => categoryId ?? newId());
  const [choosingHeir, setChoosingHeir] = useState(false);
  const category = findCategory(boards, id);

  const { control, formState, handleSubmit, setValue } = useForm<CategoryValues>({
    resolver: zodResolver(
      z.object({
        name: textRule(t, { max: MAX_LABEL_LENGTH }),
        pictureId: z.nullable(z.string()),
        colour: z.string(),
        hidden: z.boolean(),
      })
    ),
    defaultValues: {
      name: category?.name ?? '',
      pictureId: category?.pictureId ?? null,
      colour: category?.colour ?? colourOfWord(null),
      hidden: category?.hidden ?? false,
    },
  });
  const [label, pictureId, colour, hidden] = useWatch({
    control,
    name: ['name', 'pictureId', 'colour', 'hidden'],
  });
  const finish = useFinish(formState.isDirty);

  async function save(values: CategoryValues): Promise<void> {
    if ((await finish(saveCategory(id, values))) && !category) editorOf(host).open(id);
  }

  async function remove(doomed: Category): Promise<void> {
    const answer = await askHowToDelete(host, t, doomed);
    if (answer === 'move') setChoosingHeir(true);
    if (answer === 'delete') await finish(deleteCategory(id, null));
  }

  async function moveTilesTo(heir: Category): Promise<void> {
    if (await finish(deleteCategory(id, heir.id)))
      noticesOf(host).show('editor.tilesMoved', { name: heir.name });
  }

  const heirs = choosingHeir && (
    <Page title={t('editor.moveTilesTo')} scrolls={false} onBack={() => setChoosingHeir(false)}>
      <CategoryRows withoutId={id} onSelect={heir => void moveTilesTo(heir)} />
    </Page>
  );

  return (
    <Cover by={heirs}>
      <DetailsPage
        title={t(category ? 'editor.editCategory' : 'editor.newCategory')}
        look={{ label, pictureId, colour }}
        textFields={<TextField control={control} name="name" label={t('editor.name')} />}
        onPicture={value => setValue('pictureId', value, AS_CHANGE)}
        onColour={value => setValue('colour', value, AS_CHANGE)}
        reset={
          category && isEditedCategory(category.row)
            ? {
                builtInName: uneditedCategory(category.row, boards).name,
                run: () => void finish(resetCategory(id)),
              }
            : undefined
        }
        remove={
          category && id !== CORE_ID
            ? { label: t('editor.deleteCategory'), run: () => void remove(category) }
            : undefined
        }
        onSave={() => void handleSubmit(save)()}
        onBack={onBack}
      >
        {id === CORE_ID ? (
          <Callout>{t('editor.coreStays')}</Callout>
        ) : (
          <Section>
            <SwitchRow
              label={t('editor.shown')}
              value={!hidden}
              onChange={shown => setValue('hidden', !shown, AS_CHANGE)}
            />
          </Section>
        )}
      </DetailsPage>
    </Cover>
  );
}
