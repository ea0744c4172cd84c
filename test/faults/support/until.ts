import { setTimeout as sleep } from 'node:timers/promises';

/** Gives the first truthy value of a check that is made again and again. */
export async function until(check) {
  const deadline = Date.now() + 60_000;
  while (Date.now() < deadline) {
    const value = await check();
    if (value) return value;
    await sleep(25);
  }
  throw new Error(`This never came true: ${check}`);
}
