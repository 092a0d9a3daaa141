import { describe, expect, test } from 'vitest';
import { atOnce, clientOf, tally } from '../test/client';
import { DATABASE_URL, subscriberIn, freshSchema } from '../test/database';
import { completion, startEngine } from '../test/engines';
import { startServerProcess } from '../test/process';
import { startRelay } from '../test/relay';
import { until } from '../test/until';

const USERS = 2;
/** Eight callers a user, which is as many as one process lets run. */
const CALLERS = USERS * 8;

/** Two real server processes that start, and so migrate, at the same moment. */
async function startPair() {
  const schema = await freshSchema();
  const relay = await startRelay(schema.url);
  const settings = {
    DATABASE_URL: relay.url,
    PIPER_URL: (await startEngine()).url,
    LLAMA_URL: (await startEngine(() => completion('{"sentences":["I want water."]}'))).url,
  };
  const servers = await atOnce(2, () => startServerProcess(settings));
  const tokens = await atOnce(USERS, user => subscriberIn(schema, `user${user}@example.com`));
  const replies = [];

  async function send(number, user) {
    const client = clientOf(servers[number % 2].url, tokens[user]);
    const cost =
      number % 3 === 0 ? { chars: 0, ai: 1 } : { chars: 1 + ((number * 37) % 500), ai: 0 };
    const request = cost.ai ? client.ask('water') : client.speak('a'.repeat(cost.chars));
    const entry = { user, ...cost, outcome: 'in flight' };
    replies.push(entry);
    entry.outcome = await request.then(
      reply => reply.outcome,
      () => 'no reply'
    );
  }

  return {
    servers,
    relay,
    replies,
    restart: async index => (servers[index] = await startServerProcess(settings)),
    async load(count) {
      let sent = 0;
      await atOnce(CALLERS, async caller => {
        while (sent < count) await send(sent++, caller % USERS);
      });
    },
    ledger: () =>
      schema.query(
        `SELECT sum(chars_used)::int AS chars, sum(ai_requests_used)::int AS ai
         FROM usage_ledger JOIN users ON id = user_id GROUP BY email ORDER BY email`
      ),
  };
}

function costByUser(replies) {
  const totals = Array.from({ length: USERS }, () => ({ chars: 0, ai: 0 }));
  for (const { user, chars, ai } of replies) {
    totals[user].chars += chars;
    totals[user].ai += ai;
  }
  return totals;
}

const withOutcome = (replies, outcome) => replies.filter(reply => reply.outcome === outcome);

/** Breaks something mid-load, mends it, and checks what the break cost. */
async function expectRecovery(pair, { damage, failure, mend }) {
  const load = pair.load(200);
  await until(() => pair.replies.length >= 60);
  const inFlight = withOutcome(pair.replies, 'in flight');
  damage();
  await load;
  expect(Object.keys(tally(pair.replies)).sort()).toEqual(['200', failure]);

  await mend();
  await pair.load(40);
  expect(tally(pair.replies.slice(-40))).toEqual({ 200: 40 });

  const delivered = costByUser(withOutcome(pair.replies, '200'));
  const atRisk = costByUser(withOutcome(inFlight, failure));
  for (const [user, charged] of (await pair.ledger()).entries()) {
    for (const meter of ['chars', 'ai']) {
      expect(charged[meter]).toBeGreaterThanOrEqual(delivered[user][meter]);
      expect(charged[meter]).toBeLessThanOrEqual(delivered[user][meter] + atRisk[user][meter]);
    }
  }
}

describe.skipIf(!DATABASE_URL)('two processes on one database', () => {
  test('after 1,000 racing requests the ledger equals what was delivered', async () => {
    const pair = await startPair();
    await pair.load(1000);
    expect(Object.keys(tally(pair.replies)).sort()).toEqual(['200', '402 allowance-used']);
    const ledger = await pair.ledger();
    expect(ledger).toEqual(costByUser(withOutcome(pair.replies, '200')));
    for (const { chars, ai } of ledger) {
      expect(ai).toBe(100);
      expect(chars).toBeGreaterThan(49_500);
      expect(chars).toBeLessThanOrEqual(50_000);
    }
    const refusedWithRoom = withOutcome(pair.replies, '402 allowance-used').filter(
      ({ user, chars }) => chars > 0 && ledger[user].chars + chars <= 50_000
    );
    expect(refusedWithRoom).toEqual([]);
  });

  test('killing a process costs at most the requests in flight', async () => {
    const pair = await startPair();
    await expectRecovery(pair, {
      damage: () => pair.servers[0].child.kill('SIGKILL'),
      failure: 'no reply',
      mend: () => pair.restart(0),
    });
  });

  test('losing the database costs at most the requests in flight, and needs no restart', async () => {
    const pair = await startPair();
    await expectRecovery(pair, {
      damage: pair.relay.cut,
      failure: '503 unavailable',
      mend: pair.relay.mend,
    });
  });
});
