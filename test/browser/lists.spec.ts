import { expect, test } from '../support/browser-test';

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
