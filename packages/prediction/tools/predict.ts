import { createInterface } from 'node:readline';
import { parseArgs } from 'node:util';
import type { ChipRow } from '../src';
import { runCommand } from './command';
import { loadWithLexicon } from './pack-file';

const USAGE = 'Usage: npm run -s predict -- <language> [--single]';
const MOST_CHIPS = 100;
const PROTOCOL = `Each line must be {"text":"…","count":1 to ${MOST_CHIPS}} or {"learn":"…"}.`;

runCommand(async () => {
  const { positionals, values } = parseArgs({
    allowPositionals: true,
    options: { single: { type: 'boolean' } },
  });
  if (!positionals[0]) throw new Error(USAGE);
  const predictor = await loadWithLexicon(positionals[0]);
  // As on the keyboard, the row on show is handed back with the next key.
  let row: ChipRow = [];

  for await (const line of createInterface({ input: process.stdin })) {
    if (line.trim() === '') continue;
    const { text, count, learn } = (JSON.parse(line) ?? {}) as Record<string, unknown>;
    if (typeof learn === 'string') {
      predictor.learn(learn, Date.now());
      row = [];
    } else if (
      typeof text === 'string' &&
      typeof count === 'number' &&
      Number.isInteger(count) &&
      count >= 1 &&
      count <= MOST_CHIPS
    ) {
      row = predictor.predict(text, { count, previous: row, multiWord: !values.single });
    } else {
      throw new Error(PROTOCOL);
    }
    console.log(JSON.stringify(row.flatMap(chip => chip?.text ?? [])));
  }
});
