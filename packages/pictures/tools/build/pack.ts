import type { PackedPictures } from '../../src/unpack';

/** The root tag, and the geometry of any path long enough to be worth an index. */
const SHAREABLE = /(<svg[^>]*>|<path d="[^"]{24,}")/g;

/** Stores repeated markup once: gzip looks back only 32 kB, so it would miss most of it. */
export function pack(pictures: ReadonlyMap<string, string>): PackedPictures {
  const seen = new Set<string>();
  const indexes = new Map<string, number>();
  for (const markup of pictures.values()) {
    for (const piece of new Set(markup.match(SHAREABLE))) {
      if (seen.has(piece) && !indexes.has(piece)) indexes.set(piece, indexes.size);
      seen.add(piece);
    }
  }
  return {
    shared: [...indexes.keys()],
    pictures: [...pictures].map(([id, markup]) => [
      id,
      markup
        .split(SHAREABLE)
        .filter(Boolean)
        .map(piece => indexes.get(piece) ?? piece),
    ]),
  };
}
