import { CORE_ID } from '@vireo/vocabulary';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { catalogOf, tabCategories, tabSlots } from '../catalog';
import { ActionButton, share, useLayout } from '../controls';
import { useService, useServiceState } from '../host';
import { boardOf } from './state';
import { MOST_TABS, TAB_HEIGHT } from './boardLayout';
import { Tab } from './Tab';

interface Props {
  width: number;
  /** Null shows only Core, the last category and All. */
  columns: number | null;
  currentId: string;
  litId: string | undefined;
}

export function Tabs({ width, columns, currentId, litId }: Props): ReactNode {
  const { t } = useTranslation();
  const { gap, rowHeight } = useLayout();
  const { showPanel } = useService(boardOf);
  const recentId = useServiceState(boardOf, state => state.recentId);
  const categories = useServiceState(catalogOf, state => state.categories);
  const [all, slots] = [tabCategories(categories), tabSlots(categories)];

  const recent = all.find(({ id }) => id === recentId) ?? all.find(({ id }) => id !== CORE_ID);
  const tabs =
    columns === null
      ? [...all.filter(({ id }) => id === CORE_ID), ...(recent ? [recent] : [])]
      : Array.from({ length: MOST_TABS - Number(slots.length > MOST_TABS) }, (_, at) => slots[at]);
  const hasTab = (id: string): boolean => tabs.some(tab => tab?.id === id);
  // Rounded down, so that a row's last tab never wraps.
  const size = {
    width: Math.floor(share(width, columns ?? 3, gap) * 2) / 2,
    height: columns ? TAB_HEIGHT : rowHeight,
  };

  return (
    <View style={[styles.tabs, { width, gap }]}>
      {tabs.map((category, at) =>
        !category ? (
          <View key={at} style={size} />
        ) : (
          <Tab
            key={category.id}
            {...size}
            category={category}
            current={category.id === currentId}
            lit={category.id === litId}
            align={columns ? 'flex-start' : 'center'}
          />
        )
      )}
      {all.some(({ id }) => !hasTab(id)) && (
        <ActionButton
          {...size}
          tone={hasTab(currentId) ? 'quiet' : 'current'}
          icon={LayoutGrid}
          iconPlace="beside"
          fontSize={size.width > 130 ? 16 : 12}
          label={t('board.all', { total: all.length })}
          lit={litId !== undefined && !hasTab(litId)}
          onSelect={() => showPanel('categories')}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ tabs: { flexDirection: 'row', flexWrap: 'wrap' } });
