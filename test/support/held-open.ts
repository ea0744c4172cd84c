import { expect } from 'vitest';

/** Starts a transaction that stops at `pause()`, and gives a function that lets it finish. */
export async function holdOpen(bunting, job) {
  let release, reached;
  const released = new Promise((resolve) => (release = resolve));
  const paused = new Promise((resolve) => (reached = resolve));
  const finished = bunting.app.transact((work) =>
    job(work, () => {
      reached();
      return released;
    }),
  );
  await Promise.race([paused, finished]);
  return () => {
    release();
    return finished;
  };
}

function waitingForLocks(bunting) {
  return bunting.sql(
    `select from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'`,
  );
}

export function untilWaitingForLocks(bunting, calls) {
  return expect.poll(() => waitingForLocks(bunting), { timeout: 20_000 }).toHaveLength(calls);
}

/** Waits until a call has either been answered or come to wait for a lock. */
export async function untilAnsweredOrBlocked(bunting, call) {
  let isAnswered = false;
  call.then(() => (isAnswered = true));
  await expect.poll(async () => isAnswered || (await waitingForLocks(bunting)).length > 0).toBe(true);
}
