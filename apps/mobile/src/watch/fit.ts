import { MAX_WATCH_BYTES, type WatchCard, type WatchList } from '@vireo/contracts/watch';
import { strToU8 } from 'fflate';
import { USER_PICTURE_PREFIX } from '../controls';

const bytesOf = (value: unknown): number => strToU8(JSON.stringify(value)).length;

/** The first screen's before those inside its cards, and the emergency messages' before all. */
function photoIdsOf({ emergency, cards }: WatchList): Set<string> {
  const all = [...(emergency.cards ?? []), ...cards, ...cards.flatMap(card => card.cards ?? [])];
  return new Set(
    all.flatMap(({ picture }) => (picture?.startsWith(USER_PICTURE_PREFIX) ? [picture] : []))
  );
}

/** Adds cards in order while there is room, then photos, so that a photo never costs a word. */
export async function fitted(
  start: WatchList,
  wanted: readonly WatchCard[],
  thumbnail: (pictureId: string) => Promise<string | null>
): Promise<WatchList> {
  const list: WatchList = { ...start, cards: [], photos: {} };
  let room = MAX_WATCH_BYTES - bytesOf(list);

  function takeRoomFor(value: unknown): boolean {
    const withComma = bytesOf(value) + 1;
    if (withComma > room) return false;
    room -= withComma;
    return true;
  }

  for (const card of wanted) {
    if (!takeRoomFor(card)) break;
    list.cards.push(card);
  }
  for (const id of photoIdsOf(list)) {
    const photo = await thumbnail(id);
    if (!photo) continue;
    if (!takeRoomFor({ [id]: photo })) break;
    list.photos[id] = photo;
  }
  return list;
}
