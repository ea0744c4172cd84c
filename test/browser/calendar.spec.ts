import {
  button,
  expect,
  expectAccessible,
  expectNoSidewaysScroll,
  sheet,
  test,
} from '../support/browser-test';

const MEETING = { kind: 'board_meeting', title: 'Budget vote', date: '2027-10-05', time: '19:00' };

test('an editor adds an item on the chosen day, moves it to another month, and deletes it', async ({
  page,
  board,
  openApp,
}) => {
  await openApp(board.editor, '/calendar');
  await expect(page.getByText('Nothing on this day.')).toBeVisible();
  await button(page, 'Thursday, October 7').click();
  await button(page, 'Add item').click();
  await button(page, 'Add to calendar').click();
  await expect(page.getByText('Enter a title.')).toBeVisible();
  await page.getByLabel('Title').fill('Picture day');
  await page.getByRole('radio', { name: 'School date' }).click();
  await button(page, 'Add to calendar').click();
  await expect(button(page, 'Thursday, October 7, selected, 1 school date')).toBeVisible();

  await button(page, /^Picture day.*All day/).click();
  await page.getByLabel('Date', { exact: true }).fill('2027-11-02');
  await page.getByLabel('Time', { exact: true }).fill('09:30');
  await button(page, 'Save').click();
  await expect(page.getByRole('heading', { name: 'November 2027' })).toBeVisible();

  await button(page, /^Picture day.*9:30 AM/).click();
  await button(page, 'Delete item').click();
  await button(sheet(page, 'Delete this calendar item?'), 'Delete item').click();
  await expect(page.getByText('Nothing on this day.')).toBeVisible();
  await button(page, 'Today').click();
  await expect(button(page, 'Thursday, October 7')).toBeVisible();
});

test('an event opens its plan, and a task opens itself', async ({ page, board, event, openApp }) => {
  await event.addTask({ dueDate: '2027-10-30' });
  await openApp(board.viewer, '/calendar');
  await button(page, 'Saturday, October 30, 1 event and 1 task').click();
  await button(page, /^Fall Carnival.*2–6 PM · Blacktop/).click();
  await expect(page.getByRole('heading', { name: 'Fall Carnival' })).toBeVisible();
  await button(page, 'Back').click();
  await button(page, /^Buy plates.*Fall Carnival/).click();
  await expect(sheet(page, 'Buy plates')).toBeVisible();
});

test('a month that fails to load leaves the grid up and can be tried again', async ({
  page,
  board,
  openApp,
}) => {
  await board.editor.post(`${board.path}/calendar-items`, { ...MEETING, date: '2027-11-05' });
  await page.route('**/calendar/2027-11', (route) => route.abort());
  await openApp(board.viewer, '/calendar');
  await button(page, 'Next month').click();
  await expect(page.getByText("We couldn't load this")).toBeVisible();
  await expect(button(page, 'Previous month')).toBeVisible();
  await page.unrouteAll();
  await button(page, 'Retry').click();
  await expect(page.getByText('Budget vote')).toBeVisible();
});

for (const timezoneId of ['Pacific/Auckland', 'Pacific/Honolulu']) {
  test.describe(`on a small phone in ${timezoneId}`, () => {
    test.use({ timezoneId, viewport: { width: 320, height: 640 } });

    test("a viewer reads the group's own days, and is offered no edits", async ({ page, board, openApp }) => {
      await board.editor.post(`${board.path}/calendar-items`, MEETING);
      await openApp(board.viewer, '/calendar');
      const today = button(page, 'Friday, October 1, today, selected');
      await expect(today).toHaveText('1');
      expect(await today.boundingBox()).toMatchObject({ width: 44, height: 44 });

      await button(page, 'Tuesday, October 5, 1 board meeting').click();
      await expect(page.getByText('Budget vote')).toBeVisible();
      await expect(button(page, /Budget vote|Add item/)).toHaveCount(0);
      await expectNoSidewaysScroll(page);
      await expectAccessible(page);
    });
  });
}
