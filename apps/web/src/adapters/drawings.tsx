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

export const drawings: Drawings = {
  has: id => inlinePicture(id) !== undefined,
  View: memo(Drawing),
};
