import { countCharacters } from '@vireo/contracts/allowance';
import type { TFunction } from 'i18next';
import * as z from 'zod/mini';

/** A form's rule for trimmed text, whose messages name the cause. */
export function textRule(
  t: TFunction,
  { max, optional }: { max: number; optional?: boolean }
): z.ZodMiniString<string> {
  return z.string().check(
    z.trim(),
    z.normalize(),
    z.minLength(optional ? 0 : 1, t('common.required')),
    z.refine(text => countCharacters(text) <= max, {
      error: ({ input }) => t('common.tooLong', { max, length: countCharacters(String(input)) }),
    })
  );
}
