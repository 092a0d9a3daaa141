import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { languages } from '../src/i18n';
import { iosFolder, readXcodeTargets } from './xcodeProject';

interface StringCatalog {
  strings: Record<string, { localizations: Record<string, { stringUnit: { value: string } }> }>;
}

const EXPLANATION = /<key>(\w+UsageDescription)<\/key>\s*<string>(.*)<\/string>/g;

/** iOS shows these itself, so they cannot come from the app's own translations. */
export function verifyPermissionTexts(): void {
  const file = path.join(iosFolder, 'Vireo/InfoPlist.xcstrings');
  assert.ok(readXcodeTargets().get('Vireo')?.files.includes(file), `${file} is not in the app`);
  const { strings } = JSON.parse(readFileSync(file, 'utf8')) as StringCatalog;
  const info = readFileSync(path.join(iosFolder, 'Vireo/Info.plist'), 'utf8');
  const explanations = [...info.matchAll(EXPLANATION)];
  assert.ok(explanations.length > 0, 'Info.plist explains no permission');

  for (const [, key = '', english] of explanations)
    for (const { code } of languages) {
      const text = strings[key]?.localizations[code]?.stringUnit.value;
      if (code === 'en') assert.equal(text, english, `${key} has changed: translate it again`);
      else assert.ok(text && text !== english, `${key} is not translated into ${code}`);
    }
  console.log(`ios: ${explanations.length} permission texts in ${languages.length} languages`);
}
