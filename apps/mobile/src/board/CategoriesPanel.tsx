import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { catalogOf, tabSlots } from '../catalog';
import { PictureTile, TilePages, type Size } from '../controls';
import { useService, useServiceState } from '../host';
import { MOST_TABS } from './boardLayout';
import { boardOf } from './state';

const SMALLEST: Size = { width: 72, height: 60 };

export function CategoriesPanel({
  litId,
  ...size
}: Size & { litId: string | undefined }): ReactNode {
  const { t } = useTranslation();
  const { open, showPanel } = useService(boardOf);
  const { rows, cols } = useServiceState(catalogOf, state => state.grid);
  const slots = tabSlots(useServiceState(catalogOf, state => state.categories));
  // Someone who chose a few large tiles gets categories nearly as large.
  const minTile =
    rows * cols <= 9
      ? { width: size.width / (cols + 1.5), height: size.height / (rows + 1.5) }
      : SMALLEST;
  return (
    <TilePages
      {...size}
      title={t('board.categories')}
      items={slots}
      minTile={minTile}
      sizedFor={MOST_TABS}
      startAt={Math.max(
        0,
        slots.findIndex(tab => tab !== null && tab.id === litId)
      )}
      onClose={() => showPanel(null)}
      renderTile={({ id, name, pictureId, colour }, tile) => (
        <PictureTile
          {...tile}
          {...{ pictureId, colour }}
          testID="tab"
          label={name}
          lit={id === litId}
          onSelect={() => open(id)}
        />
      )}
    />
  );
}
