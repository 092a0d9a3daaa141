import * as z from 'zod/mini';
import { useLayout } from '../controls';
import { useServiceState } from '../host';
import type { Range } from '../settings';
import { defineStoredState } from '../storage';
import { keyOrders } from './scripts';

export const CHIP_COUNTS: Range = { min: 3, max: 5, step: 1 };

export const keyboardSettingsOf = defineStoredState(
  'keyboard',
  z.object({
    keyOrder: z.catch(z.enum(keyOrders), 'standard'),
    /** Null leaves it to the screen's width. */
    chipCount: z.catch(
      z.nullable(z.int().check(z.gte(CHIP_COUNTS.min), z.lte(CHIP_COUNTS.max))),
      null
    ),
    usesSystemKeys: z.catch(z.boolean(), false),
  })
);

export function useChipCount(): number {
  const { width } = useLayout();
  const chosen = useServiceState(keyboardSettingsOf, state => state.chipCount);
  return chosen ?? (width >= 700 ? 5 : width >= 520 ? 4 : 3);
}
