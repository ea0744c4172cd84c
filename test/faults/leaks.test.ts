import { DrizzleQueryError } from 'drizzle-orm';
import Fastify from 'fastify';
import { expect, test } from 'vitest';
import { newSecret } from '../../server/src/auth/secrets';
import { logOptions } from '../../server/src/http/log-options';
import { createBoard } from '../support/board';
import { codeIn, linksIn } from '../support/inbox';
import { startProduction } from '../support/production';
import { untilMailIsOut } from './support/carnival';
import { READING_ROUTES, ROUTES } from './support/route-rules';
import { shareProduction } from './support/shared-production';
import { createStage, newSession } from './support/stage';
import { tablesOf } from './support/tables';
import { until } from './support/until';

const shared = await shareProduction();
const stage = await createStage(shared.server, shared.board).fill();

test('when all works and when all fails, the log holds no secret and no answer shows the insides', async (context) => {
  const server = await startProduction();
  context.onTestFinished(server.stop);
  const board = await createBoard(server);
  const sendAsAdmin = async (call) => call.sendAs(await newSession(server, board.admin));
  for (const route of ROUTES) await sendAsAdmin(await createStage(server, board).prepare(route));

  // Mail servers quote the address that they turn down.
  const calls = await createStage(server, board).prepareAll(ROUTES);
  const { path, body } = calls.find(({ route }) => route === 'POST /public/:slug/signups');
  server.inbox.answers.recipient['pat@example.org'] = '452 4.2.2 <pat@example.org>: mailbox full';
  await server.visitor.post(path, { ...body, email: 'pat@example.org' });
  await until(() => server.log().includes('mailbox full'));
  server.inbox.comeBack();
  await untilMailIsOut(server);

  // A failed query's error holds its parameters. Only what it takes to get past the guard stays whole.
  for (const table of await tablesOf(server)) {
    if (!['tokens', 'members', 'organizations', 'events', 'files'].includes(table))
      await server.sql(`alter table ${table} rename to lost_${table}`);
  }
  const failed = [];
  for (const call of calls) {
    const { status, body, text } = await sendAsAdmin(call);
    expect(text, call.route).not.toMatch(/does not exist|Failed query|node_modules|\.[jt]s:\d/);
    if (status < 500) continue;
    failed.push(call.route);
    if (typeof body === 'string') expect(body).toContain('Something went wrong on our side');
    else
      expect(body).toEqual({
        code: 'server_error',
        message: 'Something went wrong on our side. Please try again.',
      });
  }
  expect(failed).toEqual(
    expect.arrayContaining(['POST /auth/verify', 'GET /cancel/:token', 'GET /events/:eventId']),
  );
  await server.kill('SIGTERM');

  const log = server.log().replace(/"(time|pid)":\d+/g, '');
  expect(log).toContain('"route":"/cancel/:token"');
  const { emails } = server.inbox;
  const codes = emails.filter(({ subject }) => subject.includes('code')).map(codeIn);
  const links = emails.flatMap((email) => linksIn(email, 'cancel'));
  expect(Math.min(codes.length, links.length)).toBeGreaterThan(0);
  const secrets = [
    ...codes,
    ...links.map((link) => link.split('/').pop()),
    '@example.org',
    'Pat Lee',
    '555-0100',
  ];
  expect(secrets.filter((secret) => log.includes(secret))).toEqual([]);
  expect(log, "a member's token, or the mail server's password").not.toMatch(/[^\w-][\w-]{32}[^\w-]|:secret/);
});

test("Fastify's own log lines hold no token or address", async () => {
  let log = '';
  const app = Fastify({ logger: { ...logOptions('info'), stream: { write: (line) => (log += line) } } });
  const token = newSecret();
  const failedQuery = () =>
    new DrizzleQueryError('select', [token, 'pat@example.org'], new Error('No such table'));
  app.get('/cancel/:token', async (request, reply) => {
    request.log.error(failedQuery());
    reply.send('once').send('twice');
    throw failedQuery();
  });
  await app.inject(`/cancel/${token}`);
  await app.inject(`/nowhere/${token}`);

  for (const line of ['incoming request', 'Reply was already sent', 'No such table', 'not found'])
    expect(log).toContain(line);
  expect(log).not.toContain(token);
  expect(log).not.toContain('pat@example.org');
});

test("members never get a volunteer's token or a storage key, and the public never who signed up", async () => {
  const { server, board } = shared;
  const secrets = await server.sql(`
    select cancel_token as secret from signups union select browser_key_hash from signups
    union select storage_key from files union select hash from tokens except select null`);

  for (const route of READING_ROUTES.filter((route) => !route.includes(':token'))) {
    const { text } = await stage.call(board.admin, route);
    expect(
      secrets.filter(({ secret }) => text.includes(secret)),
      route,
    ).toEqual([]);
    expect(text, route).not.toMatch(/cancelToken|pushToken|storageKey/);
    if (route.includes(':slug')) expect(text, route).not.toMatch(/Pat Lee|parent\d+@|555-0100/);
  }
});

test('every page has a strict content security policy', async () => {
  const { server, board } = shared;
  const answers = [['an unknown link', await server.visitor.send('GET', '/cancel/unknown')]];
  for (const route of READING_ROUTES) answers.push([route, await stage.call(board.admin, route)]);
  const pages = answers.filter(([, { headers }]) => headers.get('content-type')?.includes('html'));
  expect(pages.map(([name]) => name)).toEqual(
    expect.arrayContaining([
      'an unknown link',
      'GET /app/*',
      'GET /public/:slug',
      'GET /events/:eventId/plan',
    ]),
  );

  for (const [name, { headers }] of answers) {
    const directives = headers.get('content-security-policy').split('; ');
    expect(directives, name).toEqual(
      expect.arrayContaining(["default-src 'none'", "base-uri 'none'", "frame-ancestors 'none'"]),
    );
    for (const directive of directives) {
      const [kind, ...sources] = directive.split(' ');
      // react-native-web writes its style sheet at run time.
      if (name === 'GET /app/*' && directive === "style-src 'self' 'unsafe-inline'") continue;
      const allowed =
        kind === 'script-src' ? /^'(self|sha256-.+)'$/ : /^('(none|self|sha256-.+)'|data:|blob:)$/;
      for (const source of sources) expect(source, `${name}: ${kind}`).toMatch(allowed);
    }
    expect(headers.get('referrer-policy'), name).toBe('no-referrer');
    expect(headers.get('x-content-type-options'), name).toBe('nosniff');
  }
});
