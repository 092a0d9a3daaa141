import type { Reply } from '../reply';
import { noBody, type Send } from './client';

export interface AccountApi {
  remove(): Promise<Reply<void>>;
}

export const accountApi = (send: Send): AccountApi => ({
  remove: () => send({ method: 'DELETE', url: '/account' }, noBody),
});
