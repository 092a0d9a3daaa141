export { calledForm, callsAfter } from './calls';
export { compose } from './compose';
export type { Token, Unit } from './types';
