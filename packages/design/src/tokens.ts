export * from './scales';
export * from './themes';
