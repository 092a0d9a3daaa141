import type { Host } from '../host';
import { messageOf } from './message';
import { talkOf } from './talk';

/** The record stays out of the web app's first chunk, and hears of what is said while it loads. */
export async function startUsageRecord(host: Host): Promise<void> {
  const message = messageOf(host).state;
  const loading = import('../usage').then(
    ({ usageOf }) => usageOf(host),
    () => null
  );
  talkOf(host).onTalk(async event => {
    const { draft } = message.getState();
    (await loading)?.count(event, draft);
  });
  // In a later task, as talk events are, so that an edit is drawn first.
  message.subscribe((now, before) =>
    setTimeout(async () => (await loading)?.follow(now, before), 0)
  );
  void (await loading)?.prune();
}
