import { createOtherBoard } from '../support/board';
import { button, expect, expectAccessible, sheet, storedInBrowser, test } from '../support/browser-test';

test('an admin invites someone, resends, changes the role, removes them and invites them again', async ({
  page,
  openApp,
  bunting,
  board,
}) => {
  const invitations = async () => (await bunting.mailTo('sam@example.org')).length;
  const sam = button(page, /Sam Okafor/);
  await openApp(board.admin, '/more');
  await button(page, /^Members/).click();

  await button(page, 'Invite a member').click();
  await page.getByLabel('Name (optional)').fill('Sam Okafor');
  await page.getByLabel('Email').fill('Alex@example.org');
  await button(page, 'Send invitation').click();
  await expect(page.getByText('This person is already on your board.')).toBeVisible();
  await page.getByLabel('Email').fill('sam@example.org');
  await button(page, 'Send invitation').click();
  await expect(sam).toContainText('Viewer');
  await expectAccessible(page);

  await sam.click();
  await button(page, 'Resend invitation').click();
  await expect.poll(invitations).toBe(2);
  await page.getByRole('radio', { name: 'Editor' }).click();
  await button(page, 'Save').click();
  await expect(sam).toContainText('Editor');

  await sam.click();
  await button(page, 'Remove member').click();
  await button(sheet(page, 'Remove Sam Okafor?'), 'Remove member').click();
  await expect(sam).toContainText('Invite again');
  await sam.click();
  await button(page, 'Send invitation').click();
  await expect(sam).toContainText('Editor');
  await expect.poll(invitations).toBe(3);
});

test('the only admin is offered no way to step down, but one of two can leave', async ({
  page,
  openApp,
  board,
}) => {
  await openApp(board.admin, '/members');
  await button(page, /Priya Nair \(you\)/).click();
  await expect(sheet(page, 'Edit member')).toContainText('You are the only admin');
  await expect(button(page, 'Leave group')).toHaveCount(0);

  await board.admin.patch(`${board.path}/members/${board.editor.id}`, { role: 'admin' });
  await page.reload();
  await button(page, /Priya Nair \(you\)/).click();
  await button(page, 'Leave group').click();
  await button(sheet(page, 'Leave Maple Grove PTO?'), 'Leave group').click();
  await expect(button(page, 'Email me a code')).toBeVisible();
});

test('a viewer changes their own name, and manages nothing', async ({ page, openApp, board }) => {
  await openApp(board.viewer, '/more');
  await button(page, /Your name/).click();
  await page.getByLabel('Name', { exact: true }).fill('Alexis Rivera');
  await button(page, 'Save').click();
  await expect(button(page, /Your name/)).toContainText('Alexis Rivera');
  await expect(button(page, /Group name|Switch group/)).toHaveCount(0);
  await expectAccessible(page);

  await button(page, /^Members/).click();
  await expect(page.getByText('jordan@example.org')).toBeVisible();
  await expect(button(page, /Invite|Jordan/)).toHaveCount(0);
});

test('an admin renames the group', async ({ page, openApp, board }) => {
  await openApp(board.admin, '/more');
  await button(page, /Group name/).click();
  await page.getByLabel('Name', { exact: true }).fill('Maple Grove Families');
  await page.keyboard.press('Enter');
  await expect(button(page, /Group name/)).toContainText('Maple Grove Families');
});

test.describe('someone on two boards', () => {
  async function joinBoosters(bunting, member) {
    const boosters = await createOtherBoard(bunting);
    const seat = await boosters.addMember({ email: member.email, role: 'editor' });
    return { boosters, seat, carWash: await boosters.addEvent({ title: 'Car Wash' }) };
  }

  test('switches between them, and the choice is kept', async ({ page, openApp, bunting, board, event }) => {
    await joinBoosters(bunting, board.viewer);
    await openApp(board.viewer, '/more');
    await button(page, /Switch group/).click();
    await button(sheet(page, 'Switch group'), /Oak Hill Boosters/).click();
    await expect(button(page, 'New event')).toBeVisible();

    await page.reload();
    await expect(page.getByText('Car Wash')).toBeVisible();
    await expect(page.getByText(event.title)).toHaveCount(0);
  });

  test('follows a link into the other, and loses its data on being removed from it', async ({
    page,
    openApp,
    bunting,
    board,
    event,
  }) => {
    const { boosters, seat, carWash } = await joinBoosters(bunting, board.viewer);
    await carWash.addTask({ title: 'Borrow hoses' });
    await openApp(board.viewer, `${carWash.path}/plan`);
    await expect(page.getByRole('checkbox', { name: /Borrow hoses/ })).toBeEnabled();
    await expect.poll(() => storedInBrowser(page)).toContain('Borrow hoses');

    await boosters.admin.delete(`${boosters.path}/members/${seat.id}`);
    await page.getByRole('tab', { name: 'Volunteers' }).click();
    await expect(page.getByText('You are no longer a member of one of your groups.')).toBeVisible();
    await expect(page.getByText(event.title)).toBeVisible();
    await expect(page.getByText('Car Wash')).toHaveCount(0);
    await expect.poll(() => storedInBrowser(page)).not.toMatch(/Borrow hoses|Car Wash|Oak Hill|oak\.example/);
    expect(await storedInBrowser(page)).toContain(event.title);
  });
});
