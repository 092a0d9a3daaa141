export interface Point {
  x: number;
  y: number;
}

export interface Rect extends Point {
  width: number;
  height: number;
}

/** What the hands-free modes cannot tell from a control's place. */
export type TargetKind =
  // A scan begins at one of these.
  | 'tile'
  | 'chip'
  | 'key'
  | 'cancel'
  // Often wanted several times running, so a scan offers it again.
  | 'repeat'
  // Clear usually follows it, so a scan comes back to its row.
  | 'speak'
  // Opens something of the system's, which a highlight could neither work nor close.
  | 'system'
  // The frame's.
  | 'link'
  | 'caregiver'
  | 'emergency'
  // Answers a dwell even while the pointer is paused.
  | 'pointer'
  // Keeps a place that is empty just now, and is passed over.
  | 'gap';

/** A control on screen, as touch and the hands-free modes see it. */
export interface Target {
  /** Its visible text. */
  label(): string;
  kind(): TargetKind | undefined;
  /** What selecting it would do now. A press keeps this, in case the control then changes. */
  action(): () => void;
  /** False while it is disabled, covered by a dialog or on a hidden screen. */
  isActive(): boolean;
  /** Whether a brief press still counts after the next one has begun, as on a keyboard. */
  allowsRollover(): boolean;
  /** In window coordinates. */
  measure(): Rect | undefined;
  showPressed(pressed: boolean): void;
}

/** A touch further above or below a row of keys than this was meant for something else. */
const ROW_REACH = 12;

const distanceOutside = (at: number, from: number, length: number): number =>
  Math.max(from - at, 0, at - from - length);

export function nearestKey(targets: readonly Target[], point: Point): Target | undefined {
  const near = targets.flatMap(target => {
    const rect = target.allowsRollover() ? target.measure() : undefined;
    if (!rect) return [];
    const across = distanceOutside(point.x, rect.x, rect.width);
    const down = distanceOutside(point.y, rect.y, rect.height);
    return down <= ROW_REACH ? [{ target, distance: Math.hypot(across, down) }] : [];
  });
  return near.sort((a, b) => a.distance - b.distance)[0]?.target;
}

export function contains(rect: Rect | undefined, { x, y }: Point, margin = 0): boolean {
  if (!rect) return false;
  return (
    x >= rect.x - margin &&
    x < rect.x + rect.width + margin &&
    y >= rect.y - margin &&
    y < rect.y + rect.height + margin
  );
}
