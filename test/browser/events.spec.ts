import { button, expect, expectAccessible, sheet, test } from '../support/browser-test';

async function openMenuItem(page, item) {
  await button(page, 'Event options').click();
  await button(page, item).click();
}

test('postponing says what moves and who is told, before it saves', async ({
  page,
  bunting,
  board,
  event,
  openApp,
}) => {
  await event.signUp('pat@example.org', await event.addSpot());
  await event.addTask({ dueDate: '2027-09-30' });
  await openApp(board.editor);
  await expect(button(page, /Fall Carnival/)).toContainText(/1 overdue.*1 volunteer needed/);
  await expectAccessible(page);
  await button(page, /Fall Carnival/).click();

  await openMenuItem(page, 'Edit or postpone');
  await page.getByLabel('Date').fill('2027-11-06');
  await page.getByLabel('From').fill('15:00');
  await page.getByLabel('Until').fill('19:00');
  await expect(page.getByRole('checkbox', { name: "Move open tasks' due dates 7 days later" })).toBeChecked();
  await page.getByRole('checkbox', { name: 'Start every spot 1 hour later' }).uncheck();
  await button(page, 'Save').click();
  await expect(sheet(page, 'Save this change?')).toContainText(
    '1 volunteer spot and 1 due date will move with the event. 1 spot will lie outside its new hours. 1 volunteer and 2 board members will be told.',
  );
  expect(await bunting.mailTo('pat@example.org')).toHaveLength(1);
  await button(page, 'Save and tell them').click();

  await expect(page.getByText('Due Oct 7')).toBeVisible();
  expect(await event.list('spots')).toMatchObject([{ startsLocal: '2027-11-06T14:00', confirmed: 1 }]);
});

test('a past event is repeated on the same weekday, and the copy leads back to it', async ({
  page,
  bunting,
  board,
  event,
  openApp,
}) => {
  await event.addTask({ dueDate: '2027-10-23', status: 'done' });
  bunting.clock.set('2027-11-15T12:00');
  await openApp(board.editor);
  await button(page, 'Repeat an event').click();
  await button(sheet(page, 'Which event?'), /Fall Carnival/).click();
  await expect(page.getByLabel('New date')).toHaveValue('2028-10-28');
  await page.getByLabel('Title').fill('Carnival 2028');
  await button(page, 'Create the copy').click();
  await expect(page.getByText('Due Oct 21, 2028')).toBeVisible();
  await openMenuItem(page, 'Open the event it came from');
  await expect(page.getByRole('heading', { level: 1 })).toHaveText('Fall Carnival');
});

test('a new date for an ended event asks whether to postpone or repeat it', async ({
  page,
  bunting,
  board,
  event,
  openApp,
}) => {
  bunting.clock.set('2027-10-31T12:00');
  await openApp(board.editor, `${event.path}/plan`);
  await openMenuItem(page, 'Edit or postpone');
  await page.getByLabel('Date').fill('2028-10-28');
  await page.getByLabel('Location').fill('Gym');
  await button(page, 'Save').click();
  await expect(button(page, 'Postpone it')).toBeVisible();
  await button(page, 'Repeat it').click();
  await expect(page.getByText('Sat, Oct 28 · 2–6 PM · Gym')).toBeVisible();
  expect(await bunting.sql('select from notifications')).toEqual([]);
  expect(await board.editor.get(`${board.path}/events`)).toMatchObject([
    { startsLocal: '2027-10-30T14:00', location: 'Blacktop' },
    { sourceEventId: event.id },
  ]);
});

test('deleting names what will go and who will be emailed', async ({ page, board, event, openApp }) => {
  await event.signUp('pat@example.org', await event.addSpot());
  await event.addTask();
  await openApp(board.editor, `${event.path}/plan`);
  await openMenuItem(page, 'Delete event');
  const question = sheet(page, 'Delete Fall Carnival?');
  await expect(question).toContainText(
    'Its 1 task and 1 signup will go with it. 1 volunteer will be emailed.',
  );
  await expectAccessible(page);
  await button(question, 'Delete event').click();
  await expect(page.getByText('No events yet – create your first event.')).toBeVisible();
});

test("a new end time doesn't undo another member's new date", async ({ page, board, event, openApp }) => {
  await openApp(board.editor, `${event.path}/plan`);
  await openMenuItem(page, 'Edit or postpone');
  await page.getByLabel('Until').fill('19:00');
  await board.admin.patch(event.path, { startsLocal: '2027-11-06T14:00', endsLocal: '2027-11-06T18:00' });
  await button(page, 'Save').click();
  await expect(sheet(page, 'Save this change?')).toContainText(
    'The new time is Saturday, November 6, 2027, 2–7 PM.',
  );
});

test('a form that is edited after a save went unanswered makes one event, as edited', async ({
  page,
  board,
  openApp,
}) => {
  await openApp(board.editor);
  await button(page, 'New event').click();
  await page.getByLabel('Title').fill('Bake Sale');
  await page.getByLabel('Date').fill('2027-12-10');
  await page.route('**/orgs/*/events', (route) => route.fetch().then(() => route.abort()));
  await button(page, 'Create event').click();
  await expect(page.getByRole('alert')).toContainText("We couldn't reach Bunting.");
  await page.unrouteAll({ behavior: 'wait' });
  await page.getByLabel('Title').fill('Winter Bake Sale');
  await button(page, 'Create event').click();
  await expect(page.getByRole('heading', { level: 1 })).toHaveText('Winter Bake Sale');
  expect(await board.editor.get(`${board.path}/events`)).toHaveLength(1);
});

test("the browser's Back button asks before it drops typed text", async ({ page, board, event, openApp }) => {
  await openApp(board.editor);
  await button(page, new RegExp(event.title)).click();
  await openMenuItem(page, 'Edit or postpone');
  await page.getByLabel('Description').fill('Games and food');
  await page.goBack();
  await button(page, 'Keep editing').click();
  await expect(page.getByLabel('Description')).toHaveValue('Games and food');
});
