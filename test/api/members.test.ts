import { describe, expect } from 'vitest';
import { createOtherBoard } from '../support/board';
import { untilWaitingForLocks } from '../support/held-open';
import { test } from '../support/server-test';

const SAM = { name: 'Sam Okafor', email: 'sam@example.org', role: 'editor' };

const pathOf = (board, member) => `${board.path}/members/${member.id}`;
const seatOf = async (board, member) =>
  (await board.admin.get(`${board.path}/members`)).find(({ id }) => id === member.id);

describe('invitations', () => {
  test('an invitation names the inviter and the role, and lets that address ask for a code', async ({
    bunting,
    board,
  }) => {
    const askForCode = () => bunting.visitor.send('POST', '/auth/code', { email: SAM.email });
    expect((await askForCode()).status).toBe(404);

    const sam = await board.admin.post(`${board.path}/members`, { ...SAM, email: ' Sam@Example.org ' });
    expect(sam).toEqual({ ...SAM, id: expect.any(String), orgId: board.org.id, status: 'invited' });
    const [email] = await bunting.mailTo(SAM.email);
    expect(email.subject).toBe('Priya Nair invited you to Maple Grove PTO on Bunting');
    expect(email.text).toContain('Your role: Editor');
    expect(email.text).toContain(`${bunting.url}/app/sign-in?email=sam%40example.org`);
    expect((await askForCode()).status).toBe(200);
  });

  test('inviting someone who is on the board changes nothing', async ({ board }) => {
    const answer = await board.admin.send('POST', `${board.path}/members`, {
      email: 'ALEX@example.org',
      role: 'admin',
    });
    expect(answer).toMatchObject({
      status: 409,
      body: { fields: { email: 'This person is already on your board.' } },
    });
    expect(await seatOf(board, board.viewer)).toMatchObject({ role: 'viewer', status: 'active' });
  });

  test('can be sent again five times an hour, until its member signs in', async ({ bunting, board }) => {
    const sam = await board.admin.post(`${board.path}/members`, SAM);
    const resend = async (member) =>
      (await board.admin.send('POST', `${pathOf(board, member)}/resend`)).status;

    const statuses = await Promise.all(Array.from({ length: 5 }, () => resend(sam)));
    expect(statuses.sort()).toEqual([204, 204, 204, 204, 429]);
    expect(await bunting.mailTo(SAM.email)).toHaveLength(5);
    expect(await resend(board.viewer)).toBe(409);
  });

  test('someone invited again gets their record and name back, but not their old token', async ({
    board,
  }) => {
    const { admin, viewer } = board;
    await admin.delete(pathOf(board, viewer));
    const again = await admin.post(`${board.path}/members`, {
      name: '',
      email: viewer.email,
      role: 'editor',
    });
    expect(again).toMatchObject({ id: viewer.id, name: 'Alex Rivera', role: 'editor', status: 'invited' });
    expect((await viewer.send('GET', '/orgs')).status).toBe(401);
  });
});

describe('roles and names', () => {
  test('a new role holds from the next call', async ({ board, event }) => {
    await board.admin.patch(pathOf(board, board.editor), { role: 'viewer' });
    expect((await board.editor.send('PATCH', event.path, { title: 'Mine' })).status).toBe(403);
  });

  test('only admins manage the group, but anyone changes their own name', async ({ board }) => {
    const { editor, viewer } = board;
    const answers = await Promise.all([
      editor.send('POST', `${board.path}/members`, SAM),
      editor.send('POST', `${pathOf(board, viewer)}/resend`),
      editor.send('PATCH', pathOf(board, editor), { role: 'admin' }),
      editor.send('PATCH', pathOf(board, viewer), { name: 'Al' }),
      editor.send('DELETE', pathOf(board, viewer)),
      editor.send('PATCH', board.path, { name: 'Ours' }),
    ]);
    expect(answers.map(({ status }) => status)).toEqual(Array(6).fill(403));

    await viewer.patch(pathOf(board, viewer), { name: ' Alexis Rivera ' });
    expect(await seatOf(board, viewer)).toMatchObject({ name: 'Alexis Rivera', role: 'viewer' });
  });

  test("another group's members are out of reach", async ({ bunting, board }) => {
    const other = await createOtherBoard(bunting);
    const stranger = pathOf(board, other.viewer);
    expect((await board.admin.send('PATCH', stranger, { role: 'admin' })).status).toBe(404);
    expect((await board.admin.send('DELETE', stranger)).status).toBe(404);
    expect(await seatOf(other, other.viewer)).toMatchObject({ role: 'viewer', status: 'active' });
  });

  test("a group's new name reaches its members and its public pages", async ({ bunting, board, event }) => {
    await bunting.visitor.get(event.publicPath);
    const blank = await board.admin.send('PATCH', board.path, { name: ' ' });
    expect(blank.body.fields).toEqual({ name: "Enter your group's name." });

    await board.admin.patch(board.path, { name: 'Maple Grove Families' });
    expect(await board.viewer.get('/orgs')).toMatchObject([{ name: 'Maple Grove Families' }]);
    expect(await bunting.visitor.get(event.publicPath)).toContain('Maple Grove Families');
  });
});

describe.for([
  { action: 'removed', method: 'DELETE', body: undefined },
  { action: 'demoted', method: 'PATCH', body: { role: 'editor' } },
])("the last admin can't be $action", ({ method, body }) => {
  test('while the only other admin has not signed in', async ({ board }) => {
    await board.admin.post(`${board.path}/members`, { ...SAM, role: 'admin' });
    const answer = await board.admin.send(method, pathOf(board, board.admin), body);
    expect(answer).toMatchObject({ status: 409, body: { code: 'last_admin' } });
  });

  test.for(['each other', 'themselves'])(
    'when two admins try it on %s at once',
    async (whom, { bunting, board }) => {
      const admins = [board.admin, await board.addMember({ ...SAM, role: 'admin' })];
      const targets = whom === 'themselves' ? admins : [...admins].reverse();

      // Holding the rows lets both calls get past the guard before either can write.
      const calls = await bunting.app.transact(async ({ tx }) => {
        await tx.execute('select from members for share');
        const started = admins.map((admin, index) => admin.send(method, pathOf(board, targets[index]), body));
        await untilWaitingForLocks(bunting, 2);
        return started;
      });

      expect((await Promise.all(calls)).filter(({ status }) => status < 300)).toHaveLength(1);
      expect(
        await bunting.sql("select from members where role = 'admin' and status = 'active'"),
      ).toHaveLength(1);
    },
  );
});

describe('removal', () => {
  test('frees open work, and leaves the name on what was done', async ({ bunting, board, event }) => {
    const { admin, editor } = board;
    await event.addArea('Food', { leadId: editor.id });
    await event.addTask({ title: 'Open', assigneeId: editor.id });
    await event.addTask({ title: 'Done', assigneeId: editor.id, status: 'done' });
    await bunting.sql(
      `insert into shopping_items (event_id, buyer_id, name, bought, actual_cost_cents)
       values ($1, $2, 'Cups', false, null), ($1, $2, 'Ice', true, 500)`,
      [event.id, editor.id],
    );

    await admin.delete(pathOf(board, editor));

    expect(await admin.get(`${event.path}/tasks`)).toMatchObject([
      { title: 'Open', assigneeId: null },
      { title: 'Done', assigneeId: editor.id, doneBy: editor.id },
    ]);
    expect(await bunting.sql('select name, buyer_id from shopping_items order by name')).toEqual([
      { name: 'Cups', buyer_id: null },
      { name: 'Ice', buyer_id: editor.id },
    ]);
    expect(await admin.get(`${event.path}/areas`)).toMatchObject([{ leadId: null }]);
    expect(await admin.get(event.path)).toMatchObject({ contactId: admin.id, createdBy: editor.id });
    expect(await seatOf(board, editor)).toMatchObject({ name: 'Jordan Miles', status: 'removed' });
    expect((await editor.send('GET', event.path)).status).toBe(401);
  });

  test('an admin who leaves hands their events to another admin', async ({ board }) => {
    const event = await board.addEvent({ contactId: board.admin.id });
    const sam = await board.addMember({ ...SAM, role: 'admin' });
    await board.admin.delete(pathOf(board, board.admin));
    expect(await sam.get(event.path)).toMatchObject({ contactId: sam.id });
  });

  test('someone on two boards loses only the one', async ({ bunting, board, event }) => {
    const other = await createOtherBoard(bunting);
    await other.addMember({ email: board.viewer.email, role: 'viewer' });
    await board.admin.delete(pathOf(board, board.viewer));

    expect(await board.viewer.send('GET', event.path)).toMatchObject({
      status: 403,
      body: { code: 'membership_removed' },
    });
    expect(await board.viewer.get('/orgs')).toMatchObject([{ id: other.org.id }]);
  });

  test('a task that is being assigned at that moment still ends up with nobody', async ({
    bunting,
    board,
    event,
  }) => {
    const task = await event.addTask();
    const calls = await bunting.app.transact(async ({ tx }) => {
      await tx.execute('select from tasks for update');
      const assigning = board.editor.send('PATCH', `${event.path}/tasks/${task.id}`, {
        assigneeId: board.viewer.id,
      });
      await untilWaitingForLocks(bunting, 1);
      const removing = board.admin.send('DELETE', pathOf(board, board.viewer));
      await untilWaitingForLocks(bunting, 2);
      return [assigning, removing];
    });

    expect((await Promise.all(calls)).map(({ status }) => status)).toEqual([200, 204]);
    expect(await event.list('tasks')).toMatchObject([{ assigneeId: null }]);
    expect(await bunting.sql('select from notifications')).toEqual([]);
  });
});
