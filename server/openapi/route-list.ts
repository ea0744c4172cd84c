import type { RouteOptions } from 'fastify';
import { buildServer } from '../src/app';
import { connectDatabase } from '../src/db/database';
import { createSmtpMailer } from '../src/mail/smtp-mailer';
import { storedPushGateway } from '../src/notifications/stored-push-gateway';
import { createDiskFileStore } from '../src/storage/disk-file-store';
import { systemClock } from '../src/time/clock';

/** `GET /events/:eventId` */
export function nameOf({ method, url }: RouteOptions): string {
  return `${String(method)} ${url}`;
}

/** Every route that the server registers, without the HEAD twin that Fastify gives each GET. */
export async function listRoutes(): Promise<RouteOptions[]> {
  // This server never listens, so none of its parts connects to anything.
  const { app } = await buildServer({
    db: connectDatabase('postgres://localhost'),
    mailer: createSmtpMailer('smtp://localhost', 'bunting@localhost'),
    push: storedPushGateway,
    fileStore: createDiskFileStore('data/files'),
    clock: systemClock,
    publicUrl: 'http://localhost',
    founderEmails: [],
    trustedProxies: [],
    appOrigins: [],
    logLevel: 'silent',
  });
  const routes: RouteOptions[] = [];
  app.addHook('onRoute', (route) => {
    if (route.method !== 'HEAD') routes.push(route);
  });
  await app.ready();
  await app.close();
  return routes;
}
