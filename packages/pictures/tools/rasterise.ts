import sharp, { type Sharp } from 'sharp';

/** A compiled picture at `size` pixels square, on a clear ground. The caller picks the format. */
export function rasterise(markup: string, size: number): Sharp {
  return sharp(Buffer.from(markup.replace('<svg', `<svg width="${size}" height="${size}"`)));
}
