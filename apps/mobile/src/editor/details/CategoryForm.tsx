import { CORE_ID } from '@vireo/vocabulary';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { colourOfWord, type Category } from '../../catalog';
import { Cover } from '../../controls';
import { Page, TextField } from '../../forms';
import { useHost } from '../../host';
import { noticesOf } from '../../notices';
import { newId } from '../../storage';
import { editorOf } from '../state';
import {
  applyEditOf,
  currentBoards,
  deleteCategory,
  findCategory,
  isEditedCategory,
  resetCategory,
  saveCategory,
  uneditedCategory,
  type TileValues,
} from '../edits';
import { CategoryRows } from '../lists/CategoryRows';
import { askHowToDelete } from './askHowToDelete';
import { DetailsPage } from './DetailsPage';

/** Edits a category, or without an id adds one. */
export function CategoryForm({ categoryId }: { categoryId?: string }): ReactNode {
  const { t } = useTranslation();
  const host = useHost();
  const [boards] = useState(() => currentBoards(host));
  const [id] = useState(() => categoryId ?? newId());
  const [heirQuestion, setHeirQuestion] = useState<{ answer(heir: Category | null): void }>();
  const category = findCategory(boards, id);
  const apply = applyEditOf(host);

  async function save({ label, pictureId, colour, hidden }: TileValues): Promise<boolean> {
    const isStored = await apply(saveCategory(id, { name: label, pictureId, colour, hidden }));
    if (isStored && !category) editorOf(host).open(id);
    return isStored;
  }

  async function handOnTiles(): Promise<boolean | null> {
    const heir = await new Promise<Category | null>(answer => setHeirQuestion({ answer }));
    const isStored = heir && (await apply(deleteCategory(id, heir.id)));
    if (heir && isStored) noticesOf(host).show('editor.tilesMoved', { name: heir.name });
    else setHeirQuestion(undefined);
    return isStored;
  }

  async function remove(doomed: Category): Promise<boolean | null> {
    const answer = await askHowToDelete(host, t, doomed);
    if (answer === null) return null;
    return answer === 'move' ? handOnTiles() : apply(deleteCategory(id, null));
  }

  const heirs = heirQuestion && (
    <Page title={t('editor.moveTilesTo')} scrolls={false} onBack={() => heirQuestion.answer(null)}>
      <CategoryRows withoutId={id} onSelect={heirQuestion.answer} />
    </Page>
  );

  return (
    <Cover by={heirs} onBack={() => heirQuestion?.answer(null)}>
      <DetailsPage
        title={t(category ? 'editor.editCategory' : 'editor.newCategory')}
        defaultValues={{
          label: category?.name ?? '',
          spokenText: '',
          pictureId: category?.pictureId ?? null,
          colour: category?.colour ?? colourOfWord(null),
          hidden: category?.hidden ?? false,
        }}
        whyAlwaysShown={id === CORE_ID ? t('editor.coreStays') : undefined}
        reset={
          category && isEditedCategory(category.row)
            ? { builtInName: uneditedCategory(category.row, boards).name, edit: resetCategory(id) }
            : undefined
        }
        removal={
          category && id !== CORE_ID
            ? { icon: Trash, label: t('editor.deleteCategory'), run: () => remove(category) }
            : undefined
        }
        onSave={save}
      >
        {control => (
          <TextField
            control={control}
            name="label"
            label={t('editor.name')}
            autoFocus={!category}
          />
        )}
      </DetailsPage>
    </Cover>
  );
}
