import { useEffect, type ReactNode } from 'react';
import { AppState } from 'react-native';
import { useHost, useServiceState } from '../../host';
import { useLanguage } from '../../settings';
import { useRunning } from '../mode';
import { startCursor } from '../order/cursor';
import { statusOf } from '../status';
import { startVoiceControl } from './voiceControl';

const isInFront = (): boolean => AppState.currentState === 'active';

export default function VoiceMode(): ReactNode {
  const host = useHost();
  const cursor = useRunning(startCursor);
  const { code } = useLanguage();
  const attempt = useServiceState(statusOf, status => status.attempt);
  useEffect(
    () => cursor && startVoiceControl(host, cursor, isInFront).stop,
    [host, cursor, code, attempt]
  );
  return null;
}
