import { Hono } from 'hono';
import * as z from 'zod/mini';
import { signedIn, subscribed } from '../account';
import type { InFlightLimit } from '../allowance';
import { limitBody, Refusal, type SignedIn } from '../http';
import type { Services } from '../services';
import { audioType } from './audio';

const MAX_CLIP_BYTES = 5_000_000;
const MAX_STORED_BYTES = 50_000_000;
// A clip counts as at least this much, which bounds the number of rows too.
const MIN_COUNTED_BYTES = 4_096;

const idSchema = z.uuid();

function noSuchClip(): Refusal {
  return new Refusal('not-found', 'You have no clip with this id.');
}

function clipId(id: string): string {
  if (!idSchema.safeParse(id).success) throw noSuchClip();
  return id.toLowerCase();
}

/** Storing needs a subscription. What was stored stays its owner's after the plan ends. */
export function mediaRoutes({ stores }: Services, inFlight: InFlightLimit): Hono<SignedIn> {
  return new Hono<SignedIn>()
    .post('/media', signedIn(stores), subscribed, inFlight, limitBody(MAX_CLIP_BYTES))
    .post('/media', async context => {
      const bytes = new Uint8Array(await context.req.arrayBuffer());
      const type = audioType(bytes);
      if (!type) throw new Refusal('not-audio', 'Send WAV, MP3, M4A, Ogg or FLAC as the body.');
      const size = Math.max(bytes.length, MIN_COUNTED_BYTES);
      const { userId } = context.get('account');
      const id = await stores.media.add(userId, { type, bytes }, size, MAX_STORED_BYTES);
      if (!id) throw new Refusal('storage-full', `An account holds ${MAX_STORED_BYTES} bytes.`);
      return context.json({ id }, 201);
    })
    .get('/media/:id', signedIn(stores), async context => {
      const id = clipId(context.req.param('id'));
      const clip = await stores.media.find(context.get('account').userId, id);
      if (!clip) throw noSuchClip();
      return context.body(clip.bytes, 200, { 'content-type': clip.type });
    })
    .delete('/media/:id', signedIn(stores), async context => {
      const id = clipId(context.req.param('id'));
      if (!(await stores.media.remove(context.get('account').userId, id))) throw noSuchClip();
      return context.body(null, 204);
    });
}
