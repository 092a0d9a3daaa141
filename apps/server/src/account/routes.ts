import { codeRequestSchema, verifyRequestSchema, type VerifyReply } from '@vireo/contracts';
import { Hono } from 'hono';
import { clientNetwork, limitJson, parseJson, type Open, type SignedIn } from '../http';
import type { Services } from '../services';
import { signedIn } from './session';
import { openSession, redeemCode, sendCode } from './signIn';

export function signInRoutes(services: Services): Hono<Open> {
  const { stores } = services;
  return new Hono<Open>()
    .post('/auth/code', limitJson, parseJson(codeRequestSchema), async context => {
      const peer = context.env.incoming.socket.remoteAddress ?? '';
      const network = clientNetwork(peer, context.req.header('x-forwarded-for'));
      await sendCode(services, context.req.valid('json').email, network, context.get('arrivedAt'));
      return context.body(null, 204);
    })
    .post('/auth/verify', limitJson, parseJson(verifyRequestSchema), async context => {
      const { email, code } = context.req.valid('json');
      await redeemCode(stores, email, code, context.get('arrivedAt'));
      return context.json({ token: await openSession(stores, email) } satisfies VerifyReply);
    });
}

export function accountRoutes({ stores }: Services): Hono<SignedIn> {
  return new Hono<SignedIn>()
    .post('/auth/sign-out', signedIn(stores), async context => {
      await stores.accounts.removeSession(context.get('tokenHash'));
      return context.body(null, 204);
    })
    .delete('/account', signedIn(stores), async context => {
      const { account, period } = context.var;
      await stores.accounts.remove(account.userId, period.periodStart);
      return context.body(null, 204);
    });
}
