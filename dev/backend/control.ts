import {
  codeRequestSchema,
  emailSchema,
  MONTHLY_AI_REQUESTS,
  MONTHLY_CHARACTERS,
  nextReset,
  periodAt,
} from '@vireo/contracts';
import { answerRefusals, openSession, parseJson, Refusal } from '@vireo/server';
import { Hono } from 'hono';
import * as z from 'zod/mini';
import { PLANS, setAccount } from './accounts';
import type { TestClock } from './clock';
import { OUTCOMES, type Shop } from './shop';
import type { DevStores } from './stores';
import type { Traffic } from './traffic';

interface Controlled {
  stores: DevStores;
  clock: TestClock;
  shop: Shop;
  traffic: Traffic;
  /** The last code sent to each address. */
  codes: Map<string, string>;
}

const between = (least: number, most: number): z.ZodMiniNumberFormat =>
  z.int().check(z.gte(least), z.lte(most));
const path = z.optional(z.string());

const accountSchema = z.strictObject({
  email: emailSchema,
  plan: z.optional(z.enum(PLANS)),
  charsUsed: z.optional(between(0, MONTHLY_CHARACTERS)),
  aiUsed: z.optional(between(0, MONTHLY_AI_REQUESTS)),
});
const clockSchema = z.strictObject({ now: z.nullable(z.iso.datetime({ offset: true })) });
const nextSchema = z.strictObject({
  status: z.nullable(between(400, 599)),
  times: z.optional(between(1, 1_000_000)),
  path,
});
const delaySchema = z.strictObject({ ms: between(0, 600_000), path });
const shopSchema = z.strictObject({ outcome: z.enum(OUTCOMES) });
const saleSchema = z.partial(z.extend(shopSchema, { subscriptionId: z.string() }));

export function controlRoutes({ stores, clock, shop, traffic, codes }: Controlled): Hono {
  async function state(): Promise<object> {
    const now = clock.now();
    const accounts = await stores.listAccounts(periodAt(now).periodStart);
    return {
      now: new Date(now),
      nextReset: new Date(nextReset(now)),
      accounts: accounts.map(({ email, expiresAt, usage }) => {
        const plan = expiresAt === null ? 'none' : expiresAt > now ? 'active' : 'expired';
        return { email, plan, ...usage };
      }),
      codes: Object.fromEntries(codes),
      store: shop.outcome,
      ...traffic,
    };
  }

  return new Hono()
    .get('/state', async context => context.json(await state()))
    .get('/requests', context => context.json(traffic.requests))
    .delete('/requests', context => context.json((traffic.requests = {})))
    .get('/code', context => {
      const code = codes.get(emailSchema.safeParse(context.req.query('email')).data ?? '');
      if (!code) throw new Refusal('not-found', 'No code has been sent to this address.');
      return context.json({ code });
    })
    .post('/session', parseJson(codeRequestSchema), async context =>
      context.json({ token: await openSession(stores, context.req.valid('json').email) })
    )
    .post('/receipt', parseJson(saleSchema), async context => {
      const { subscriptionId = 'dev-store-account', outcome } = context.req.valid('json');
      return context.json(await shop.sell(subscriptionId, outcome));
    })
    .post('/account', parseJson(accountSchema), async context => {
      await setAccount(stores, context.req.valid('json'), clock.now());
      return context.json(await state());
    })
    .post('/clock', parseJson(clockSchema), async context => {
      const { now } = context.req.valid('json');
      clock.set(now === null ? null : Date.parse(now));
      return context.json(await state());
    })
    .post('/next', parseJson(nextSchema), async context => {
      const { status, times = 1, path } = context.req.valid('json');
      traffic.next = status === null ? null : { status, times, path };
      return context.json(await state());
    })
    .post('/delay', parseJson(delaySchema), async context => {
      traffic.delay = context.req.valid('json');
      return context.json(await state());
    })
    .post('/store', parseJson(shopSchema), async context => {
      shop.outcome = context.req.valid('json').outcome;
      return context.json(await state());
    })
    .onError(answerRefusals(console.error));
}
