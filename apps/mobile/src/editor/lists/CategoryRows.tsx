import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { catalogOf, type Category } from '../../catalog';
import { LongList, PictureCard } from '../../forms';
import { useServiceState } from '../../host';

interface Props {
  currentId?: string;
  withoutId?: string;
  onSelect(category: Category): void;
  renderButtons?(category: Category): ReactNode;
}

/** Every category, with the hidden ones and those that only a tile opens. */
export function CategoryRows({ currentId, withoutId, onSelect, renderButtons }: Props): ReactNode {
  const { t } = useTranslation();
  const categories = useServiceState(catalogOf, state => state.categories);
  const listed = categories.filter(({ id }) => id !== withoutId);

  function hintFor({ hidden, parentId }: Category): string | undefined {
    if (hidden) return t('editor.hiddenCategory');
    const parent = categories.find(({ id }) => id === parentId);
    return parent && t('editor.opensFrom', { name: parent.name });
  }

  return (
    <LongList
      data={[
        ...listed.filter(({ parentId }) => parentId === null),
        ...listed.filter(({ parentId }) => parentId !== null),
      ]}
      renderItem={({ item }) => (
        <PictureCard
          label={item.name}
          hint={hintFor(item)}
          pictureId={item.pictureId}
          current={item.id === currentId}
          onSelect={() => onSelect(item)}
        >
          {renderButtons?.(item)}
        </PictureCard>
      )}
    />
  );
}
