import { entitlementSchema, type Entitlement } from '@vireo/contracts';
import type { Reply } from '../reply';
import type { Send } from './client';

export interface EntitlementApi {
  read(): Promise<Reply<Entitlement>>;
  confirm(receipt: string): Promise<Reply<Entitlement>>;
}

const parse = (body: unknown): Entitlement => entitlementSchema.parse(body);

export const entitlementApi = (send: Send): EntitlementApi => ({
  read: () => send({ url: '/entitlement' }, parse),
  confirm: receipt => send({ method: 'POST', url: '/receipt', data: { receipt } }, parse),
});
