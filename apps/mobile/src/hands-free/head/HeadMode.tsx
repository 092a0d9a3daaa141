import { useCallback, useEffect, useRef, type ReactNode } from 'react';
import { Dimensions, useWindowDimensions } from 'react-native';
import { useHost, useServiceState } from '../../host';
import { pointerEventsOf } from '../../selection';
import { accessOf } from '../access';
import { useRunning, type ModeProps } from '../mode';
import { statusOf } from '../status';
import { CameraGuide } from './CameraGuide';
import { startDwell } from './dwell';
import { startTracker, type Tracker } from './tracker';

export default function HeadMode({ caregiving }: ModeProps): ReactNode {
  const host = useHost();
  const dwell = useRunning(startDwell);
  const tracker = useRef<Tracker>(undefined);
  const usesCamera = useServiceState(accessOf, access => access.usesCamera);
  const attempt = useServiceState(statusOf, status => status.attempt);
  const { width, height } = useWindowDimensions();
  const isUpright = height > width;

  useEffect(() => {
    const { followMouse } = pointerEventsOf(host);
    followMouse(point => {
      if (!statusOf(host).state.getState().pointer) dwell?.aim(point);
    });
    return () => followMouse(undefined);
  }, [host, dwell]);

  useEffect(() => {
    if (!dwell || !usesCamera) return;
    tracker.current = startTracker(host, dwell, () => Dimensions.get('window'));
    return tracker.current.stop;
  }, [host, dwell, usesCamera, attempt]);

  const startAfresh = useCallback(() => {
    statusOf(host).state.setState({ dwellPaused: false });
    tracker.current?.recentre();
  }, [host]);

  // Once the device has been turned round or handed back, the face is somewhere new.
  useEffect(() => tracker.current?.recentre(), [isUpright]);
  useEffect(() => {
    dwell?.setCaregiving(caregiving);
    if (!caregiving) startAfresh();
  }, [dwell, caregiving, startAfresh]);

  return !caregiving && <CameraGuide onRecentre={startAfresh} />;
}
