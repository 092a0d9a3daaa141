import { lazy, Suspense, type ReactNode } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { StyleSheet, View } from 'react-native';
import { useService, useServiceState } from '../host';
import { pointerEventsOf } from './pointerEvents';
import { selectionOf } from './selection';

const ProgressRing = lazy(() => import('./ProgressRing'));

function Progress(): ReactNode {
  const progress = useServiceState(selectionOf, state => state.progress);
  if (!progress) return null;
  return (
    <Suspense>
      <ProgressRing
        key={progress.startedAt}
        rect={progress.rect}
        durationMs={progress.durationMs}
      />
    </Suspense>
  );
}

/** Fills the window, follows presses on the controls inside it and draws their progress ring. */
export function SelectionSurface({ children }: { children: ReactNode }): ReactNode {
  return (
    <View style={styles.surface} {...useService(pointerEventsOf).surface}>
      {children}
      {/* A hold still selects if the ring's code cannot be fetched. */}
      <ErrorBoundary fallback={null}>
        <Progress />
      </ErrorBoundary>
    </View>
  );
}

const styles = StyleSheet.create({ surface: { flex: 1, overflow: 'hidden' } });
