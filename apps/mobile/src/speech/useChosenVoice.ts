import { useHost, useServiceState } from '../host';
import { settingsOf } from '../settings';
import { chosenVoice } from './natural/lines';

/** The id of the natural voice in use, if there is one. */
export function useChosenVoice(): string | undefined {
  const host = useHost();
  return useServiceState(settingsOf, () => chosenVoice(host)?.voice);
}
