import Pencil from 'lucide-react-native/icons/pencil';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { catalogOf, type Category } from '../../catalog';
import { IconButton } from '../../controls';
import { ListFooter, MoveButtons, Page } from '../../forms';
import { useService, useServiceState } from '../../host';
import { editorOf } from '../state';
import { applyEditOf, moveCategory, neighbourOf } from '../edits';
import { CategoryRows } from './CategoryRows';

interface Props {
  onEdit(id: string): void;
  onAdd(): void;
  onBack(): void;
}

/** Opens a category in the editor, or adds, edits and reorders them. */
export function CategoryList({ onEdit, onAdd, onBack }: Props): ReactNode {
  const { t } = useTranslation();
  const apply = useService(applyEditOf);
  const { open } = useService(editorOf);
  const currentId = useServiceState(editorOf, state => state.categoryId);
  const categories = useServiceState(catalogOf, state => state.categories);
  const [reordering, setReordering] = useState(false);

  function renderButtons({ id, name }: Category): ReactNode {
    if (!reordering) {
      return (
        <IconButton
          icon={Pencil}
          tone="quiet"
          label={t('editor.editNamed', { name })}
          onSelect={() => onEdit(id)}
        />
      );
    }
    return (
      <MoveButtons
        labels={[t('editor.earlier', { name }), t('editor.later', { name })]}
        canMove={step => Boolean(neighbourOf(categories, id, step))}
        onMove={step => void apply(moveCategory(id, step))}
      />
    );
  }

  const footer = (
    <ListFooter
      labels={{ add: t('editor.add'), reorder: t('editor.reorder'), done: t('editor.done') }}
      count={categories.length}
      reordering={reordering}
      onReordering={setReordering}
      onAdd={onAdd}
    />
  );

  return (
    <Page title={t('editor.categories')} onBack={onBack} scrolls={false} footer={footer}>
      <CategoryRows
        currentId={currentId}
        renderButtons={renderButtons}
        onSelect={({ id }) => {
          open(id);
          onBack();
        }}
      />
    </Page>
  );
}
