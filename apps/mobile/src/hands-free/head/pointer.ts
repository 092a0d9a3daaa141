import { OneEuroFilter } from '1eurofilter';
import type { FaceLandmarks } from '../../host';
import type { Point } from '../../selection';

/** Where the front of a face is, and the distance between its eyes. */
export interface Pose extends Point {
  size: number;
}

/** At speed 1, how many eye-distances the face moves to cross the screen. Nodding has less range. */
const SPAN = { x: 4, y: 3 };
const FILTER = { hertz: 30, minCutoff: 0.5, beta: 1.5 };

const mean = (values: number[]): number =>
  values.reduce((sum, value) => sum + value) / values.length;

/**
 * The front of the face moves whether the head turns or leans, so either will do. The average of
 * its landmarks is also steadier than an angle worked out from their differences.
 */
export function poseOf({ rightEye, leftEye, nose, mouth }: FaceLandmarks): Pose {
  const points = [rightEye, leftEye, nose, nose, mouth];
  return {
    x: mean(points.map(({ x }) => x)),
    y: mean(points.map(({ y }) => y)),
    size: Math.hypot(leftEye.x - rightEye.x, leftEye.y - rightEye.y),
  };
}

/** A smoothed place on the screen, from 0 to 1 each way, and beyond for someone who looks away. */
export type Aim = (pose: Pose, speed: number, atMs: number) => Point;

/** @param resting poses of someone who is looking at the middle of the screen */
export function aimFrom(resting: readonly Pose[]): Aim {
  const rest = (part: keyof Pose): number => mean(resting.map(pose => pose[part]));
  const centre = { x: rest('x'), y: rest('y'), size: rest('size') };
  const newFilter = (): OneEuroFilter =>
    new OneEuroFilter(FILTER.hertz, FILTER.minCutoff, FILTER.beta);
  const filters = { x: newFilter(), y: newFilter() };
  return (pose, speed, atMs) => {
    const along = (axis: 'x' | 'y'): number =>
      filters[axis].filter(
        (((pose[axis] - centre[axis]) / centre.size) * speed) / SPAN[axis],
        atMs / 1000
      );
    // The camera faces the user, so their right is its left.
    return { x: 0.5 - along('x'), y: 0.5 + along('y') };
  };
}
