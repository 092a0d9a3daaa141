import { useEffect, type ReactNode } from 'react';
import { useSubscribed } from '../account';
import { CloudAiButton, cloudAiOf, SentencePanel } from '../cloud-ai';
import { useService, useServiceState } from '../host';
import { Keyboard } from '../keyboard';

export default function KeyboardScreen(): ReactNode {
  const subscribed = useSubscribed();
  const { close } = useService(cloudAiOf);
  const open = useServiceState(cloudAiOf, state => state.open);

  useEffect(() => close, [close]);

  return (
    <Keyboard
      renderAfterChips={subscribed ? size => <CloudAiButton {...size} /> : undefined}
      renderOverKeys={open ? size => <SentencePanel {...size} /> : undefined}
    />
  );
}
