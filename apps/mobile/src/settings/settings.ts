import { themeNames } from '@vireo/design/tokens';
import * as z from 'zod/mini';
import { defineService, useServiceState } from '../host';
import { defineStoredState } from '../storage';

export interface Range {
  min: number;
  max: number;
  step: number;
}

export const ranges = {
  speechRate: { min: 0.5, max: 2, step: 0.1 },
  gridRows: { min: 2, max: 8, step: 1 },
  gridCols: { min: 2, max: 10, step: 1 },
  tileSpacing: { min: 0, max: 24, step: 2 },
  holdMs: { min: 0, max: 3000, step: 100 },
  debounceMs: { min: 0, max: 3000, step: 100 },
} satisfies Record<string, Range>;

export const numberIn = ({ min, max, step }: Range, usual: number): z.ZodMiniType<number> =>
  z.catch((Number.isInteger(step) ? z.int() : z.number()).check(z.gte(min), z.lte(max)), usual);

const onOrOff = (usual: boolean): z.ZodMiniType<boolean> => z.catch(z.boolean(), usual);

const voiceByLanguage = z.catch(z.record(z.string(), z.string()), {});

const shape = z.object({
  firstRunDone: onOrOff(false),
  language: z.catch(z.string(), 'en'),
  /** The grammatical gender of words about the user, in languages that have one. */
  speakerGender: z.catch(z.enum(['m', 'f']), 'm'),
  voiceIds: voiceByLanguage,
  speechRate: numberIn(ranges.speechRate, 1),
  speakOnTap: onOrOff(true),
  naturalVoice: onOrOff(false),
  naturalVoiceIds: voiceByLanguage,
  gridRows: numberIn(ranges.gridRows, 4),
  gridCols: numberIn(ranges.gridCols, 4),
  tileSpacing: numberIn(ranges.tileSpacing, 8),
  theme: z.catch(z.enum(themeNames), 'light'),
  returnToCore: onOrOff(false),
  boardSuggestions: onOrOff(true),
  showMatureWords: onOrOff(false),
  /** False while "Don't remember" pauses learning and the usage record. */
  remember: onOrOff(true),
  holdMs: numberIn(ranges.holdMs, 0),
  debounceMs: numberIn(ranges.debounceMs, 0),
  haptics: onOrOff(true),
});

export type Settings = z.infer<typeof shape>;

const storedSettingsOf = defineStoredState('profile', shape);

export const settingsOf = defineService(host => {
  const settings = storedSettingsOf(host);
  if (host.prefersDark && !settings.state.getState().firstRunDone)
    settings.state.setState({ theme: 'dark' });
  return settings;
});

export const useSetting = <Name extends keyof Settings>(name: Name): Settings[Name] =>
  useServiceState(settingsOf, settings => settings[name]);
