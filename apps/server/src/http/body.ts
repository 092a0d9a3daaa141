import { zValidator } from '@hono/zod-validator';
import type { Env, MiddlewareHandler } from 'hono';
import { bodyLimit } from 'hono/body-limit';
import * as z from 'zod/mini';
import { Refusal } from './refusal';

const MAX_JSON_BYTES = 16_384;

// zod/mini words its issues only once it has a locale.
z.config(z.locales.en());

export function limitBody(maxSize: number): MiddlewareHandler {
  return bodyLimit({
    maxSize,
    onError: () => {
      throw new Refusal('too-large', `The body is larger than ${maxSize} bytes.`);
    },
  });
}

export const limitJson = limitBody(MAX_JSON_BYTES);

export function parseJson<Body extends object>(
  schema: z.ZodMiniType<Body, Body>
): MiddlewareHandler<Env, string, { out: { json: Body } }> {
  return zValidator('json', schema, (result, context) => {
    if (result.success) return;
    if (!context.req.header('content-type')?.includes('json')) {
      throw new Refusal('bad-request', 'Send JSON, with Content-Type: application/json.');
    }
    const causes = result.error.issues.map(
      issue => `${issue.path.join('.') || 'body'}: ${issue.message}`
    );
    throw new Refusal('bad-request', [...new Set(causes)].join('; '));
  });
}
