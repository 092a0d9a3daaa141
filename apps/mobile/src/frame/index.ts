export { CrashGuard } from './CrashGuard';
export { destinations, type Destination } from './destinations';
export { Frame } from './Frame';
