import { refreshAccount } from './account';
import { catalogOf } from './catalog';
import { emergencyMessagesOf } from './emergency';
import { defineService, LATE, within, type Host } from './host';
import { purgeLegacyPictures } from './legacy';
import { startUsageRecord } from './message';
import { noticesOf } from './notices';
import { phrasebookOf } from './phrasebook';
import { pinOf } from './pin';
import type { RouteName } from './screens';
import { localeOf, settingsOf } from './settings';
import { keepPinned, voiceListOf } from './speech';
import { storageOf } from './storage';
import { suggestionsOf } from './suggestions';

const OPEN_TIMEOUT_MS = 20_000;
/** On a stalled connection the Board opens in English, and is relabelled when its words arrive. */
const LANGUAGE_WAIT_MS = 5000;
/** Removing thousands of old files can carry on behind the Board. */
const PURGE_WAIT_MS = 2000;

const openingOf = defineService(async (host): Promise<void> => {
  const storage = storageOf(host);
  const showLanguage = (): Promise<unknown> => within(LANGUAGE_WAIT_MS, localeOf(host).open());
  voiceListOf(host);
  try {
    if ((await within(OPEN_TIMEOUT_MS, storage.open())) === LATE) storage.giveUp();
    await showLanguage();
    await within(PURGE_WAIT_MS, purgeLegacyPictures(host));
    await catalogOf(host).open();
  } catch {
    storage.giveUp();
    await showLanguage();
    await catalogOf(host).open();
  }
});

/**
 * Reads what the first screen needs, and names that screen. It never rejects. Android gives a
 * running app a new window after a change of text size or language, so the name is never kept.
 */
export async function startupOf(host: Host): Promise<RouteName> {
  await openingOf(host);
  const storage = storageOf(host);
  if (host.takeOver) {
    noticesOf(host).dismiss();
    return 'Elsewhere';
  }
  const isNew = storage.state.getState().usable && !settingsOf(host).state.getState().firstRunDone;
  return isNew ? 'FirstRun' : 'Board';
}

/** The work that can wait until the first screen is up. It is done once. */
export const finishStartup = defineService(async (host): Promise<void> => {
  pinOf(host);
  keepPinned(host, emergencyMessagesOf(host).state);
  void refreshAccount(host);
  await Promise.all([startUsageRecord(host), phrasebookOf(host).load()]);
  await catalogOf(host).loadAll();
  await suggestionsOf(host).load();
  if (host.watch) (await import('./watch')).startWatchSync(host);
  // Imported late, because its forms must stay out of the web app's first chunk.
  const choice = await import('./picture-choice').catch(() => null);
  await choice?.photosOf(host).removeUnused();
});
