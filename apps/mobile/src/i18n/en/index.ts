export * from './board';
export * from './common';
export * from './emergency';
export * from './message';
export * from './phrases';
export * from './pin';
export * from './settings';
export * from './speech';
