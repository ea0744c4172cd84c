import { vi } from 'vitest';

/** Gives the first truthy value of a check that is made again and again. */
export function until(check) {
  return vi.waitUntil(check, { timeout: 60_000, interval: 25 });
}
