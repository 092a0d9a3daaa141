import type { Point } from '../../selection';
import type { Swipe } from '../order/moves';

/** An unsteady tap slides a little. Past this it is a swipe. */
const SWIPE = 40;
/** A touch that stays in one place for longer is a resting hand. */
const LONGEST_TAP_MS = 2000;

export type Stroke = Swipe | 'tap';

export interface Strokes {
  down(finger: number, point: Point, at: number): void;
  /** What the finger did, or null if it was resting or, under `holdMs`, only brushed the screen. */
  up(finger: number, point: Point, at: number, holdMs: number): Stroke | null;
}

/** Reads the newest finger only, so that a whole hand makes one stroke and a resting one none. */
export function createStrokes(): Strokes {
  let newest: { finger: number; from: Point; since: number } | undefined;
  return {
    down: (finger, from, since) => void (newest = { finger, from, since }),
    up(finger, to, at, holdMs) {
      if (newest?.finger !== finger) return null;
      const [across, down] = [to.x - newest.from.x, to.y - newest.from.y];
      const beyondHold = at - newest.since - holdMs;
      newest = undefined;
      if (Math.hypot(across, down) < SWIPE)
        return beyondHold >= 0 && beyondHold <= LONGEST_TAP_MS ? 'tap' : null;
      if (Math.abs(across) > Math.abs(down)) return across > 0 ? 'right' : 'left';
      return down > 0 ? 'down' : 'up';
    },
  };
}
