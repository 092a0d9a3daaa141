export { Board } from './Board';
export { boardLayout } from './boardLayout';
export { StripBar } from './StripBar';
