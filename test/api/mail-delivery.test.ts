import { sql } from 'drizzle-orm';
import { expect } from 'vitest';
import { createBoard } from '../support/board';
import { holdOpen } from '../support/held-open';
import { FAR_AHEAD, startProduction } from '../support/production';
import { test } from '../support/server-test';

const PAT = 'pat@example.org';

test('a confirmation accepted while SMTP is down arrives after kill -9 and a restart', async ({
  onTestFinished,
}) => {
  const production = await startProduction();
  onTestFinished(production.stop);
  const event = await (await createBoard(production)).addEvent(FAR_AHEAD);
  production.inbox.goDown();
  await event.signUp(PAT, await event.addSpot(FAR_AHEAD));
  await production.kill('SIGKILL');
  await production.addProcess();
  production.inbox.comeBack();
  await expect.poll(() => production.inbox.to(PAT)).toHaveLength(1);
});

test.for([
  { login: '535 5.7.8 Authentication failed' },
  { data: '550 5.4.5 Daily sending quota exceeded' },
  { recipient: { [PAT]: '550 Sending limit reached' } },
  { recipient: { [PAT]: '554 5.7.1 Relay access denied' } },
  { recipient: { [PAT]: '451 4.7.1 Greylisted' } },
])('nothing is lost to %o', async (answers, { bunting, event, spot }) => {
  await bunting.deliverMail();
  await bunting.inbox.hangUp();
  Object.assign(bunting.inbox.answers, answers);
  await event.signUp(PAT, spot);
  expect(await bunting.mailTo(PAT)).toEqual([]);
  expect(await event.list('signups')).toMatchObject([{ confirmation: 'waiting' }]);
  await bunting.endMailOutage();
  expect(await bunting.mailTo(PAT)).toHaveLength(1);
});

test('a refused recipient is final, holds up nobody, and can be sent to again', async ({
  bunting,
  board,
  event,
  spot,
}) => {
  bunting.inbox.answers.recipient[PAT] = '550 5.1.1 User unknown in relay recipient table';
  const { id } = await event.signUp(PAT, spot);
  await event.signUp('sam@example.org', spot);
  await bunting.endMailOutage();
  expect(await event.list('signups')).toMatchObject([{ confirmation: 'refused' }, { confirmation: 'sent' }]);
  expect(await bunting.sql('select from outbox where content is not null or recipient is not null')).toEqual(
    [],
  );

  await board.editor.post(`${event.path}/signups/${id}/resend`);
  expect(await bunting.mailTo(PAT)).toHaveLength(1);
  expect((await event.list('signups'))[0].confirmation).toBe('sent');
});

test('waits double up to 5 minutes, editors hear of it after 10, and trying ends after 3 days', async ({
  bunting,
  board,
  event,
  spot,
}) => {
  await bunting.deliverMail();
  bunting.inbox.goDown();
  await event.signUp(PAT, spot);
  const stuck = async () => (await board.editor.get(`${board.path}/mail-health`)).stuckEmails;

  const waits = [];
  while (waits.length < 10) {
    expect(await stuck()).toBe(0);
    await bunting.deliverMail();
    const [{ next }] = await bunting.sql(
      `select next_attempt_at as next from outbox where status = 'waiting'`,
    );
    waits.push((next - bunting.clock.now()) / 1000);
    bunting.clock.addSeconds(waits.at(-1));
  }
  expect(waits).toEqual([1, 2, 4, 8, 16, 32, 64, 128, 256, 300]);
  expect(await stuck()).toBe(1);

  for (const [now, confirmation] of [
    ['2027-10-04T11:50', 'waiting'],
    ['2027-10-04T12:00', 'expired'],
  ]) {
    bunting.clock.set(now);
    await bunting.deliverMail();
    expect(await event.list('signups')).toMatchObject([{ confirmation }]);
  }
});

test('after an outage, mail to one address about one event arrives in order', async ({
  bunting,
  board,
  event,
  spot,
}) => {
  bunting.inbox.goDown();
  const { token } = await event.signUp(PAT, spot);
  await bunting.deliverMail();
  bunting.inbox.comeBack();
  await board.editor.patch(event.path, { location: 'Gym' });
  await bunting.visitor.post(`/cancel/${token}`);
  await event.signUp(PAT, spot);
  expect(await bunting.mailTo(PAT)).toEqual([]);

  await bunting.endMailOutage();
  expect(bunting.inbox.to(PAT).map(({ subject }) => subject.split(':')[0])).toEqual([
    "You're signed up",
    'Changed',
    'Shift cancelled',
    "You're signed up",
  ]);
});

test('a sign-in code goes ahead of a large announcement', async ({ bunting, board, event }) => {
  const spot = await event.addSpot({ needed: 100 });
  await Promise.all(
    Array.from({ length: 100 }, (_, parent) => event.signUp(`parent${parent}@example.org`, spot)),
  );
  await bunting.deliverMail();
  bunting.inbox.emails.length = 0;
  bunting.inbox.goDown();
  await board.editor.post(`${event.path}/announcements`, { subject: 'Parking', body: 'Use the staff lot.' });
  await bunting.visitor.post('/auth/code', { email: board.viewer.email });
  await bunting.endMailOutage();

  expect(bunting.inbox.emails).toHaveLength(101);
  expect(bunting.inbox.emails.findIndex(({ subject }) => subject.includes('code'))).toBeLessThan(40);
});

test('a sign-in email expires with its code', async ({ bunting, board }) => {
  await bunting.deliverMail();
  bunting.inbox.goDown();
  await bunting.visitor.post('/auth/code', { email: board.admin.email });
  bunting.clock.addSeconds(600);
  await bunting.endMailOutage();
  expect(bunting.inbox.to(board.admin.email)).toEqual([]);
});

test('cancelling neither waits for a reminder that is being sent, nor lets it go if that try fails', async ({
  bunting,
  event,
  spot,
}) => {
  const { token } = await event.signUp(PAT, spot);
  await bunting.deliverMail();
  bunting.inbox.goDown();
  bunting.clock.set('2027-10-29T09:00');
  await bunting.sweep();
  const failTheTry = await holdOpen(bunting, ({ tx }, pause) =>
    tx.execute(sql`select from outbox for update`).then(pause),
  );
  await bunting.visitor.post(`/cancel/${token}`);
  await failTheTry();
  await bunting.endMailOutage();
  expect(bunting.inbox.to(PAT).map(({ subject }) => subject.split(':')[0])).toEqual([
    "You're signed up",
    'Shift cancelled',
  ]);
});

test("a message that is rejected for its content doesn't hold up its recipient's later mail", async ({
  bunting,
  board,
  event,
  spot,
}) => {
  await event.signUp(PAT, spot);
  bunting.inbox.answers.data = '554 5.7.1 Message rejected as spam';
  await board.editor.post(`${event.path}/announcements`, { subject: 'Free prizes', body: 'Win!' });
  await bunting.deliverMail();
  bunting.inbox.comeBack();
  await board.editor.delete(event.path);
  expect((await bunting.mailTo(PAT)).at(-1).subject).toMatch(/^Event cancelled/);
});

test('a mistyped address gets none of the mail that was waiting when it was corrected', async ({
  bunting,
  board,
  event,
  spot,
}) => {
  bunting.inbox.goDown();
  const { id } = await event.signUp('pta@example.org', spot);
  await board.editor.post(`${event.path}/announcements`, { subject: 'Gate code', body: '1234' });
  await board.editor.patch(`${event.path}/signups/${id}`, { email: PAT });
  await bunting.endMailOutage();
  expect([bunting.inbox.to('pta@example.org').length, bunting.inbox.to(PAT).length]).toEqual([0, 1]);
});
