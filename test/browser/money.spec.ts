import {
  button,
  expect,
  expectAccessible,
  expectNoSidewaysScroll,
  sheet,
  test,
} from '../support/browser-test';
import { chooseFile, PDF } from '../support/uploads';

const tick = (page, name) => page.getByRole('checkbox', { name, exact: true });
const openTab = (page, name) => page.getByRole('tab', { name }).click();

test('acceptance check 7: the budget shows 120.00 spent, 80.00 planned and 300.00 left, and follows a purchase', async ({
  page,
  board,
  event,
  openApp,
}) => {
  await openApp(board.editor, `${event.path}/shopping`);
  await expect(page.getByText('Nothing to buy yet')).toBeVisible();
  await button(page, 'New item').click();
  await page.getByLabel('What to buy').fill('Plates');
  await page.getByLabel('Estimate (USD)').fill('12.345');
  await button(page, 'Add item').click();
  await expect(page.getByText('with at most two decimals')).toBeVisible();
  await expectAccessible(page);
  await page.getByLabel('Estimate (USD)').fill('$80');
  await button(page, 'Add item').click();

  await openTab(page, 'Budget');
  await button(page, 'Set a budget').click();
  await page.getByLabel('Total (USD)').fill('500');
  await button(page, 'Save').click();
  await button(page, 'New expense').click();
  await page.getByLabel('What it was for').fill('DJ');
  await page.getByLabel('Amount (USD)').fill('120,00');
  await expectAccessible(page);
  await button(page, 'Add expense').click();
  const beforeBuying = page.getByText(/Spent.*\$120\.00Planned.*\$80\.00Left\$300\.00/);
  await expect(beforeBuying).toBeInViewport();

  await openTab(page, 'Shopping');
  await tick(page, 'Plates').click();
  await page.getByLabel('Actual cost (USD)').fill('90');
  await button(page, 'Mark as bought').click();
  await expect(tick(page, 'Plates')).toBeChecked();
  await openTab(page, 'Budget');
  await expect(page.getByText(/Spent.*\$210\.00Planned.*\$0\.00Left\$290\.00/)).toBeInViewport();
  await expect(button(page, /Plates Jordan Miles · today/)).toBeVisible();
  await expectAccessible(page);

  await openTab(page, 'Shopping');
  await tick(page, 'Plates').click();
  await expect(page.getByText('The $90.00 expense for "Plates" will leave the budget.')).toBeVisible();
  await button(page, 'Mark as not bought').click();
  await openTab(page, 'Budget');
  await expect(beforeBuying).toBeInViewport();
});

test('spending against a budget of nothing shows in red, until the expense is deleted', async ({
  page,
  board,
  event,
  openApp,
}) => {
  await board.editor.post(`${event.path}/expenses`, { description: 'Tape', amountCents: 500 });
  await openApp(board.editor, `${event.path}/budget`);
  await expect(page.getByText('−$5.00')).toHaveCSS('color', 'rgb(190, 18, 60)');
  await expect(page.locator('body')).not.toContainText(/NaN|Infinity/);

  await button(page, /Tape/).click();
  await button(page, 'Delete expense').click();
  await button(page, 'Delete expense').last().click();
  await expect(page.getByText('Nothing spent yet')).toBeVisible();
  await expect(page.getByText('Left$0.00')).toBeVisible();
});

test('spellings of a store share a heading, and known stores are suggested', async ({
  page,
  board,
  event,
  openApp,
}) => {
  for (const [name, store] of [
    ['Plates', 'Costco'],
    ['Cups', 'costco '],
    ['Tape', 'Target'],
  ]) {
    await board.editor.post(`${event.path}/shopping-items`, { name, store });
  }
  await openApp(board.editor, `${event.path}/shopping`);
  await button(page, 'New item').click();
  await page.getByLabel('What to buy').fill('Ice');
  await page.getByLabel('Store').fill('cos');
  await expect(button(page, 'Target')).toHaveCount(0);
  await button(page, 'Costco').click();
  await button(page, 'Add item').click();

  await expect(page.getByText('0 of 3')).toBeVisible();
  await expect(page.getByRole('heading', { level: 2 })).toHaveText(['Costco', 'Target']);
  await expectAccessible(page);
});

test('a viewer on a small phone buys their own item, adds its receipt, and is offered nothing else', async ({
  page,
  board,
  event,
  openApp,
}) => {
  await board.editor.post(`${event.path}/shopping-items`, { name: 'Plates', buyerId: board.viewer.id });
  await board.editor.post(`${event.path}/shopping-items`, {
    name: 'Ice',
    bought: true,
    actualCostCents: 500,
  });
  await page.setViewportSize({ width: 320, height: 640 });
  await openApp(board.viewer, `${event.path}/shopping`);
  await expect(page.getByRole('checkbox')).toHaveCount(1);
  await expect(button(page, /Ice|New item/)).toHaveCount(0);
  await tick(page, 'Plates').click();
  await page.getByLabel('Actual cost (USD)').fill('38.5');
  await button(page, 'Mark as bought').click();

  await openTab(page, 'Budget');
  await expect(button(page, /Plates.*no receipt/)).toBeVisible();
  await expect(button(page, /Ice|New expense|Set a budget/)).toHaveCount(0);
  await button(page, /Plates.*no receipt/).click();
  await chooseFile(page, 'PDF', 'Costco.pdf', PDF);
  await expect(sheet(page, 'Plates').getByRole('textbox')).toHaveCount(0);
  await expectNoSidewaysScroll(page);
  await button(page, 'Save').click();

  await expect(button(page, 'Plates Alex Rivera · today $38.50')).toBeVisible();
  const [receipt] = await event.list('files');
  expect((await event.list('expenses'))[1].receiptFileId).toBe(receipt.id);
});
