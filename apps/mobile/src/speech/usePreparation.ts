import { useService, useServiceState } from '../host';
import { speechCacheOf } from './cache';
import { preparationOf, type Essentials, type PreparationState } from './natural/preparation';
import { useChosenVoice } from './useChosenVoice';

interface View extends PreparationState {
  /** Null until the cache has been read. */
  cost: number | null;
  run(): Promise<boolean>;
}

/** What it would cost to prepare some texts, kept current as the cache and the voice change. */
export function usePreparation(texts: Essentials): View {
  const preparation = useService(preparationOf);
  const { loaded } = useServiceState(speechCacheOf, cache => cache);
  useChosenVoice();
  return {
    ...useServiceState(preparationOf, state => state),
    cost: loaded ? preparation.costOf(texts) : null,
    run: () => preparation.run(texts),
  };
}
