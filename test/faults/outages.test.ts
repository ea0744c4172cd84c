import { once } from 'node:events';
import { mkdir, readdir, rm, writeFile } from 'node:fs/promises';
import { request } from 'node:http';
import { join } from 'node:path';
import { expect, test } from 'vitest';
import { urlOfDatabase } from '../../dev/server/postgres';
import { startProduction } from '../support/production';
import { holdLock, startCarnival, untilBlocked, untilMailIsOut } from './support/carnival';
import { newAddress, receiptUpload } from './support/placeholders';
import { ROUTES } from './support/route-rules';
import { createStage } from './support/stage';
import { until } from './support/until';

const UNAVAILABLE = {
  status: 503,
  body: { code: 'unavailable', message: "Bunting can't reach its database. Please try again in a minute." },
};
const NEEDS_NO_DATABASE = /^GET \/(app.*|group-options|public\/:slug\/.*)?$/;

// The first spends most of its time waiting for the server's time-outs, so the others run beside it.

test.concurrent(
  'a database that goes silent gives a 503, and the locks left behind in it pass',
  async (context) => {
    const { server, network, board, event, spot } = await startCarnival(context);
    const release = await holdLock(server, 'select from spots for update');
    const underWay = event.trySignUp('pat@example.org', spot);
    await untilBlocked(server);

    network.database.silence();
    // The signup's transaction now gets the spot's lock, and PostgreSQL never hears that its caller has left.
    await release();
    const others = [server.visitor.send('GET', '/health'), board.admin.send('GET', event.path)];
    for (const answer of await Promise.all([underWay, ...others])) expect(answer).toMatchObject(UNAVAILABLE);

    network.database.restore();
    await until(async () => (await event.trySignUp('pat@example.org', spot)).status === 201);
    await untilMailIsOut(server);
    expect(await event.list('signups')).toHaveLength(1);
    expect(server.inbox.to('pat@example.org')).toHaveLength(1);
  },
);

test.concurrent(
  'while PostgreSQL is cut off every route says so, and then all is as before',
  async (context) => {
    const { server, network, board, event, spot } = await startCarnival(context);
    const calls = await createStage(server, board).prepareAll(
      ROUTES.filter((route) => !NEEDS_NO_DATABASE.test(route)),
    );
    const release = await holdLock(server, 'select from spots for update');
    const underWay = event.trySignUp('pat@example.org', spot);
    await untilBlocked(server);

    network.database.cut();
    await release();
    expect(await underWay).toMatchObject(UNAVAILABLE);
    for (const call of calls) {
      const { status, headers, body } = await call.sendAs(board.admin);
      const page = { status: 503, body: expect.stringContaining('try again in a minute') };
      expect({ status, body }, call.route).toEqual(
        headers.get('content-type').includes('html') ? page : UNAVAILABLE,
      );
    }

    network.database.restore();
    expect(await server.visitor.get('/health')).toEqual({ status: 'ok' });
    expect(await event.list('signups')).toEqual([]);
    await event.signUp('pat@example.org', spot);
    await untilMailIsOut(server);
    expect(server.inbox.to('pat@example.org')).toHaveLength(1);
  },
);

test.concurrent('no request waits for a silent mail server', async (context) => {
  const { server, board, event, spot } = await startCarnival(context);
  const answerAgain = server.inbox.holdAnswers();
  const { token } = await event.signUp('pat@example.org', spot);
  await until(() => server.inbox.to('pat@example.org')[0]);

  // More mail than the server has connections for, and changes to the very signup whose email hangs.
  const addresses = Array.from({ length: 25 }, newAddress);
  for (const address of addresses) await event.signUp(address, spot);
  await board.editor.patch(event.path, { location: 'Gym' });
  await server.visitor.post(`/cancel/${token}`);

  const tried = await server.sql('select kind from outbox where topic = $1 and attempts > 0', [event.id]);
  expect(tried, 'every request was answered before a single send had ended').toEqual([]);
  answerAgain();
  await untilMailIsOut(server);
  for (const address of addresses) expect(server.inbox.to(address)).toHaveLength(2);
});

test.concurrent("a files folder that can't be written gives a clear error and no record", async (context) => {
  const { server, board, event } = await startCarnival(context);
  const upload = async () => board.editor.send('POST', `${event.path}/files`, await receiptUpload());
  // A file in the folder's place stops even root, whom permissions don't.
  await rm(server.filesDir, { recursive: true });
  await writeFile(server.filesDir, '');

  expect(await upload()).toMatchObject({
    status: 503,
    body: { code: 'storage_unavailable', message: expect.stringContaining("file storage isn't working") },
  });
  expect(await event.list('files')).toEqual([]);

  await rm(server.filesDir);
  await mkdir(server.filesDir);
  expect((await upload()).status).toBe(201);
});

test.concurrent('an upload that loses the database leaves no file behind', async (context) => {
  const { server, network, board, event } = await startCarnival(context);
  const release = await holdLock(server, 'select from events for update');
  const underWay = board.editor.send('POST', `${event.path}/files`, await receiptUpload());
  await untilBlocked(server);

  network.database.cut();
  await release();
  expect(await underWay).toMatchObject(UNAVAILABLE);
  expect(await readdir(server.filesDir)).toEqual([]);
  expect(await server.sql('select from files')).toEqual([]);
});

test.concurrent.for([
  ['FILES_DIR', () => ({ FILES_DIR: `${import.meta.filename}/files` })],
  ['DATABASE_URL', () => ({ DATABASE_URL: urlOfDatabase('bunting_test_never_created') })],
])("a %s that can't be used at the start stops the server by name", async ([setting, overrides]) => {
  await expect(startProduction(overrides)).rejects.toThrow(
    `Bunting could not start.\n${setting}: can't be used (`,
  );
});

test.concurrent('an upload whose sender hangs up leaves no temporary file', async (context) => {
  const { server, board, event } = await startCarnival(context);
  const spool = join(server.filesDir, 'spool');
  await mkdir(spool);
  const { url } = await server.addProcess({ TMPDIR: spool });
  const upload = new Response(await receiptUpload());
  const bytes = Buffer.from(await upload.arrayBuffer());
  const headers = {
    authorization: `Bearer ${board.editor.token}`,
    'content-type': upload.headers.get('content-type'),
    'content-length': bytes.length,
  };

  // Once in the middle of the file, and once while waiting for the answer.
  for (const sent of [bytes.subarray(0, -80), bytes]) {
    const release = await holdLock(server, 'select from events for update');
    const abandoned = request(`${url}${event.path}/files`, { method: 'POST', headers });
    abandoned.write(sent);
    await (sent === bytes ? untilBlocked(server) : until(async () => (await readdir(spool)).length > 0));
    await once(abandoned.destroy(), 'error');
    await release();
    await until(async () => (await readdir(spool)).length === 0);
  }
  await until(async () => (await event.list('files')).length > 0);
  expect(await event.list('files')).toHaveLength(1);
});
