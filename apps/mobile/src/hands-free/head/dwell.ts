import type { Host } from '../../host';
import { contains, selectionOf, type Point, type Rect, type Target } from '../../selection';
import { accessOf, accessRanges } from '../access';
import type { Running } from '../mode';
import { statusOf } from '../status';

/** How far the pointer may stray from a control without leaving it. */
const WOBBLE = 10;
/** How far it must move from where it was parked. */
const PARKED = 24;

export interface Dwell extends Running {
  /** Null when there is no pointer, as when the face is lost. */
  aim(point: Point | null): void;
  /** The pointer is here, but not by choice: nothing is selected until it has moved on. */
  park(point: Point): void;
  /** The camera may be following a caregiver, so leaving their page takes the longest dwell. */
  setCaregiving(caregiving: boolean): void;
}

/** Selects the control on which a pointer rests. */
export function startDwell(host: Host): Dwell {
  const selection = selectionOf(host);
  let pointer: Point | null = null;
  let resting: { target: Target; abandon(): void } | undefined;
  /** A place and not a control, since a selection may put another control under the pointer. */
  let spent: Rect | undefined;
  let isCaregiving = false;

  const answers = (target: Target): boolean =>
    statusOf(host).state.getState().dwellPaused
      ? target.kind() === 'pointer' || target.kind() === 'emergency'
      : target.kind() !== 'gap';

  const isUnderPointer = (target: Target): boolean =>
    pointer !== null && target.isActive() && contains(target.measure(), pointer, WOBBLE);

  function leave(): void {
    resting?.abandon();
    resting = undefined;
  }

  function restOn(target: Target): void {
    const { dwellMs } = accessOf(host).state.getState();
    const label = target.label();
    const finish = (): void => {
      // A chip that changed under the pointer is another word, and needs a dwell of its own.
      const isMeant = isUnderPointer(target) && target.label() === label;
      if (isMeant && selection.select(target.action())) return;
      leave();
      aim(pointer);
    };
    const durationMs = isCaregiving ? accessRanges.dwellMs.max : dwellMs;
    resting = { target, abandon: selection.countDown(target, durationMs, finish) };
  }

  function aim(point: Point | null): void {
    pointer = point;
    if (resting && isUnderPointer(resting.target)) return;
    leave();
    if (!point || contains(spent, point, WOBBLE)) return;
    spent = undefined;
    const target = selection
      .activeTargets()
      .find(other => answers(other) && contains(other.measure(), point));
    if (target) restOn(target);
  }

  // By a dwell or by a click: either way, resting on must not select it a second time.
  const unsubscribe = selection.onSelect(() => {
    spent = resting?.target.measure() ?? spent;
    leave();
  });

  return {
    aim,
    park(point) {
      leave();
      spent = { x: point.x - PARKED, y: point.y - PARKED, width: 2 * PARKED, height: 2 * PARKED };
    },
    setCaregiving: caregiving => void (isCaregiving = caregiving),
    stop() {
      unsubscribe();
      leave();
    },
  };
}
