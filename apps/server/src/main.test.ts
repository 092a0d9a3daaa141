import { once } from 'node:events';
import { text } from 'node:stream/consumers';
import { SMTPServer } from 'smtp-server';
import { describe, expect, onTestFinished, test } from 'vitest';
import { silentWav } from '../../../dev/backend/instantVoice';
import { clientOf } from './test/client';
import { DATABASE_URL, subscriberIn, freshSchema } from './test/database';
import { startEngine } from './test/engines';
import { runEntry, startServerProcess } from './test/process';
import { startRelay } from './test/relay';
import { until } from './test/until';

if (!DATABASE_URL) process.stderr.write('PostgreSQL tests are skipped: DATABASE_URL is not set.\n');

async function startInbox() {
  const mails = [];
  const smtp = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    async onData(stream, { envelope }, done) {
      mails.push({ to: envelope.rcptTo.map(({ address }) => address), text: await text(stream) });
      done();
    },
  });
  const socket = smtp.listen(0, '127.0.0.1');
  await once(socket, 'listening');
  onTestFinished(() => new Promise(resolve => smtp.close(resolve)));
  return { url: `smtp://127.0.0.1:${socket.address().port}`, mails };
}

test('the server names every missing setting and stops', async () => {
  const run = runEntry('main.ts', {});
  expect(await run.exit).toBe(1);
  for (const name of ['DATABASE_URL', 'PORT', 'SMTP_URL', 'MAIL_FROM']) {
    expect(run.output).toContain(`${name} is not set.`);
  }
});

describe.skipIf(!DATABASE_URL)('the real server', () => {
  test('signs in by mail, takes a grant and speaks, keeping no code, token or words', async () => {
    const [schema, inbox, piper] = [await freshSchema(), await startInbox(), await startEngine()];
    const settings = { DATABASE_URL: schema.url, SMTP_URL: inbox.url, PIPER_URL: piper.url };
    const grant = runEntry('grant.ts', { DATABASE_URL: schema.url }, [
      'ANA@example.com',
      '2999-01-31',
    ]);
    const server = await startServerProcess(settings);
    const guest = clientOf(server.url);
    const kept = async () => {
      const [{ rows }] = await schema.query(
        `SELECT schema_to_xml(current_schema(), true, false, '') AS rows`
      );
      return rows + server.output;
    };

    const email = ' Ana@Example.com ';
    await guest.call('POST', '/auth/code', { email });
    expect(inbox.mails).toMatchObject([{ to: ['ana@example.com'] }]);
    const [, code] = /code is (\d{6})/.exec(inbox.mails[0].text);
    expect(await kept()).not.toMatch(new RegExp(`\\b${code}\\b`));

    const { token } = (await guest.call('POST', '/auth/verify', { email, code })).json;
    expect(await grant.exit).toBe(0);
    expect((await clientOf(server.url, token).speak('riluzole')).meter.charsUsed).toBe(8);
    expect(await kept()).toContain('ana@example.com');
    expect(await kept()).not.toMatch(new RegExp(`riluzole|${token}`));
  });

  test('finishes the request in flight when told to stop', async () => {
    let finish;
    const piper = await startEngine(() => new Promise(resolve => (finish = resolve)));
    const schema = await freshSchema();
    const server = await startServerProcess({ DATABASE_URL: schema.url, PIPER_URL: piper.url });
    const request = clientOf(server.url, await subscriberIn(schema, 'ana@example.com')).speak('hi');
    await until(() => finish);
    server.child.kill('SIGTERM');
    await until(() => server.output.includes('Finishing'));
    finish(new Response(silentWav(200)));
    expect(await request).toMatchObject({ status: 200, meter: { charsUsed: 2 } });
    expect(await server.exit).toBe(0);
  });

  test('reports its health by the database, and a command names one that it cannot reach', async () => {
    const relay = await startRelay((await freshSchema()).url);
    const guest = clientOf((await startServerProcess({ DATABASE_URL: relay.url })).url);
    relay.cut();
    expect((await guest.call('GET', '/health')).outcome).toBe('503 unavailable');
    const grant = runEntry('grant.ts', { DATABASE_URL: relay.url }, [
      'a@example.com',
      '2999-01-31',
    ]);
    expect([await grant.exit, grant.output]).toEqual([1, expect.stringContaining('DATABASE_URL')]);
    relay.mend();
    expect((await guest.call('GET', '/health')).json).toEqual({ ok: true });
  });
});
