import * as z from 'zod/mini';
import { plainDigits } from './digits';

export const CODE_DIGITS = 6;
export const CODE_MINUTES = 10;

// Pasting from a right-to-left mail or contact brings these along unseen.
const INVISIBLE_MARKS = /[\u200b\u200e\u200f\u202a-\u202e\u2066-\u2069\ufeff]/g;

/** NFKC folds the full-width letters and digits that CJK keyboards type. */
function plain(typed: string): string {
  return typed.normalize('NFKC').replace(INVISIBLE_MARKS, '').trim();
}

export const emailSchema = z.string().check(
  z.overwrite(typed => plain(typed).toLowerCase()),
  z.maxLength(254, { abort: true }),
  z.regex(z.regexes.html5Email, 'is not an email address'),
  z.regex(/@.+\../, 'is not an email address')
);

export const codeSchema = z.string().check(
  z.overwrite(typed => plainDigits(plain(typed)).replace(/[\s-]/g, '')),
  z.regex(new RegExp(`^\\d{${CODE_DIGITS}}$`), `must be ${CODE_DIGITS} digits`)
);

export const codeRequestSchema = z.object({ email: emailSchema });
export const verifyRequestSchema = z.object({ email: emailSchema, code: codeSchema });
export const verifyReplySchema = z.object({ token: z.string() });

export type VerifyReply = z.infer<typeof verifyReplySchema>;
