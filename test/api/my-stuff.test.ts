import { expect } from 'vitest';
import { createOtherBoard } from '../support/board';
import { test } from '../support/server-test';

const alexsStuff = (board) => board.viewer.get(`${board.path}/my-stuff`);

test('my open tasks of all events come by due date, the undated last', async ({ board, event }) => {
  const bookFair = await board.addEvent({ title: 'Book Fair' });
  const assigneeId = board.viewer.id;
  await event.addTask({ title: 'Undated', assigneeId });
  await event.addTask({ title: 'Later', assigneeId, dueDate: '2027-10-20' });
  await bookFair.addTask({ title: 'Late', assigneeId, dueDate: '2027-09-30' });
  await event.addTask({ title: 'Done', assigneeId, status: 'done' });
  await event.addTask({ title: "Priya's", assigneeId: board.admin.id });

  expect((await alexsStuff(board)).tasks).toMatchObject([
    { title: 'Late', eventTitle: 'Book Fair', overdueAt: '2027-10-01T04:00:00.000Z' },
    { title: 'Later', eventTitle: 'Fall Carnival' },
    { title: 'Undated' },
  ]);
});

test('my shopping is what I have yet to buy', async ({ board, event }) => {
  const add = (item) => board.editor.post(`${event.path}/shopping-items`, item);
  await add({ name: 'Plates', buyerId: board.viewer.id });
  await add({ name: 'Cups', buyerId: board.viewer.id, bought: true, actualCostCents: 500 });
  await add({ name: 'Ice', buyerId: board.admin.id });

  expect((await alexsStuff(board)).shoppingItems).toMatchObject([
    { name: 'Plates', eventTitle: 'Fall Carnival' },
  ]);
});

test('my shifts match my address in any letter case, and stay until they end', async ({
  bunting,
  board,
  event,
  spot,
}) => {
  const { token } = await event.signUp('ALEX@Example.org', spot);
  await event.signUp('pat@example.org', spot);

  bunting.clock.set('2027-10-30T14:59');
  const { shifts } = await alexsStuff(board);
  expect(shifts).toMatchObject([
    {
      title: 'Ring toss',
      startsLocal: '2027-10-30T14:00',
      eventTitle: 'Fall Carnival',
      location: 'Blacktop',
    },
  ]);
  expect(JSON.stringify(shifts)).not.toContain(token);

  bunting.clock.set('2027-10-30T15:00');
  expect((await alexsStuff(board)).shifts).toEqual([]);
});

test("a cancelled shift and one at another group's event are not among mine", async ({
  bunting,
  board,
  event,
  spot,
}) => {
  await event.signUp(board.viewer.email, spot);
  const [signup] = await event.list('signups');
  await board.editor.delete(`${event.path}/signups/${signup.id}`);
  const elsewhere = await (await createOtherBoard(bunting)).addEvent();
  await elsewhere.signUp(board.viewer.email, await elsewhere.addSpot());

  expect(await alexsStuff(board)).toEqual({ tasks: [], shoppingItems: [], shifts: [] });
});
