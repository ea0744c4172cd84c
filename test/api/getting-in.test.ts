import { expect } from 'vitest';
import { createOtherBoard } from '../support/board';
import { startBunting } from '../support/bunting';
import { clientOf } from '../support/client';
import { codeIn } from '../support/inbox';
import { test } from '../support/server-test';

const GROUP = {
  name: 'Maple Grove PTO',
  timezone: 'America/Chicago',
  currency: 'usd',
  adminName: 'Sam Ortiz',
  email: 'sam@example.org',
};
const DAY = 24 * 60 * 60;

const verify = (bunting, email, code) => bunting.visitor.send('POST', '/auth/verify', { email, code });
const otherThan = (code) => (code === '000000' ? '000001' : '000000');

async function askForCode(bunting, email) {
  await bunting.deliverMail();
  await bunting.visitor.post('/auth/code', { email });
  return codeIn((await bunting.mailTo(email)).at(-1));
}

test('a group exists once the code in the email that names it is entered', async ({ bunting }) => {
  expect((await bunting.visitor.send('POST', '/orgs', GROUP)).status).toBe(202);
  expect(await bunting.sql('select from organizations')).toEqual([]);

  const [email] = await bunting.mailTo(GROUP.email);
  expect(email.subject).toContain(GROUP.name);
  const { body } = await verify(bunting, ' Sam@Example.org ', codeIn(email).replace(/.../, '$& '));
  expect(await clientOf(bunting.url, body.token).get('/orgs')).toMatchObject([
    { name: GROUP.name, timezone: 'America/Chicago', currency: 'USD', role: 'admin', today: '2027-10-01' },
  ]);
});

test("a stranger's pending group is not founded by an ordinary sign-in", async ({ bunting, board }) => {
  const code = await askForCode(bunting, board.admin.email);
  await bunting.visitor.post('/orgs', { ...GROUP, name: 'Slipped in', email: board.admin.email });
  expect((await verify(bunting, board.admin.email, code)).status).toBe(200);
  expect(await board.admin.get('/orgs')).toHaveLength(1);
});

test('only listed founders may start a group', async ({ onTestFinished }) => {
  const bunting = await startBunting({ founderEmails: ['priya@example.org'] });
  onTestFinished(bunting.stop);
  const { status, body } = await bunting.visitor.send('POST', '/orgs', GROUP);
  expect([status, body.code]).toEqual([403, 'not_a_founder']);
  expect(await bunting.mailTo(GROUP.email)).toEqual([]);
});

test('an unknown time zone is refused by name', async ({ bunting }) => {
  const { body } = await bunting.visitor.send('POST', '/orgs', { ...GROUP, timezone: 'Mars/Olympus' });
  expect(body.fields).toEqual({ timezone: 'Choose a time zone.' });
});

test('an address without an invitation gets no code', async ({ bunting }) => {
  const { status, body } = await bunting.visitor.send('POST', '/auth/code', { email: 'nobody@example.org' });
  expect([status, body.message]).toEqual([404, 'No invitation found for this email.']);
});

test('a code works once, also when it is entered twice at the same moment', async ({
  bunting,
  board: { viewer },
}) => {
  const code = await askForCode(bunting, viewer.email);
  const answers = await Promise.all([1, 2].map(() => verify(bunting, viewer.email, code)));
  expect(answers.map(({ status }) => status).sort()).toEqual([200, 400]);
});

test('a code dies after 10 minutes, and after 5 wrong tries', async ({
  bunting,
  board: { viewer, editor },
}) => {
  const stale = await askForCode(bunting, editor.email);
  bunting.clock.addSeconds(600);
  expect((await verify(bunting, editor.email, stale)).body.message).toBe(
    'That code no longer works. Ask for a new one.',
  );

  const code = await askForCode(bunting, viewer.email);
  await Promise.all([1, 2, 3, 4, 5].map(() => verify(bunting, viewer.email, otherThan(code))));
  expect((await verify(bunting, viewer.email, code)).status).toBe(400);
});

test('wrong tries count for a rolling hour, whatever new codes are asked for', async ({
  bunting,
  board: { viewer },
}) => {
  for (let round = 0; round < 5; round++) {
    const code = await askForCode(bunting, viewer.email);
    await Promise.all([1, 2].map(() => verify(bunting, viewer.email, otherThan(code))));
  }
  expect((await verify(bunting, viewer.email, await askForCode(bunting, viewer.email))).status).toBe(429);
  bunting.clock.addSeconds(3600);
  expect((await verify(bunting, viewer.email, await askForCode(bunting, viewer.email))).status).toBe(200);
});

test('an address gets at most 10 codes an hour', async ({ bunting, board: { viewer } }) => {
  const answers = await Promise.all(
    Array.from({ length: 12 }, () => bunting.visitor.send('POST', '/auth/code', { email: viewer.email })),
  );
  expect(answers.filter(({ status }) => status === 429)).toHaveLength(2);
});

test('neither a code nor a token can be read from the database', async ({ bunting, board: { viewer } }) => {
  const code = await askForCode(bunting, viewer.email);
  const stored = JSON.stringify(
    await Promise.all(['sign_in_codes', 'tokens', 'outbox'].map((table) => bunting.sql(`table ${table}`))),
  );
  expect(stored).not.toMatch(new RegExp(`\\b${code}\\b`));
  expect(stored).not.toContain(viewer.token);
});

test('a token expires after 90 days without use, and at sign-out', async ({
  bunting,
  board: { viewer, editor },
}) => {
  bunting.clock.addSeconds(89 * DAY);
  await editor.get('/orgs');
  bunting.clock.addSeconds(2 * DAY);
  expect((await viewer.send('GET', '/orgs')).status).toBe(401);
  await editor.post('/auth/sign-out');
  expect((await editor.send('GET', '/orgs')).status).toBe(401);
});

test("another organization's event looks like none at all", async ({ bunting, event }) => {
  const { admin } = await createOtherBoard(bunting);
  const [theirs, none] = await Promise.all(
    [event.path, `/events/${crypto.randomUUID()}`].map((path) => admin.send('GET', path)),
  );
  expect([theirs.status, theirs.body]).toEqual([404, none.body]);
});
