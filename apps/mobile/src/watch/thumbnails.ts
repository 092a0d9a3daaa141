import { defineService } from '../host';
import { pictureUri } from '../storage';

/** A card's picture is 48 points wide, on a screen of two pixels a point. */
const MAX_SIDE = 96;

/** Shrinks each photo once. One that cannot be read gives null, and is tried again next time. */
export const thumbnailOf = defineService(host => {
  const made = new Map<string, string | undefined>();

  return async (id: string): Promise<string | null> => {
    const shrink = async (): Promise<string | undefined> =>
      host.watch?.thumbnail(await pictureUri(host, id), MAX_SIDE);
    if (!made.get(id)) made.set(id, await shrink().catch(() => undefined));
    return made.get(id) ?? null;
  };
});
