import type { FastifyBaseLogger } from 'fastify';
import { describeError } from '../http/describe-error';
import type { Parts, Transact, Work } from '../parts';
import { inTransaction } from './database';

export function createTransact(parts: Parts, wakeMailSender: () => void, log: FastifyBaseLogger): Transact {
  const { db, clock, push, fileStore, publicUrl } = parts;

  return async (job) => {
    const followUps = new Set<() => void | Promise<void>>();
    const afterCommit: Work['afterCommit'] = (action) => void followUps.add(action);

    const result = await inTransaction(db, (tx) =>
      job({ tx, now: clock.now(), push, fileStore, publicUrl, afterCommit, wakeMailSender }),
    );

    for (const followUp of followUps) {
      try {
        await followUp();
      } catch (error) {
        // The work is committed, so its caller must hear that it succeeded.
        log.error(describeError(error), 'A step after a commit failed');
      }
    }
    return result;
  };
}
