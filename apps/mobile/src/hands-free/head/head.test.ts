import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import type { InputFault } from '../../host';
import { selectionOf } from '../../selection';
import { settingsOf } from '../../settings';
import { statusOf } from '../status';
import { launchWithScreen, pass } from '../test/screen';
import { startDwell } from './dwell';
import { aimFrom, poseOf } from './pointer';
import { startTracker } from './tracker';

const WINDOW = { width: 300, height: 500 };
const [YES, NO, EMERGENCY] = [
  { x: 50, y: 350 },
  { x: 150, y: 350 },
  { x: 250, y: 450 },
];

const face = (x: number, y: number) => ({
  rightEye: { x: x + 290, y: y + 210 },
  leftEye: { x: x + 350, y: y + 210 },
  nose: { x: x + 320, y: y + 240 },
  mouth: { x: x + 320, y: y + 270 },
});
const [AHEAD, AT_YES] = [face(0, 0), face(16, 7)];

async function dwelling() {
  const app = await launchWithScreen();
  return { ...app, dwell: startDwell(app.host) };
}

async function tracking(fault?: InputFault) {
  const app = await dwelling();
  app.inputs.faults.camera = fault;
  const tracker = startTracker(app.host, app.dwell, () => WINDOW);
  async function film(seen: typeof AHEAD | null, ms: number) {
    for (let at = 0; at < ms; at += 40) await pass(40).then(() => app.inputs.show(seen));
  }
  await film(AHEAD, 2200);
  return { ...app, tracker, film };
}

describe('dwell', () => {
  it('fills a ring, selects, and selects again only after leaving', async () => {
    const { host, dwell, selected } = await dwelling();
    dwell.aim(YES);
    await pass(999);
    expect(selectionOf(host).state.getState().progress).toMatchObject({ durationMs: 1000 });
    await pass(1);
    for (const point of [YES, null, { x: 101, y: 350 }, YES]) {
      dwell.aim(point);
      await pass(2000);
    }
    expect(selected).toEqual(['yes']);
    dwell.aim(NO);
    dwell.aim(YES);
    await pass(1000);
    expect(selected).toEqual(['yes', 'yes']);
  });

  it('does not select what a selection has put under the pointer', async () => {
    const { dwell, selected, erase, draw } = await dwelling();
    dwell.aim(YES);
    await pass(1000);
    erase();
    draw(['_', '_', '_', 'other']);
    dwell.aim(YES);
    await pass(3000);
    expect(selected).toEqual(['yes']);
  });

  it('dwells again when debounce has refused a selection', async () => {
    const { host, dwell, selected } = await dwelling();
    await settingsOf(host).update({ debounceMs: 1500 });
    dwell.aim(YES);
    await pass(1000);
    dwell.aim(NO);
    await pass(2000);
    expect(selected).toEqual(['yes', 'no']);
  });

  it('while paused, reaches Emergency and its own button over a tile, but no tile', async () => {
    const { host, dwell, draw, selected } = await dwelling();
    draw(['_', '_', '_', '_ @Recentre']);
    statusOf(host).state.setState({ dwellPaused: true });
    for (const point of [YES, NO, EMERGENCY]) {
      dwell.aim(point);
      await pass(2000);
    }
    expect(selected).toEqual(['Recentre', 'Emergency']);
  });
});

describe('head tracking', () => {
  it('selects what the head turns to, and nothing that centring left it on', async () => {
    const { film, draw, selected } = await tracking();
    draw(['_', '_', '_ #middle']);
    await film(AHEAD, 3000);
    await film(AT_YES, 3000);
    expect(selected).toEqual(['yes']);
  });

  it.each(['is lost', 'freezes'])(
    'selects nothing if the face %s 600 ms into a dwell',
    async how => {
      const { host, film, selected } = await tracking();
      const ring = () => selectionOf(host).state.getState().progress;
      while (ring()?.rect.x !== 0 || ring()?.rect.y !== 300) await film(AT_YES, 40);
      await film(AT_YES, 600);
      await (how === 'is lost' ? film(null, 3000) : pass(3000));
      expect([selected, ring()]).toEqual([[], null]);
    }
  );

  it('selects nothing while the user looks away, then recentres and pauses', async () => {
    const { film, selected, status } = await tracking();
    await film(face(80, 7), 13_000);
    expect(selected).toEqual([]);
    expect(status()).toMatchObject({ pointer: { x: 150, y: 250 }, dwellPaused: true });
  });

  it('recentres on request', async () => {
    const { film, tracker, status } = await tracking();
    tracker.recentre();
    await film(AT_YES, 1000);
    expect(status()).toMatchObject({ camera: 'centring', pointer: null });
    await film(AT_YES, 1200);
    expect(status().pointer).toEqual({ x: 150, y: 250 });
  });

  it('at least halves the shake of the landmarks', () => {
    fc.assert(
      fc.property(fc.array(fc.nat(100), { minLength: 60, maxLength: 60 }), sizes => {
        const aim = aimFrom([poseOf(AHEAD)]);
        const unsmoothed = (1 / 60) * (5 / 4);
        return sizes.every((size, frame) => {
          const shaken = face((frame % 2 ? size : -size) / 100, 0);
          return (
            Math.abs(aim(poseOf(shaken), 5, frame * 33).x - 0.5) < unsmoothed / 2 || frame < 30
          );
        });
      }),
      { seed: 8 }
    );
  });

  it('turns the camera off when it stops', async () => {
    const { inputs, tracker, status } = await tracking();
    tracker.stop();
    await pass(0);
    expect([inputs.isWatching(), status().pointer, status().fault]).toEqual([false, null, null]);
  });

  it.each([
    ['denied', 0],
    ['failed', 1],
  ] as const)('says why a camera is %s, and tries again %i times', async (fault, attempt) => {
    const { notice, status } = await tracking(fault);
    await pass(5000);
    expect(notice()).toBe(`handsFree.faults.camera.${fault}`);
    expect(status()).toMatchObject({ camera: 'off', attempt });
  });
});
