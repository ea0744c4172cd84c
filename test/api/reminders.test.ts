import { expect } from 'vitest';
import { createBoard } from '../support/board';
import { linksIn } from '../support/inbox';
import { test } from '../support/server-test';

const PAT = 'pat@example.org';
const at = (startsLocal, endsLocal) => ({ startsLocal, endsLocal });

async function remindersAfterSweep(bunting, local?, zone?) {
  await bunting.deliverMail();
  if (local) bunting.clock.set(local, zone);
  await Promise.all([bunting.sweep(), bunting.sweep()]);
  await bunting.deliverMail();
  return bunting.inbox.emails.filter(({ subject }) => subject.startsWith('Reminder'));
}

test('acceptance check 6: one reminder at 09:00 the day before, and none for a signup made that day', async ({
  bunting,
  event,
  spot,
}) => {
  bunting.clock.set('2027-10-28T23:59');
  await event.signUp(PAT, spot);
  bunting.clock.set('2027-10-29T00:01');
  await event.signUp('late@example.org', spot);

  expect(await remindersAfterSweep(bunting, '2027-10-29T08:59')).toEqual([]);
  expect(await event.list('signups')).toMatchObject([{ reminder: 'scheduled' }, { reminder: 'none' }]);
  expect(await remindersAfterSweep(bunting, '2027-10-29T09:00')).toMatchObject([
    { recipients: [PAT], subject: 'Reminder: Fall Carnival, Sat, Oct 30' },
  ]);
  expect(await event.list('signups')).toMatchObject([
    { reminder: 'sent', reminderSentAt: '2027-10-29T13:00:00.000Z' },
    { reminderSentAt: null },
  ]);
  expect(await remindersAfterSweep(bunting, '2027-10-30T09:00')).toHaveLength(1);
});

test('the day before is a calendar day, also when the clocks go back', async ({ bunting, event }) => {
  await event.signUp(PAT, await event.addSpot(at('2027-11-07T23:30', '2027-11-08T00:00')));
  await event.signUp('monday@example.org', await event.addSpot(at('2027-11-08T00:00', '2027-11-08T01:00')));
  expect(await remindersAfterSweep(bunting, '2027-11-06T09:00')).toMatchObject([{ recipients: [PAT] }]);
});

test('a Los Angeles group is reminded by its own clock', async ({ bunting }) => {
  const zone = 'America/Los_Angeles';
  const evening = at('2028-05-10T18:00', '2028-05-10T19:00');
  const event = await (await createBoard(bunting, { timezone: zone })).addEvent(evening);
  await event.signUp(PAT, await event.addSpot(evening));
  expect(await remindersAfterSweep(bunting, '2028-05-09T08:59', zone)).toEqual([]);
  const [reminder] = await remindersAfterSweep(bunting, '2028-05-09T09:00', zone);
  expect(reminder.text).toContain('Wednesday, May 10, 2028\n6:00–7:00 PM PDT');
});

test("an address gets one reminder for each day, with that day's shifts", async ({
  bunting,
  event,
  spot,
}) => {
  await event.signUp(PAT, [
    spot,
    await event.addSpot({ title: 'Take down', ...at('2027-10-31T09:00', '2027-10-31T10:00') }),
  ]);
  await event.signUp(PAT, await event.addSpot({ title: 'Cake walk' }));
  await remindersAfterSweep(bunting, '2027-10-29T09:00');
  const reminders = await remindersAfterSweep(bunting, '2027-10-30T09:00');
  expect(reminders.map(({ text }) => text.match(/Ring toss|Cake walk|Take down/g))).toEqual([
    ['Ring toss', 'Cake walk'],
    ['Take down'],
  ]);
  expect(linksIn(reminders[0], 'cancel')).toHaveLength(2);
});

test('a crowd is reminded once each, also where an address has two shifts', async ({ bunting, event }) => {
  const spots = [await event.addSpot({ needed: 50 }), await event.addSpot({ needed: 50 })];
  const crowd = Array.from({ length: 45 }, (_, parent) => `parent${parent}@example.org`);
  await Promise.all(crowd.map((email) => event.trySignUp(email, spots)));

  const reminders = await remindersAfterSweep(bunting, '2027-10-29T09:00');
  expect(reminders.flatMap(({ recipients }) => recipients).sort()).toEqual(crowd.sort());
  expect(reminders.flatMap((reminder) => linksIn(reminder, 'cancel'))).toHaveLength(90);
});

test('a server that was down catches up on the day itself, for shifts that have not started', async ({
  bunting,
  event,
  spot,
}) => {
  await event.signUp('started@example.org', spot);
  await event.signUp(PAT, await event.addSpot(at('2027-10-30T16:00', '2027-10-30T17:00')));
  const reminders = await remindersAfterSweep(bunting, '2027-10-30T14:00');
  expect(reminders).toMatchObject([{ recipients: [PAT] }]);
  expect(reminders[0].text).not.toMatch(/tomorrow/i);
});

test('after a reminder, a move to another day brings one change email and a new reminder', async ({
  bunting,
  board,
  event,
  spot,
}) => {
  await event.signUp(PAT, spot);
  await remindersAfterSweep(bunting, '2027-10-29T09:00');
  await board.editor.patch(event.path, at('2027-11-06T14:00', '2027-11-06T18:00'));
  await remindersAfterSweep(bunting);
  await remindersAfterSweep(bunting, '2027-11-05T09:00');
  expect(
    bunting.inbox
      .to(PAT)
      .slice(1)
      .map(({ subject }) => subject),
  ).toEqual([
    'Reminder: Fall Carnival, Sat, Oct 30',
    'Changed: Fall Carnival, Sat, Nov 6',
    'Reminder: Fall Carnival, Sat, Nov 6',
  ]);
});

test('a swap on the day before keeps the right to a reminder, and earns no second one', async ({
  bunting,
  event,
  spot,
}) => {
  const other = await event.addSpot({ title: 'Cake walk' });
  const { token } = await event.signUp(PAT, spot);
  await remindersAfterSweep(bunting, '2027-10-29T08:00');
  await bunting.visitor.post(`/change/${token}`, { spotId: other.id });
  await remindersAfterSweep(bunting, '2027-10-29T09:00');
  await bunting.visitor.post(`/change/${token}`, { spotId: spot.id });
  expect(await remindersAfterSweep(bunting)).toMatchObject([{ text: expect.stringContaining('Cake walk') }]);
});

test('a corrected address is confirmed and reminded again', async ({ bunting, board, event, spot }) => {
  const { id, token } = await event.signUp('pta@example.org', spot);
  await remindersAfterSweep(bunting, '2027-10-29T09:00');
  await board.editor.patch(`${event.path}/signups/${id}`, { email: PAT });
  await remindersAfterSweep(bunting);
  expect(bunting.inbox.to(PAT).map(({ subject }) => subject.split(':')[0])).toEqual([
    "You're signed up",
    'Reminder',
  ]);
  expect((await bunting.visitor.send('GET', `/cancel/${token}`)).status).toBe(404);
});

test('cancelling withdraws a reminder that is waiting, and the shifts that remain get a fresh one', async ({
  bunting,
  event,
  spot,
}) => {
  const only = await event.signUp('sam@example.org', spot);
  const oneOfTwo = await event.signUp(PAT, [spot, await event.addSpot({ title: 'Cake walk' })]);
  await bunting.deliverMail();
  bunting.inbox.goDown();
  await remindersAfterSweep(bunting, '2027-10-29T09:00');
  for (const { token } of [only, oneOfTwo]) await bunting.visitor.post(`/cancel/${token}`);
  await bunting.endMailOutage();

  const reminders = await remindersAfterSweep(bunting);
  expect(reminders).toMatchObject([{ recipients: [PAT] }]);
  expect(reminders[0].text.match(/Ring toss|Cake walk/g)).toEqual(['Cake walk']);
});

test('no reminder goes out after its shift has started', async ({ bunting, event, spot }) => {
  await event.signUp(PAT, spot);
  await bunting.deliverMail();
  bunting.inbox.goDown();
  await remindersAfterSweep(bunting, '2027-10-29T09:00');
  bunting.clock.set('2027-10-30T14:00');
  await bunting.endMailOutage();
  expect(await remindersAfterSweep(bunting)).toEqual([]);
  expect(await event.list('signups')).toMatchObject([{ confirmation: 'sent', reminder: 'expired' }]);
});
