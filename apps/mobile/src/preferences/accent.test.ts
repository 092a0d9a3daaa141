import { expect, test } from 'vitest';
import { voice } from '../../test/fakeVoices';
import { accentOf } from './accent';

test.each([
  ['en-GB', 'English · GB'],
  ['de_AT', 'Deutsch · AT'],
  ['es-419', 'Español'],
  ['fi-FI', 'fi-FI'],
])('a voice for %s is listed as %s', (tag, accent) => {
  expect(accentOf(voice('any', tag))).toBe(accent);
});
