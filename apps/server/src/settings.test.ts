import { generateKeyPairSync } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { parseEnv } from 'node:util';
import { expect, test } from 'vitest';
import { readSettings } from './settings';

const example = parseEnv(readFileSync(new URL('../../../.env.example', import.meta.url), 'utf8'));

test('.env.example is valid as it stands, and a blank setting is unset', () => {
  expect(readSettings(example)).toMatchObject({ PORT: 8787, PIPER_URL: undefined });
});

test('the server, which speaks plain HTTP, stays on loopback unless told otherwise', () => {
  expect(readSettings({ ...example, LISTEN_HOST: '' }).LISTEN_HOST).toBe('127.0.0.1');
});

test('settings are taken as people paste them', () => {
  const { publicKey } = generateKeyPairSync('ed25519');
  const settings = readSettings({
    ...example,
    WEB_ORIGIN: ' https://App.example.com/vireo/ ',
    RECEIPT_PUBLIC_KEY: publicKey.export({ type: 'spki', format: 'pem' }).replaceAll('\n', '\\n'),
  });
  expect(settings.WEB_ORIGIN).toBe('https://app.example.com');
  expect(settings.RECEIPT_PUBLIC_KEY.equals(publicKey)).toBe(true);
});

test.each(Object.keys(example).filter(name => name !== 'LISTEN_HOST'))(
  'a wrong %s is named, and its value is not shown',
  name => {
    const read = () => readSettings({ ...example, [name]: 'hunter2:80' });
    expect(read).toThrow(`${name} must`);
    expect(read).not.toThrow('hunter2');
  }
);
