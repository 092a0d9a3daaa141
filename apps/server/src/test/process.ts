import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { join } from 'node:path';
import { onTestFinished, vi } from 'vitest';

/** Runs an entry point as its own process, out of sight of any `.env`. */
export function runEntry(entry, settings, words = []) {
  const cwd = import.meta.dirname;
  const inherited = Object.entries(process.env).filter(([name]) => /^(PATH|USER|PG.*)$/.test(name));
  const child = spawn(process.execPath, ['--import', 'tsx', join(cwd, '..', entry), ...words], {
    cwd,
    env: { ...Object.fromEntries(inherited), ...settings },
  });
  const run = { child, output: '', exit: once(child, 'close').then(([code]) => code) };
  for (const stream of [child.stdout, child.stderr])
    stream.on('data', text => (run.output += text));
  onTestFinished(async () => {
    child.kill('SIGKILL');
    await run.exit;
  });
  return run;
}

export async function startServerProcess(settings) {
  const run = runEntry('main.ts', {
    PORT: '0',
    LISTEN_HOST: '127.0.0.1',
    SMTP_URL: 'smtp://mail.invalid',
    MAIL_FROM: 'Vireo <vireo@example.com>',
    ...settings,
  });
  const port = await vi.waitFor(
    () => {
      const announced = /listening on port (\d+)/.exec(run.output);
      if (!announced) throw new Error(`The server has not started: ${run.output}`);
      return announced[1];
    },
    { timeout: 40_000 }
  );
  return Object.assign(run, { url: `http://127.0.0.1:${port}` });
}
