import { readFile } from 'node:fs/promises';
import { button, expect, expectAccessible, sheet, test } from '../support/browser-test';

test('14 booths × 4 shifts are one form', async ({ page, board, event, openApp }) => {
  await openApp(board.editor, `${event.path}/volunteers`);
  await button(page, 'Add spots').click();
  await page
    .getByLabel('Jobs, one per line')
    .fill(Array.from({ length: 14 }, (_, booth) => `• Booth ${booth}`).join('\n'));
  await page.getByRole('radio', { name: '1 hour' }).click();
  await expect(page.getByText('14 jobs × 4 shifts, 112 people in all')).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Add 56 spots').click();
  await expect(page.getByText('0 of 112 places filled')).toBeVisible();
  await page.getByRole('switch', { name: 'Signups are open' }).click();
  await expect.poll(async () => (await board.editor.get(event.path)).signupsOpen).toBe(false);
  await expectAccessible(page);
});

test('an organizer adds, moves and removes a volunteer, and an edit drops nobody silently', async ({
  page,
  bunting,
  board,
  event,
  openApp,
}) => {
  await event.addSpot();
  await event.addSpot({ title: 'Cake walk', needed: 5 });
  await openApp(board.editor, `${event.path}/volunteers`);
  await button(page, /0 of 2 filled/).click();
  await button(page, 'Add a volunteer').click();
  await page.getByLabel('Name').fill('<b>Al</b>');
  await page.getByLabel('Email', { exact: true }).fill('al@example.org');
  await page.getByLabel('Phone').fill('+1 555 0100');
  await page.getByRole('radio', { name: '2' }).click();
  await button(page, 'Add and email them').click();
  await expect(sheet(page, 'Ring toss')).toContainText('<b>Al</b> · 2 people');
  await expect(button(page, 'Call +1 555 0100')).toBeVisible();
  await expectAccessible(page);

  await button(page, 'Edit spot').click();
  await page.getByLabel('People needed').fill('1');
  await button(page, 'Save').click();
  await expect(page.getByText('2 people are signed up for this spot.')).toBeVisible();
  await page.getByLabel('People needed').fill('2');
  await page.getByLabel('Until').fill('16:00');
  await button(page, 'Save').click();
  await expect(sheet(page, 'Change the time?')).toContainText(
    '1 volunteer will stay signed up, and will be emailed',
  );
  await button(page, 'Save and tell them').click();

  await button(page, /^Options for/).click();
  await button(page, 'Move to another spot').click();
  await button(sheet(page, /^Move/), /Cake walk/).click();
  await button(sheet(page, 'Ring toss'), 'Close').click();
  await button(page, /2 of 5 filled/).click();
  await button(page, /^Options for/).click();
  await button(page, 'Remove from this spot').click();
  await button(page, 'Remove').click();
  await expect(sheet(page, 'Cake walk')).toContainText('Nobody has signed up');
  expect(await bunting.mailTo('al@example.org')).toHaveLength(4);
});

test('a refused address is called out and corrected, stuck mail is noticed, junk is removed, and the roster exported', async ({
  page,
  bunting,
  board,
  event,
  openApp,
}) => {
  const spot = await event.addSpot({ needed: 3 });
  bunting.inbox.answers.recipient['pta@example.org'] = '550 5.1.1 No such user';
  await event.signUp('pta@example.org', spot, { name: 'José Muñoz' });
  bunting.inbox.goDown();
  for (const number of [1, 2])
    await event.signUp(`junk${number}@example.org`, spot, { name: `Junk ${number}` });
  bunting.clock.addSeconds(600);
  await openApp(board.editor, `${event.path}/volunteers`);
  await expect(page.getByText("Email didn't reach 1 volunteer.")).toBeVisible();
  await expect(page.getByText('2 emails have been waiting for over 10 minutes.')).toBeVisible();
  await page.getByRole('checkbox', { name: 'Needs people' }).click();
  await expect(page.getByText('No spot here needs people')).toBeVisible();

  await button(page, 'Roster').click();
  await expect(page.getByText('Confirmation refused')).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Print, export or clean up').click();
  await button(page, 'Remove junk signups').click();
  await page.getByLabel('Search volunteers').fill('junk');
  await button(page, 'Select all shown').click();
  await button(page, 'Delete without email').click();
  await button(page, 'Delete 2 signups').click();
  await expect(page.getByText('Nobody matches')).toBeVisible();
  await page.getByLabel('Search volunteers').clear();

  bunting.inbox.comeBack();
  await button(page, 'Options for José Muñoz').click();
  await button(page, 'Correct address or details').click();
  await page.getByLabel('Email', { exact: true }).fill('pat@example.org');
  await button(page, 'Save').click();
  await expect(button(page, 'Write to pat@example.org')).toBeVisible();
  expect(await bunting.mailTo('pat@example.org')).toHaveLength(1);

  await button(page, 'Print, export or clean up').click();
  const [download] = await Promise.all([page.waitForEvent('download'), button(page, /CSV/).click()]);
  expect(download.suggestedFilename()).toBe('Fall Carnival roster.csv');
  expect(await readFile(await download.path(), 'utf8')).toMatch(/^\ufeff.*\r\n.*José Muñoz.*\r\n$/);
});

test('the link has a QR code and a flyer, and can be replaced', async ({ page, board, event, openApp }) => {
  await event.addSpot();
  await openApp(board.editor, `${event.path}/volunteers`);
  await button(page, 'QR code and flyer').click();
  await expect(page.getByRole('img', { name: 'QR code of the signup link' })).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Replace link').click();
  await button(sheet(page, 'Replace the signup link?'), 'Replace link').click();
  await expect(page.getByText('This is the new link.')).toBeVisible();

  const { signupUrl } = await board.editor.get(event.path);
  await expect(page.getByText(signupUrl)).toBeVisible();
  await button(page, 'Print a flyer').click();
  await expect(page.frameLocator('#printout').locator('.address')).toHaveText(signupUrl);
});
