interface TilePage<Item> {
  /** The place of its first item in the whole list. */
  start: number;
  items: readonly (Item | null)[];
}

/** Cuts a list into pages. One that would hold only gaps is left out, so none is ever blank. */
export const pagesOf = <Item>(items: readonly (Item | null)[], perPage: number): TilePage<Item>[] =>
  Array.from({ length: Math.ceil(items.length / perPage) }, (_, page) => page * perPage)
    .map(start => ({ start, items: items.slice(start, start + perPage) }))
    .filter(page => page.items.some(item => item !== null));

export const pageWith = (pages: readonly TilePage<unknown>[], index: number): number =>
  Math.max(0, pages.filter(({ start }) => start <= index).length - 1);
