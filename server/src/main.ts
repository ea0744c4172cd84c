// The production entry: reads the settings, makes the real parts, and listens.
import { access, constants, mkdir } from 'node:fs/promises';
import closeWithGrace from 'close-with-grace';
import type { FastifyInstance } from 'fastify';
import { buildServer } from './app';
import { connectDatabase } from './db/database';
import { migrateDatabase } from './db/migrate';
import { describeError } from './http/describe-error';
import { createSmtpMailer } from './mail/smtp-mailer';
import { storedPushGateway } from './notifications/stored-push-gateway';
import { readSettings, type Settings } from './settings';
import { createDiskFileStore } from './storage/disk-file-store';
import { systemClock } from './time/clock';

const SHUTDOWN_GRACE_MS = 30_000;
const STOP_SIGNALS: closeWithGrace.Signals[] = ['SIGTERM', 'SIGINT'];

function blame(setting: keyof Settings): (error: unknown) => never {
  return (error) => {
    throw new Error(`${setting}: can't be used (${describeError(error).reason})`);
  };
}

async function requireWritableFolder(folder: string): Promise<void> {
  await mkdir(folder, { recursive: true, mode: 0o700 });
  await access(folder, constants.W_OK);
}

function stopGracefully(app: FastifyInstance): void {
  const options = { delay: SHUTDOWN_GRACE_MS, logger: app.log, skip: STOP_SIGNALS };
  const grace = closeWithGrace(options, async ({ err }) => {
    if (err) app.log.error(describeError(err), 'Stopping after an unexpected error');
    else app.log.info('Stopping once the work under way is done');
    await app.close();
  });
  // close-with-grace would exit at a second signal, and npm repeats the one that Ctrl-C or systemd sent to both.
  const signalled = new Promise((resolve) => STOP_SIGNALS.forEach((signal) => process.on(signal, resolve)));
  void signalled.then(() => grace.close());
}

try {
  const settings = readSettings(process.env);
  await requireWritableFolder(settings.FILES_DIR).catch(blame('FILES_DIR'));
  const db = connectDatabase(settings.DATABASE_URL);
  await migrateDatabase(db).catch(blame('DATABASE_URL'));

  const { app } = await buildServer({
    db,
    mailer: createSmtpMailer(settings.SMTP_URL, settings.MAIL_FROM),
    push: storedPushGateway,
    fileStore: createDiskFileStore(settings.FILES_DIR),
    clock: systemClock,
    publicUrl: settings.PUBLIC_URL,
    founderEmails: settings.FOUNDER_EMAILS,
    trustedProxies: settings.TRUST_PROXY ?? ['loopback'],
    appOrigins: [],
    logLevel: 'info',
  });
  stopGracefully(app);
  await app.listen({ host: settings.HOST, port: settings.PORT });
} catch (error) {
  console.error(`Bunting could not start.\n${describeError(error).reason}`);
  process.exit(1);
}
