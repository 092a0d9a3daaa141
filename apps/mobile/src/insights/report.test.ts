import fc from 'fast-check';
import { expect, it } from 'vitest';
import { newDevice } from '../../test/device';
import { recordScore } from '../usage';
import { readReport, shareRight } from './report';
import { scaleTop } from './scaleTop';

const at = (day: number, hour: number, minute = 0) =>
  new Date(2027, 4, day, hour, minute).getTime();

async function deviceWith(rows: string) {
  const device = newDevice({ clock: { now: () => at(20, 9), elapsed: () => 0 } });
  await device.launch();
  device.sqlite.exec(rows);
  return device.launch();
}

it('gives every local day of the period, with its words and its scores', async () => {
  const host = await deviceWith(`INSERT INTO usageDay VALUES
    ('2027-04-20', '', 1, 900), ('2027-04-21', '', 1, 50), ('2027-05-13', '', 1, 20),
    ('2027-05-14', '', 1, 4), ('2027-05-14', 'core/go', 3, 3), ('2027-05-20', 'core/go', 1, 1),
    ('2027-05-21', '', 1, 900)`);
  await recordScore(host, { game: 'find', startedAt: at(13, 23, 59), correct: 0, total: 5 });
  await recordScore(host, { game: 'find', startedAt: at(14, 0), correct: 5, total: 5 });
  await recordScore(host, { game: 'find', startedAt: at(14, 23, 59), correct: 1, total: 3 });

  const { days } = await readReport(host, 7);
  expect(days.map(day => day.words)).toEqual([7, 0, 0, 0, 0, 0, 1]);
  expect(days.map(day => day.scores.length)).toEqual([2, 0, 0, 0, 0, 0, 0]);
  expect(shareRight(days[0].scores)).toBe(0.75);
  const month = (await readReport(host, 30)).days.map(day => day.words);
  expect([month.length, month.filter(Boolean)]).toEqual([30, [50, 20, 7, 1]]);
});

it('ranks twenty tiles, each word once, without any that is gone or has become private', async () => {
  const host = await deviceWith(`
    INSERT INTO usageDay SELECT '2027-05-19', id, position + 1, 1 FROM tile
      WHERE categoryId = 'clothes';
    INSERT INTO tile (id, categoryId, position, label) VALUES
      ('moved', 'safety', 90, 'the shed'), ('twin', 'places', 90, 'The Shed');
    INSERT INTO usageDay VALUES ('2027-05-20', 'core/help', 20, 20),
      ('2027-05-18', 'care/help', 20, 20), ('2027-05-20', 'moved', 99, 99),
      ('2027-05-20', 'twin', 99, 99), ('2027-05-20', 'gone', 99, 99), ('2027-05-20', '', 99, 99)`);
  const top = (await readReport(host, 7)).topTiles.map(({ tile, uses }) => `${tile.label} ${uses}`);
  expect(top).toHaveLength(20);
  expect(top.slice(0, 3)).toEqual(['help 40', 'pocket 26', 'button 25']);
});

it('scales a chart to whole numbers that its tallest bar half fills', () => {
  fc.assert(
    fc.property(fc.integer({ min: 1, max: 1e6 }), most => {
      const top = scaleTop(most);
      expect([top >= most, top <= 2 * most, top % 2]).toEqual([true, true, 0]);
    }),
    { seed: 7 }
  );
});
