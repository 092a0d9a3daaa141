export * from './scales';
export * from './themes';
export { tilePaint } from './tilePaint';
