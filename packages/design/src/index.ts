export { AppearanceContext, useAppearance, useTheme, type Appearance } from './appearance';
export { FittedText } from './FittedText';
export { fitHeight, fitText, LINE_HEIGHT, type Fit, type TextBox } from './fitText';
export { Text, useTextStyle } from './Text';
export { textWidth } from './textWidth';
export * from './tokens';
