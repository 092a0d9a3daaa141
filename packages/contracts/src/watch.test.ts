import { readdirSync, readFileSync } from 'node:fs';
import { expect, it } from 'vitest';
import { readWatchList } from './watch';

const folder = new URL('watch-examples/', import.meta.url);
const read = (name: string) => readWatchList(readFileSync(new URL(name, folder), 'utf8'));

it('reads a whole list', () => {
  const list = read('good-english.json');
  expect(list?.emergency).toMatchObject({ says: 'I need help', urgent: true });
  expect(list?.cards.map(card => card.text)).toEqual(['Where is Biscuit?', 'Food']);
  expect(list?.cards[1]?.cards?.[0]?.picture).toBe('water');
  expect(Object.keys(list?.photos ?? {})).toEqual(['user-dog']);
});

it('passes over fields that it does not know', () => {
  expect(read('good-extra-fields.json')).toMatchObject({
    rightToLeft: true,
    emergency: { text: 'חירום' },
  });
});

it.each(readdirSync(folder).filter(name => name.startsWith('bad-')))('refuses %s', name => {
  expect(read(name)).toBeNull();
});
