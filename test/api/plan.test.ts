import { expect } from 'vitest';
import { createOtherBoard } from '../support/board';
import { test } from '../support/server-test';

const names = (areas) => areas.map(({ name }) => name);
const pushesTo = async (bunting, member) =>
  (await bunting.sql('select title from notifications where member_id = $1', [member.id])).map(
    ({ title }) => title,
  );

test("a task turns overdue at midnight in the organization's zone", async ({ bunting, board, event }) => {
  expect((await event.addTask({ dueDate: '2027-10-29' })).overdueAt).toBe('2027-10-30T04:00:00.000Z');
  const overdue = async () => (await board.viewer.get(event.path)).tally.tasksOverdue;
  bunting.clock.set('2027-10-30T03:59', 'UTC');
  expect(await overdue()).toBe(0);
  bunting.clock.set('2027-10-30T04:00', 'UTC');
  expect(await overdue()).toBe(1);
});

test('areas are added at the end, renamed and reordered', async ({ board, event }) => {
  const [food, games] = [
    await event.addArea('Food'),
    await event.addArea('Games'),
    await event.addArea('Setup'),
  ];
  await board.editor.patch(`${event.path}/areas/${games.id}`, {
    name: 'Activities',
    leadId: board.viewer.id,
  });
  await board.editor.post(`${event.path}/areas/reorder`, { ids: [games.id, food.id] });
  expect(await event.list('areas')).toMatchObject([
    { name: 'Activities', leadId: board.viewer.id },
    { name: 'Food' },
    { name: 'Setup' },
  ]);
  await expect(event.addArea(' food ')).rejects.toThrow('already has an area called Food');
});

test('deleting an area keeps its tasks and spots', async ({ board, event }) => {
  const { id: areaId } = await event.addArea('Food');
  await Promise.all([event.addTask({ areaId }), event.addSpot({ areaId })]);
  await board.editor.delete(`${event.path}/areas/${areaId}`);
  expect([...(await event.list('tasks')), ...(await event.list('spots'))]).toMatchObject([
    { areaId: null },
    { areaId: null },
  ]);
});

test('an assignee or area from elsewhere, or a removed member, is refused by name', async ({
  bunting,
  board,
  event,
}) => {
  const other = await createOtherBoard(bunting);
  const otherArea = await (await board.addEvent()).addArea('Food');
  await bunting.sql(`update members set status = 'removed' where id = $1`, [board.viewer.id]);
  const task = await event.addTask();

  for (const fault of [
    { assigneeId: other.admin.id },
    { assigneeId: board.viewer.id },
    { areaId: otherArea.id },
    { title: '   ' },
    { dueDate: '2027-02-30' },
  ]) {
    const created = await board.editor.send('POST', `${event.path}/tasks`, { title: 'Order ice', ...fault });
    const changed = await board.editor.send('PATCH', `${event.path}/tasks/${task.id}`, fault);
    for (const { status, body } of [created, changed])
      expect([status, Object.keys(body.fields)]).toEqual([400, Object.keys(fault)]);
  }
  expect(await event.list('tasks')).toEqual([task]);
});

test('the same create sent twice makes one task and one push, and its id is refused elsewhere', async ({
  bunting,
  board,
  event,
}) => {
  const task = { id: crypto.randomUUID(), assigneeId: board.viewer.id };
  const [first, second] = await Promise.all([event.addTask(task), event.addTask(task)]);
  expect(second).toEqual(first);
  expect(await event.list('tasks')).toHaveLength(1);
  expect(await pushesTo(bunting, board.viewer)).toEqual(['You were assigned: Buy plates']);
  await expect((await board.addEvent()).addTask(task)).rejects.toThrow('409');
});

test('assigning yourself, or the same person again, tells nobody', async ({ bunting, board, event }) => {
  const { id } = await event.addTask({ assigneeId: board.editor.id });
  for (const assigneeId of [board.viewer.id, board.viewer.id])
    await board.editor.patch(`${event.path}/tasks/${id}`, { assigneeId });
  expect(await pushesTo(bunting, board.editor)).toEqual([]);
  expect(await pushesTo(bunting, board.viewer)).toHaveLength(1);
});

test('two people who change different fields of one task both keep their change', async ({
  board,
  event,
}) => {
  const path = `${event.path}/tasks/${(await event.addTask()).id}`;
  await Promise.all([
    board.editor.patch(path, { notes: 'Paper ones' }),
    board.admin.patch(path, { dueDate: '2027-10-20' }),
  ]);
  expect(await event.list('tasks')).toMatchObject([{ notes: 'Paper ones', dueDate: '2027-10-20' }]);
});

test("acceptance check 12: a viewer's direct update of another member's task is refused", async ({
  board,
  event,
}) => {
  const task = await event.addTask({ assigneeId: board.editor.id });
  for (const [method, body] of [
    ['PATCH', { title: 'Mine now' }],
    ['PATCH', { status: 'done' }],
    ['DELETE'],
  ]) {
    expect((await board.viewer.send(method, `${event.path}/tasks/${task.id}`, body)).status).toBe(403);
  }
  expect(await event.list('tasks')).toEqual([task]);
});

test('a viewer completes and reopens their own task, and changes nothing else on it', async ({
  board: { viewer, editor },
  event,
}) => {
  const path = `${event.path}/tasks/${(await event.addTask({ assigneeId: viewer.id })).id}`;
  expect((await viewer.send('PATCH', path, { status: 'done', dueDate: '2027-12-01' })).status).toBe(403);
  const finished = { status: 'done', doneBy: viewer.id, doneLocal: '2027-10-01T12:00' };
  expect(await viewer.patch(path, { status: 'done' })).toMatchObject(finished);
  expect(await editor.patch(path, { status: 'done' })).toMatchObject(finished);
  expect(await viewer.patch(path, { status: 'todo' })).toMatchObject({
    status: 'todo',
    doneBy: null,
    doneAt: null,
  });
});

test('several tasks are changed or deleted together, or not at all', async ({ board, event }) => {
  const ids = [(await event.addTask()).id, (await event.addTask()).id];
  const stray = await (await board.addEvent()).addTask();
  expect(
    (await board.editor.send('POST', `${event.path}/tasks/delete`, { ids: [...ids, stray.id] })).status,
  ).toBe(404);

  const changes = { assigneeId: board.viewer.id, dueDate: '2027-10-23' };
  expect(await board.editor.patch(`${event.path}/tasks`, { ids, changes })).toMatchObject([changes, changes]);
  await board.editor.post(`${event.path}/tasks/delete`, { ids });
  expect(await event.list('tasks')).toEqual([]);
});

test('a pasted plan joins areas by name, keeps its order, and is saved once', async ({ board, event }) => {
  const food = await event.addArea('Food');
  const plan = {
    id: crypto.randomUUID(),
    text: 'Pick a date\r\nGames:\r\n- Book DJ\r\nfood:\r\n1. Order ice',
  };
  await Promise.all([1, 2].map(() => board.editor.post(`${event.path}/tasks/paste`, plan)));
  const areas = await event.list('areas');
  expect(names(areas)).toEqual(['Food', 'Games']);
  expect(await event.list('tasks')).toMatchObject([
    { title: 'Pick a date', areaId: null },
    { title: 'Book DJ', areaId: areas[1].id },
    { title: 'Order ice', areaId: food.id },
  ]);
});

test('a paste that would pass the limit adds nothing', async ({ board, event }) => {
  await event.addTask();
  const { status, body } = await board.editor.send('POST', `${event.path}/tasks/paste`, {
    text: `Games:\n${'task\n'.repeat(2000)}`,
  });
  expect([status, body.message]).toEqual([409, 'An event can hold at most 2,000 tasks.']);
  expect(await event.list('areas')).toEqual([]);
});
