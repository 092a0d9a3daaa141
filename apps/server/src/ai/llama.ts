import { aiReplySchema, countCharacters, MAX_AI_SENTENCES } from '@vireo/contracts';
import * as z from 'zod/mini';
import { connectEngine } from '../engine';
import type { AiEngine } from '../services';
import { promptFor } from './prompt';

const TIMEOUT_MS = 20_000;
/** How much longer than the message a sentence may be. */
const SPARE_CHARACTERS = 120;

const completionSchema = z.object({
  choices: z.tuple([z.object({ message: z.object({ content: z.string() }) })]),
});

const REPLY_FORMAT = {
  type: 'json_schema',
  json_schema: {
    name: 'sentences',
    schema: z.toJSONSchema(
      z.object({ sentences: z.array(z.string()).check(z.length(MAX_AI_SENTENCES)) })
    ),
  },
};

export function createLlama(url: string, timeoutMs: number = TIMEOUT_MS): AiEngine {
  const call = connectEngine('llama-server', url, timeoutMs);
  return {
    async suggest(request, gone) {
      const body = {
        messages: promptFor(request),
        // A character can take a whole token outside the Latin script.
        max_tokens: MAX_AI_SENTENCES * (countCharacters(request.text) + SPARE_CHARACTERS),
        temperature: 0.4,
        response_format: REPLY_FORMAT,
      };
      const reply = await call('/v1/chat/completions', body, gone);
      const [{ message }] = completionSchema.parse(JSON.parse(reply.toString())).choices;
      return aiReplySchema.parse(JSON.parse(message.content)).sentences;
    },
  };
}
