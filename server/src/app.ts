// Builds the server from the parts that an entry point hands in.
import { setTimeout as sleep } from 'node:timers/promises';
import type { FastifyInstance } from 'fastify';
import { guardEveryRoute } from './auth/guard';
import { createTransact } from './db/transact';
import { routes, sweeps } from './features';
import { watchRequestWork } from './http/closing';
import { createHttpServer } from './http/http-server';
import { createMailSender } from './mail/sender';
import type { Parts } from './parts';
import { createSweeper } from './time/sweeper';

const MAIL_GRACE_MS = 3000;

export interface Server {
  /** Mail and sweeps start when it listens. Closing it finishes their work and closes the parts. */
  app: FastifyInstance;
  /** Runs every sweep now, without waiting for its turn. */
  sweep(): Promise<void>;
  /** Resolves once no email is due. */
  deliverMail(): Promise<void>;
}

export async function buildServer(parts: Parts): Promise<Server> {
  const app = await createHttpServer(parts);
  const mailSender = createMailSender(parts, app.log);
  const transact = createTransact(parts, mailSender.wake, app.log);
  const sweeper = createSweeper(sweeps, transact, app.log);
  const requestWork = watchRequestWork(app);

  app.decorate('parts', parts);
  app.decorate('transact', transact);
  guardEveryRoute(app, requestWork);
  for (const featureRoutes of routes) app.register(featureRoutes);

  app.addHook('onListen', async () => {
    mailSender.start();
    sweeper.start();
  });

  /** Closing the mailer leaves what it hasn't begun to the outbox, so a silent mail server costs one time-out. */
  async function stopMail(): Promise<void> {
    const stopped = mailSender.stop();
    await Promise.race([stopped, sleep(MAIL_GRACE_MS, undefined, { ref: false })]);
    parts.mailer.close();
    await stopped;
  }

  // Mail, sweeps and requests wind down side by side, so that their waits don't add up.
  let backgroundWork: Promise<unknown> | undefined;
  app.addHook('preClose', async () => {
    backgroundWork = Promise.all([sweeper.stop(), stopMail()]);
  });
  app.addHook('onClose', async () => {
    await Promise.all([backgroundWork, requestWork.finished()]);
    await parts.db.$client.end();
  });

  return { app, sweep: sweeper.runAll, deliverMail: mailSender.deliverDue };
}
