import { DateTime } from 'luxon';
import { createStore, type StoreApi } from 'zustand';
import { defineService, type Statement } from '../host';
import { sql, storageOf } from '../storage';
import { isoDate, type Schedule } from './day';
import { doneStatement, readDone, readSchedules, scheduleStatements } from './rows';

/** A timer set for midnight would miss a change of the clock or the time zone. */
const LONGEST_WAIT_MS = 60_000;

export interface Plan {
  schedules: readonly Schedule[];
  today: string;
  /** The steps that have been ticked today. */
  doneIds: readonly string[];
}

interface Planner {
  /** The plan is null until it has been read. */
  state: StoreApi<{ plan: Plan | null }>;
  /** Reads the plan, unless the one in memory is today's. */
  catchUp(): Promise<void>;
  /** Catches up now and at every midnight, until the function that it returns is called. */
  followTheDay(): () => void;
  toggleDone(stepId: string): Promise<void>;
  put(schedule: Schedule): Promise<boolean>;
  remove(scheduleId: string): Promise<boolean>;
}

export const plannerOf = defineService<Planner>(host => {
  const storage = storageOf(host);
  const state = createStore<{ plan: Plan | null }>(() => ({ plan: null }));
  const now = (): DateTime => DateTime.fromMillis(host.clock.now());

  async function read(): Promise<void> {
    const today = isoDate(now());
    const reading = Promise.all([readSchedules(host), readDone(host, today)]);
    const [schedules, doneIds] = (await reading.catch(storage.giveUp)) ?? [[], []];
    state.setState({ plan: { schedules, today, doneIds } });
  }

  async function catchUp(): Promise<void> {
    if (state.getState().plan?.today !== isoDate(now())) await read();
  }

  async function change(statements: Statement[]): Promise<boolean> {
    const written = await storage.write(statements);
    if (written) await read();
    return written;
  }

  return {
    state,
    catchUp,
    followTheDay() {
      let timer: ReturnType<typeof setTimeout>;
      function check(): void {
        void catchUp();
        const untilMidnight = now().endOf('day').toMillis() + 1 - host.clock.now();
        timer = setTimeout(check, Math.min(untilMidnight, LONGEST_WAIT_MS));
      }
      check();
      return () => clearTimeout(timer);
    },
    async toggleDone(stepId) {
      const { plan } = state.getState();
      if (!plan) return;
      const isDone = !plan.doneIds.includes(stepId);
      const doneIds = isDone ? [...plan.doneIds, stepId] : plan.doneIds.filter(id => id !== stepId);
      state.setState({ plan: { ...plan, doneIds } });
      if (!(await storage.write([doneStatement(stepId, plan.today, isDone)]))) await read();
    },
    put: schedule => change(scheduleStatements(schedule)),
    remove: id => change([sql`DELETE FROM schedule WHERE id = ${id}`]),
  };
});
