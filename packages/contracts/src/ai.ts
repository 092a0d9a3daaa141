import * as z from 'zod/mini';
import { utteranceSchema } from './utterance';

export const MAX_AI_SENTENCES = 3;

export const aiRequestSchema = utteranceSchema;

/** Whole sentences that the user might mean, in the first person. */
export const aiReplySchema = z.object({ sentences: z.array(z.string()) });

export type AiRequest = z.infer<typeof aiRequestSchema>;
export type AiReply = z.infer<typeof aiReplySchema>;
