export interface Point {
  x: number;
  y: number;
}

export interface Rect extends Point {
  width: number;
  height: number;
}

/** A control on screen, as touch and the hands-free modes see it. */
export interface Target {
  /** Its visible text. */
  label(): string;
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

export function contains(rect: Rect | undefined, { x, y }: Point, margin = 0): boolean {
  if (!rect) return false;
  return (
    x >= rect.x - margin &&
    x < rect.x + rect.width + margin &&
    y >= rect.y - margin &&
    y < rect.y + rect.height + margin
  );
}
