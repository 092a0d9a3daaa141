import * as z from 'zod/mini';

/** Every refusal the API makes, with its HTTP status. */
export const ERROR_STATUS = {
  'bad-request': 400,
  'wrong-code': 400,
  'code-expired': 400,
  'bad-receipt': 400,
  'unknown-voice': 400,
  'signed-out': 401,
  'allowance-used': 402,
  'no-subscription': 403,
  'not-found': 404,
  'too-large': 413,
  'storage-full': 413,
  'not-audio': 415,
  unspeakable: 422,
  'too-many-requests': 429,
  'too-many-codes': 429,
  'too-many-tries': 429,
  'server-error': 500,
  'engine-failed': 502,
  'mail-failed': 502,
  unavailable: 503,
  'not-configured': 503,
} as const;

export type ErrorCode = keyof typeof ERROR_STATUS;

/** `message` is English for a developer; the app words each code itself. */
export const errorReplySchema = z.object({
  error: z.enum(Object.keys(ERROR_STATUS) as ErrorCode[]),
  message: z.string(),
});

export type ErrorReply = z.infer<typeof errorReplySchema>;
