import Search from 'lucide-react-native/icons/search';
import WholeWord from 'lucide-react-native/icons/whole-word';
import { memo, type ComponentType, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { catalogOf } from '../catalog';
import { ActionButton, PageTurner, pageTurnerWidth, Row, useLayout, type Size } from '../controls';
import { useService, useServiceState } from '../host';
import { boardOf } from './state';
import type { BoardLayout } from './boardLayout';
import { Tabs } from './Tabs';
import type { BoardView, Step } from './view';

const PanelButton = memo(function PanelButton({
  panel,
  ...size
}: Size & { panel: 'forms' | 'find' }): ReactNode {
  const { t } = useTranslation();
  const { showPanel } = useService(boardOf);
  return (
    <ActionButton
      {...size}
      icon={panel === 'forms' ? WholeWord : Search}
      label={t(`board.${panel}`)}
      onSelect={() => showPanel(panel)}
    />
  );
});

interface Props extends Omit<BoardLayout, 'gridArea'> {
  view: BoardView;
  step: Step;
  /** Fills the place kept for suggestions, which stays when they are off so that nothing moves. */
  Suggestions?: ComponentType<Size>;
}

/** All that lies between the message and the grid: suggestions, Forms, Find, tabs and pages. */
export function BoardControls({ tabColumns, twoRows, view, step, Suggestions }: Props): ReactNode {
  const { t } = useTranslation();
  const layout = useLayout();
  const { turnTo, goBack } = useService(boardOf);
  const trail = useServiceState(boardOf, state => state.trail);
  const cameFrom = useServiceState(catalogOf, ({ categories }) =>
    categories.find(({ id }) => id === trail.at(-1)?.categoryId)
  );
  const tabId = (cameFrom && trail[0]?.categoryId) ?? view.categoryId;
  const { width, gap, rowHeight: height, device } = layout;

  const panels = device === 'tablet' ? (['forms', 'find'] as const) : (['forms'] as const);
  const panelWidth = width >= 900 ? 84 : 60;
  const besidePages = width - pageTurnerWidth(layout) - gap;
  const shared = (twoRows ? width : besidePages) - panels.length * (panelWidth + gap);
  const tabsInFirstRow = !twoRows && tabColumns === null;
  const suggestions = { width: tabsInFirstRow ? Math.floor(shared * 0.52) : shared, height };

  const tabs = (tabsWidth: number): ReactNode => (
    <Tabs width={tabsWidth} columns={tabColumns} currentId={tabId} litId={step.tabId} />
  );
  const pages = (
    <PageTurner
      page={view.page}
      pageCount={view.pageCount}
      lit={step.turn}
      onTurn={turnTo}
      exit={cameFrom && { name: t('board.backTo', { name: cameFrom.name }), onSelect: goBack }}
    />
  );

  return (
    <>
      <Row>
        {tabsInFirstRow && tabs(shared - suggestions.width - gap)}
        <View style={suggestions}>{Suggestions && <Suggestions {...suggestions} />}</View>
        {panels.map(panel => (
          <PanelButton key={panel} panel={panel} width={panelWidth} height={height} />
        ))}
        {!twoRows && pages}
      </Row>
      {twoRows && (
        <Row>
          {tabs(besidePages)}
          {pages}
        </Row>
      )}
      {tabColumns !== null && tabs(width)}
    </>
  );
}
