// Builds the server from the parts that an entry point hands in.
import type { FastifyInstance } from 'fastify';
import { guardEveryRoute } from './auth/guard';
import { createTransact } from './db/transact';
import { routes, sweeps } from './features';
import { createHttpServer } from './http/http-server';
import { createMailSender } from './mail/sender';
import type { Parts } from './parts';
import { createSweeper } from './time/sweeper';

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

  app.decorate('parts', parts);
  app.decorate('transact', transact);
  guardEveryRoute(app);
  for (const featureRoutes of routes) app.register(featureRoutes);

  app.addHook('onListen', async () => {
    mailSender.start();
    sweeper.start();
  });
  app.addHook('onClose', async () => {
    await sweeper.stop();
    await mailSender.stop();
    parts.mailer.close();
    await parts.db.$client.end();
  });

  return { app, sweep: sweeper.runAll, deliverMail: mailSender.deliverDue };
}
