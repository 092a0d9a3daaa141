export { createPiper } from './piper';
export { speechRoutes } from './routes';
