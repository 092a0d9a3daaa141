import type { ViewStyle } from 'react-native';
import type { Rect } from '../selection';

/** Lays a view over a measured place. Window coordinates do not mirror, hence `left`. */
export const placeAt = ({ x, y, width, height }: Rect, outset = 0): ViewStyle => ({
  position: 'absolute',
  left: x - outset,
  top: y - outset,
  width: width + 2 * outset,
  height: height + 2 * outset,
});
