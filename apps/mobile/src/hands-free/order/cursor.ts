import type { Host } from '../../host';
import { selectionOf, type Target } from '../../selection';
import { localeOf } from '../../settings';
import type { Running } from '../mode';
import { moveFor, moveFrom, type Move, type Swipe } from './moves';
import { firstRow, type Rows } from './rows';
import { light, survey, SURVEY_MS, type Spot } from './survey';

export interface Cursor extends Running {
  current(): Target | undefined;
  moveTo(target: Target): void;
  move(move: Move): void;
  swipe(swipe: Swipe): void;
  select(): void;
}

/** A highlight that stays where it is put, for gestures and voice commands. */
export function startCursor(host: Host): Cursor {
  let rows: Rows<Spot> = [];
  let lit: Spot | undefined;
  /** Unset until the user moves, so that the highlight follows a screen that is still loading. */
  let chosen: Target | undefined;

  function refresh(): void {
    rows = survey(host);
    const kept = rows.flat().find(spot => spot.target === chosen);
    chosen = kept?.target;
    lit = kept ?? rows[firstRow(rows, false)]?.[0];
    light(host, lit ? [lit] : []);
  }

  function moveTo(target: Target): void {
    chosen = target;
    refresh();
  }

  function move(by: Move): void {
    refresh();
    if (lit) moveTo(moveFrom(rows, lit, by).target);
  }

  const timer = setInterval(refresh, SURVEY_MS);
  refresh();

  return {
    move,
    moveTo,
    current: () => lit?.target,
    swipe(swipe) {
      const row = rows.find(spots => spots.some(spot => spot === lit)) ?? [];
      move(moveFor(swipe, row, localeOf(host).state.getState().language.direction));
    },
    select() {
      if (!lit?.target.isActive()) return refresh();
      // A link leads to another screen, and the highlight goes there with it.
      chosen = lit.kind === 'link' || lit.kind === 'emergency' ? undefined : lit.target;
      selectionOf(host).select(lit.target.action());
    },
    stop() {
      clearInterval(timer);
      light(host, []);
    },
  };
}
