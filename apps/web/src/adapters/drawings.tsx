import type { DrawingProps, Drawings } from '@vireo/mobile/host';
import { inlinePicture } from '@vireo/pictures/inline';
import { memo, type ReactNode } from 'react';

/** Inline SVG is the fastest to draw. Only Vireo's own drawings ever reach the page as markup. */
function Drawing({ id, size }: DrawingProps): ReactNode {
  return (
    <div
      className="drawing"
      aria-hidden
      style={{ width: size, height: size }}
      dangerouslySetInnerHTML={{ __html: inlinePicture(id) ?? '' }}
    />
  );
}

/** What an SVG needs to stand as a file, and can do without in a page. */
const FILE_START = '<svg xmlns="http://www.w3.org/2000/svg" width="256" height="256"';

export const drawings: Drawings = {
  has: id => inlinePicture(id) !== undefined,
  View: memo(Drawing),
  async file(id) {
    const markup = inlinePicture(id);
    if (markup === undefined) throw new Error('No such drawing');
    return new TextEncoder().encode(markup.replace('<svg', FILE_START));
  },
};
