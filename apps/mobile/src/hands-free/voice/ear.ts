import type { Host, Recogniser, RecognitionFault } from '../../host';
import { localeOf } from '../../settings';
import { speechOf } from '../../speech';
import type { Running } from '../mode';
import { statusOf } from '../status';

/** Vireo's voice lingers in a room, and a wireless speaker plays it late. */
const ECHO_MS = 700;
/** Some recognisers take seconds to call an utterance finished. A pause this long ends it. */
const PAUSE_MS = 900;
const BETWEEN_UTTERANCES_MS = 100;

interface Hearing {
  hints(): string[];
  onUtterance(readings: string[]): void;
}

/** Listens for one utterance after another. The microphone is shut whenever Vireo speaks. */
export function startEar(host: Host, { hints, onUtterance }: Hearing): Running {
  const speech = speechOf(host).state;
  const { report } = statusOf(host);
  let ready: { recogniser: Recogniser; locale: string } | undefined;
  /** Until the recogniser has ended it, though what it hears stops counting once it is shut. */
  let turn: { isOpen: boolean } | undefined;
  let quietFrom = 0;
  let isWanted = true;
  let timer: ReturnType<typeof setTimeout> | undefined;

  function after(ms: number, task: () => void): void {
    clearTimeout(timer);
    timer = setTimeout(task, ms);
  }

  function shut(): void {
    clearTimeout(timer);
    if (!turn?.isOpen) return;
    turn.isOpen = false;
    ready?.recogniser.stop();
  }

  function fail(fault: RecognitionFault): void {
    ready = undefined;
    if (isWanted) report(`voice.${fault}`);
  }

  function listenSoon(): void {
    if (!isWanted || !ready || turn || speech.getState().speaking) return;
    const { recogniser, locale } = ready;
    const wait = Math.max(BETWEEN_UTTERANCES_MS, quietFrom - host.clock.elapsed());
    after(wait, () => void listen(recogniser, locale).catch(() => fail('failed')));
  }

  async function listen(recogniser: Recogniser, locale: string): Promise<void> {
    const mine = { isOpen: true };
    turn = mine;
    let heard: string[] = [];
    const finish = (): void => {
      if (!mine.isOpen) return;
      shut();
      onUtterance(heard);
    };
    const onHeard = (readings: string[], isFinal: boolean): void => {
      heard = readings;
      if (isFinal) finish();
      else if (mine.isOpen) after(PAUSE_MS, finish);
    };
    const fault = await recogniser.listen({ locale, hints: hints(), onHeard });
    const endedByItself = mine.isOpen;
    mine.isOpen = false;
    turn = undefined;
    if (fault && endedByItself) return fail(fault);
    if (endedByItself && heard.length > 0) onUtterance(heard);
    if (isWanted) report(null);
    listenSoon();
  }

  async function prepare(): Promise<void> {
    const recogniser = await host.handsFree.recogniser();
    const outcome = await recogniser.prepare(localeOf(host).state.getState().language.voiceTags);
    if ('fault' in outcome) return fail(outcome.fault);
    ready = { recogniser, locale: outcome.locale };
    // A microphone that failed is only known to work once it has listened.
    if (isWanted && statusOf(host).state.getState().fault !== 'voice.failed') report(null);
    listenSoon();
  }

  const unsubscribe = speech.subscribe((now, before) => {
    if (now.speaking) return shut();
    if (!before.speaking) return;
    quietFrom = host.clock.elapsed() + ECHO_MS;
    listenSoon();
  });
  prepare().catch(() => fail('failed'));

  return {
    stop() {
      isWanted = false;
      unsubscribe();
      shut();
    },
  };
}
