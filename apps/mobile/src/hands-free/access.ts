import * as z from 'zod/mini';
import { useServiceState } from '../host';
import { numberIn, type Range } from '../settings';
import { defineStoredState } from '../storage';

export const inputModes = ['touch', 'switch', 'head', 'gesture', 'voice'] as const;
export type InputMode = (typeof inputModes)[number];

export const accessRanges = {
  scanSpeedMs: { min: 500, max: 5000, step: 250 },
  dwellMs: { min: 300, max: 3000, step: 100 },
  pointerSpeed: { min: 1, max: 10, step: 1 },
} satisfies Record<string, Range>;

export const accessOf = defineStoredState(
  'access',
  z.object({
    inputMode: z.catch(z.enum(inputModes), 'touch'),
    scanSpeedMs: numberIn(accessRanges.scanSpeedMs, 1500),
    twoSwitches: z.catch(z.boolean(), false),
    screenIsSwitch: z.catch(z.boolean(), false),
    dwellMs: numberIn(accessRanges.dwellMs, 1000),
    usesCamera: z.catch(z.boolean(), true),
    pointerSpeed: numberIn(accessRanges.pointerSpeed, 5),
  })
);

export const useInputMode = (): InputMode => useServiceState(accessOf, access => access.inputMode);
