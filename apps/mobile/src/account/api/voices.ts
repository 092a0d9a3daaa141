import { voicesReplySchema, type NaturalVoice } from '@vireo/contracts';
import type { Reply } from '../reply';
import type { Send } from './client';

export interface VoicesApi {
  list(): Promise<Reply<NaturalVoice[]>>;
}

export const voicesApi = (send: Send): VoicesApi => ({
  list: () => send({ url: '/voices' }, body => voicesReplySchema.parse(body).voices),
});
