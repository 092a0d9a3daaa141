import { onTestFinished } from 'vitest';
import { listen } from '..';
import { INSTANT_VOICE, silentWav } from '../../../../dev/backend/instantVoice';

/** An engine's HTTP side. `answer` gets each posted body. */
export async function startEngine(
  answer = () => new Response(silentWav(200)),
  voiceIds = [INSTANT_VOICE.id]
) {
  const posts = [];
  async function fetch(request) {
    if (request.method === 'GET') {
      return Response.json(
        Object.fromEntries(voiceIds.map(id => [id, { language: { code: 'en_US' } }]))
      );
    }
    const body = await request.json();
    posts.push({ path: new URL(request.url).pathname, body });
    return answer(body);
  }
  const listener = await listen({ fetch }, 0, '127.0.0.1');
  onTestFinished(() => listener.close(0));
  return { url: `http://127.0.0.1:${listener.port}`, posts };
}

export function completion(content) {
  return Response.json({ choices: [{ message: { role: 'assistant', content } }] });
}
