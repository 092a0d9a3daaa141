import {
  speechCost,
  speechRequestSchema,
  voiceSpeaks,
  type SpeechRequest,
  type VoicesReply,
} from '@vireo/contracts';
import { Hono } from 'hono';
import { signedIn, subscribed } from '../account';
import { spendAllowance, type InFlightLimit } from '../allowance';
import { configured, limitJson, parseJson, Refusal, refuseAs, type SignedIn } from '../http';
import { audioType, wavHasSamples } from '../media';
import type { Services, SpeechEngine } from '../services';

const WAV = 'audio/wav';

const engineFailed = refuseAs('engine-failed', 'The natural voice is not answering.');

async function speak(
  engine: SpeechEngine,
  request: SpeechRequest,
  gone: AbortSignal
): Promise<Uint8Array<ArrayBuffer>> {
  // Piper answers an unknown id in its default voice, which is not this person's voice.
  const voices = await engine.listVoices().catch(engineFailed);
  if (!voices.some(voice => voice.id === request.voice && voiceSpeaks(voice, request.language))) {
    throw new Refusal('unknown-voice', 'GET /voices lists no such voice for this language.');
  }
  const audio = await engine.synthesize(request, gone).catch(engineFailed);
  if (audioType(audio) !== WAV) throw new Refusal('engine-failed', 'The voice gave no audio.');
  if (!wavHasSamples(audio)) throw new Refusal('unspeakable', 'The voice cannot say this text.');
  return audio;
}

export function speechRoutes(
  { stores, speech }: Services,
  inFlight: InFlightLimit
): Hono<SignedIn> {
  return new Hono<SignedIn>()
    .get('/voices', async context => {
      const voices = (await speech?.listVoices().catch(engineFailed)) ?? [];
      return context.json({ voices } satisfies VoicesReply);
    })
    .post('/speech', signedIn(stores), subscribed, inFlight, limitJson)
    .post('/speech', parseJson(speechRequestSchema), async context => {
      const request = context.req.valid('json');
      const audio = await spendAllowance(context, stores, speechCost(request.text), gone =>
        speak(configured(speech, 'natural voices'), request, gone)
      );
      return context.body(audio, 200, { 'content-type': WAV });
    });
}
