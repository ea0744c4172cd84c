import { expect } from 'vitest';
import { CARNIVAL } from '../support/board';
import { test } from '../support/server-test';

const at = (startsLocal, endsLocal) => ({ startsLocal, endsLocal });
const A_WEEK_LATER = at('2027-11-06T14:00', '2027-11-06T18:00');

test.for([
  [{ endsLocal: '2027-10-30T13:00' }, 'endsLocal'],
  [{ startsLocal: '2027-02-30T14:00' }, 'startsLocal'],
  [{ title: '   ' }, 'title'],
  [{ budgetTotalCents: -1 }, 'budgetTotalCents'],
])('an event with %o is refused, with the field named', async ([fault, field], { board, event }) => {
  const created = await board.editor.send('POST', `${board.path}/events`, { ...CARNIVAL, ...fault });
  const changed = await board.editor.send('PATCH', event.path, fault);
  for (const { status, body } of [created, changed])
    expect([status, Object.keys(body.fields)]).toEqual([400, [field]]);
});

test('progress counts places, and an event is past only after its last spot', async ({
  board,
  event,
  spot,
}) => {
  await event.addSpot({ ...at('2027-10-31T09:00', '2027-10-31T10:00'), needed: 6 });
  await event.signUp('pat@example.org', spot, { places: 2 });
  await Promise.all([event.addTask(), event.addTask({ status: 'done' })]);
  expect(await board.viewer.get(`${board.path}/events`)).toMatchObject([
    {
      progress: { tasks: 0.5, spots: 0.25, shopping: null, budget: null },
      pastAt: '2027-10-31T14:00:00.000Z',
    },
  ]);
});

test('a new date moves spots by calendar days, with their signups, and open due dates', async ({
  board,
  event,
}) => {
  const friday = await event.addSpot(at('2027-10-29T18:00', '2027-10-29T19:00'));
  const saturday = await event.addSpot(at('2027-10-30T10:00', '2027-10-30T11:00'));
  await event.addSpot(at('2027-10-31T09:00', '2027-10-31T10:00'));
  await event.signUp('pat@example.org', [friday, saturday]);
  for (const task of [{ dueDate: '2027-10-23' }, { dueDate: '2027-09-30', status: 'done' }, {}])
    await event.addTask(task);

  expect(await board.editor.post(`${event.path}/edit-preview`, A_WEEK_LATER)).toEqual({
    spotsMoved: 3,
    spotsLeftOutside: 0,
    landsInPast: false,
    dueDatesMoved: 1,
    membersTold: 2,
    volunteersTold: 1,
  });
  await board.editor.patch(event.path, A_WEEK_LATER);

  expect(await event.list('spots')).toMatchObject([
    { startsAt: '2027-11-05T22:00:00.000Z', confirmed: 1 },
    { startsAt: '2027-11-06T14:00:00.000Z', confirmed: 1 },
    { startsAt: '2027-11-07T14:00:00.000Z', confirmed: 0 },
  ]);
  expect((await event.list('tasks')).map(({ dueDate }) => dueDate)).toEqual([
    '2027-10-30',
    '2027-09-30',
    null,
  ]);
});

test.for([
  [at('2027-10-31T15:30', '2027-10-31T19:30'), '2027-10-31T15:30', '2027-10-24'],
  [
    { ...at('2027-10-31T15:30', '2027-10-31T19:30'), moveSpotTimes: false, moveDueDates: false },
    '2027-10-31T14:00',
    '2027-10-23',
  ],
  [{ startsLocal: '2027-10-30T13:00' }, '2027-10-30T14:00', '2027-10-23'],
])(
  'after %o the spot starts at %s and the task is due %s',
  async ([changes, startsLocal, dueDate], { board, event }) => {
    await Promise.all([event.addSpot(), event.addTask({ dueDate: '2027-10-23' })]);
    await board.editor.patch(event.path, changes);
    expect([...(await event.list('spots')), ...(await event.list('tasks'))]).toMatchObject([
      { startsLocal },
      { dueDate },
    ]);
  },
);

test("a preview warns of a date in the past, and of spots left outside the event's hours", async ({
  board,
  event,
}) => {
  await event.addSpot();
  const preview = await board.editor.post(
    `${event.path}/edit-preview`,
    at('2027-01-15T10:00', '2027-01-15T13:00'),
  );
  expect(preview).toMatchObject({ landsInPast: true, spotsLeftOutside: 1 });
});

test('a spot moved into the hour that the clocks skip keeps its length', async ({ board }) => {
  const event = await board.addEvent(at('2027-03-07T14:00', '2027-03-07T18:00'));
  await event.addSpot(at('2027-03-07T02:30', '2027-03-07T03:00'));
  await board.editor.patch(event.path, at('2027-03-14T14:00', '2027-03-14T18:00'));
  expect(await event.list('spots')).toMatchObject([at('2027-03-14T03:30', '2027-03-14T04:00')]);
});

test('an edit that leaves date, time and place alone tells nobody', async ({
  bunting,
  board,
  event,
  spot,
}) => {
  await event.signUp('pat@example.org', spot);
  await board.editor.patch(event.path, {
    ...CARNIVAL,
    title: 'Autumn Carnival',
    description: 'Games',
    budgetTotalCents: 500,
    signupsOpen: false,
  });
  expect(await bunting.mailTo('pat@example.org')).toHaveLength(1);
  expect(await bunting.sql('select from notifications')).toEqual([]);
});

test('acceptance check 8: a repeat 365 days later has the tasks, unassigned and shifted, and the spots, empty', async ({
  board,
  event,
}) => {
  const area = await event.addArea('Food', { leadId: board.viewer.id });
  await event.addTask({
    areaId: area.id,
    assigneeId: board.viewer.id,
    dueDate: '2027-10-23',
    status: 'done',
    notes: 'Paper ones',
  });
  await event.addTask({ title: 'Thank everyone' });
  await event.signUp('pat@example.org', await event.addSpot({ areaId: area.id, instructions: 'Smile' }));
  await board.editor.patch(event.path, { budgetTotalCents: 50_000, signupsOpen: false });

  const repeat = { id: crypto.randomUUID(), date: '2028-10-29', title: 'Carnival 2028' };
  const [copy, retried] = await Promise.all(
    [1, 2].map(() => board.admin.post(`${event.path}/repeat`, repeat)),
  );
  expect(retried).toEqual(copy);
  expect(copy).toMatchObject({
    title: 'Carnival 2028',
    startsLocal: '2028-10-29T14:00',
    sourceEventId: event.id,
    budgetTotalCents: 50_000,
    signupsOpen: true,
  });
  expect(copy.signupSlug).not.toBe(event.signupSlug);

  const [areas, tasks, spots] = await Promise.all(
    ['areas', 'tasks', 'spots'].map((list) => board.viewer.get(`/events/${copy.id}/${list}`)),
  );
  expect(areas).toMatchObject([{ name: 'Food', leadId: null }]);
  expect(tasks).toMatchObject([
    {
      areaId: areas[0].id,
      assigneeId: null,
      dueDate: '2028-10-22',
      status: 'todo',
      doneBy: null,
      notes: 'Paper ones',
    },
    { title: 'Thank everyone', areaId: null, dueDate: null },
  ]);
  expect(spots).toMatchObject([
    { areaId: areas[0].id, startsLocal: '2028-10-29T14:00', instructions: 'Smile', confirmed: 0 },
  ]);
  expect(await event.list('spots')).toMatchObject([{ confirmed: 1 }]);
});

test('a repeat across a clock change keeps wall-clock times, past midnight too', async ({ board }) => {
  const times = (day, next) => [
    at(`${day}T00:00`, `${day}T01:00`),
    at(`${day}T10:00`, `${day}T11:00`),
    at(`${day}T23:30`, `${next}T00:30`),
  ];
  const event = await board.addEvent(at('2027-03-06T10:00', '2027-03-06T18:00'));
  for (const span of times('2027-03-06', '2027-03-07')) await event.addSpot(span);
  const copy = await board.editor.post(`${event.path}/repeat`, { date: '2027-03-20' });
  expect(await board.editor.get(`/events/${copy.id}/spots`)).toMatchObject(times('2027-03-20', '2027-03-21'));
});

test('deleting an event says what will go, takes it all, and leaves its copy', async ({
  bunting,
  board,
  event,
  spot,
}) => {
  await event.addTask();
  await event.signUp('pat@example.org', [spot, await event.addSpot()]);
  const copy = await board.editor.post(`${event.path}/repeat`, { date: '2028-10-28' });
  expect(await board.editor.get(`${event.path}/deletion-preview`)).toMatchObject({
    tasks: 1,
    signups: 2,
    receipts: 0,
    volunteersTold: 1,
  });

  await board.editor.delete(event.path);
  expect(await board.editor.get(`${board.path}/events`)).toMatchObject([
    { id: copy.id, sourceEventId: null, tally: { tasks: 1 } },
  ]);
  expect(await bunting.sql('select from signups')).toEqual([]);
  expect((await bunting.visitor.send('GET', event.publicPath)).status).toBe(404);
});

test("an event's contact must have signed in", async ({ board, event }) => {
  const invited = await board.admin.post(`${board.path}/members`, {
    name: 'Sam',
    email: 'sam@example.org',
    role: 'editor',
  });
  expect(
    (await board.editor.send('PATCH', event.path, { contactId: invited.id })).body.fields,
  ).toHaveProperty('contactId');
});
