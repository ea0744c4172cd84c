import { button, expect, expectAccessible, sheet, test } from '../support/browser-test';
import { codeIn, linksIn } from '../support/inbox';

test('acceptance check 1: from an empty database to a parent who is confirmed, reminded, and cancels', async ({
  page,
  context,
  browser,
  bunting,
}) => {
  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  await page.clock.setSystemTime(bunting.clock.now());

  await test.step('start a group', async () => {
    await page.goto(bunting.url);
    await page.getByLabel('Email', { exact: true }).fill('sam@example.org');
    await button(page, 'Email me a code').click();
    await expect(page.getByText('No invitation found for this email.')).toBeVisible();
    await expectAccessible(page);

    await button(page, 'Start a new group').click();
    await page.getByLabel('Group name').fill('Maple Grove PTO');
    await button(page, /^Time zone: Tokyo/).click();
    await page.getByLabel('Search').fill('new york');
    await button(page, 'New York (Eastern Time)').click();
    await page.getByLabel('Your name').fill('Sam Ortiz');
    await page.getByLabel('Your email').fill('sam@example.org');
    await expectAccessible(page);
    await page.getByLabel('Your email').press('Enter');
    await expect(page.getByText('Check your email')).toBeVisible();
    await page.getByLabel('Code', { exact: true }).fill(codeIn((await bunting.mailTo('sam@example.org'))[0]));
    await button(page, 'Start the group').click();
    await expect(page.getByText('No events yet – create your first event.')).toBeVisible();
    await expectAccessible(page);
  });

  await test.step('plan an event', async () => {
    await button(page, 'New event').click();
    await page.getByLabel('Title').fill('Fall Carnival');
    await page.getByLabel('Date').fill('2027-10-30');
    await page.getByLabel('From').fill('14:00');
    await page.getByLabel('Until').fill('13:00');
    await button(page, 'Create event').click();
    await expect(page.getByText('The end must be after the start.')).toBeVisible();
    await expectAccessible(page);
    await page.getByLabel('Until').fill('18:00');
    await page.getByLabel('Location').fill('Blacktop');
    await button(page, 'Create event').click();

    await button(page, 'Food').click();
    await button(page, 'Add a task to Food').click();
    await page.keyboard.type('Buy plates\n');
    await expect(page.getByRole('checkbox', { name: 'Buy plates' })).toBeVisible();

    await page.getByRole('tab', { name: 'Volunteers' }).click();
    await button(page, 'Add spots').click();
    await page.getByLabel('Jobs, one per line').fill('Ring toss');
    await button(page, 'Add 1 spot').click();
    await expect(page.getByText('0 of 2 filled')).toBeVisible();
    await button(page, 'Share signup link').click();
    await expect(page.getByText('Link copied.')).toBeVisible();
  });

  const link = await page.evaluate(() => navigator.clipboard.readText());
  const parent = await browser.newPage();

  await test.step('a parent signs up', async () => {
    await parent.goto(link);
    await parent.getByLabel('2:00–6:00 PM').check();
    await parent.getByLabel('Name').fill('Ana Muñoz');
    await parent.getByLabel('Email').fill('ana@example.org');
    await button(parent, 'Sign up').click();
    await expect(parent.getByRole('heading')).toHaveText("You're signed up, Ana Muñoz");
    expect(await bunting.mailTo('ana@example.org')).toMatchObject([
      { subject: "You're signed up: Fall Carnival, Sat, Oct 30" },
    ]);
  });

  await test.step('the spot fills in the open app', async () => {
    await page.clock.fastForward(20_000);
    await button(page, /1 of 2 filled/).click();
    await expect(sheet(page, 'Ring toss')).toContainText(/Ana Muñoz.*ana@example.org.*Confirmation sent/);
  });

  await test.step('the reminder comes, and the parent cancels', async () => {
    bunting.clock.set('2027-10-29T09:00');
    await bunting.sweep();
    const [, reminder] = await bunting.mailTo('ana@example.org');
    expect(reminder.subject).toBe('Reminder: Fall Carnival, Sat, Oct 30');
    await parent.goto(linksIn(reminder, 'cancel')[0]);
    await button(parent, 'Cancel this shift').click();
    await expect(parent.getByRole('heading')).toHaveText('Your signup is cancelled');
    await page.reload();
    await expect(page.getByText('0 of 2 filled')).toBeVisible();
  });
  await parent.close();
});
