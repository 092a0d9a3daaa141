import type { Host, SwitchKey } from '../../host';
import { messageOf } from '../../message';
import { selectionOf, type Target } from '../../selection';
import { settingsOf } from '../../settings';
import { speechOf } from '../../speech';
import { accessOf } from '../access';
import type { Running } from '../mode';
import { firstRow, type Rows } from '../order/rows';
import { light, survey, SURVEY_MS, type Spot } from '../order/survey';
import { afterPress, afterStep, carriedOver, offered, scanAt, scanFrom, type Scan } from './scan';

/** A second press this soon is the switch bouncing, or a tremor. */
const BOUNCE_MS = 200;
/** Time for the screen to draw what a selection has changed. */
const SETTLE_MS = 150;
/** The first row, and a row's first control, leave time to take in what is new. */
const FIRST_STEP = 1.5;

export type Switch = SwitchKey | 'screen';

export interface Scanner extends Running {
  press(pressed: Switch): void;
}

const targetsIn = (rows: Rows<Spot>): Rows<Target> => rows.map(row => row.map(spot => spot.target));

/** Offers the screen row by row, then control by control. */
export function startScanner(host: Host): Scanner {
  const selection = selectionOf(host);
  const speech = speechOf(host);
  const access = accessOf(host).state;
  const messageText = (): string => messageOf(host).state.getState().draft.text;
  const pressedAt = { step: -Infinity, choose: -Infinity };
  let rows: Rows<Spot> = [];
  /** Null while the scan waits, for speech to end or for the screen to settle. */
  let scan: Scan | null = null;
  let hasMoved = false;
  let textBefore = messageText();
  let afterWriting = false;
  /** What the switch chose last, until the scan has moved on from where that made it begin. */
  let chosen: Spot | undefined;
  let timer: ReturnType<typeof setTimeout> | undefined;

  // A single word is over in a moment, and waiting for each would slow every sentence.
  const isSpeaking = (): boolean => ![null, 'word'].includes(speech.state.getState().speaking);

  function show(next: Scan | null): void {
    scan = next;
    const lit = scan ? offered(scan, rows) : [];
    const chipsHeld = (scan && rows[scan.row]?.some(spot => spot.kind === 'chip')) === true;
    light(host, lit);
    if (chipsHeld !== selection.state.getState().chipsHeld) selection.state.setState({ chipsHeld });
  }

  function offer(next: Scan, length: number): void {
    const { twoSwitches, scanSpeedMs } = access.getState();
    clearTimeout(timer);
    if (!twoSwitches) timer = setTimeout(step, scanSpeedMs * length);
    show(next);
  }

  function start(): Scan {
    const again = chosen && scanAt(chosen.target, targetsIn(rows));
    if (again && chosen?.kind === 'repeat') return again;
    return scanFrom(again && chosen?.kind === 'speak' ? again.row : firstRow(rows, afterWriting));
  }

  function begin(): void {
    hasMoved = false;
    offer(start(), FIRST_STEP);
  }

  function step(): void {
    if (!scan) return;
    const wasOfferedAgain = !hasMoved && scan.inRow !== null;
    chosen = undefined;
    hasMoved = true;
    if (wasOfferedAgain) begin();
    else offer(afterStep(scan, rows), 1);
  }

  function restart(): void {
    clearTimeout(timer);
    show(null);
    if (isSpeaking()) return;
    timer = setTimeout(() => {
      afterWriting = messageText() !== textBefore;
      textBefore = messageText();
      rows = survey(host);
      begin();
    }, SETTLE_MS);
  }

  /** Keeps the scan's place as the screen changes. Returns false if it had to begin again. */
  function follow(): boolean {
    if (!scan) return false;
    const before = rows;
    rows = survey(host);
    const kept = carriedOver(scan, targetsIn(before), targetsIn(rows));
    const holds = kept !== null && (hasMoved || kept.row === start().row);
    if (holds) show(kept);
    else begin();
    return holds;
  }

  function choose(from: Scan): void {
    const outcome = afterPress(from, rows);
    hasMoved = true;
    textBefore = messageText();
    if (!('chosen' in outcome)) offer(outcome, FIRST_STEP);
    else if (selection.select(outcome.chosen.target.action())) chosen = outcome.chosen;
  }

  let wasSpeaking = isSpeaking();
  const surveying = setInterval(follow, SURVEY_MS);
  const subscriptions = [
    selection.onSelect(() => {
      chosen = undefined;
      restart();
    }),
    access.subscribe(restart),
    speech.state.subscribe(() => {
      if (isSpeaking() !== wasSpeaking) restart();
      wasSpeaking = isSpeaking();
    }),
  ];
  restart();

  return {
    press(pressed) {
      const job = access.getState().twoSwitches && pressed === 'space' ? 'step' : 'choose';
      const quietMs = Math.max(BOUNCE_MS, settingsOf(host).state.getState().debounceMs);
      if (host.clock.elapsed() - pressedAt[job] < quietMs) return;
      pressedAt[job] = host.clock.elapsed();
      // Someone in distress presses again and again, which must not cut off the call for help.
      if (speech.state.getState().speaking === 'emergency') return;
      if (isSpeaking()) return speech.stop();
      if (!follow() || !scan) return;
      if (job === 'step') step();
      else choose(scan);
    },
    stop() {
      subscriptions.forEach(unsubscribe => unsubscribe());
      clearInterval(surveying);
      clearTimeout(timer);
      show(null);
    },
  };
}
