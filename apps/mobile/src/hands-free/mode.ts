import { useEffect, useState } from 'react';
import { useHost, type Host } from '../host';

export interface ModeProps {
  /** A caregiver's page is open. It takes ordinary touch, and only the frame is within reach. */
  caregiving: boolean;
  onGoToBoard(): void;
}

export interface Running {
  stop(): void;
}

/** Runs a mode's logic for as long as its component is mounted. */
export function useRunning<Logic extends Running>(start: (host: Host) => Logic): Logic | undefined {
  const host = useHost();
  const [running, setRunning] = useState<Logic>();
  useEffect(() => {
    const started = start(host);
    setRunning(started);
    return started.stop;
  }, [host, start]);
  return running;
}
