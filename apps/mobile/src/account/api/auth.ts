import { verifyReplySchema } from '@vireo/contracts';
import type { Reply } from '../reply';
import { noBody, type Send } from './client';

export interface AuthApi {
  sendCode(email: string): Promise<Reply<void>>;
  /** Gives the session token. */
  verify(email: string, code: string): Promise<Reply<string>>;
  signOut(): Promise<Reply<void>>;
}

export const authApi = (send: Send): AuthApi => ({
  sendCode: email => send({ method: 'POST', url: '/auth/code', data: { email } }, noBody),
  verify: (email, code) =>
    send(
      { method: 'POST', url: '/auth/verify', data: { email, code } },
      body => verifyReplySchema.parse(body).token
    ),
  signOut: () => send({ method: 'POST', url: '/auth/sign-out' }, noBody),
});
