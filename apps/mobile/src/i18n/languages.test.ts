import { statSync } from 'node:fs';
import { createRequire } from 'node:module';
import { expect, it } from 'vitest';
import { voice } from '../../test/fakeVoices';
import { keyboards } from '../keyboard/languages';
import { voicesToTry } from '../speech';
import { deviceLanguage } from './deviceLanguage';
import { languages } from './languages';

it('knows 25 languages, each with its own name', () => {
  expect(new Set(languages.map(({ code }) => code)).size).toBe(25);
  expect(new Set(languages.map(({ name }) => name)).size).toBe(25);
});

it.each(languages)('$code has its own keys, and a pack within its size', ({ code }) => {
  expect(keyboards).toHaveProperty([code]);
  const pack = createRequire(import.meta.url).resolve(`@vireo/prediction/packs/${code}.pack`);
  expect(statSync(pack).size).toBeLessThanOrEqual(code === 'en' ? 5_000_000 : 1_500_000);
});

it.each(languages)('$code is proposed on a device set to it', ({ code }) => {
  expect(deviceLanguage([code]).code).toBe(code);
});

it.each([
  ['zh-Hans', 'zh zh-CN zh_SG zh-Hans-HK cmn-Hans-CN'],
  ['zh-Hant', 'zh-TW zh-Hant zh-Hant-US cmn-TW zh_TW_#Hant'],
  ['zh-HK', 'zh-HK zh-Hant-HK zh-MO yue yue-Hant-HK'],
  ['pt', 'pt-BR pt_PT'],
  ['he', 'he iw-IL'],
  ['id', 'id in_ID'],
  ['es', 'es-419 ES-es'],
  ['en', 'th-TH constructor'],
])('proposes %s on devices set to %s', (code, tags) => {
  for (const tag of tags.split(' ')) expect(deviceLanguage([tag]).code).toBe(code);
});

it("proposes the user's second language when it lacks the first", () => {
  expect(deviceLanguage(['ca-ES', 'es-ES', 'en']).code).toBe('es');
});

it.each([
  ['pt', 'en-US pt_PT', 'pt_PT en-US'],
  ['pt', 'pt-PT pt-BR', 'pt-BR pt-PT'],
  ['zh-HK', 'zh zh-CN zh-TW cmn-TW zh-HK yue-HK', 'yue-HK zh-HK'],
  ['zh-Hant', 'zh zh-Hant-HK yue-HK zh-CN cmn-TW', 'cmn-TW zh-CN'],
  ['zh-Hans', 'zh zh-HK zh-TW zh_CN', 'zh_CN zh-TW'],
  ['he', 'en-US iw-IL', 'iw-IL'],
  ['id', 'hi-IN in-ID', 'in-ID'],
])('in %s, of the voices %s, tries %s', (code, installed, tried) => {
  const language = languages.find(known => known.code === code);
  const voices = installed.split(' ').map(tag => voice(tag, tag));
  expect(voicesToTry(voices, language, ['en-US'], undefined).map(({ id }) => id)).toEqual(
    tried.split(' ')
  );
});
