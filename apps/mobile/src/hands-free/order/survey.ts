import type { Host } from '../../host';
import { selectionOf, type Target } from '../../selection';
import { localeOf } from '../../settings';
import { statusOf } from '../status';
import { boundsOf, linesOf, rowsOf, type Placed, type Rows } from './rows';

export interface Spot extends Placed {
  target: Target;
}

/** Nothing tells of a control that its parent has moved, so the modes look again this often. */
export const SURVEY_MS = 200;

/** The controls that are within reach now, in rows. Gaps and ways out of Vireo are left out. */
export function survey(host: Host): Rows<Spot> {
  const spots = selectionOf(host)
    .activeTargets()
    .flatMap(target => {
      const [rect, kind] = [target.measure(), target.kind()];
      return rect?.width && kind !== 'gap' && kind !== 'system' ? [{ target, rect, kind }] : [];
    });
  return rowsOf(spots, localeOf(host).state.getState().language.direction);
}

/** Puts the highlight on one control, on a row, or on nothing. */
export function light(host: Host, spots: readonly Spot[]): void {
  const { state } = statusOf(host);
  const around = spots.length > 1 ? ('row' as const) : ('control' as const);
  const highlight = spots.length > 0 ? { around, rects: linesOf(spots).map(boundsOf) } : null;
  if (JSON.stringify(highlight) !== JSON.stringify(state.getState().highlight))
    state.setState({ highlight });
}
