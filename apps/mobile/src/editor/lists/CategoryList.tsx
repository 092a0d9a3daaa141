import { Text } from '@vireo/design';
import { CORE_ID } from '@vireo/vocabulary';
import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Pencil from 'lucide-react-native/icons/pencil';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { catalogOf, type Category } from '../../catalog';
import { IconButton } from '../../controls';
import { ListFooter, MoveButtons, Page } from '../../forms';
import { useService, useServiceState } from '../../host';
import { editorOf } from '../state';
import { applyEditOf, movableTabs, moveCategory, toggleCategory } from '../edits';
import { CategoryRows } from './CategoryRows';

interface Props {
  onEdit(id: string): void;
  onAdd(): void;
  onBack(): void;
}

/** Opens a category in the editor, or adds, edits, hides and reorders them. */
export function CategoryList({ onEdit, onAdd, onBack }: Props): ReactNode {
  const { t } = useTranslation();
  const apply = useService(applyEditOf);
  const { open } = useService(editorOf);
  const currentId = useServiceState(editorOf, state => state.categoryId);
  const categories = useServiceState(catalogOf, state => state.categories);
  const [reordering, setReordering] = useState(false);
  const [carriedId, setCarriedId] = useState<string>();
  const order = movableTabs(categories).map(({ id }) => id);

  function openInEditor({ id }: Category): void {
    open(id);
    onBack();
  }

  function pickOrPlace({ id, parentId }: Category): void {
    if (carriedId === undefined) return setCarriedId(order.includes(id) ? id : undefined);
    // Core's place stands for the first that is free to take, and a linked board's for the last.
    const to = parentId === null ? Math.max(order.indexOf(id), 0) : order.length - 1;
    void apply(moveCategory(carriedId, to - order.indexOf(carriedId)));
    setCarriedId(undefined);
  }

  const editButtons = ({ id, name, hidden }: Category): ReactNode => (
    <>
      {id !== CORE_ID && (
        <IconButton
          icon={hidden ? EyeOff : Eye}
          tone="quiet"
          label={t(hidden ? 'editor.showNamed' : 'editor.hideNamed', { name })}
          onSelect={() => void apply(toggleCategory(id))}
        />
      )}
      <IconButton
        icon={Pencil}
        tone="quiet"
        label={t('editor.editNamed', { name })}
        onSelect={() => onEdit(id)}
      />
    </>
  );

  const moveButtons = ({ id, name }: Category): ReactNode => (
    <MoveButtons
      labels={[t('editor.earlier', { name }), t('editor.later', { name })]}
      canMove={step => order.includes(id) && order[order.indexOf(id) + step] !== undefined}
      onMove={step => void apply(moveCategory(id, step))}
    />
  );

  const footer = (
    <ListFooter
      labels={{ add: t('editor.add'), reorder: t('editor.reorder'), done: t('editor.done') }}
      count={categories.length}
      reordering={reordering}
      onReordering={wanted => {
        setReordering(wanted);
        setCarriedId(undefined);
      }}
      onAdd={onAdd}
    />
  );

  return (
    <Page title={t('editor.categories')} onBack={onBack} scrolls={false} footer={footer}>
      {reordering && <Text variant="caption">{t('editor.reorderAdvice')}</Text>}
      <CategoryRows
        currentId={reordering ? carriedId : currentId}
        renderButtons={reordering ? moveButtons : editButtons}
        onSelect={reordering ? pickOrPlace : openInEditor}
      />
    </Page>
  );
}
