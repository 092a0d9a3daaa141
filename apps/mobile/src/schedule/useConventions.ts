import { useHost } from '../host';
import { useLanguage } from '../settings';
import type { Conventions } from './clockTime';

/** The app's language as the device's region writes it: English in Britain has a 24-hour clock. */
export function useConventions(): Conventions {
  const { languageTags, hourCycle, firstWeekday } = useHost();
  const { code } = useLanguage();
  return {
    locale: languageTags.find(tag => tag.startsWith(`${code}-`)) ?? code,
    hourCycle,
    firstWeekday,
  };
}
