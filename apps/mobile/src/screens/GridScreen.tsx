import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { boardLayout } from '../board';
import { catalogOf } from '../catalog';
import { Button, useLayout } from '../controls';
import { Callout, Page } from '../forms';
import { useService, useServiceState } from '../host';
import { GridPicker } from '../preferences';
import { settingsOf } from '../settings';
import type { ScreenProps } from './routeParams';

export default function GridScreen({ navigation }: ScreenProps<'Grid'>): ReactNode {
  const { t } = useTranslation();
  const { update } = useService(settingsOf);
  const inUse = useServiceState(catalogOf, state => state.grid);
  const [grid, setGrid] = useState(inUse);
  const changed = grid.rows !== inUse.rows || grid.cols !== inUse.cols;

  function apply(): void {
    void update({ gridRows: grid.rows, gridCols: grid.cols });
    navigation.goBack();
  }

  return (
    <Page
      title={t('settings.grid')}
      onBack={navigation.goBack}
      footer={
        <Button
          grows
          tone="primary"
          label={t('settings.useGrid')}
          disabled={!changed}
          onSelect={apply}
        />
      }
    >
      <Callout warning={changed}>{t('settings.gridMovesWords', { ...inUse })}</Callout>
      <GridPicker grid={grid} area={boardLayout(useLayout(), grid).gridArea} onChange={setGrid} />
    </Page>
  );
}
