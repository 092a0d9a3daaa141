export { Navigator } from './Navigator';
export type { RouteName } from './routeParams';
export { preloadScreens } from './routes';
