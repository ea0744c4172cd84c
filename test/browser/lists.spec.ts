import { button, expect, test } from '../support/browser-test';

test('a list that shrinks while its rows wait to be measured raises no error', async ({
  page,
  bunting,
  board,
  openApp,
}) => {
  for (const name of ['Amy', 'Gina', 'Walt'])
    await board.editor.post(`${board.path}/contacts`, { kind: 'donor', name });
  await openApp(board.viewer, '/directory');
  const names = page.getByRole('heading', { level: 2 });
  await expect(names).toHaveCount(3);

  // A row that changes size is measured on a timer, which the paused clock holds back.
  await page.clock.pauseAt(bunting.clock.addSeconds(600));
  await names.last().evaluate((name) => {
    name.style.height = '100px';
    return new Promise((resolve) => new ResizeObserver(() => resolve(true)).observe(name));
  });
  await page.getByLabel('Search the directory').fill('Walt');
  await expect(names).toHaveText(['Walt']);
  await page.clock.runFor(1000);
});

test('a long list under another screen still draws only a screenful, and keeps its place', async ({
  page,
  board,
  openApp,
}) => {
  await Promise.all(Array.from({ length: 60 }, () => board.addEvent()));
  await openApp(board.editor);
  const cards = page.getByText('Fall Carnival');
  await cards.nth(5).scrollIntoViewIfNeeded();
  await cards.nth(5).click();
  await expect(page.getByText('Start the plan')).toBeVisible();
  expect(await cards.count()).toBeLessThan(25);
  await button(page, 'Back').click();
  await expect(page.getByRole('radio', { name: 'Upcoming' })).not.toBeInViewport();
});
