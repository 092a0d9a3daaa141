import * as z from 'zod/mini';

const count = z.int().check(z.nonnegative());

const meterSchema = z.object({
  charsUsed: count,
  aiUsed: count,
  periodStart: z.iso.datetime(),
  secondsUntilReset: count,
});

/** The usage, its period and the time to the reset, by the server's clock. */
export type Meter = z.infer<typeof meterSchema>;

/** Every reply to a signed-in request carries these, refusals included. */
export const METER_HEADERS: Record<keyof Meter, string> = {
  charsUsed: 'x-chars-used',
  aiUsed: 'x-ai-used',
  periodStart: 'x-period-start',
  secondsUntilReset: 'x-reset-seconds',
};

/** Takes lower-case header names, as axios gives them. Null if the reply has no whole meter. */
export function readMeter(headers: Readonly<Record<string, unknown>>): Meter | null {
  const number = (name: string): number => Number.parseFloat(String(headers[name]));
  const meter = meterSchema.safeParse({
    charsUsed: number(METER_HEADERS.charsUsed),
    aiUsed: number(METER_HEADERS.aiUsed),
    periodStart: headers[METER_HEADERS.periodStart],
    secondsUntilReset: number(METER_HEADERS.secondsUntilReset),
  });
  return meter.data ?? null;
}

/** The reply to `GET /entitlement` and `POST /receipt`. */
export const entitlementSchema = z.extend(meterSchema, {
  active: z.boolean(),
  expiresAt: z.nullable(z.iso.datetime()),
});

export const receiptRequestSchema = z.object({ receipt: z.string().check(z.trim()) });

export type Entitlement = z.infer<typeof entitlementSchema>;
