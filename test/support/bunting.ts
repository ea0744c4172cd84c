import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { buildServer } from '../../server/src/app';
import { connectDatabase } from '../../server/src/db/database';
import { migrateDatabase } from '../../server/src/db/migrate';
import { createSmtpMailer } from '../../server/src/mail/smtp-mailer';
import { storedPushGateway } from '../../server/src/notifications/stored-push-gateway';
import { createDiskFileStore } from '../../server/src/storage/disk-file-store';
import { toInstant } from '../../server/src/time/zones';
import { clientOf } from './client';
import { createEmptyDatabase } from './database';
import { freePort } from './free-port';
import { startInbox } from './inbox';

export const ZONE = 'America/New_York';

/** Stands still until a test moves it. It starts on Friday, October 1, 2027. */
function createClock() {
  let now = toInstant('2027-10-01T12:00', ZONE);
  return {
    now: () => now,
    set: (local, zone = ZONE) => (now = toInstant(local, zone)),
    addSeconds: (seconds) => (now = new Date(now.getTime() + seconds * 1000)),
  };
}

/** The whole server in this process, on an empty database, a real SMTP listener and a clock of the test's own. */
export async function startBunting(parts = {}) {
  const [database, inbox, filesDir] = await Promise.all([
    createEmptyDatabase(),
    startInbox(),
    mkdtemp(join(tmpdir(), 'bunting-files-')),
  ]);
  const db = connectDatabase(database.url);
  await migrateDatabase(db);

  const clock = createClock();
  const port = await freePort();
  const url = `http://127.0.0.1:${port}`;
  const server = await buildServer({
    db,
    clock,
    mailer: createSmtpMailer(inbox.url, 'events@school.example.org'),
    push: storedPushGateway,
    fileStore: createDiskFileStore(filesDir),
    publicUrl: url,
    founderEmails: '*',
    trustedProxies: ['loopback'],
    appOrigins: [],
    logLevel: 'error',
    ...parts,
  });
  await server.app.listen({ host: '127.0.0.1', port });

  return {
    ...server,
    url,
    databaseUrl: database.url,
    clock,
    inbox,
    filesDir,
    visitor: clientOf(url),
    sql: async (statement, values?) => (await db.$client.query(statement, values)).rows,
    /** All that an address has received, once whatever is due has gone out. */
    async mailTo(address) {
      await server.deliverMail();
      return inbox.to(address);
    },
    /** Lets the inbox accept mail again, and the longest wait between two tries pass. */
    async endMailOutage() {
      await server.deliverMail();
      inbox.comeBack();
      clock.addSeconds(300);
      await server.deliverMail();
    },
    async stop() {
      const closed = server.app.close();
      server.app.server.closeAllConnections();
      await closed;
      await Promise.all([inbox.stop(), database.drop(), rm(filesDir, { recursive: true, force: true })]);
    },
  };
}
