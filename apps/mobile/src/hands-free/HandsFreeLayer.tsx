import { lazy, Suspense, type ReactNode } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { useHost } from '../host';
import { useInputMode } from './access';
import type { ModeProps } from './mode';
import { statusOf } from './status';

const Overlay = lazy(() => import('./Overlay'));

const modes = {
  switch: lazy(() => import('./switch/SwitchMode')),
  head: lazy(() => import('./head/HeadMode')),
  gesture: lazy(() => import('./gestures/GestureMode')),
  voice: lazy(() => import('./voice/VoiceMode')),
};

/** Lies over the whole window and runs the mode that is on. For touch it loads nothing. */
export function HandsFreeLayer(props: ModeProps): ReactNode {
  const host = useHost();
  const mode = useInputMode();
  if (mode === 'touch') return null;
  const Mode = modes[mode];
  return (
    <ErrorBoundary key={mode} fallback={null} onError={() => statusOf(host).report('start')}>
      <Suspense>
        <Mode {...props} />
        <Overlay />
      </Suspense>
    </ErrorBoundary>
  );
}
