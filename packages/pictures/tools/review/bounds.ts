import { FRAME, rootAttributes } from '../compile';
import { rasterise } from '../rasterise';

export interface Bounds {
  left: number;
  top: number;
  right: number;
  bottom: number;
}

/** Where a picture's paint lies, to the nearest pixel, looking `margin` beyond its frame. */
export async function paintedBounds(markup: string, margin: number): Promise<Bounds | undefined> {
  const size = FRAME + 2 * margin;
  const widened = markup.replace(rootAttributes.viewBox, `${-margin} ${-margin} ${size} ${size}`);
  const alpha = await rasterise(widened, size).extractChannel('alpha').raw().toBuffer();
  const bounds = { left: Infinity, top: Infinity, right: -Infinity, bottom: -Infinity };
  alpha.forEach((cover, index) => {
    if (cover < 128) return;
    const x = (index % size) - margin;
    const y = Math.floor(index / size) - margin;
    bounds.left = Math.min(bounds.left, x);
    bounds.top = Math.min(bounds.top, y);
    bounds.right = Math.max(bounds.right, x + 1);
    bounds.bottom = Math.max(bounds.bottom, y + 1);
  });
  return bounds.left === Infinity ? undefined : bounds;
}
