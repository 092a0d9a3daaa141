import type * as Manipulator from 'expo-image-manipulator';
import type * as Picker from 'react-native-image-picker';
import type { Images } from 'react-native-nitro-image';
import type { PhotoResult, Photos, PhotoSource } from '../host';
import type { FileSystem } from './folder';

interface Libraries {
  picker: Pick<typeof Picker, 'launchCamera' | 'launchImageLibrary'>;
  camera: { requestCameraPermission(): Promise<boolean> };
  manipulator: Pick<typeof Manipulator, 'ImageManipulator' | 'SaveFormat'>;
  images: typeof Images;
  fs: FileSystem;
}

const JPEG_QUALITY = 85;
const PAPER = { r: 1, g: 1, b: 1, a: 1 };

const pathOf = (uri: string): string => decodeURI(uri.replace('file://', ''));

interface PhonePhotos extends Photos {
  /** Any picture as a new JPEG, with no side over `maxSide`. */
  redraw(uri: string, maxSide: number): Promise<Uint8Array<ArrayBuffer>>;
}

export function createPhotos({ picker, camera, manipulator, images, fs }: Libraries): PhonePhotos {
  /** Drawing the pixels afresh turns them upright, and leaves the location behind. */
  async function shrink(uri: string, maxSide: number): Promise<string> {
    const context = manipulator.ImageManipulator.manipulate(uri);
    const whole = await context.renderAsync();
    if (Math.max(whole.width, whole.height) > maxSide)
      context.resize(whole.width > whole.height ? { width: maxSide } : { height: maxSide });
    const small = await context.renderAsync();
    const saved = await small.saveAsync({ format: manipulator.SaveFormat.PNG });
    [context, whole, small].forEach(pixels => pixels.release());
    return saved.uri;
  }

  /** On Android a JPEG turns what was clear to black, which would swallow a drawing's outlines. */
  async function onWhite(uri: string): Promise<Uint8Array<ArrayBuffer>> {
    const image = await images.loadFromFileAsync(pathOf(uri));
    const paper = await images.createBlankImageAsync(image.width, image.height, true, PAPER);
    const flat = await paper.renderIntoAsync(image, 0, 0, image.width, image.height);
    return new Uint8Array((await flat.toEncodedImageDataAsync('jpg', JPEG_QUALITY)).buffer);
  }

  const discard = (uri: string): Promise<unknown> => Promise.allSettled([fs.unlink(pathOf(uri))]);

  async function redraw(uri: string, maxSide: number): Promise<Uint8Array<ArrayBuffer>> {
    const small = await shrink(uri, maxSide);
    return onWhite(small).finally(() => discard(small));
  }

  async function pick(source: PhotoSource, maxSide: number): Promise<PhotoResult> {
    // The picker does not report a refused camera as such. The library needs no permission.
    if (source === 'camera' && !(await camera.requestCameraPermission()))
      return { outcome: 'denied' };
    // The picker's default is a sheet, and iOS lays its camera out for the whole screen.
    const { didCancel, errorCode, assets } = await (source === 'camera'
      ? picker.launchCamera({ mediaType: 'photo', presentationStyle: 'fullScreen' })
      : picker.launchImageLibrary({ mediaType: 'photo' }));
    if (didCancel) return { outcome: 'cancelled' };
    const copy = assets?.[0]?.uri;
    if (!copy) return { outcome: errorCode === 'permission' ? 'denied' : 'unreadable' };
    return { outcome: 'picked', jpeg: await redraw(copy, maxSide).finally(() => discard(copy)) };
  }

  return {
    redraw,
    pick: (source, maxSide) => pick(source, maxSide).catch(() => ({ outcome: 'unreadable' })),
  };
}
