export interface PackedPictures {
  /** Markup that several pictures repeat, mostly the shapes of shared parts. */
  shared: string[];
  /** Each picture's markup in order. A number is an index into `shared`. */
  pictures: [id: string, pieces: (string | number)[]][];
}

export function unpack(packed: PackedPictures): (id: string) => string | undefined {
  const pictures = new Map(packed.pictures);
  return id =>
    pictures
      .get(id)
      ?.map(piece => (typeof piece === 'number' ? packed.shared[piece] : piece))
      .join('');
}
