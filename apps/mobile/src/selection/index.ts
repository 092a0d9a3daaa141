export { SelectionScope } from './scope';
export { Selectable, type SelectableProps } from './Selectable';
export { SelectionSurface } from './SelectionSurface';
