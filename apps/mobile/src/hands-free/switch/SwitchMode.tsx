import { lazy, Suspense, use, useEffect, useState, type ReactNode } from 'react';
import { Keyboard } from 'react-native';
import { defineService, useHost, useService, useServiceState } from '../../host';
import { accessOf } from '../access';
import { watchAttendance } from '../attendance';
import { useRunning, type ModeProps } from '../mode';
import { startScanner } from './scanner';

const Takeover = lazy(() => import('../takeover/Takeover'));

const switchKeysOf = defineService(host => host.handsFree.switchKeys());

export default function SwitchMode(props: ModeProps): ReactNode {
  const SwitchKeys = use(useService(switchKeysOf));
  const scanner = useRunning(startScanner);
  const screenIsSwitch = useServiceState(accessOf, access => access.screenIsSwitch);
  const host = useHost();
  const [isAttended, setAttended] = useState(true);
  useEffect(() => watchAttendance(host, Keyboard, setAttended), [host]);
  if (!scanner) return null;
  return (
    <>
      <SwitchKeys onPress={scanner.press} shared={props.caregiving && isAttended} />
      <Suspense>
        {screenIsSwitch && <Takeover {...props} onDown={() => scanner.press('screen')} />}
      </Suspense>
    </>
  );
}
