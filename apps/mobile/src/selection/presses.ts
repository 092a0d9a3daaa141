import { defineService, lullOf } from '../host';
import { settingsOf } from '../settings';
import { selectionOf } from './selection';
import { contains, type Point, type Target } from './target';

/** How far a finger may slide, even off its control, and still select it. */
const SLIDE = 48;
/** A touch that lasts longer than this while another begins is a resting hand. */
const ROLLOVER_MS = 300;
/** Loading waits while a finger is down, unless it is resting, and until its word is drawn. */
const PAUSE_MS = { down: 1000, up: 150 };

type PointerId = string | number;

interface Press {
  target: Target;
  action: () => void;
  origin: Point;
  startedAt: number;
  abandonHold?: () => void;
}

export interface Presses {
  begin(id: PointerId, target: Target, point: Point): void;
  move(id: PointerId, point: Point): void;
  end(id: PointerId): void;
  cancel(id: PointerId): void;
}

/** Turns fingers going down and up into selections, allowing for unsteady hands. */
export const pressesOf = defineService<Presses>(host => {
  const selection = selectionOf(host);
  const settings = settingsOf(host).state;
  const lull = lullOf(host);
  /** Oldest first. */
  const presses = new Map<PointerId, Press>();

  function cancel(id: PointerId): void {
    const press = presses.get(id);
    presses.delete(id);
    press?.abandonHold?.();
    press?.target.showPressed(false);
    if (press && presses.size === 0) lull.postpone(PAUSE_MS.up);
  }

  /** Selects, and drops every older press: what is still down from before is a resting hand. */
  function complete(id: PointerId, press: Press): void {
    if (press.target.isActive()) selection.select(press.action);
    const ids = [...presses.keys()];
    ids.slice(0, ids.indexOf(id) + 1).forEach(cancel);
  }

  return {
    cancel,
    begin(id, target, origin) {
      for (const [otherId, other] of presses) {
        if (otherId === id || other.abandonHold || !other.target.allowsRollover()) cancel(otherId);
      }
      const press: Press = {
        target,
        action: target.action(),
        origin,
        startedAt: host.clock.elapsed(),
      };
      const { holdMs } = settings.getState();
      if (holdMs > 0)
        press.abandonHold = selection.countDown(target, holdMs, () => complete(id, press));
      presses.set(id, press);
      target.showPressed(true);
      lull.postpone(PAUSE_MS.down);
    },
    move(id, point) {
      const press = presses.get(id);
      if (!press || Math.hypot(point.x - press.origin.x, point.y - press.origin.y) <= SLIDE) return;
      if (!contains(press.target.measure(), point, SLIDE / 2)) cancel(id);
    },
    end(id) {
      const press = presses.get(id);
      if (!press) return;
      const isNewest = [...presses.keys()].at(-1) === id;
      const wasResting = !isNewest && host.clock.elapsed() - press.startedAt > ROLLOVER_MS;
      if (press.abandonHold || wasResting) cancel(id);
      else complete(id, press);
    },
  };
});
