import { once } from 'node:events';
import { Agent, request } from 'node:http';
import { expect, test } from 'vitest';
import { SMTP_CONNECTIONS } from '../../server/src/mail/smtp-mailer';
import { holdLock, startCarnival, untilBlocked, untilMailIsOut } from './support/carnival';
import { newAddress } from './support/placeholders';
import { until } from './support/until';

const NPM_START = ['npm', 'start', '--no-update-notifier'];

function untilStopping(server) {
  return until(() => server.log().includes('Stopping'));
}

/** Over a connection that stays open afterwards, as a proxy's does. */
function patchEvent(server, { token }, event, changes) {
  const headers = { authorization: `Bearer ${token}`, 'content-type': 'application/json' };
  const agent = new Agent({ keepAlive: true });
  return request(server.url + event.path, { method: 'PATCH', headers, agent }).end(JSON.stringify(changes));
}

// The first spends most of its time waiting for the server's time-outs, so the others run beside it.

test.concurrent(
  'a silent mail server does not outlast the grace, and its mail goes out later',
  async (context) => {
    const { server, network, board, event, spot } = await startCarnival(context, NPM_START);
    const addresses = Array.from({ length: 20 }, newAddress);
    for (const address of addresses) await event.signUp(address, spot);
    await untilMailIsOut(server);

    network.mail.silence();
    await board.editor.post(`${event.path}/announcements`, {
      subject: 'Rain plan',
      body: 'We are in the gym.',
    });
    // Tried one after another, this many would take several time-outs. A row that is being sent is locked.
    const beingSent = () => server.sql(`select from outbox where status = 'waiting' and xmax <> 0`);
    await until(async () => (await beingSent()).length > 2 * SMTP_CONNECTIONS);

    // Past its grace, the server exits with 1.
    expect(await server.kill('SIGTERM')).toBe(0);

    network.mail.restore();
    await server.addProcess();
    await untilMailIsOut(server);
    for (const address of addresses) expect(server.inbox.to(address)).toHaveLength(2);
  },
);

test.concurrent('SIGTERM to `npm start` lets the request and the email under way finish', async (context) => {
  const { server, board, event, spot } = await startCarnival(context, NPM_START);
  const answerAgain = server.inbox.holdAnswers();
  await event.signUp('pat@example.org', spot);
  await until(() => server.inbox.to('pat@example.org')[0]);
  const release = await holdLock(server, 'select from events for update');
  const answered = once(patchEvent(server, board.editor, event, { title: 'Harvest Fair' }), 'response');
  await untilBlocked(server);

  const exited = server.kill('SIGTERM');
  await untilStopping(server);
  await release();
  answerAgain();

  const [answer] = await answered;
  expect(answer.resume().statusCode).toBe(200);
  expect(await exited).toBe(0);
  expect(await server.sql('select title from events')).toEqual([{ title: 'Harvest Fair' }]);
  expect(await server.sql('select distinct status from outbox')).toEqual([{ status: 'sent' }]);
});

test.concurrent(
  'a request whose client has left is finished before the database is closed',
  async (context) => {
    const { server, board, event } = await startCarnival(context);
    const release = await holdLock(server, 'lock table members');
    const headers = { authorization: `Bearer ${board.editor.token}` };
    const abandoned = request(`${server.url}${event.path}/plan`, { headers }).end();
    await untilBlocked(server, '%from "members"%');
    await once(abandoned.destroy(), 'error');

    const exited = server.kill('SIGTERM');
    await untilStopping(server);
    await release();
    expect(await exited).toBe(0);
    expect(server.log()).not.toContain('failed');
  },
);

// Ctrl-C and systemd signal both npm and the server, and npm passes its own on.
test.concurrent.for(['SIGTERM', 'SIGINT'])('a repeated %s cuts nothing short', async (signal, context) => {
  const { server, event, spot } = await startCarnival(context);
  const release = await holdLock(server, 'select from spots for update');
  const underWay = event.trySignUp('pat@example.org', spot);
  await untilBlocked(server);

  const exited = server.kill(signal);
  await untilStopping(server);
  process.kill(server.pid, signal);
  await release();
  expect((await underWay).status).toBe(201);
  expect(await exited).toBe(0);
});
