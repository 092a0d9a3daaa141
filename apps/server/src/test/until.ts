import { vi } from 'vitest';

export function until(condition) {
  return vi.waitUntil(condition, { timeout: 30_000, interval: 5 });
}
