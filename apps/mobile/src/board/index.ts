export { Board } from './Board';
export { boardLayout } from './boardLayout';
export { boardOf } from './state';
export { StripBar } from './StripBar';
