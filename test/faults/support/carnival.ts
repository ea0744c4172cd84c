import { createBoard } from '../../support/board';
import { holdOpen } from '../../support/held-open';
import { FAR_AHEAD, startProduction } from '../../support/production';
import { proxyDatabase, proxyMail } from './proxy';
import { until } from './until';

/** A test's own production server, with an event and a roomy spot. It reaches its database and mail by proxies. */
export async function startCarnival({ onTestFinished }, command?) {
  const network = {};
  const server = await startProduction(async (usual) => {
    network.database = await proxyDatabase(usual.DATABASE_URL);
    network.mail = await proxyMail(usual.SMTP_URL);
    return { DATABASE_URL: network.database.url, SMTP_URL: network.mail.url };
  }, command);
  onTestFinished(() => Promise.all([server.stop(), network.database.stop(), network.mail.stop()]));

  const board = await createBoard(server);
  const event = await board.addEvent(FAR_AHEAD);
  const spot = await event.addSpot({ ...FAR_AHEAD, needed: 100 });
  await untilMailIsOut(server);
  return { server, network, board, event, spot };
}

/** Runs a statement that takes locks, and gives a function that lets go of them. */
export function holdLock(server, statement) {
  return holdOpen(server, async ({ tx }, pause) => {
    await tx.execute('set local idle_in_transaction_session_timeout = 0');
    await tx.execute(statement);
    await pause();
  });
}

/** Waits until a statement, or one like this pattern, is waiting for a lock. */
export function untilBlocked(server, pattern = '%') {
  const waiting = `select from pg_stat_activity where datname = current_database()
    and wait_event_type = 'Lock' and query like $1`;
  return until(async () => (await server.sql(waiting, [pattern])).length > 0);
}

export function untilMailIsOut(server) {
  return until(async () => (await server.sql(`select from outbox where status = 'waiting'`)).length === 0);
}
