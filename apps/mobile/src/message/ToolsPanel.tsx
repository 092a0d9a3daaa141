import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionButton, PictureTile, TilePages, useLayout, type Size } from '../controls';
import { useTools, type Tool } from './useTools';

interface Props extends Size {
  /** The screen's own tools, which follow the shared ones. */
  extra?: readonly Tool[];
  onClose(): void;
}

export function ToolsPanel({ extra = [], onClose, ...size }: Props): ReactNode {
  const { t } = useTranslation();
  const isTablet = useLayout().device === 'tablet';

  function renderTool(tool: Tool, tile: Size): ReactNode {
    const onSelect = (): void => {
      onClose();
      tool.onSelect();
    };
    if ('pictureId' in tool) return <PictureTile {...tile} {...tool} onSelect={onSelect} />;
    return (
      <ActionButton
        {...tile}
        {...tool}
        role={tool.checked === undefined ? 'button' : 'switch'}
        tone={tool.checked ? 'current' : 'plain'}
        fontSize={isTablet ? 24 : 15}
        iconSize={Math.min(tile.width, tile.height) * 0.36}
        onSelect={onSelect}
      />
    );
  }

  const tools = [...useTools(), ...extra];
  return (
    <TilePages
      {...size}
      title={t('message.tools')}
      items={tools}
      minTile={{ width: 88, height: 72 }}
      sizedFor={tools.length}
      renderTile={renderTool}
      onClose={onClose}
    />
  );
}
