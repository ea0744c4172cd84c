import { button, expect, expectAccessible, sheet, test } from '../support/browser-test';
import { codeIn, linksIn } from '../support/inbox';

test('acceptance check 3: an open app shows an assignment at its next poll, and opens the task', async ({
  page,
  openApp,
  board,
  event,
}) => {
  const firstPoll = page.waitForResponse('**/notifications/collect');
  await openApp(board.viewer);
  await firstPoll;
  await event.addTask({ assigneeId: board.viewer.id, notes: 'Two hundred, compostable' });

  await page.clock.fastForward(20_000);
  await expect(page.getByText('You were assigned: Buy plates')).toBeVisible();
  await button(page, 'Open').click();
  await expect(page.getByRole('dialog')).toContainText('Two hundred, compostable');
  await expect.poll(() => board.viewer.get(`${board.path}/notifications`)).toMatchObject([{ read: true }]);
});

test('sixty assignments make one toast, and the bell counts them until they are read', async ({
  page,
  openApp,
  board,
  event,
}) => {
  const text = Array.from({ length: 60 }, (_, index) => `Job ${index}`).join('\n');
  const ids = (await board.editor.post(`${event.path}/tasks/paste`, { text })).map(({ id }) => id);
  await board.editor.patch(`${event.path}/tasks`, { ids, changes: { assigneeId: board.viewer.id } });

  await openApp(board.viewer);
  await expect(page.getByRole('status')).toContainText('You were assigned: Job 0 (and 59 more)');
  await button(page, 'Notifications, 60 unread').click();
  await expect(button(page, /Job 59/)).toContainText('New');
  await expectAccessible(page);

  await button(page, 'Mark all as read').click();
  await expect(button(page, /Job 59/)).not.toContainText('New');
  await button(page, 'Back').click();
  await expect(button(page, 'Notifications')).toBeVisible();
});

test('a switch in the settings silences its kind', async ({ page, openApp, board, event }) => {
  await openApp(board.viewer, '/notification-settings');
  await page.getByRole('switch', { name: 'Event changes' }).click();
  await expect
    .poll(() => board.viewer.get(`${board.path}/notification-settings`))
    .toMatchObject({ eventChanged: false });
  await expectAccessible(page);

  await board.editor.patch(event.path, { location: 'Gym' });
  await openApp(board.viewer, '/notifications');
  await expect(page.getByText('No notifications yet')).toBeVisible();
});

test("an email's link leads to its task after signing in, and the next person starts at Events", async ({
  page,
  bunting,
  board,
  event,
}) => {
  async function signIn({ email }) {
    await page.getByLabel('Email', { exact: true }).fill(email);
    await button(page, 'Email me a code').click();
    await expect(page.getByText('Check your email')).toBeVisible();
    await page.getByLabel('Code', { exact: true }).fill(codeIn((await bunting.mailTo(email)).at(-1)));
    await button(page, 'Sign in').click();
  }
  await event.addTask({ assigneeId: board.viewer.id });
  bunting.clock.addSeconds(30);
  await bunting.sweep();
  const [link] = linksIn((await bunting.mailTo(board.viewer.email)).at(-1), 'events');

  await page.goto(link);
  await signIn(board.viewer);
  await expect(page.getByRole('dialog')).toContainText('Buy plates');

  await button(page.getByRole('dialog'), 'Close').click();
  await button(page, 'Back').click();
  await page.getByRole('tab', { name: 'More' }).click();
  await button(page, 'Sign out').click();
  await button(sheet(page, 'Sign out?'), 'Sign out').click();
  await signIn(board.editor);
  await expect(page.getByRole('heading', { name: 'Events' })).toBeVisible();
});
