import { and, eq, lte } from 'drizzle-orm';
import type { FastifyBaseLogger } from 'fastify';
import { outbox } from '../db/schema';
import { describeError } from '../http/describe-error';
import type { Parts } from '../parts';

interface MailSender {
  start: () => void;
  stop: () => Promise<void>;
  wake: () => void;
  deliverDue: () => Promise<void>;
}

export function createMailSender({ db, mailer, clock }: Parts, log: FastifyBaseLogger): MailSender {
  let poll: NodeJS.Timeout | undefined;
  let round = Promise.resolve();

  function sendNext(): Promise<boolean> {
    return db.transaction(async (tx) => {
      const [email] = await tx
        .select()
        .from(outbox)
        .where(and(eq(outbox.status, 'waiting'), lte(outbox.nextAttemptAt, clock.now())))
        .orderBy(outbox.priority, outbox.position)
        .limit(1)
        .for('update', { skipLocked: true });
      if (!email?.content) return false;
      await mailer.send({ ...email, content: email.content });
      await tx
        .update(outbox)
        .set({ status: 'sent', content: null, settledAt: clock.now() })
        .where(eq(outbox.id, email.id));
      return true;
    });
  }

  function deliverDue(): Promise<void> {
    round = round
      .then(async () => {
        while (await sendNext());
      })
      .catch((error: unknown) => log.warn(describeError(error), 'Mail could not be sent'));
    return round;
  }

  return {
    start() {
      poll = setInterval(() => void deliverDue(), 1000);
    },
    async stop() {
      clearInterval(poll);
      await round;
    },
    wake: () => void deliverDue(),
    deliverDue,
  };
}
