import ICAL from 'ical.js';
import { expect } from 'vitest';
import { createOtherBoard } from '../support/board';
import { test } from '../support/server-test';

test("the printed plan keeps everyone's text as text, and volunteers' details to their names", async ({
  board,
}) => {
  const typed = (where) => `<i>${where}`;
  const event = await board.addEvent({
    title: typed('title'),
    location: typed('location'),
    description: typed('description'),
  });
  const area = await event.addArea(typed('area'));
  await event.addTask({ title: typed('task'), notes: typed('notes'), areaId: area.id });
  await event.signUp('pat@example.org', await event.addSpot({ title: typed('spot') }), {
    name: typed('volunteer'),
    phone: '555 0141',
  });
  await board.editor.post(`${event.path}/shopping-items`, {
    name: typed('item'),
    store: typed('store'),
    quantity: typed('quantity'),
  });
  await board.editor.post(`${event.path}/expenses`, { description: typed('expense'), amountCents: 100 });

  const html = await board.viewer.get(`${event.path}/plan`);
  for (const where of 'title location description area task notes spot volunteer item store quantity expense'.split(
    ' ',
  ))
    expect(html).toContain(`&lt;i>${where}`);
  expect(html).not.toMatch(/<i>|pat@example|555 0141/);
});

test('an empty plan says what it lacks', async ({ board, event }) => {
  expect(await board.viewer.get(`${event.path}/plan`)).toMatch(
    /No tasks yet.*No volunteer spots yet.*Nothing on the shopping list yet.*No expenses yet/,
  );
});

test("a second download of an event's calendar file replaces the first", async ({
  bunting,
  board,
  event,
}) => {
  async function download() {
    const file = new ICAL.Component(ICAL.parse(await board.viewer.get(`${event.path}/event.ics`)));
    return new ICAL.Event(file.getFirstSubcomponent('vevent'));
  }

  const first = await download();
  expect([first.summary, first.location, `${first.startDate}`, `${first.endDate}`]).toEqual([
    'Fall Carnival',
    'Blacktop',
    '2027-10-30T18:00:00Z',
    '2027-10-30T22:00:00Z',
  ]);

  bunting.clock.addSeconds(60);
  await board.editor.patch(event.path, { location: 'Gym; door 2, left' });
  const second = await download();
  expect([second.uid, second.location]).toEqual([first.uid, 'Gym; door 2, left']);
  expect(second.sequence).toBeGreaterThan(first.sequence);
});

test('exports are for members only', async ({ bunting, event }) => {
  const other = await createOtherBoard(bunting);
  for (const path of [`${event.path}/plan`, `${event.path}/event.ics`]) {
    expect((await bunting.visitor.send('GET', path)).status).toBe(401);
    expect((await other.admin.send('GET', path)).status).toBe(404);
  }
});
