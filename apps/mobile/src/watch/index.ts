export { useWatchStatusText } from './status';
export { startWatchSync } from './sync';
