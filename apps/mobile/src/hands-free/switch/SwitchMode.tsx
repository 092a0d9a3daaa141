import { lazy, Suspense, use, type ReactNode } from 'react';
import { defineService, useService, useServiceState } from '../../host';
import { accessOf } from '../access';
import { useRunning, type ModeProps } from '../mode';
import { startScanner } from './scanner';

const Takeover = lazy(() => import('../takeover/Takeover'));

const switchKeysOf = defineService(host => host.handsFree.switchKeys());

export default function SwitchMode(props: ModeProps): ReactNode {
  const SwitchKeys = use(useService(switchKeysOf));
  const scanner = useRunning(startScanner);
  const screenIsSwitch = useServiceState(accessOf, access => access.screenIsSwitch);
  if (!scanner) return null;
  return (
    <>
      <SwitchKeys onPress={scanner.press} shared={props.caregiving} />
      <Suspense>
        {screenIsSwitch && <Takeover {...props} onDown={() => scanner.press('screen')} />}
      </Suspense>
    </>
  );
}
