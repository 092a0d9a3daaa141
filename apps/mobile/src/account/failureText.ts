import type { TFunction } from 'i18next';
import type { Failure } from './reply';

const EXPLAINED = [
  'unreachable',
  'signed-out',
  'no-subscription',
  'allowance-used',
  'wrong-code',
  'code-expired',
  'too-many-codes',
  'too-many-tries',
  'mail-failed',
  'not-stored',
] as const;

/** What went wrong and what to do. The failures that a caregiver cannot mend share one sentence. */
export const failureText = (t: TFunction, failure: Failure | 'not-stored'): string =>
  t(`account.failures.${EXPLAINED.find(known => known === failure) ?? 'server'}`);
