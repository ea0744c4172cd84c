import { button, expect, expectAccessible, sheet, test } from '../support/browser-test';

const tick = (page, title) => page.getByRole('checkbox', { name: title, exact: true });
const chip = (scope, name) => scope.getByRole('radio', { name, exact: true });
const stored = (event, field) =>
  expect.poll(async () => (await event.list('tasks')).map((task) => task[field]));

test('a carnival of 6 areas and 60 tasks is pasted, handed out and dated', async ({
  page,
  board,
  event,
  openApp,
}) => {
  const areas = ['Food', 'Games', 'Setup', 'Prizes', 'Publicity', 'Clean-up'];
  const note = areas
    .map(
      (area) =>
        `${area}:\r\n${Array.from({ length: 10 }, (_, task) => `  - [ ] ${area} job ${task + 1}\r\n`).join('')}`,
    )
    .join('\r\n');
  await openApp(board.editor, `${event.path}/plan`);
  await button(page, 'Paste a plan').click();
  await page.getByLabel('Your list').fill(note);
  await expect(page.getByText('New area')).toHaveCount(6);
  await expect(button(page, 'Add 60 tasks')).toBeInViewport();
  await expectAccessible(page);
  await button(page, 'Add 60 tasks').click();

  await button(page, 'Select').click();
  await tick(page, 'Select all in Food').click();
  for (const [change, choice] of [
    ['Assign', 'Alex Rivera'],
    ['Date', 'A week before'],
  ]) {
    await button(page, change).click();
    await chip(page, choice).click();
    await button(page, 'Save').click();
    await expect(page.getByText('0 selected', { exact: true })).toBeVisible();
    await button(page, 'Select again').click();
  }
  await expectAccessible(page);
  await button(page, 'Done').click();
  await expect(chip(page, 'Unassigned 50')).toBeVisible();
  expect(
    (await event.list('tasks')).filter(
      ({ assigneeId, dueDate }) => assigneeId === board.viewer.id && dueDate === '2027-10-23',
    ),
  ).toHaveLength(10);
});

test('quick add stays ready, keeps the typed order, and keeps a task that failed to save', async ({
  page,
  board,
  event,
  openApp,
}) => {
  await event.addArea('Food');
  await event.addArea('Games');
  await openApp(board.editor, `${event.path}/plan`);
  await button(page, 'Add a task to Food').click();
  const titles = Array.from({ length: 25 }, (_, task) => `Job ${task}`);
  await page.keyboard.type(`${titles.join('\n')}\n`, { delay: 15 });
  await stored(event, 'title').toEqual(titles);
  await expect(page.getByLabel('Add a task to Food')).toBeInViewport();

  await page.route('**/tasks', (route) => route.abort());
  await page.keyboard.type('Order ice\n');
  await expect(button(page, /Order ice.*Not saved/)).toBeVisible();
  await page.unroute('**/tasks');
  await button(page, /Order ice.*Not saved/).click();
  await stored(event, 'title').toEqual([...titles, 'Order ice']);
});

test('a tap or a swipe completes a task, with Undo, and a refusal takes it back', async ({
  page,
  board,
  event,
  openApp,
}) => {
  const task = await event.addTask({ assigneeId: board.viewer.id });
  await openApp(board.viewer, `${event.path}/plan`);
  await tick(page, 'Buy plates').click();
  await expect(page.getByText('Done today by Alex Rivera')).toBeVisible();
  await stored(event, 'status').toEqual(['done']);
  await button(page, 'Undo').click();
  await stored(event, 'status').toEqual(['todo']);

  const { x, y } = await button(page, /^Buy plates/).boundingBox();
  await page.mouse.move(x + 20, y + 20);
  await page.mouse.down();
  await page.mouse.move(x + 180, y + 20, { steps: 12 });
  await page.mouse.up();
  await stored(event, 'status').toEqual(['done']);
  await expect(page.getByRole('dialog')).toHaveCount(0);

  await page.route('**/tasks/*', async (route) => {
    await board.editor.patch(`${event.path}/tasks/${task.id}`, { assigneeId: null });
    await route.continue();
  });
  await tick(page, 'Buy plates').click();
  await expect(page.getByRole('alert')).toContainText('only complete and reopen your own tasks');
  await expect(page.getByText('Done today by Alex Rivera')).toBeVisible();
});

test("acceptance check 2: a task is tagged Overdue from the group's midnight, and filters and search find it", async ({
  page,
  bunting,
  board,
  event,
  openApp,
}) => {
  await event.addTask({ dueDate: '2027-10-29', assigneeId: board.viewer.id });
  await event.addTask({ title: 'Call the café', assigneeId: board.editor.id });
  await event.addTask({ title: 'Order ice' });
  bunting.clock.set('2027-10-29T23:58');
  await openApp(board.editor, `${event.path}/plan`);
  await expect(button(page, /^Buy plates/)).toHaveText('Buy platesDue todayAR');
  await page.clock.fastForward('02:00');
  await expect(button(page, /^Buy plates/)).toContainText('Overdue');
  await expectAccessible(page);

  for (const [filter, title] of [
    ['Overdue 1', 'Buy plates'],
    ['Mine', 'Call the café'],
    ['Unassigned 1', 'Order ice'],
  ]) {
    await chip(page, filter).click();
    await expect(page.getByRole('checkbox')).toHaveCount(1);
    await expect(tick(page, title)).toBeVisible();
  }
  await chip(page, 'All').click();
  await button(page, 'Search').click();
  await page.keyboard.type('CAFE');
  await expect(page.getByRole('checkbox')).toHaveCount(1);
});

test("another member's change appears by itself, leaves an open sheet alone, and survives its save", async ({
  page,
  board,
  event,
  openApp,
}) => {
  const task = await event.addTask();
  await openApp(board.editor, `${event.path}/plan`);
  await button(page, /^Buy plates/).click();
  await page.getByLabel('Notes').fill('Paper ones');
  await expectAccessible(page);
  await board.admin.patch(`${event.path}/tasks/${task.id}`, { title: 'Buy 200 plates' });
  await page.clock.fastForward(20_000);
  await expect(page.getByText('Buy 200 plates')).toBeAttached();

  await page.keyboard.press('Escape');
  await button(page, 'Keep editing').click();
  await button(page, 'Save').click();
  await expect
    .poll(() => event.list('tasks'))
    .toMatchObject([{ title: 'Buy 200 plates', notes: 'Paper ones' }]);
});

test("acceptance check 12: a viewer who opens another member's task finds no edit controls", async ({
  page,
  board,
  event,
  openApp,
}) => {
  await event.addTask({ assigneeId: board.editor.id, notes: 'Paper ones' });
  await openApp(board.viewer, `${event.path}/plan`);
  await button(page, /^Buy plates/).click();
  await expect(sheet(page, 'Buy plates')).toContainText('Paper ones');
  await expect(sheet(page, 'Buy plates').getByRole('button')).toHaveAccessibleName('Close');
  await expect(
    page
      .getByRole('textbox')
      .or(page.getByRole('checkbox'))
      .or(button(page, /New task|Add a task|Select|Areas/)),
  ).toHaveCount(0);
});

test('areas are added, reordered, given a lead, folded and deleted, and lead to their spots', async ({
  page,
  board,
  event,
  openApp,
}) => {
  const { id: areaId } = await event.addArea('Food');
  await Promise.all([
    event.addTask({ areaId }),
    event.addSpot({ title: 'Popcorn', areaId }),
    event.addSpot(),
  ]);
  await openApp(board.editor, `${event.path}/plan`);
  await button(page, '0 of 2 volunteers for Food').click();
  await expect(page.getByText('Popcorn')).toBeInViewport();
  await expect(page.getByText('Ring toss')).toHaveCount(0);
  await page.getByRole('tab', { name: 'Plan' }).click();
  await button(page, /^Food/).click();
  await expect(tick(page, 'Buy plates')).toHaveCount(0);

  await button(page, 'Areas').click();
  await page.getByLabel('New area').fill('Games');
  await button(page, 'Add area').click();
  await button(page, 'Move Games up').click();
  await button(sheet(page, 'Areas'), /^Games/).click();
  await chip(page, 'Priya Nair').click();
  await button(page, 'Save').click();
  await button(sheet(page, 'Areas'), /^Food/).click();
  await button(page, 'Delete area').click();
  await button(sheet(page, 'Delete Food?'), 'Delete area').click();
  await expect(page.getByRole('dialog')).toHaveAccessibleName('Areas');
  await button(sheet(page, 'Areas'), 'Close').click();

  await expect(button(page, /^No area/)).toContainText('0 of 1 done');
  expect(await event.list('areas')).toMatchObject([{ name: 'Games', sort: 0, leadId: board.admin.id }]);
});
