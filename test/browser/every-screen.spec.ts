import { button, expect, expectAccessible, expectNoSidewaysScroll, test } from '../support/browser-test';
import { upload } from '../support/uploads';

const LONG = 'Wolfeschlegelsteinhausenbergerdorff'.repeat(3).slice(0, 80);
const ADDRESS = `${LONG.slice(0, 60).toLowerCase()}@example.org`;
const ROW = new RegExp(`^${LONG}`);

/** One of every kind of record, each named with one unbroken word. Gives the volunteer's signup. */
async function fillWithLongNames({ admin, editor, viewer, path }, event) {
  await admin.patch(path, { name: LONG });
  for (const { id } of [admin, editor, viewer]) await admin.patch(`${path}/members/${id}`, { name: LONG });
  await editor.post(`${path}/contacts`, { kind: 'vendor', name: LONG, company: LONG, email: ADDRESS });
  await editor.post(`${path}/calendar-items`, { kind: 'deadline', title: LONG, date: '2027-10-01' });

  const { id: areaId } = await event.addArea(LONG, { leadId: editor.id });
  await event.addTask({ title: LONG, notes: LONG, areaId, assigneeId: viewer.id, dueDate: '2027-09-30' });
  const item = { name: LONG, store: LONG, quantity: '400', buyerId: viewer.id };
  await editor.post(`${event.path}/shopping-items`, item);
  await editor.post(`${event.path}/expenses`, {
    description: LONG,
    amountCents: 12_345_678,
    paidBy: editor.id,
  });
  await upload(editor, event, undefined, { kind: 'contract', name: LONG });

  await event.addSpot({
    title: LONG,
    areaId,
    startsLocal: '2027-10-30T13:00',
    endsLocal: '2027-10-30T14:00',
  });
  const spot = await event.addSpot({ title: LONG, areaId, instructions: LONG, needed: 3 });
  await event.signUp(viewer.email, spot);
  const signup = await event.signUp(ADDRESS, spot, { name: LONG, comment: LONG, language: 'es' });
  await editor.patch(event.path, { title: LONG, location: LONG, description: LONG });
  return signup;
}

/** Each screen's path, and the buttons that open its sheets, one on top of the other. */
function screensOf({ path }) {
  return [
    { path: '/events', admin: ['Repeat an event', new RegExp(LONG)] },
    { path: `${path}/plan`, admin: [/Due yesterday/, 'Delete task'], viewer: [/Due yesterday/] },
    { path: `${path}/volunteers`, admin: [/2 of 3 filled/, 'Edit spot'], viewer: [/2 of 3 filled/] },
    { path: `${path}/roster`, admin: [`Options for ${LONG}`, 'Move to another spot'] },
    { path: `${path}/shopping`, admin: [ROW], viewer: [ROW] },
    { path: `${path}/budget`, admin: [ROW], viewer: ['Event options'] },
    { path: `${path}/files`, admin: ['Event options', 'Edit or postpone'], viewer: [ROW] },
    { path: '/calendar', admin: [/All day/] },
    { path: '/my-stuff' },
    { path: '/more', viewer: [/^Your name/] },
    { path: '/members', admin: [/jordan@/, 'Remove member'] },
    { path: '/directory', admin: [`Edit ${LONG}`] },
    { path: '/notifications' },
    { path: '/notification-settings' },
  ];
}

async function expectFinished(page) {
  await expect(page.getByRole('heading').first()).toBeVisible();
  await expect(page.getByRole('progressbar')).toHaveCount(0);
  await expectNoSidewaysScroll(page);
  await expectAccessible(page);
}

test.describe('at 320 px, with long names', () => {
  test.use({ viewport: { width: 320, height: 568 } });
  test.slow();

  for (const role of ['admin', 'viewer']) {
    test(`every screen fits and is accessible for the ${role}`, async ({ page, openApp, board, event }) => {
      await fillWithLongNames(board, event);

      for (const screen of screensOf(event)) {
        await test.step(screen.path, async () => {
          await openApp(board[role], screen.path);
          await expectFinished(page);
          for (const name of screen[role] ?? []) {
            // By keyboard, since a toast may lie over the button.
            await button(page, name).last().press('Enter');
            await expect(page.getByRole('dialog').getByRole('heading').first()).toBeInViewport();
            await expectFinished(page);
          }
        });
      }
    });
  }

  test("so do the signed-out screens, a volunteer's pages and the emails", async ({
    page,
    bunting,
    board,
    event,
  }) => {
    const { token } = await fillWithLongNames(board, event);
    const ownPages = ['signups', 'change', 'cancel'].map((name) => `/${name}/${token}`);

    for (const path of [
      '/app/sign-in',
      '/app/start',
      event.publicPath,
      `${event.publicPath}?lang=es`,
      ...ownPages,
    ]) {
      await page.goto(bunting.url + path);
      await test.step(path, () => expectFinished(page));
    }

    await bunting.deliverMail();
    bunting.clock.addSeconds(3600);
    await bunting.sweep();
    const emails = [...(await bunting.mailTo(ADDRESS)), ...(await bunting.mailTo(board.viewer.email))];
    expect(emails.map(({ text }) => text)).toContainEqual(expect.stringContaining('You were assigned'));
    await page.goto('about:blank');
    for (const { subject, html } of emails) {
      await page.setContent(html);
      await test.step(subject, () => expectFinished(page));
    }
  });
});

test('on a laptop, the wheel scrolls from beside the column, and Tab visits each row in order', async ({
  page,
  openApp,
  board,
  event,
}) => {
  const titles = Array.from({ length: 40 }, (_, index) => `Task ${index + 10}`);
  for (const title of titles) await event.addTask({ title });
  const row = (title) => button(page, new RegExp(`^${title}`));
  await page.setViewportSize({ width: 1280, height: 800 });
  await openApp(board.viewer, `${event.path}/plan`);
  await expect(row(titles[0])).toBeVisible();

  await page.mouse.move(40, 400);
  await page.mouse.wheel(0, 1500);
  await expect(row(titles[0])).not.toBeInViewport();

  await button(page, 'Search').focus();
  await row('No area').focus();
  for (const title of titles) {
    await expect(row(title)).toBeAttached();
    await page.keyboard.press('Tab');
    await expect(row(title)).toBeFocused();
  }
});
