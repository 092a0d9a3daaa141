import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Pencil from 'lucide-react-native/icons/pencil';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { catalogOf, type Category } from '../../catalog';
import { Button, IconButton } from '../../controls';
import { Page } from '../../forms';
import { useService, useServiceState } from '../../host';
import { editorOf } from '../state';
import { applyEditOf, moveCategory, neighbourOf } from '../edits';
import { CategoryRows } from './CategoryRows';

const MOVES = [
  { step: -1, icon: ArrowUp, text: 'editor.earlier' },
  { step: 1, icon: ArrowDown, text: 'editor.later' },
] as const;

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
    return MOVES.map(({ step, icon, text }) => (
      <IconButton
        key={step}
        icon={icon}
        label={t(text, { name })}
        disabled={!neighbourOf(categories, id, step)}
        onSelect={() => void apply(moveCategory(id, step))}
      />
    ));
  }

  const footer = reordering ? (
    <Button grows tone="primary" label={t('editor.done')} onSelect={() => setReordering(false)} />
  ) : (
    <>
      <Button grows label={t('editor.reorder')} onSelect={() => setReordering(true)} />
      <Button grows tone="primary" label={t('editor.add')} onSelect={onAdd} />
    </>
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
