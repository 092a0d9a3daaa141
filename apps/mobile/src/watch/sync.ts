import { catalogOf } from '../catalog';
import { emergencyMessagesOf } from '../emergency';
import { defineService, LATE, takeTurns, within, type Host, type Watch } from '../host';
import { phrasebookOf } from '../phrasebook';
import { localeOf, settingsOf } from '../settings';
import { storageOf } from '../storage';
import { categoryCards, phraseCards } from './cards';
import { emergencyList } from './emergencyList';
import { fitted } from './fit';
import { watchStatusOf, type WatchStatus } from './status';
import { thumbnailOf } from './thumbnails';

/** A call that hangs must not hold back every later change. */
const PATIENCE_MS = 30_000;

async function compose(host: Host): Promise<{ message: string; isFull: boolean }> {
  await Promise.all([phrasebookOf(host).load(), catalogOf(host).loadAll()]);
  const { state: locale, translator } = localeOf(host);
  const { messages } = emergencyMessagesOf(host).state.getState();
  const phrases = phraseCards(phrasebookOf(host).state.getState().phrases ?? []);
  const list = await fitted(
    {
      ...emergencyList(messages, locale.getState().language, translator.t),
      rate: settingsOf(host).state.getState().speechRate,
    },
    [...phrases, ...categoryCards(catalogOf(host).state.getState())],
    thumbnailOf(host)
  );
  return { message: JSON.stringify(list), isFull: list.cards.length < phrases.length };
}

function follow(host: Host, watch: Watch): void {
  let sent: string | undefined;
  let isQueued = false;
  let mustResend = false;
  const inTurn = takeTurns();

  async function update(): Promise<WatchStatus> {
    if (mustResend) sent = undefined;
    mustResend = false;
    const pairing = await watch.pairing();
    if (pairing !== 'ready') return pairing;
    const { message, isFull } = await compose(host);
    // Without its database the app has only built-in words, and the watch's own list is better.
    if (!storageOf(host).state.getState().usable) return 'failed';
    if (message !== sent) await watch.send(message);
    sent = message;
    return isFull ? 'full' : 'ready';
  }

  async function sync(): Promise<void> {
    // In a later task, so that the edit is drawn first and a burst of changes makes one list.
    await new Promise<void>(resolve => setTimeout(resolve, 0));
    isQueued = false;
    const outcome = await within(PATIENCE_MS, update()).catch(() => 'failed' as const);
    const status = outcome === LATE ? 'failed' : outcome;
    if (status === 'failed') mustResend = true;
    watchStatusOf(host).state.setState({ status });
  }

  function queue(): void {
    if (!isQueued) void inTurn(sync);
    isQueued = true;
  }

  for (const source of [emergencyMessagesOf, phrasebookOf, catalogOf, localeOf])
    source(host).state.subscribe(queue);
  settingsOf(host).state.subscribe(
    (now, before) => now.speechRate !== before.speechRate && queue()
  );
  watch.onChange(() => {
    mustResend = true;
    queue();
  });
  queue();
}

/** From now on, sends a paired watch the whole list on each change and on pairing. */
export const startWatchSync = defineService(host => {
  if (host.watch) follow(host, host.watch);
  return watchStatusOf(host);
});
