import type { Photos } from '@vireo/mobile/host';
import { chooseFile } from './chooseFile';

/** Drawing the pixels afresh leaves the location and all other metadata behind. */
export async function redraw(
  source: ImageBitmapSource,
  maxSide: number
): Promise<Uint8Array<ArrayBuffer>> {
  const image = await createImageBitmap(source);
  const scale = Math.min(1, maxSide / Math.max(image.width, image.height));
  const canvas = new OffscreenCanvas(
    Math.ceil(image.width * scale),
    Math.ceil(image.height * scale)
  );
  const pen = canvas.getContext('2d') as OffscreenCanvasRenderingContext2D;
  pen.fillStyle = 'white';
  pen.fillRect(0, 0, canvas.width, canvas.height);
  pen.imageSmoothingQuality = 'high';
  pen.drawImage(image, 0, 0, canvas.width, canvas.height);
  const jpeg = await canvas.convertToBlob({ type: 'image/jpeg', quality: 0.85 });
  return new Uint8Array(await jpeg.arrayBuffer());
}

export const photos: Photos = {
  async pick(source, maxSide) {
    const file = await chooseFile({
      accept: 'image/*',
      ...(source === 'camera' && { capture: 'environment' }),
    });
    if (!file) return { outcome: 'cancelled' };
    return redraw(file, maxSide).then(
      jpeg => ({ outcome: 'picked', jpeg }),
      () => ({ outcome: 'unreadable' })
    );
  },
};
