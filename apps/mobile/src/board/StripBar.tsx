import type { ReactNode } from 'react';
import { useService, useServiceState } from '../host';
import { MessageBar, Strip, talkOf } from '../message';
import { boardOf } from './state';

export function StripBar(): ReactNode {
  const { backspace } = useService(talkOf);
  const { showPanel } = useService(boardOf);
  const toolsOpen = useServiceState(boardOf, state => state.panel === 'tools');
  return (
    <MessageBar
      renderField={size => <Strip {...size} />}
      onBackspace={backspace}
      toolsOpen={toolsOpen}
      onTools={() => showPanel(toolsOpen ? null : 'tools')}
    />
  );
}
