import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { newDevice } from '../../../test/device';
import { builtInTileRows, catalogOf, type TileRow } from '../../catalog';
import type { Host } from '../../host';
import { messageOf, talkOf } from '../../message';
import { speechOf } from '../../speech';
import { storageOf, upsert } from '../../storage';
import { suggestionsOf } from '../suggestions';

export const englishPack = new Uint8Array(
  readFileSync(createRequire(import.meta.url).resolve('@vireo/prediction/packs/en.pack'))
);

/** Its clock leaps a second at each reading, so no press is taken for a double tap. */
export function deviceWithPack() {
  let time = 0;
  const tick = () => (time += 1000);
  return newDevice({
    packs: { read: async () => englishPack },
    clock: { now: tick, elapsed: tick },
  });
}

/** Lets the listeners that `talk` calls in a later task finish. */
export const nextTask = () => new Promise(resolve => setTimeout(resolve, 0));

export async function launchTalker(device = deviceWithPack(), changes: Partial<Host> = {}) {
  const host = await device.launch(changes);
  const suggestions = suggestionsOf(host);
  const suggester = () => suggestions.state.getState().suggester;
  const chips = (text: string) =>
    (suggester()?.forTyping(text, { count: 5 }) ?? []).filter(chip => chip !== null);

  return {
    device,
    host,
    suggestions,
    chips,
    offered: (text: string) => chips(text).map(chip => chip.label),
    onBoard: (text: string, count = 4) =>
      suggester()
        ?.forBoard(text, count)
        .map(tile => tile.label),
    stored: () => device.sqlite.selectValues('SELECT gram FROM learned'),
    async speak(text?: string) {
      if (text !== undefined) {
        messageOf(host).clear();
        messageOf(host).edit(() => ({ text, caret: text.length, marks: [] }));
      }
      speechOf(host).stop();
      talkOf(host).speakOrStop();
      await nextTask();
    },
    async putTile(change: Partial<TileRow> & { categoryId: string }) {
      const row = {
        ...builtInTileRows('food')[0],
        id: change.label,
        wordId: null,
        position: 900,
        ...change,
      };
      await storageOf(host).write(upsert('tile', [row as TileRow]));
      await catalogOf(host).refresh([change.categoryId]);
      await nextTask();
    },
  };
}
