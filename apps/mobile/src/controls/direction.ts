import type { StyleProp, ViewProps, ViewStyle } from 'react-native';

/** Props that lay a view out in one direction: browsers read `dir`, and phones the style. */
export const directed = (direction: 'ltr' | 'rtl', style: StyleProp<ViewStyle>): ViewProps => ({
  dir: direction,
  style: [style, { direction }],
});
