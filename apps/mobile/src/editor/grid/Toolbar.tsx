import { space } from '@vireo/design';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Move from 'lucide-react-native/icons/move';
import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ActionButton, PageTurner, pageTurnerWidth, share, useLayout } from '../../controls';
import { useService, useServiceState } from '../../host';
import { editorOf } from '../state';
import type { EditorView } from './view';

const TOOLS = [
  ['edit', Pencil],
  ['move', Move],
  ['hide', EyeOff],
] as const;

/** On a narrower page the tools take a row of their own. */
const ONE_ROW_FROM = 540;

interface Props {
  view: EditorView;
  onCategories(): void;
  onAdd(): void;
  onMore(): void;
}

export function Toolbar({ view, onCategories, onAdd, onMore }: Props): ReactNode {
  const { t } = useTranslation();
  const layout = useLayout();
  const { turnTo, takeTool } = useService(editorOf);
  const inHand = useServiceState(editorOf, state => state.tool);
  const { gap, rowHeight: height } = layout;
  const { name } = view.category;

  const pageWidth = layout.width + 2 * (layout.padding - space.lg);
  const oneRow = pageWidth >= ONE_ROW_FROM;
  const groupWidth = oneRow ? share(pageWidth, 2, gap) : pageWidth;
  const width = share(groupWidth, TOOLS.length + 2, gap);
  const button = {
    width,
    height,
    ...(width > 130 && ({ iconPlace: 'beside', fontSize: 16 } as const)),
  };

  return (
    <View style={[oneRow && styles.row, { gap }]}>
      <View style={[styles.row, { gap }]}>
        <ActionButton
          width={groupWidth - pageTurnerWidth(layout) - gap}
          height={height}
          tone="soft"
          icon={ChevronDown}
          iconPlace="beside"
          fontSize={16}
          label={name}
          accessibleName={t('editor.changeCategory', { name })}
          onSelect={onCategories}
        />
        <PageTurner page={view.page} pageCount={view.pageCount} onTurn={turnTo} />
      </View>
      <View style={[styles.row, { gap }]}>
        {TOOLS.map(([tool, icon]) => (
          <ActionButton
            key={tool}
            {...button}
            icon={icon}
            label={t(`editor.${tool}`)}
            tone={tool === inHand ? 'current' : 'quiet'}
            current={tool === inHand}
            onSelect={() => takeTool(tool)}
          />
        ))}
        <ActionButton
          {...button}
          tone="primary"
          icon={Plus}
          label={t('editor.add')}
          onSelect={onAdd}
        />
        <ActionButton {...button} icon={Ellipsis} label={t('editor.more')} onSelect={onMore} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({ row: { flexDirection: 'row' } });
