export { createLlama } from './llama';
export { aiRoutes } from './routes';
