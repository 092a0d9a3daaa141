import { BORDER, type Paint, type Theme } from '@vireo/design';
import type { ViewStyle } from 'react-native';

export const painted = ({ fill, edge }: Paint): ViewStyle => ({
  backgroundColor: fill,
  borderColor: edge,
  borderWidth: BORDER,
});

/** A thick ring, so that the control pointed at stands out by shape as well as by colour. */
export const litStyle = (theme: Theme): ViewStyle => ({
  outlineColor: theme.highlight,
  outlineStyle: 'solid',
  outlineWidth: 5,
  outlineOffset: -5,
});
