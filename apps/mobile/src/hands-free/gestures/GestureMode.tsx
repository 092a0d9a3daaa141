import { useState, type ReactNode } from 'react';
import { useHost } from '../../host';
import type { Point } from '../../selection';
import { useSetting } from '../../settings';
import { useRunning, type ModeProps } from '../mode';
import { startCursor } from '../order/cursor';
import Takeover from '../takeover/Takeover';
import { createStrokes } from './strokes';

export default function GestureMode(props: ModeProps): ReactNode {
  const { clock } = useHost();
  const cursor = useRunning(startCursor);
  const holdMs = useSetting('holdMs');
  const [strokes] = useState(createStrokes);

  function finish(finger: number, point: Point): void {
    const stroke = strokes.up(finger, point, clock.elapsed(), holdMs);
    if (stroke === 'tap') cursor?.select();
    else if (stroke) cursor?.swipe(stroke);
  }

  return (
    <Takeover
      {...props}
      onDown={(finger, point) => strokes.down(finger, point, clock.elapsed())}
      onUp={finish}
    />
  );
}
