import { button, expect, expectAccessible, sheet, test } from '../support/browser-test';

test('an editor adds, corrects and deletes a contact', async ({ page, board, openApp }) => {
  await openApp(board.editor, '/directory');
  await button(page, 'New contact').click();
  await page.getByLabel('Name').fill('Gina Romano');
  await page.getByLabel('Email').fill('gina@');
  await button(page, 'Add contact').click();
  await expect(page.getByText('Enter an email address like name@example.org.')).toBeVisible();
  await page.getByLabel('Email').fill('Gina@Example.com');
  await button(page, 'Add contact').click();
  await expect(button(page, 'Write to gina@example.com')).toBeVisible();

  await button(page, 'Edit Gina Romano').click();
  await page.getByLabel('Phone').fill('(555) 010-0123');
  await button(page, 'Save').click();
  await expect(button(page, 'Call (555) 010-0123')).toBeVisible();

  await button(page, 'Edit Gina Romano').click();
  await button(page, 'Delete contact').click();
  await button(sheet(page, 'Delete this contact?'), 'Delete contact').click();
  await expect(page.getByText('No vendors or donors yet')).toBeVisible();
});

test('a viewer searches and filters, and is offered no edits', async ({ page, board, openApp }) => {
  const add = (contact) => board.editor.post(`${board.path}/contacts`, contact);
  await add({ kind: 'vendor', name: 'Gina Romano', company: 'Café Romano' });
  await add({ kind: 'donor', name: 'Amy Chen', phone: '(555) 010-0150', notes: 'Paid for the medals' });
  await openApp(board.viewer, '/directory');
  const names = page.getByRole('heading', { level: 2 });
  const search = page.getByLabel('Search the directory');
  await expect(names).toHaveText(['Amy Chen', 'Gina Romano']);
  await expect(button(page, /^Edit|New contact/)).toHaveCount(0);
  await expectAccessible(page);

  for (const [typed, found] of [
    ['MEDALS', 'Amy Chen'],
    ['cafe', 'Gina Romano'],
    ['0100150', 'Amy Chen'],
  ]) {
    await search.fill(typed);
    await expect(names).toHaveText([found]);
  }
  await page.getByRole('radio', { name: 'Vendors' }).click();
  await expect(page.getByText('Nobody matches')).toBeVisible();
  await search.clear();
  await expect(names).toHaveText(['Gina Romano']);
});
