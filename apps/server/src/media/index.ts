export { audioType, wavHasSamples } from './audio';
export { mediaRoutes } from './routes';
