import type { SpeechRequest } from '@vireo/contracts';
import type { Reply } from '../reply';
import type { Send } from './client';

/** Far longer than anyone waits to be heard: audio that comes late is still cached. */
const TIMEOUT_MS = 40_000;

export interface SpeechApi {
  generate(request: SpeechRequest): Promise<Reply<Uint8Array<ArrayBuffer>>>;
}

export const speechApi = (send: Send): SpeechApi => ({
  generate: data =>
    send(
      { method: 'POST', url: '/speech', data, responseType: 'arraybuffer', timeout: TIMEOUT_MS },
      body => new Uint8Array(body as ArrayBuffer)
    ),
});
