import { createOtherBoard } from '../support/board';
import { button, expect, expectAccessible, sheet, storedInBrowser, test } from '../support/browser-test';

const isApiCall = ({ pathname }) => !/^\/(app|public)\//.test(pathname);

test('offline, a plan stays readable, an edit is blocked, and its text is saved later', async ({
  page,
  context,
  openApp,
  board,
  event,
}) => {
  const task = await event.addTask();
  await openApp(board.editor, `${event.path}/plan`);
  const checkbox = page.getByRole('checkbox', { name: /Buy plates/ });
  await expect(checkbox).toBeVisible();

  await context.setOffline(true);
  await expect(page.getByRole('status')).toHaveText("You're offline. This is what was last loaded.");
  await expectAccessible(page);
  await checkbox.click();
  await expect(page.getByRole('alert')).toHaveText("You're offline");
  await expect(checkbox).not.toBeChecked();

  await button(page, /^Buy plates/).click();
  await page.getByLabel('Notes').fill('Typed in the gym');
  await button(page, 'Save').click();
  await expect(page.getByRole('dialog')).toContainText("You're offline");

  await context.setOffline(false);
  await expect(page.getByText('This is what was last loaded.')).toHaveCount(0);
  await button(page, 'Save').click();
  await expect.poll(() => event.list('tasks')).toEqual([{ ...task, notes: 'Typed in the gym' }]);
});

test('a 600-task plan outlasts a reload with failing reads, and the next person sees none of it', async ({
  page,
  openApp,
  bunting,
  board,
  event,
}) => {
  const text = Array.from({ length: 600 }, (_, index) => `Job ${index}`).join('\n');
  await board.editor.post(`${event.path}/tasks/paste`, { text });
  await openApp(board.editor, `${event.path}/plan`);
  await expect.poll(() => storedInBrowser(page)).toContain('Job 599');

  await page.route(isApiCall, (route) => route.fulfill({ status: 502 }));
  await page.reload();
  await expect(page.getByRole('status')).toContainText("Bunting isn't answering.");
  await expect(page.getByText('Job 0')).toBeVisible();

  await openApp((await createOtherBoard(bunting)).admin, `${event.path}/plan`);
  await expect(button(page, 'Retry')).toBeVisible();
  expect(await storedInBrowser(page)).not.toContain('Job 0');
});

test('a slow call shows progress, and stops at 15 seconds with the form intact', async ({
  page,
  openApp,
  board,
}) => {
  await openApp(board.admin, '/more');
  await button(page, /Group name/).click();
  const name = page.getByLabel('Name', { exact: true });
  await name.fill('Maple Grove Families');
  await page.route(`**${board.path}`, () => undefined);
  await button(page, 'Save').click();

  await expect(page.getByLabel('Waiting for the server')).toBeVisible();
  await expect(page.getByRole('alert')).toContainText('took too long', { timeout: 30_000 });
  await expect(name).toHaveValue('Maple Grove Families');
});

test.describe('the data leaves the browser', () => {
  test.beforeEach(async ({ page, openApp, board, event }) => {
    await openApp(board.viewer);
    await expect.poll(() => storedInBrowser(page)).toContain(event.title);
    await page.getByRole('tab', { name: 'More' }).click();
    await expect(button(page, /Your name/)).toBeVisible();
  });

  async function expectSignedOut(page, member) {
    await expect(button(page, 'Email me a code')).toBeVisible();
    await expect.poll(() => storedInBrowser(page)).not.toMatch(/Carnival|Maple|token/);
    await expect.poll(async () => (await member.send('GET', '/orgs')).status).toBe(401);
  }

  test('on signing out', async ({ page, board }) => {
    await button(page, 'Sign out').click();
    await button(sheet(page, 'Sign out?'), 'Sign out').click();
    await expectSignedOut(page, board.viewer);
  });

  test("with a removed member's next call", async ({ page, board }) => {
    await board.admin.delete(`${board.path}/members/${board.viewer.id}`);
    await button(page, /^Notification settings/).click();
    await expectSignedOut(page, board.viewer);
  });
});
