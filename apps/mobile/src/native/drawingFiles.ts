import type * as FileSystem from 'expo-file-system';
import type { Image } from 'expo-image';
import type * as Manipulator from 'expo-image-manipulator';

interface Libraries extends Pick<typeof FileSystem, 'File'> {
  images: Pick<typeof Image, 'loadAsync'>;
  manipulator: Pick<typeof Manipulator, 'ImageManipulator' | 'SaveFormat'>;
}

export type BitmapReader = (bitmap: number) => Promise<Uint8Array<ArrayBuffer>>;

/** Sharp on a tile, and small enough for a thousand to go in one file. */
const SIDE = 256;

/** Draws a bundled bitmap afresh as a PNG: in an Android release it is a resource, not a file. */
export function createBitmapReader({ images, manipulator, File }: Libraries): BitmapReader {
  return async bitmap => {
    const source = await images.loadAsync(bitmap);
    const context = manipulator.ImageManipulator.manipulate(source).resize({ width: SIDE });
    const small = await context.renderAsync();
    const file = new File((await small.saveAsync({ format: manipulator.SaveFormat.PNG })).uri);
    [source, context, small].forEach(pixels => pixels.release());
    return file.bytes().finally(() => file.delete());
  };
}
