import type { Clock } from './device';

// Hermes and browsers both have it, but the ES2022 typings do not.
declare const performance: { now(): number };

export const systemClock: Clock = { now: () => Date.now(), elapsed: () => performance.now() };
