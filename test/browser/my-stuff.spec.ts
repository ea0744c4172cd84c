import { button, expect, expectAccessible, sheet, test } from '../support/browser-test';

test("acceptance check 2: a task due yesterday shows Overdue, and Alex's My Stuff lists it", async ({
  page,
  board,
  openApp,
}) => {
  await openApp(board.editor);
  await button(page, 'New event').click();
  await page.getByLabel('Title').fill('Fall Carnival');
  await page.getByLabel('Date', { exact: true }).fill('2027-10-30');
  await button(page, 'Create event').click();
  await button(page, 'New task').click();
  const form = sheet(page, 'New task');
  await form.getByLabel('Title').fill('Buy plates');
  await form.getByRole('radio', { name: 'Alex Rivera' }).click();
  await form.getByLabel('Due date').fill('2027-09-30');
  await button(form, 'Add task').click();
  await expect(button(page, /^Buy plates.*Due yesterday.*Overdue/)).toBeVisible();

  await openApp(board.viewer);
  await page.getByLabel('My Stuff').click();
  await button(page, /^Buy plates.*Due yesterday · Fall Carnival.*Overdue/).click();
  await expect(sheet(page, 'Buy plates')).toBeVisible();
});

test('each list has its own empty state', async ({ page, board, openApp }) => {
  await openApp(board.viewer, '/my-stuff');
  for (const text of ['No open tasks.', 'Nothing to buy.', 'No shifts coming up.'])
    await expect(page.getByText(text)).toBeVisible();
  await expectAccessible(page);
});

test('a tick and its Undo both show before the server has answered', async ({
  page,
  board,
  event,
  openApp,
}) => {
  const task = await event.addTask({ assigneeId: board.viewer.id });
  const held = [];
  await page.route(`**/tasks/${task.id}`, (route) => void held.push(route));
  async function letThrough() {
    await expect.poll(() => held.length).toBe(1);
    await held.pop().continue();
  }
  await openApp(board.viewer, '/my-stuff');
  const box = page.getByRole('checkbox', { name: 'Buy plates' });

  await box.click();
  await expect(box).toBeChecked();
  await letThrough();
  await expect(page.getByText('No open tasks.')).toBeVisible();

  await button(page, 'Undo').click();
  await expect(box).not.toBeChecked();
  await expect(button(page, /^Buy plates.*Fall Carnival/)).toBeVisible();
  await letThrough();
  await expect.poll(() => event.list('tasks')).toMatchObject([{ status: 'todo' }]);
});

test('a tick that fails is taken back', async ({ page, board, event, openApp }) => {
  await event.addTask({ assigneeId: board.viewer.id });
  await openApp(board.viewer, '/my-stuff');
  const box = page.getByRole('checkbox', { name: 'Buy plates' });
  await expect(box).toBeVisible();
  await page.route(/\/(tasks\/|my-stuff)/, (route) => route.abort());
  await box.click();
  await expect(page.getByText("We couldn't reach Bunting.")).toBeVisible();
  await expect(box).not.toBeChecked();
});

test('an item is bought in place, and a shift opens its event', async ({ page, board, event, openApp }) => {
  await board.editor.post(`${event.path}/shopping-items`, {
    name: 'Napkins',
    store: 'Costco',
    buyerId: board.viewer.id,
  });
  await event.signUp('Alex@Example.org', await event.addSpot());
  await openApp(board.viewer, '/my-stuff');
  await expect(page.getByRole('heading', { name: 'Costco' })).toBeVisible();
  await expectAccessible(page);

  await page.getByRole('checkbox', { name: 'Napkins' }).click();
  await page.getByLabel(/Actual cost/).fill('7.50');
  await button(page, 'Mark as bought').click();
  await expect(page.getByText('Nothing to buy.')).toBeVisible();
  expect(await event.list('shopping-items')).toMatchObject([{ bought: true, actualCostCents: 750 }]);

  await button(page, /^Ring toss.*Sat, Oct 30 · 2–3 PM/).click();
  await expect(page.getByText('1 of 2 filled')).toBeInViewport();
});
