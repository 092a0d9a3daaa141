import type { Host } from '../host';
import type { Api } from './api';
import { failed, type Reply } from './reply';

export type Call<Value> = (api: Api) => Promise<Reply<Value>>;

/** The one way to the server. The client is loaded on first use, which most people never make. */
export async function callServer<Value>(
  { serverUrl, network }: Host,
  token: string | null,
  call: Call<Value>
): Promise<Reply<Value>> {
  if (serverUrl === undefined) return failed('not-configured');
  if (!network.isOnline()) return failed('unreachable');
  return import('./api').then(
    ({ createApi }) => call(createApi(serverUrl, token)),
    () => failed('unreachable')
  );
}
