// Keeps the outbox moving: woken after each commit that queued mail, and each second for retries and for
// mail that another process left behind.
import type { FastifyBaseLogger } from 'fastify';
import { describeError } from '../http/describe-error';
import type { Parts } from '../parts';
import { sendBatch } from './send-batch';

/** Batches under way at once. Each holds a database connection, and the rest are left to requests. */
const LANES = 3;
const POLL_MS = 1000;

interface MailSender {
  start: () => void;
  /** Resolves when the batches under way have finished. */
  stop: () => Promise<void>;
  wake: () => void;
  deliverDue: () => Promise<void>;
}

export function createMailSender(parts: Parts, log: FastifyBaseLogger): MailSender {
  const lanes = new Set<Promise<void>>();
  let poll: NodeJS.Timeout | undefined;
  let wakeUps = 0;

  async function drain(): Promise<void> {
    while (poll) {
      const wakeUpsBefore = wakeUps;
      const attempts = await sendBatch(parts);
      const failures = attempts.filter(({ status }) => status === 'waiting');
      if (failures[0])
        log.warn({ reason: describeError(failures[0].error).reason }, 'Mail will be tried again');

      if (attempts.length > failures.length) openLane();
      // Nothing is due, or the mail server is down and shouldn't be hammered. The next poll looks again.
      else if (wakeUps === wakeUpsBefore) return;
    }
  }

  function openLane(): void {
    if (lanes.size >= LANES) return;
    const lane: Promise<void> = drain()
      .catch((error: unknown) => log.error(describeError(error), 'The outbox could not be read'))
      .finally(() => lanes.delete(lane));
    lanes.add(lane);
  }

  function wake(): void {
    wakeUps += 1;
    openLane();
  }

  async function settled(): Promise<void> {
    while (lanes.size > 0) await Promise.all(lanes);
  }

  return {
    wake,
    start() {
      poll = setInterval(openLane, POLL_MS);
      openLane();
    },
    stop() {
      clearInterval(poll);
      poll = undefined;
      return settled();
    },
    deliverDue() {
      wake();
      return settled();
    },
  };
}
