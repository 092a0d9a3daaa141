import type { ImageProps } from 'expo-image';
import { memo, type ComponentType, type ReactNode } from 'react';
import type { DrawingProps, Drawings } from '../host';
import type { BitmapReader } from './drawingFiles';

export function createDrawings(
  Image: ComponentType<ImageProps>,
  bitmaps: Readonly<Record<string, number>>,
  readBitmap: BitmapReader
): Drawings {
  function Drawing({ id, size }: DrawingProps): ReactNode {
    return (
      <Image
        source={bitmaps[id]}
        // A reused tile must never show its last word's picture, even for a frame.
        recyclingKey={id}
        cachePolicy="memory"
        contentFit="contain"
        accessible={false}
        style={{ width: size, height: size }}
      />
    );
  }
  return {
    has: id => Object.hasOwn(bitmaps, id),
    View: memo(Drawing),
    async file(id) {
      const bitmap = bitmaps[id];
      if (bitmap === undefined) throw new Error('No such drawing');
      return readBitmap(bitmap);
    },
  };
}
