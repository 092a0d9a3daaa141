import type { Layout, Size } from '../controls';
import { messageBarHeight } from '../message';
import type { KeyboardLanguage, KeyOrder, Letters } from './scripts';

export interface KeyboardLayout {
  fieldHeight: number;
  chips: Size;
  keys: Size;
}

const isUpright = ({ width, height }: Size): boolean => height > width;

/** Shares the screen among the message, the chips and the keys, which keep at least half of it. */
export function keyboardLayout(layout: Layout): KeyboardLayout {
  const { device, width, height, gap, rowHeight, stripHeight } = layout;
  const halfScreen = (height + layout.topBarHeight + layout.navigationSize) / 2 + layout.padding;
  const chipHeight = Math.max(rowHeight, Math.round(stripHeight * 0.88));
  const shared = height - messageBarHeight(layout, 0) - chipHeight - 2 * gap;
  const tallestField = device === 'phone' ? Infinity : stripHeight * (isUpright(layout) ? 2 : 1);
  const fieldHeight = Math.max(
    stripHeight,
    Math.min(tallestField, Math.floor(shared - halfScreen))
  );
  return {
    fieldHeight,
    chips: { width, height: chipHeight },
    keys: { width, height: Math.max(rowHeight, shared - fieldHeight) },
  };
}

/** The letters as this screen shows them. */
export function lettersFor(keyboard: KeyboardLanguage, order: KeyOrder, layout: Layout): Letters {
  const { rows, upright, shifted } = keyboard.letters[order];
  if (layout.device !== 'phone' && !isUpright(layout)) return { rows, shifted };
  // An upright tablet has the width for the usual rows, and height to spare for the digits.
  const hasDigits = layout.device === 'tablet' && order === 'standard';
  const digits = keyboard.pages[0].rows.slice(0, 1);
  return { rows: hasDigits ? [...digits, ...rows] : (upright ?? rows), shifted };
}
