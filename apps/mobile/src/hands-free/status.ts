import { createStore, type StoreApi } from 'zustand';
import { defineService, type InputFault, type RecognitionFault } from '../host';
import { noticesOf } from '../notices';
import type { Point, Rect } from '../selection';
import { accessOf } from './access';

export type Fault = 'start' | `camera.${InputFault}` | `voice.${RecognitionFault}`;

interface StatusState {
  /** Round one control, or round a row that has yet to be entered. */
  highlight: { around: 'control' | 'row'; rects: Rect[] } | null;
  pointer: Point | null;
  camera: 'off' | 'starting' | 'noFace' | 'centring' | 'tracking';
  dwellPaused: boolean;
  fault: Fault | null;
  /** The camera or the microphone starts afresh whenever this changes. */
  attempt: number;
}

interface Status {
  state: StoreApi<StatusState>;
  /** Says once why the mode cannot run, or with null that it runs again. */
  report(fault: Fault | null): void;
  retry(): void;
}

/** Someone who cannot touch the screen cannot ask for another try. Each wait is twice the last. */
const RETRY_MS = { first: 5000, longest: 120_000 };

/** What the mode that is on has to show. */
export const statusOf = defineService<Status>(host => {
  const state = createStore<StatusState>(() => ({
    highlight: null,
    pointer: null,
    camera: 'off',
    dwellPaused: false,
    fault: null,
    attempt: 0,
  }));
  let timer: ReturnType<typeof setTimeout> | undefined;
  let failures = 0;

  const retry = (): void => state.setState(({ attempt }) => ({ attempt: attempt + 1 }));

  function report(fault: Fault | null): void {
    clearTimeout(timer);
    if (!fault?.endsWith('.failed')) failures = 0;
    else timer = setTimeout(retry, Math.min(RETRY_MS.first * 2 ** failures++, RETRY_MS.longest));
    if (fault === state.getState().fault) return;
    state.setState({ fault });
    if (fault) noticesOf(host).show(`handsFree.faults.${fault}`);
  }

  accessOf(host).state.subscribe((now, before) => {
    if (now.inputMode === before.inputMode && now.usesCamera === before.usesCamera) return;
    report(null);
    state.setState({ dwellPaused: false });
  });

  return { state, report, retry };
});
