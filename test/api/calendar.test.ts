import { expect } from 'vitest';
import { createOtherBoard } from '../support/board';
import { test } from '../support/server-test';

const titles = (records) => records.map(({ title }) => title);

test("a month holds its own events, items and due tasks, by the group's clock", async ({
  bunting,
  board,
  event,
}) => {
  // In UTC the first of these is in October, and the second in November.
  await board.addEvent({
    title: 'Movie night',
    startsLocal: '2027-09-30T21:00',
    endsLocal: '2027-10-01T00:00',
  });
  await board.addEvent({
    title: 'Trunk or treat',
    startsLocal: '2027-10-31T21:00',
    endsLocal: '2027-10-31T22:00',
  });
  for (const date of ['2027-09-30', '2027-10-01', '2027-10-31', '2027-11-01']) {
    await event.addTask({ title: date, dueDate: date });
    await board.editor.post(`${board.path}/calendar-items`, { kind: 'deadline', title: date, date });
  }
  await event.addTask({ title: 'Whenever' });
  const elsewhere = await (await createOtherBoard(bunting)).addEvent();
  await elsewhere.addTask({ dueDate: '2027-10-15' });

  const october = await board.viewer.get(`${board.path}/calendar/2027-10`);
  expect(titles(october.events)).toEqual(['Fall Carnival', 'Trunk or treat']);
  expect(titles(october.items)).toEqual(['2027-10-01', '2027-10-31']);
  expect(october.tasks).toMatchObject([
    { title: '2027-10-01', eventId: event.id, eventTitle: 'Fall Carnival' },
    { title: '2027-10-31' },
  ]);
});

test('an event that crosses the end of a month is in both', async ({ board }) => {
  await board.addEvent({ title: 'Lock-in', startsLocal: '2027-12-31T20:00', endsLocal: '2028-01-01T08:00' });
  for (const month of ['2027-12', '2028-01'])
    expect(titles((await board.viewer.get(`${board.path}/calendar/${month}`)).events)).toEqual(['Lock-in']);
});

test('a month that is not one is refused', async ({ board }) => {
  for (const month of ['2027-13', '2027-1', '1999-12', 'october']) {
    const { status } = await board.viewer.send('GET', `${board.path}/calendar/${month}`);
    expect(status, month).toBe(404);
  }
});
