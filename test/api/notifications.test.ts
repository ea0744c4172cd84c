import { describe, expect } from 'vitest';
import { localPushGateway } from '../../dev/server/local-push-gateway';
import { storedPushGateway } from '../../server/src/notifications/stored-push-gateway';
import { createBoard, createOtherBoard } from '../support/board';
import { startBunting } from '../support/bunting';
import { test } from '../support/server-test';

const collect = (member) => member.post('/notifications/collect');
const listed = (board, member) => member.get(`${board.path}/notifications`);
const titlesOf = (notifications) => notifications.map(({ title }) => title);

/** What a member has been sent, invitations aside, once so many more seconds have passed. */
async function mailAfter(bunting, seconds, member) {
  bunting.clock.addSeconds(seconds);
  await Promise.all([bunting.sweep(), bunting.sweep()]);
  return (await bunting.mailTo(member.email)).filter(({ subject }) => !subject.includes('invited you'));
}

describe.for([
  { name: 'production', push: storedPushGateway, emails: true },
  { name: 'local', push: localPushGateway, emails: false },
])('with the $name gateway', ({ push, emails }) => {
  async function start(onTestFinished) {
    const bunting = await startBunting({ push });
    onTestFinished(bunting.stop);
    const board = await createBoard(bunting);
    return { bunting, board, event: await board.addEvent() };
  }

  test('acceptance check 3: assigning a task pushes "You were assigned: Buy plates" within a minute', async ({
    onTestFinished,
  }) => {
    const { bunting, board, event } = await start(onTestFinished);
    const { viewer: withAppOpen, admin: withAppClosed } = board;
    const task = await event.addTask({ assigneeId: withAppOpen.id });
    await event.addTask({ assigneeId: withAppClosed.id });
    const title = 'You were assigned: Buy plates';

    expect(await collect(withAppOpen)).toMatchObject([
      { title, type: 'assigned', refId: task.id, read: false },
    ]);
    expect(await mailAfter(bunting, 30, withAppClosed)).toMatchObject(emails ? [{ subject: title }] : []);
    expect(await mailAfter(bunting, 30, withAppOpen)).toEqual([]);
    expect(titlesOf(await collect(withAppClosed))).toEqual(emails ? [] : [title]);
  });

  test('acceptance check 9: a new location is pushed to members and emailed to volunteers', async ({
    onTestFinished,
  }) => {
    const { bunting, board, event } = await start(onTestFinished);
    await event.signUp('pat@example.com', await event.addSpot());
    await board.editor.patch(event.path, { location: 'Gym' });
    const title = 'Fall Carnival has changed';

    expect(await collect(board.viewer)).toMatchObject([
      { title, body: 'Now Sat, Oct 30 · 2–6 PM · Gym', type: 'event_changed', refId: event.id },
    ]);
    expect(await collect(board.editor)).toEqual([]);
    expect(titlesOf(await listed(board, board.admin))).toEqual([title]);
    expect(await mailAfter(bunting, 30, board.admin)).toMatchObject(emails ? [{ subject: title }] : []);
    expect((await bunting.mailTo('pat@example.com')).at(-1).text).toContain('Gym');
  });
});

describe('delivery', () => {
  test('one email holds all that waits, once the oldest has waited 30 seconds', async ({
    bunting,
    board,
    event,
  }) => {
    const { viewer } = board;
    const task = await event.addTask({ title: 'Buy <b>plates</b>', assigneeId: viewer.id });
    expect(await mailAfter(bunting, 29, viewer)).toEqual([]);
    await event.addTask({ title: 'Buy cups', assigneeId: viewer.id });

    const [email] = await mailAfter(bunting, 1, viewer);
    expect(email.subject).toBe('You were assigned: Buy <b>plates</b> (and 1 more)');
    expect(email.html).not.toContain('<b>plates');
    expect(email.text).toContain('You were assigned: Buy cups');
    expect(email.text).toContain(`${bunting.url}/app${event.path}/plan?taskId=${task.id}`);
    expect(await mailAfter(bunting, 60, viewer)).toHaveLength(1);
  });

  test('an email tells how to sign in until an app has registered', async ({ bunting, board, event }) => {
    await collect(board.admin);
    await board.editor.patch(event.path, { location: 'Gym' });
    expect((await mailAfter(bunting, 30, board.viewer))[0].text).toContain(
      'Sign in there with alex@example.org',
    );
    expect((await mailAfter(bunting, 0, board.admin))[0].text).toContain("you didn't have Bunting open");
  });

  test("apps that ask at once get each notification once, from all of a person's boards", async ({
    bunting,
    board,
    event,
  }) => {
    const other = await createOtherBoard(bunting);
    const seat = await other.addMember({ email: board.viewer.email, role: 'viewer' });
    await (await other.addEvent()).addTask({ assigneeId: seat.id });
    await event.addTask({ assigneeId: board.viewer.id });

    const collected = (await Promise.all([collect(board.viewer), collect(seat)])).flat();
    expect(collected.map(({ orgId }) => orgId).sort()).toEqual([board.org.id, other.org.id].sort());
    expect(await listed(board, board.viewer)).toHaveLength(1);
  });

  test('members mark only their own as read, and what is read is not sent', async ({
    bunting,
    board,
    event,
  }) => {
    const { viewer, admin } = board;
    for (const title of ['First', 'Second']) await event.addTask({ title, assigneeId: viewer.id });
    const [second, first] = await listed(board, viewer);
    const readPath = `${board.path}/notifications/read`;

    await admin.post(readPath, { ids: [second.id] });
    await viewer.post(readPath, { ids: [first.id] });
    expect(await listed(board, viewer)).toMatchObject([
      { title: 'You were assigned: Second', read: false, createdLocal: '2027-10-01T12:00' },
      { read: true },
    ]);

    await viewer.post(readPath, {});
    expect(await listed(board, viewer)).toMatchObject([{ read: true }, { read: true }]);
    expect(await mailAfter(bunting, 60, viewer)).toEqual([]);
    expect(await collect(viewer)).toEqual([]);
  });
});

describe('settings', () => {
  test.for([
    ['assigned', ['due', 'event_changed']],
    ['due', ['assigned', 'event_changed']],
    ['eventChanged', ['assigned', 'due']],
  ])('turning %s off silences only that', async ([setting, typesLeft], { bunting, board, event }) => {
    const path = `${board.path}/notification-settings`;
    await board.viewer.patch(path, { [setting]: false });
    await event.addTask({ assigneeId: board.viewer.id, dueDate: '2027-10-01' });
    await board.editor.patch(event.path, { location: 'Gym' });
    await bunting.sweep();

    expect((await collect(board.viewer)).map(({ type }) => type).sort()).toEqual(typesLeft);
    expect(await board.viewer.get(path)).toEqual({ ...(await board.admin.get(path)), [setting]: false });
  });

  test('with email off, a notification waits for the app', async ({ bunting, board, event }) => {
    await board.editor.patch(event.path, { location: 'Gym' });
    await board.viewer.patch(`${board.path}/notification-settings`, { email: false });
    expect(await mailAfter(bunting, 60, board.viewer)).toEqual([]);
    expect(await mailAfter(bunting, 0, board.admin)).toHaveLength(1);
    expect(await collect(board.viewer)).toHaveLength(1);
  });
});

describe('due tasks', () => {
  async function dueNoticesAt(bunting, board, local, member = board.viewer) {
    bunting.clock.set(local, board.org.timezone);
    await Promise.all([bunting.sweep(), bunting.sweep()]);
    return titlesOf((await listed(board, member)).filter(({ type }) => type === 'due'));
  }

  // On November 7 the clocks go back in New York.
  test.for(['America/New_York', 'Pacific/Kiritimati', 'Pacific/Pago_Pago'])(
    'the assignee is told once, at 9:00 in %s',
    async (timezone, { bunting }) => {
      const board = await createBoard(bunting, { timezone });
      const event = await board.addEvent();
      const task = { assigneeId: board.viewer.id, dueDate: '2027-11-07' };
      await event.addTask(task);
      await event.addTask({ ...task, title: 'Done already', status: 'done' });
      await event.addTask({ ...task, title: "Nobody's", assigneeId: null });

      expect(await dueNoticesAt(bunting, board, '2027-11-06T23:00')).toEqual([]);
      expect(await dueNoticesAt(bunting, board, '2027-11-07T08:59')).toEqual([]);
      expect(await dueNoticesAt(bunting, board, '2027-11-07T09:00')).toEqual(['Due today: Buy plates']);
      expect(await dueNoticesAt(bunting, board, '2027-11-07T15:00')).toHaveLength(1);
    },
  );

  test('a server that was down catches up that day, and no later', async ({ bunting, board, event }) => {
    await event.addTask({ title: 'Missed', assigneeId: board.viewer.id, dueDate: '2027-10-04' });
    await event.addTask({ assigneeId: board.viewer.id, dueDate: '2027-10-05' });
    expect(await dueNoticesAt(bunting, board, '2027-10-05T23:59')).toEqual(['Due today: Buy plates']);
  });

  test('a new due date or a new assignee gets a new notice', async ({ bunting, board, event }) => {
    const task = await event.addTask({ assigneeId: board.viewer.id, dueDate: '2027-10-04' });
    const change = (changes) => board.editor.patch(`${event.path}/tasks/${task.id}`, changes);
    await dueNoticesAt(bunting, board, '2027-10-04T09:00');

    await change({ dueDate: '2027-10-05' });
    expect(await dueNoticesAt(bunting, board, '2027-10-05T09:00')).toHaveLength(2);
    await change({ assigneeId: board.admin.id });
    expect(await dueNoticesAt(bunting, board, '2027-10-05T10:00', board.admin)).toHaveLength(1);
  });
});
