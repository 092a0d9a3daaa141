import type { Entitlement } from '@vireo/contracts';
import { createStore, type StoreApi } from 'zustand';
import { defineService, takeTurns } from '../host';
import { furthest, type Reading } from './meter';
import { accountRecordOf, isSubscribed } from './record';
import type { Failure, Reply } from './reply';
import type { Call } from './server';
import { sessionOf } from './session';

type Plan = Pick<Entitlement, 'active' | 'expiresAt'>;

interface RefreshState {
  pending: number;
  /** Why the last refresh failed, if it did. */
  failure: Failure | null;
  /** How many have succeeded. Whatever was concluded from a refusal ends with the next. */
  refreshes: number;
}

interface EntitlementService {
  state: StoreApi<RefreshState>;
  /** Whether a metered call is worth making. How much is left is for the server to say. */
  canSpend(): boolean;
  /** Makes a metered call, and moves the meters by its reply. */
  spend<Value>(call: Call<Value>): Promise<Reply<Value>>;
  refresh(): Promise<Reply<Entitlement>>;
  confirm(receipt: string): Promise<Reply<Entitlement>>;
}

/** Keeps the stored plan and meters in step with the server. The app never counts for itself. */
export const entitlementOf = defineService<EntitlementService>(host => {
  const record = accountRecordOf(host);
  const session = sessionOf(host);
  const state = createStore<RefreshState>(() => ({ pending: 0, failure: null, refreshes: 0 }));
  const inLine = takeTurns();
  let readings = 0;
  let waitingRefresh: Promise<Reply<Entitlement>> | undefined;

  /** A reading is the newest for certain only if no other arrived while it was on its way. */
  function keep(reading: Reading, readingsWhenAsked: number, plan: Plan | null): void {
    const { entitlement: known, signedIn } = record.state.getState();
    if (!plan || !signedIn) return;
    const { charsUsed, aiUsed, periodStart } =
      known && readings !== readingsWhenAsked ? furthest(known, reading) : reading;
    const { active, expiresAt } = plan;
    const fetchedAt = host.clock.now();
    readings += 1;
    void record.update({
      entitlement: { active, expiresAt, charsUsed, aiUsed, periodStart, fetchedAt },
    });
  }

  async function readPlan(call: Call<Entitlement>): Promise<Reply<Entitlement>> {
    const readingsWhenAsked = readings;
    const reply = await session.call(call);
    if (reply.value) keep(reply.value, readingsWhenAsked, reply.value);
    state.setState(({ pending, refreshes }) => ({
      pending: pending - 1,
      failure: reply.failure,
      refreshes: refreshes + Number(!reply.failure),
    }));
    return reply;
  }

  /** Plans cannot be ordered as meters can, so they are asked for one at a time. */
  function inTurn(read: () => Promise<Reply<Entitlement>>): Promise<Reply<Entitlement>> {
    state.setState(({ pending }) => ({ pending: pending + 1 }));
    return inLine(read);
  }

  const refresh: EntitlementService['refresh'] = () =>
    (waitingRefresh ??= inTurn(() => {
      waitingRefresh = undefined;
      return readPlan(api => api.entitlement.read());
    }));

  return {
    state,
    refresh,
    confirm: receipt => inTurn(() => readPlan(api => api.entitlement.confirm(receipt))),
    canSpend: () => isSubscribed(record.state.getState()) && host.network.isOnline(),
    async spend(call) {
      const readingsWhenAsked = readings;
      const reply = await session.call(call);
      if (reply.meter) keep(reply.meter, readingsWhenAsked, record.state.getState().entitlement);
      if (reply.failure === 'no-subscription') void refresh();
      return reply;
    },
  };
});
