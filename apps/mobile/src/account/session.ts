import { defineService } from '../host';
import { accountRecordOf } from './record';
import { failed, type Failure, type Reply } from './reply';
import { callServer, type Call } from './server';

interface Session {
  /** Sends nothing while signed out. A reply that outlives its session counts as signed out. */
  call<Value>(call: Call<Value>): Promise<Reply<Value>>;
  sendCode(email: string): Promise<Failure | null>;
  signIn(email: string, code: string): Promise<Failure | 'not-stored' | null>;
  /** Takes effect at once, with or without the network. */
  signOut(): Promise<void>;
  deleteAccount(): Promise<Failure | null>;
}

/** Who is signed in. Nothing here touches boards, settings or cached speech. */
export const sessionOf = defineService<Session>(host => {
  const record = accountRecordOf(host);
  // The record decides, not the token: the Keychain outlives an uninstall.
  let current: { token?: string | null } | null = record.state.getState().signedIn ? {} : null;

  async function end(email: string | null): Promise<void> {
    current = null;
    await Promise.allSettled([
      record.update({ signedIn: false, entitlement: null, email }),
      host.tokenStore.clear(),
    ]);
  }

  const call: Session['call'] = async request => {
    const session = current;
    if (!session) return failed('signed-out');
    try {
      session.token ??= await host.tokenStore.read();
    } catch {
      // A locked Keychain opens later, so the session stands.
      return failed('unreachable');
    }
    const reply =
      session.token === null || session !== current
        ? failed('signed-out')
        : await callServer(host, session.token, request);
    if (session !== current) return failed('signed-out');
    if (reply.failure === 'signed-out') void end(record.state.getState().email);
    return reply;
  };

  return {
    call,
    sendCode: async email =>
      (await callServer(host, null, api => api.auth.sendCode(email))).failure,
    async signIn(email, code) {
      const reply = await callServer(host, null, api => api.auth.verify(email, code));
      if (reply.failure) return reply.failure;
      try {
        await host.tokenStore.write(reply.value);
      } catch {
        return 'not-stored';
      }
      current = { token: reply.value };
      await record.update({ signedIn: true, entitlement: null, email });
      return null;
    },
    async signOut() {
      const token = current?.token;
      await end(null);
      if (token) await callServer(host, token, api => api.auth.signOut());
    },
    async deleteAccount() {
      const { email, buyer } = record.state.getState();
      const { failure } = await call(api => api.account.remove());
      if (failure) return failure;
      await Promise.all([end(null), record.update({ buyer: buyer === email ? null : buyer })]);
      return null;
    },
  };
});
