import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { connectDatabase } from '../../server/src/db/database';
import { createTransact } from '../../server/src/db/transact';
import { systemClock } from '../../server/src/time/clock';
import { clientOf } from './client';
import { createEmptyDatabase } from './database';
import { freePort } from './free-port';
import { startInbox } from './inbox';

const NODE_MAIN = [process.execPath, 'server/dist/main.js'];

/** One process of the built server (`npm run build`), once it answers. It rejects with the log if it stops first. */
async function spawnServer(settings, [program, ...args] = NODE_MAIN) {
  const port = settings.PORT ?? (await freePort());
  const url = `http://127.0.0.1:${port}`;
  const child = spawn(program, args, {
    env: { ...process.env, PUBLIC_URL: url, ...settings, PORT: port },
  });
  const closed = once(child, 'close');
  let log = '';
  for (const output of [child.stdout, child.stderr]) output.on('data', (chunk) => (log += chunk));

  while (!log.includes('Server listening')) {
    if (child.exitCode !== null) throw await closed.then(() => new Error(log));
    await sleep(20);
  }
  // Under `npm start`, the server is not the child itself.
  const pid = Number(/"pid":(\d+)/.exec(log)[1]);
  return {
    url,
    port,
    pid,
    visitor: clientOf(url),
    log: () => log,
    /** Gives the exit code. npm could not pass SIGKILL on, so that one goes straight to the server. */
    async kill(signal = 'SIGKILL') {
      if (signal !== 'SIGKILL' || pid === child.pid) child.kill(signal);
      else if (child.stdout.readable) process.kill(pid, signal);
      return (await closed)[0];
    },
  };
}

/** The production build on an empty database, with the real clock. `createBoard` takes it like an in-process server. */
export async function startProduction(overrides?, command?) {
  const [database, inbox, filesDir] = await Promise.all([
    createEmptyDatabase(),
    startInbox(),
    mkdtemp(join(tmpdir(), 'bunting-files-')),
  ]);
  const usual = {
    DATABASE_URL: database.url,
    SMTP_URL: inbox.url,
    MAIL_FROM: 'events@school.example.org',
    FOUNDER_EMAILS: '*',
    FILES_DIR: filesDir,
  };
  const settings = { ...usual, ...(await overrides?.(usual)) };
  const processes = [];

  async function addProcess(more = {}) {
    const server = await spawnServer({ ...settings, ...more }, command);
    processes.push(server);
    return server;
  }

  const db = connectDatabase(database.url, { query_timeout: 0 });

  async function stop() {
    // Not awaited, since a test that failed may have left a transaction open.
    void db.$client.end();
    await Promise.all(processes.map((server) => server.kill()));
    await Promise.all([inbox.stop(), database.drop(), rm(filesDir, { recursive: true, force: true })]);
  }

  const first = await addProcess().catch(async (error) => {
    await stop();
    throw error;
  });
  return {
    ...first,
    inbox,
    filesDir,
    databaseUrl: database.url,
    addProcess,
    app: {
      transact: createTransact({ db, clock: systemClock, publicUrl: first.url }, () => undefined, console),
    },
    sql: async (statement, values?) => (await db.$client.query(statement, values)).rows,
    stop,
  };
}

/** A time that lies ahead on the real clock. */
export const FAR_AHEAD = { startsLocal: '2098-10-30T14:00', endsLocal: '2098-10-30T15:00' };
