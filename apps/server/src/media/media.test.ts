import fc from 'fast-check';
import { expect, test } from 'vitest';
import { silentWav } from '../../../../dev/backend/instantVoice';
import { atOnce, tally } from '../test/client';
import { onEachStore } from '../test/rig';
import { audioType, wavHasSamples } from './audio';

const CLIP = silentWav(100);
const upload = (client, bytes, type = 'audio/wav') =>
  client.call('POST', '/media', bytes, { headers: { 'content-type': type } });

onEachStore(start => {
  test('a clip is for its owner alone, who keeps it after the plan ends', async () => {
    const rig = await start();
    const ben = await rig.signIn({ email: 'ben@example.com' });
    const path = `/media/${(await upload(await rig.signIn(), CLIP, 'text/html')).json.id}`;
    expect((await rig.guest.call('GET', path)).status).toBe(401);
    expect((await ben.call('GET', path)).status).toBe(404);
    expect((await ben.call('DELETE', path)).status).toBe(404);
    expect((await ben.call('GET', '/media/not-an-id')).status).toBe(404);

    const ana = await rig.signIn({ plan: 'expired' });
    const reply = await ana.call('GET', path);
    expect([reply.bytes, reply.headers.get('content-type')]).toEqual([CLIP, 'audio/wav']);
    expect((await upload(ana, CLIP)).status).toBe(403);
  });

  test('only audio of up to 5 MB is taken', async () => {
    const ana = await (await start()).signIn();
    expect((await upload(ana, '<html></html>')).outcome).toBe('415 not-audio');
    expect((await upload(ana, '')).outcome).toBe('415 not-audio');
    expect((await upload(ana, silentWav(5_000_000 - 44))).status).toBe(201);
    expect((await upload(ana, silentWav(5_000_000 - 43))).outcome).toBe('413 too-large');
  });

  test('parallel uploads stop at 50 MB, and deleting makes room', async () => {
    const rig = await start();
    const ana = await rig.signIn();
    const userId = await rig.stores.accounts.ensure('ana@example.com');
    const id = await rig.stores.media.add(
      userId,
      { type: 'audio/wav', bytes: CLIP },
      49_980_000,
      5e7
    );
    const replies = await atOnce(6, () => upload(ana, silentWav(10_000 - 44)));
    expect(tally(replies)).toEqual({ 201: 2, '413 storage-full': 4 });
    expect((await ana.call('DELETE', `/media/${id}`)).status).toBe(204);
    const { json } = await upload(ana, CLIP);
    expect(await rig.stores.media.find(userId, json.id)).not.toBeNull();
    await ana.call('DELETE', '/account');
    expect(await rig.stores.media.find(userId, json.id)).toBeNull();
  });
});

test.each([
  ['ID3\x04', 'audio/mpeg'],
  ['\xff\xfb\x90', 'audio/mpeg'],
  ['\0\0\0\x1cftypM4A ', 'audio/mp4'],
  [`OggS${'\0'.repeat(24)}OpusHead`, 'audio/ogg'],
  ['fLaC', 'audio/flac'],
  [`OggS${'\0'.repeat(24)}\x80theora`, undefined],
  ['\xff\xd8\xff\xe0', undefined],
  ['RIFF\0\0\0\0WEBP', undefined],
])('a file that starts %j is %s', (start, type) => {
  expect(audioType(Buffer.from(start, 'latin1'))).toBe(type);
});

test('samples are found behind any other chunk, and its contents are not taken for them', () => {
  fc.assert(
    fc.property(fc.nat(99), fc.nat(9), (noteBytes, samples) => {
      const note = Buffer.alloc(8 + noteBytes + (noteBytes % 2), 'data');
      note.write('LIST');
      note.writeUInt32LE(noteBytes, 4);
      const plain = silentWav(samples * 2);
      const wav = Buffer.concat([plain.subarray(0, 36), note, plain.subarray(36)]);
      expect(wavHasSamples(wav)).toBe(samples > 0);
    }),
    { seed: 6 }
  );
});
