import { listen } from '@vireo/server';
import { Hono } from 'hono';
import { getMimeType } from 'hono/utils/mime';
import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { test as base, driveApp, expect, MIDDAY } from '.';
import { startBackend } from '../../dev/backend';
import { labelledVoice } from '../../dev/backend/test/labelledVoice';
import { remoteControl, type RemoteControl } from '../../dev/backend/test/remoteControl';
import { driveCloudApp, recordClips, type CloudApp } from './cloudApp';
import { SERVER_MARK } from './cloudBuild';
import { installRecordingVoices } from './recordingVoices';

export { expect };

/** Serves the one build as if it had been made for this backend, its security policy included. */
function serveBuild(backendUrl: string) {
  const site = new Hono().get('*', async context => {
    const name = context.req.path === '/' ? 'index.html' : context.req.path;
    const file = await readFile(path.join(process.env.CLOUD_BUILD ?? '', name)).catch(() => null);
    if (!file) return context.notFound();
    const body = file.includes(SERVER_MARK)
      ? String(file).replaceAll(SERVER_MARK, backendUrl)
      : file;
    return context.body(body, 200, { 'content-type': getMimeType(name) ?? 'text/plain' });
  });
  return listen(site, 0, '127.0.0.1');
}

interface Fixtures {
  hasVoices: boolean;
  cloud: RemoteControl & { siteUrl: string };
  user: CloudApp;
  /** The app in a second browser, on the same server. */
  otherUser: CloudApp;
}

/** Gives each test a backend of its own, and an app that has a server and a store. */
export const test = base.extend<Fixtures>({
  hasVoices: [true, { option: true }],
  async cloud({ hasVoices }, provide) {
    const speech = hasVoices ? labelledVoice : { ...labelledVoice, listVoices: async () => [] };
    const backend = await startBackend({ port: 0, speech, startsAt: MIDDAY });
    const site = await serveBuild(backend.url);
    await provide({ ...remoteControl(backend.url), siteUrl: `http://127.0.0.1:${site.port}` });
    await Promise.all([site.close(0), backend.close()]);
  },
  baseURL: ({ cloud }, provide) => provide(cloud.siteUrl),
  async user({ app, context, cloud }, provide) {
    await context.clock.install({ time: MIDDAY });
    await context.addInitScript(recordClips);
    await provide(driveCloudApp(app, cloud));
  },
  async otherUser({ browser, cloud }, provide) {
    const context = await browser.newContext({ timezoneId: 'Pacific/Kiritimati' });
    const voices = [{ name: 'Bo', lang: 'en-US' }];
    await context.addInitScript(installRecordingVoices, { voices, msPerCharacter: 1 });
    await context.addInitScript(recordClips);
    await provide(driveCloudApp(driveApp(await context.newPage()), cloud));
    await context.close();
  },
});
