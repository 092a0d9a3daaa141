import { AI_COST, aiRequestSchema, MAX_AI_SENTENCES, type AiReply } from '@vireo/contracts';
import { Hono } from 'hono';
import { signedIn, subscribed } from '../account';
import { spendAllowance, type InFlightLimit } from '../allowance';
import { configured, limitJson, parseJson, Refusal, refuseAs, type SignedIn } from '../http';
import type { Services } from '../services';

function wordsOf(sentence: string): string {
  return sentence.toLowerCase().replace(/[^\p{L}\p{M}\p{N}]/gu, '');
}

/** A question says something else than the statement in the same words. */
function gistOf(sentence: string): string {
  return wordsOf(sentence) + (/[?？؟]/.test(sentence) ? '?' : '');
}

/** Models repeat themselves and pad with "…". A reply with nothing else is not charged. */
function usableReply(offered: string[]): AiReply {
  const worded = offered
    .map(sentence => sentence.replace(/[\s\p{Cc}]+/gu, ' ').trim())
    .filter(wordsOf);
  if (worded.length === 0) throw new Refusal('engine-failed', 'Cloud AI gave no sentences.');
  const gists = worded.map(gistOf);
  const distinct = worded.filter((sentence, index) => gists.indexOf(gistOf(sentence)) === index);
  return { sentences: distinct.slice(0, MAX_AI_SENTENCES) };
}

export function aiRoutes({ stores, ai }: Services, inFlight: InFlightLimit): Hono<SignedIn> {
  return new Hono<SignedIn>()
    .post('/ai', signedIn(stores), subscribed, inFlight, limitJson)
    .post('/ai', parseJson(aiRequestSchema), async context => {
      const reply = await spendAllowance(context, stores, AI_COST, gone =>
        configured(ai, 'cloud AI')
          .suggest(context.req.valid('json'), gone)
          .then(usableReply, refuseAs('engine-failed', 'Cloud AI is not answering.'))
      );
      return context.json(reply);
    });
}
