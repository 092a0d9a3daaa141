import fc from 'fast-check';
import { faultsOf } from './random-use/faults';
import { startRun } from './random-use/run';
import { voiceForEachLanguage } from './random-use/words';
import { expect, test } from './support/cloud';

const ACTIONS = Number(process.env.RANDOM_ACTIONS ?? 420);
const SEED = Number(process.env.RANDOM_SEED ?? 1);
const LONGEST_BATCH = 400;

test.use({
  voice: { voices: voiceForEachLanguage },
  acceptDownloads: false,
  // Nobody looks, and painting takes much of the time.
  deviceScaleFactor: 0.25,
});

test(`${ACTIONS} random actions among faults crash nothing, lose nothing and leave a voice (seed ${SEED})`, async ({
  app,
  cloud,
}) => {
  test.setTimeout(120_000 + ACTIONS * 200);
  const run = await startRun(app.page, cloud);
  const { faults, mend } = await faultsOf(run);
  const names = Object.keys(faults);
  const batch = Math.min(LONGEST_BATCH, Math.ceil(ACTIONS / names.length));
  const seeds = fc.sample(fc.noBias(fc.nat()), { seed: SEED, numRuns: Math.ceil(ACTIONS / batch) });
  const befell: Record<string, number> = {};
  const due: string[] = [];

  for (const [index, seed] of seeds.entries()) {
    // Every fault has its turn before any comes again.
    if (due.length === 0) due.push(...names);
    const [name = ''] = due.splice(seed % due.length, 1);
    const from = index * batch;
    await test.step(`${name}, then actions from ${from}`, async () => {
      await faults[name]?.(seed >>> 8);
      await run.act({ seed, from, count: Math.min(batch, ACTIONS - from) });
      await mend();
    });
    befell[name] = (befell[name] ?? 0) + 1;
  }
  await run.launch();

  if (process.env.RANDOM_ACTIONS)
    console.log(run.tally, befell, await cloud.dev('requests'), [...run.headings].join(', '));
  expect(run.tally.refusedWrites, 'writes that the full disk refused').toBeGreaterThan(0);
});
