import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import getPort from 'get-port';
import { connectDatabase } from '../../server/src/db/database';
import { createTransact } from '../../server/src/db/transact';
import { systemClock } from '../../server/src/time/clock';
import { clientOf } from './client';
import { createEmptyDatabase } from './database';
import { startInbox } from './inbox';

/** One process of the built server (`npm run build`), once it answers. It rejects with the log if it stops first. */
export async function spawnServer(settings) {
  const port = settings.PORT ?? (await getPort({ host: '127.0.0.1' }));
  const url = `http://127.0.0.1:${port}`;
  const child = spawn(process.execPath, ['server/dist/main.js'], {
    env: { ...process.env, PUBLIC_URL: url, ...settings, PORT: port },
  });
  const closed = once(child, 'close');
  let log = '';
  for (const output of [child.stdout, child.stderr]) output.on('data', (chunk) => (log += chunk));

  while (!log.includes('Server listening')) {
    if (child.exitCode !== null) throw await closed.then(() => new Error(log));
    await sleep(20);
  }
  return {
    url,
    port,
    pid: child.pid,
    visitor: clientOf(url),
    log: () => log,
    /** Gives the exit code. */
    async kill(signal = 'SIGKILL') {
      child.kill(signal);
      return (await closed)[0];
    },
  };
}

/** The production build on an empty database, with the real clock. `createBoard` takes it like an in-process server. */
export async function startProduction(overrides?) {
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
    const server = await spawnServer({ ...settings, ...more });
    processes.push(server);
    return server;
  }

  const first = await addProcess();
  const db = connectDatabase(database.url);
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
    async stop() {
      await Promise.all([...processes.map((server) => server.kill()), db.$client.end()]);
      await Promise.all([inbox.stop(), database.drop(), rm(filesDir, { recursive: true, force: true })]);
    },
  };
}

/** A time that lies ahead on the real clock. */
export const FAR_AHEAD = { startsLocal: '2098-10-30T14:00', endsLocal: '2098-10-30T15:00' };
