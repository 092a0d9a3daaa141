import type { ReactNode } from 'react';
import { useService, useServiceState } from '../host';
import { MessageBar, messageOf, removeLastPiece, Strip } from '../message';
import { boardOf } from './state';

export function StripBar(): ReactNode {
  const { edit } = useService(messageOf);
  const { showPanel } = useService(boardOf);
  const toolsOpen = useServiceState(boardOf, state => state.panel === 'tools');
  return (
    <MessageBar
      renderField={size => <Strip {...size} />}
      onBackspace={() => edit(removeLastPiece)}
      toolsOpen={toolsOpen}
      onTools={() => showPanel(toolsOpen ? null : 'tools')}
    />
  );
}
