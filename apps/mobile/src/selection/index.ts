export { useBorrowedFocus } from './focus';
export { SelectionScope, useScope } from './scope';
export { Selectable, type SelectableProps } from './Selectable';
export { SelectionSurface } from './SelectionSurface';
export { pointerEventsOf } from './pointerEvents';
export { selectionOf } from './selection';
export { contains, type Point, type Rect, type Target, type TargetKind } from './target';
export { useHeldWhileScanned } from './useHeldWhileScanned';
export { useHint, type Hint } from './useHint';
