import * as z from 'zod/mini';
import { utteranceSchema } from './utterance';

export const speechRequestSchema = z.extend(utteranceSchema, { voice: z.string() });

const voiceSchema = z.object({ id: z.string(), name: z.string(), language: z.string() });

export const voicesReplySchema = z.object({ voices: z.array(voiceSchema) });

export type SpeechRequest = z.infer<typeof speechRequestSchema>;
export type NaturalVoice = z.infer<typeof voiceSchema>;
export type VoicesReply = z.infer<typeof voicesReplySchema>;
