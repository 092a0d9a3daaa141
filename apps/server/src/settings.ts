import { createPublicKey, type KeyObject } from 'node:crypto';
import { z } from 'zod';
import { Fault } from './faults';

function url(protocol: RegExp, example: string): z.ZodURL {
  return z.url({ protocol, error: `must be an address such as ${example}` });
}

function publicKey(pem: string, context: z.RefinementCtx): KeyObject {
  try {
    // Many hosts keep a variable on one line.
    return createPublicKey(pem.replaceAll('\\n', '\n'));
  } catch {
    context.addIssue('must be a public key in PEM form');
    return z.NEVER;
  }
}

const PORT_RULE = 'must be a number from 0 to 65535';

const settingsSchema = z.object({
  DATABASE_URL: z
    .string()
    .regex(/^postgres(ql)?:\/\//, 'must be an address such as postgres://user@host/vireo'),
  PORT: z.coerce.number(PORT_RULE).int(PORT_RULE).min(0, PORT_RULE).max(65_535, PORT_RULE),
  SMTP_URL: url(/^smtps?$/, 'smtps://user:password@host'),
  MAIL_FROM: z.string().regex(/\S@\S/, 'must hold an email address'),
  LISTEN_HOST: z.string().default('127.0.0.1'),
  WEB_ORIGIN: url(/^https?$/, 'https://app.example.com')
    .transform(address => new URL(address).origin)
    .optional(),
  PIPER_URL: url(/^https?$/, 'http://127.0.0.1:5000').optional(),
  LLAMA_URL: url(/^https?$/, 'http://127.0.0.1:8080').optional(),
  RECEIPT_PUBLIC_KEY: z.string().transform(publicKey).optional(),
});

type Environment = Record<string, string | undefined>;

export type Settings = z.infer<typeof settingsSchema>;

/** Names every setting at fault, but no value, since some hold passwords. Blank means unset. */
function parse<Parsed>(schema: z.ZodType<Parsed>, environment: Environment): Parsed {
  const given = Object.fromEntries(
    Object.entries(environment).map(([name, value]) => [name, value?.trim() || undefined])
  );
  const result = schema.safeParse(given);
  if (result.success) return result.data;
  const lines = result.error.issues.map(({ path, message }) => {
    const name = String(path[0]);
    return `${name} ${given[name] === undefined ? 'is not set' : message}.`;
  });
  throw new Fault([...lines, '.env.example describes each setting.'].join('\n'));
}

export function readSettings(environment: Environment): Settings {
  return parse(settingsSchema, environment);
}

export function readDatabaseUrl(environment: Environment): string {
  return parse(settingsSchema.pick({ DATABASE_URL: true }), environment).DATABASE_URL;
}
