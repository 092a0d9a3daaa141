import { MIN_TARGET } from '@vireo/design/tokens';

export interface Size {
  width: number;
  height: number;
}

/** The measures that the frame and a communicator's screens share. Its size is a screen's own. */
export interface Layout extends Size {
  device: 'tablet' | 'phone' | 'sidewaysPhone';
  /** Round a screen's content. */
  padding: number;
  /** Between controls. */
  gap: number;
  /** Of a row of small controls. */
  rowHeight: number;
  stripHeight: number;
  /** The navigation bar's height, or the side rail's width. */
  navigationSize: number;
  /** The bar that holds Caregiver and Emergency on an upright phone, or 0. */
  topBarHeight: number;
}

type Measures = Omit<Layout, keyof Size | 'topBarHeight'>;

const TABLET_SIDE = 600;

function measuresFor({ width, height }: Size): Measures {
  if (Math.min(width, height) >= TABLET_SIDE) {
    return height >= 740
      ? {
          device: 'tablet',
          padding: 10,
          gap: 8,
          rowHeight: 52,
          stripHeight: 88,
          navigationSize: 62,
        }
      : {
          device: 'tablet',
          padding: 6,
          gap: 6,
          rowHeight: 44,
          stripHeight: 68,
          navigationSize: 54,
        };
  }
  if (width > height) {
    return {
      device: 'sidewaysPhone',
      padding: 4,
      gap: 4,
      rowHeight: 44,
      stripHeight: 52,
      navigationSize: 80,
    };
  }
  if (height >= 720) {
    return {
      device: 'phone',
      padding: 8,
      gap: 6,
      rowHeight: 48,
      stripHeight: 72,
      navigationSize: 60,
    };
  }
  return height >= 620
    ? { device: 'phone', padding: 4, gap: 4, rowHeight: 44, stripHeight: 54, navigationSize: 52 }
    : { device: 'phone', padding: 2, gap: 2, rowHeight: 44, stripHeight: 48, navigationSize: 46 };
}

/**
 * @param safe the window inside its safe area
 * @param fullHeight its height without the system keyboard, which must not rearrange the screen
 */
export function layoutFor(safe: Size, fullHeight = safe.height): Layout {
  const measures = measuresFor({ width: safe.width, height: fullHeight });
  const { device, padding, navigationSize } = measures;
  const hasRail = device === 'sidewaysPhone';
  const topBarHeight = device === 'phone' ? MIN_TARGET + padding : 0;
  return {
    ...measures,
    topBarHeight,
    width: safe.width - 2 * padding - (hasRail ? navigationSize : 0),
    height: safe.height - 2 * padding - topBarHeight - (hasRail ? 0 : navigationSize),
  };
}

/** The length of each of `count` equal parts with gaps between them. */
export const share = (length: number, count: number, gap: number): number =>
  (length - gap * (count - 1)) / count;
