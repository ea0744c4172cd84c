// The production entry: reads the settings, makes the real parts, and listens.
import closeWithGrace from 'close-with-grace';
import { buildServer } from './app';
import { connectDatabase } from './db/database';
import { migrateDatabase } from './db/migrate';
import { describeError } from './http/describe-error';
import { createSmtpMailer } from './mail/smtp-mailer';
import { storedPushGateway } from './notifications/stored-push-gateway';
import { readSettings } from './settings';
import { createDiskFileStore } from './storage/disk-file-store';
import { systemClock } from './time/clock';

const SHUTDOWN_GRACE_MS = 30_000;

try {
  const settings = readSettings(process.env);
  const db = connectDatabase(settings.DATABASE_URL);
  await migrateDatabase(db);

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
  await app.listen({ host: settings.HOST, port: settings.PORT });

  closeWithGrace({ delay: SHUTDOWN_GRACE_MS }, async ({ err }) => {
    if (err) app.log.error(describeError(err), 'Stopping after an unexpected error');
    await app.close();
  });
} catch (error) {
  console.error(`Bunting could not start.\n${describeError(error).reason}`);
  process.exit(1);
}
