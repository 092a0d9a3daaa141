import type { Size } from '../../controls';
import type { FaceLandmarks, Host } from '../../host';
import { contains, type Point } from '../../selection';
import { accessOf } from '../access';
import type { Running } from '../mode';
import { statusOf } from '../status';
import type { Dwell } from './dwell';
import { aimFrom, poseOf, type Aim, type Pose } from './pointer';

const CENTRING_MS = 2000;
/** The rest of that time is for turning to the mark. */
const SAMPLED_MS = 500;
/** After three missed frames, within these bounds, nobody knows where the head points. */
const STALL_MS = { min: 300, max: 1500 };
/** After this long out of sight or off the screen, the user has moved or is someone else. */
const ASTRAY_MS = 10_000;
const SCREEN = { x: 0, y: 0, width: 1, height: 1 };
/** Overshooting by this share of the screen still points at its edge. More is looking away. */
const OVERSHOOT = 0.2;

export interface Tracker extends Running {
  recentre(): void;
}

const onScreen = ({ x, y }: Point, { width, height }: Size): Point => {
  // Short of the very edge, which is padding that no control reaches.
  const within = (share: number, length: number): number =>
    Math.min(Math.max(share * length, 16), length - 16);
  return { x: within(x, width), y: within(y, height) };
};

/** Moves the pointer as the camera sees the head move. */
export function startTracker(host: Host, dwell: Dwell, windowSize: () => Size): Tracker {
  const { state, report } = statusOf(host);
  let aim: Aim | undefined;
  let centring: { since: number; poses: Pose[] } | undefined;
  let pointedAt = 0;
  let framedAt = 0;
  let stall: ReturnType<typeof setTimeout> | undefined;
  let isWanted = true;
  let release = (): void => undefined;

  function hidePointer(camera: 'off' | 'starting' | 'noFace' | 'centring'): void {
    // Only a dwell of the head's own: while no face is seen, a mouse may be dwelling.
    if (state.getState().pointer) dwell.aim(null);
    if (state.getState().camera !== camera) state.setState({ camera, pointer: null });
  }

  function centre(pose: Pose, now: number): void {
    hidePointer('centring');
    centring ??= { since: now, poses: [] };
    if (now - centring.since >= CENTRING_MS - SAMPLED_MS) centring.poses.push(pose);
    if (now - centring.since < CENTRING_MS) return;
    aim = aimFrom(centring.poses);
    centring = undefined;
    pointedAt = now;
    dwell.park(onScreen({ x: 0.5, y: 0.5 }, windowSize()));
  }

  function onFrame(face: FaceLandmarks | null): void {
    if (!isWanted) return;
    const now = host.clock.elapsed();
    const stallMs = Math.min(Math.max(3 * (now - framedAt), STALL_MS.min), STALL_MS.max);
    framedAt = now;
    clearTimeout(stall);
    report(null);
    if (aim && now - pointedAt > ASTRAY_MS) {
      aim = undefined;
      // They may only be watching something else, and that must not make them say anything.
      state.setState({ dwellPaused: true });
    }
    if (!face) {
      centring = undefined;
      return hidePointer('noFace');
    }
    if (!aim) return centre(poseOf(face), now);

    const place = aim(poseOf(face), accessOf(host).state.getState().pointerSpeed, now);
    const pointer = onScreen(place, windowSize());
    const isLooking = contains(SCREEN, place, OVERSHOOT);
    if (isLooking) pointedAt = now;
    state.setState({ camera: 'tracking', pointer });
    dwell.aim(isLooking ? pointer : null);
    stall = setTimeout(() => dwell.aim(null), stallMs);
  }

  function stop(): void {
    isWanted = false;
    release();
    clearTimeout(stall);
    hidePointer('off');
  }

  const until = new Promise<void>(resolve => (release = resolve));
  if (!state.getState().fault) hidePointer('starting');
  void host.handsFree
    .faceCamera()
    .then(camera => (isWanted ? camera.watch({ onFrame, until }) : null))
    .catch(() => 'failed' as const)
    .then(fault => {
      if (!isWanted) return;
      stop();
      report(`camera.${fault ?? 'failed'}`);
    });

  return { stop, recentre: () => void (aim = centring = undefined) };
}
