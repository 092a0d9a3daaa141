import { accountApi, type AccountApi } from './account';
import { aiApi, type AiApi } from './ai';
import { authApi, type AuthApi } from './auth';
import { createClient } from './client';
import { entitlementApi, type EntitlementApi } from './entitlement';
import { speechApi, type SpeechApi } from './speech';
import { voicesApi, type VoicesApi } from './voices';

export interface Api {
  account: AccountApi;
  ai: AiApi;
  auth: AuthApi;
  entitlement: EntitlementApi;
  speech: SpeechApi;
  voices: VoicesApi;
}

export function createApi(serverUrl: string, token: string | null): Api {
  const send = createClient(serverUrl, token);
  return {
    account: accountApi(send),
    ai: aiApi(send),
    auth: authApi(send),
    entitlement: entitlementApi(send),
    speech: speechApi(send),
    voices: voicesApi(send),
  };
}
