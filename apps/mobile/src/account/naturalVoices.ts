import type { NaturalVoice } from '@vireo/contracts';
import { voiceSpeaks } from '@vireo/contracts/languages';
import { useEffect, useState } from 'react';
import * as z from 'zod/mini';
import { useHost, useServiceState } from '../host';
import { useLanguage } from '../settings';
import { defineStoredState } from '../storage';
import { entitlementOf } from './entitlement';
import { useAccount } from './record';
import { sessionOf } from './session';

const voiceShape = z.object({ id: z.string(), name: z.string(), language: z.string() });

/** Stored, so that the chosen voice keeps its name offline and after signing out. */
const listedOf = defineStoredState(
  'naturalVoices',
  z.object({ voices: z.catch(z.nullable(z.array(voiceShape)), null) })
);

/** The server's voices for the current language, asked for again at each refresh. */
export function useNaturalVoices(): NaturalVoice[] | 'loading' | 'unknown' {
  const host = useHost();
  const { code } = useLanguage();
  const { signedIn } = useAccount();
  const refreshes = useServiceState(entitlementOf, state => state.refreshes);
  const voices = useServiceState(listedOf, listed => listed.voices);
  const [answered, setAnswered] = useState(false);

  useEffect(() => {
    if (!signedIn) return;
    void sessionOf(host)
      .call(api => api.voices.list())
      .then(({ value }) => {
        if (value) void listedOf(host).update({ voices: value });
        setAnswered(true);
      });
  }, [host, signedIn, refreshes]);

  if (voices) return voices.filter(voice => voiceSpeaks(voice, code));
  return signedIn && !answered ? 'loading' : 'unknown';
}
