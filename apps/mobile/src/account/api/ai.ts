import { aiReplySchema, type AiRequest } from '@vireo/contracts';
import type { Reply } from '../reply';
import type { Send } from './client';

/** Hanging up matters: the server charges nothing for a client that has gone. */
const TIMEOUT_MS = 10_000;

export interface AiApi {
  suggest(request: AiRequest): Promise<Reply<string[]>>;
}

export const aiApi = (send: Send): AiApi => ({
  suggest: data =>
    send(
      { method: 'POST', url: '/ai', data, timeout: TIMEOUT_MS },
      body => aiReplySchema.parse(body).sentences
    ),
});
