// `npm run dev`: the API, a mail inbox and Metro, on a database with a demo group in it.
import { parseArgs } from 'node:util';
import closeWithGrace from 'close-with-grace';
import { buildServer } from '../../server/src/app';
import { connectDatabase } from '../../server/src/db/database';
import { migrateDatabase } from '../../server/src/db/migrate';
import { describeError } from '../../server/src/http/describe-error';
import { createSmtpMailer } from '../../server/src/mail/smtp-mailer';
import { createDiskFileStore } from '../../server/src/storage/disk-file-store';
import { systemClock } from '../../server/src/time/clock';
import { seedDemoOnce, TEST_LOGINS } from '../demo/seed';
import { chooseAddresses, LOOPBACK } from './addresses';
import { printingCodes, startInbox } from './inbox';
import { localPushGateway } from './local-push-gateway';
import { startMetro, untilMetroAnswers } from './metro';
import { createDatabaseIfMissing, namedDatabase, urlOfDatabase } from './postgres';

try {
  const { lan } = parseArgs({ options: { lan: { type: 'boolean', default: false } } }).values;
  const databaseName = namedDatabase || 'bunting_dev';
  await createDatabaseIfMissing(databaseName);
  const db = connectDatabase(urlOfDatabase(databaseName));
  await migrateDatabase(db);

  const { host, ports } = await chooseAddresses(lan);
  const apiUrl = `http://${host}:${ports.api}`;
  const inbox = await startInbox(ports);
  const { app } = await buildServer({
    db,
    mailer: printingCodes(
      createSmtpMailer(`smtp://${LOOPBACK}:${ports.smtp}?ignoreTLS=true`, 'bunting@example.org'),
    ),
    push: localPushGateway,
    fileStore: createDiskFileStore('data/dev-files'),
    clock: systemClock,
    publicUrl: apiUrl,
    founderEmails: '*',
    trustedProxies: [],
    appOrigins: [host, 'localhost', LOOPBACK].map((name) => `http://${name}:${ports.metro}`),
    logLevel: 'warn',
  });
  await app.transact(seedDemoOnce);

  // Here Metro serves the app, so links to it in emails are sent on there.
  const metroUrl = `http://${host}:${ports.metro}`;
  app.addHook('onRequest', async (request, reply) => {
    if (request.url.startsWith('/app/')) await reply.redirect(metroUrl + request.url);
  });
  await app.listen({ host: lan ? '0.0.0.0' : 'localhost', port: ports.api });

  const metro = startMetro({ port: ports.metro, lan, apiUrl });
  const shutdown = closeWithGrace({ logger: false }, async ({ err }) => {
    if (err) console.error(err);
    metro.kill();
    await app.close();
    await inbox.stop();
  });
  metro.on('exit', shutdown.close);
  await untilMetroAnswers(ports.metro);

  console.log(`
Bunting is running. The app's first load takes a minute while Metro builds it. Ctrl-C stops everything.

  App     ${metroUrl}
  Inbox   http://${LOOPBACK}:${ports.inbox}
  API     ${apiUrl}
  Phone   ${lan ? `exp://${host}:${ports.metro} in Expo Go` : 'npm run dev -- --lan'}

Test logins. Each one's code shows here and in the inbox.

${TEST_LOGINS.map(({ email, role }) => `  ${email.padEnd(22)}${role}`).join('\n')}
`);
} catch (error) {
  console.error(describeError(error).reason);
  process.exit(1);
}
