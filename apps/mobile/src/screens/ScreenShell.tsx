import { useIsFocused } from '@react-navigation/native';
import { Suspense, type ReactNode } from 'react';
import { Loading } from '../controls';
import { CrashGuard } from '../frame';
import { PinGate } from '../pin';
import { SelectionScope } from '../selection';
import { forgetFailedLoads } from './lazyScreen';

/** What every screen gets: a crash guard, a loading state, and the PIN gate if it is a caregiver's. */
export function ScreenShell({
  guarded,
  children,
}: {
  guarded: boolean;
  children: ReactNode;
}): ReactNode {
  const focused = useIsFocused();
  const screen = <Suspense fallback={<Loading />}>{children}</Suspense>;
  return (
    <SelectionScope active={focused}>
      <CrashGuard onRetry={forgetFailedLoads}>
        {guarded ? <PinGate focused={focused}>{screen}</PinGate> : screen}
      </CrashGuard>
    </SelectionScope>
  );
}
