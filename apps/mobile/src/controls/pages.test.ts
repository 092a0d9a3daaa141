import { expect, it } from 'vitest';
import { pagesOf, pageWith } from './pages';

it('leaves out a page of gaps, and keeps each item in its place on the others', () => {
  const pages = pagesOf([null, null, null, 'a', null, null, 'b'], 2);
  expect(pages.map(({ items }) => items)).toEqual([[null, 'a'], ['b']]);
  expect([0, 3, 6].map(index => pageWith(pages, index))).toEqual([0, 0, 1]);
});
