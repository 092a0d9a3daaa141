import { readMeter } from '@vireo/contracts';
import { INSTANT_VOICE } from '../../../../dev/backend/instantVoice';

export function clientOf(url, token?) {
  async function call(method, path, body?, { headers = {}, signal = undefined } = {}) {
    const reply = await fetch(url + path, {
      method,
      signal,
      headers: {
        'content-type': 'application/json',
        ...(token && { authorization: `Bearer ${token}` }),
        ...headers,
      },
      body: typeof body === 'string' || body instanceof Uint8Array ? body : JSON.stringify(body),
    });
    const bytes = Buffer.from(await reply.arrayBuffer());
    const isJson = reply.headers.get('content-type')?.includes('json');
    const json = isJson ? JSON.parse(bytes.toString()) : undefined;
    return {
      status: reply.status,
      /** As in `402 allowance-used`, or `200`. */
      outcome: [reply.status, json?.error].filter(Boolean).join(' '),
      headers: reply.headers,
      meter: readMeter(Object.fromEntries(reply.headers)),
      bytes,
      json,
    };
  }
  return {
    token,
    call,
    entitlement: async () => (await call('GET', '/entitlement')).json,
    speak: (text, options?) =>
      call('POST', '/speech', { text, voice: INSTANT_VOICE.id, language: 'en' }, options),
    ask: text => call('POST', '/ai', { text, language: 'en' }),
  };
}

export function atOnce(count, send) {
  return Promise.all(Array.from({ length: count }, (_, index) => send(index)));
}

export function tally(replies) {
  const counts = {};
  for (const { outcome } of replies) counts[outcome] = (counts[outcome] ?? 0) + 1;
  return counts;
}
