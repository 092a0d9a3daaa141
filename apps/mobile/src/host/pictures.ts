import type { ComponentType } from 'react';

export interface DrawingProps {
  id: string;
  size: number;
}

/** Vireo's own pictures, in whichever form the host draws fastest. */
export interface Drawings {
  has(id: string): boolean;
  View: ComponentType<DrawingProps>;
  /** A drawing as a PNG or SVG file that other apps can show. */
  file(id: string): Promise<Uint8Array<ArrayBuffer>>;
}

export type PhotoSource = 'camera' | 'library';

export type PhotoResult =
  | { outcome: 'picked'; jpeg: Uint8Array<ArrayBuffer> }
  | { outcome: 'cancelled' | 'denied' | 'unreadable' };

export interface Photos {
  /** Asks for permission, then returns a new JPEG with no location and no side over `maxSide`. */
  pick(source: PhotoSource, maxSide: number): Promise<PhotoResult>;
}
