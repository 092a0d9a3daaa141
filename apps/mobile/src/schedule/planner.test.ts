import { DateTime, Settings } from 'luxon';
import { afterEach, beforeEach, expect, it, vi } from 'vitest';
import { newDevice } from '../../test/device';
import { stepsOn, type Schedule } from './day';
import { plannerOf } from './planner';

const setClock = (local: string) => vi.setSystemTime(DateTime.fromISO(local).toMillis());
const step = (label: string, time: string) => ({ id: label, label, time, pictureId: null });
const daily: Schedule = {
  id: 'daily',
  name: 'Every day',
  date: null,
  repeatDays: [1, 2, 3, 4, 5, 6, 7],
  steps: [step('Bath', '19:00'), step('Breakfast', '07:30')],
};

beforeEach(() => {
  vi.useFakeTimers();
  Settings.defaultZone = 'America/Los_Angeles';
  setClock('2027-03-12T08:00');
});
afterEach(() => {
  vi.useRealTimers();
  Settings.defaultZone = 'system';
});

async function start(device = newDevice()) {
  const planner = plannerOf(await device.launch());
  await planner.catchUp();
  const plan = () => planner.state.getState().plan ?? expect.unreachable();
  return {
    device,
    planner,
    done: () => plan().doneIds,
    labelsOn: (date: string) => stepsOn(date, plan().schedules).map(each => each.label),
  };
}

it('merges the dated and weekly schedules of a day in order of time', async () => {
  const { planner, labelsOn } = await start();
  await planner.put(daily);
  await planner.put({ ...daily, id: 'fridays', repeatDays: [5], steps: [step('Swim', '16:00')] });
  await planner.put({
    ...daily,
    id: 'once',
    date: '2027-03-12',
    steps: [step('Dentist', '10:00')],
  });
  expect(labelsOn('2027-03-12')).toEqual(['Breakfast', 'Dentist', 'Swim', 'Bath']);
  expect(labelsOn('2027-03-13')).toEqual(['Breakfast', 'Bath']);
  expect(labelsOn('2027-03-19')).toEqual(['Breakfast', 'Swim', 'Bath']);
});

it('keeps a tick past midnight UTC, but not until the next morning', async () => {
  const { device, planner } = await start();
  await planner.put(daily);
  await planner.toggleDone('Breakfast');
  setClock('2027-03-12T23:30');
  expect((await start(device)).done()).toEqual(['Breakfast']);
  setClock('2027-03-13T07:00');
  expect((await start(device)).done()).toEqual([]);
});

it.each(['2027-03-12', '2027-03-14', '2027-11-07'])(
  'rolls over at the local midnight that ends %s',
  async date => {
    setClock(`${date}T23:58:30`);
    const { planner, done } = await start();
    await planner.put(daily);
    await planner.toggleDone('Bath');
    const stop = planner.followTheDay();
    await vi.advanceTimersByTimeAsync(89_000);
    expect(done()).toEqual(['Bath']);
    await vi.advanceTimersByTimeAsync(1000);
    expect(done()).toEqual([]);
    stop();
  }
);

it('keeps the ticks of the steps that an edit leaves, and deletes a schedule whole', async () => {
  const { device, planner, done, labelsOn } = await start();
  await planner.put(daily);
  await Promise.all(['Breakfast', 'Bath'].map(planner.toggleDone));
  await planner.put({ ...daily, steps: [{ ...step('Breakfast', '08:00'), label: 'Toast' }] });
  expect([labelsOn('2027-03-12'), done()]).toEqual([['Toast'], ['Breakfast']]);
  await planner.remove('daily');
  expect(device.sqlite.selectValue('SELECT count(*) FROM scheduleStep')).toBe(0);
});

it('takes back a tick that could not be stored', async () => {
  const { device, planner, done } = await start();
  await planner.put(daily);
  device.sqlite.exec('PRAGMA query_only = ON');
  await planner.toggleDone('Bath');
  expect(done()).toEqual([]);
});
