import { readFile } from 'node:fs/promises';
import { extractText } from 'unpdf';
import { button, expect, test } from '../support/browser-test';
import { fillWithSixtyTasks } from '../support/large-plan';

/** The text of each page, once Chromium has made a PDF of the document. */
async function pdfPagesOf(context, html, format = 'Letter') {
  const paper = await context.newPage();
  await paper.setContent(html);
  const { text } = await extractText(new Uint8Array(await paper.pdf({ format })));
  return text.map((page) => page.replace(/\s+/g, ' '));
}

test('acceptance check 11: Export PDF prints areas, tasks, spots and the shopping list, with no row cut', async ({
  page,
  context,
  board,
  event,
  openApp,
}) => {
  await fillWithSixtyTasks(board, event);
  await openApp(board.viewer, `${event.path}/plan`);
  await button(page, 'Event options').click();
  await page.evaluate(() => {
    const watchForPrinting = ({ target: frame }) =>
      frame.contentWindow?.addEventListener('beforeprint', () => {
        window.printed = `<!doctype html>${frame.contentDocument.documentElement.outerHTML}`;
        window.printedWithStyles = frame.contentDocument.styleSheets.length > 0;
      });
    document.addEventListener('load', watchForPrinting, true);
  });
  await button(page, 'Export PDF').click();
  await expect.poll(() => page.evaluate(() => window.printedWithStyles)).toBe(true);

  const pages = await pdfPagesOf(context, await page.evaluate(() => window.printed));
  expect(pages.length).toBeGreaterThan(2);
  for (const text of [
    'Fall Carnival Saturday, October 30, 2027 · 2–6 PM · Blacktop',
    'Food Priya Nair leads',
    'Call the vendor (1) Jordan Miles Oct 11, 2027',
    'Ring toss',
    'Ana Muñoz (2 people), Ben Okafor 3 of 4',
    'Costco',
    'Paper plates · 300 Alex Rivera $80.00',
    'Total $500.00 Spent $120.00 Planned $80.00 Left $300.00',
  ])
    expect(pages.join(' ')).toContain(text);
  for (const { title, notes } of await event.list('tasks'))
    expect(pages).toContainEqual(expect.stringContaining(`${title} ${notes.replace('\n', ' ')}`));
});

test('a flyer is one page, however long its words', async ({ context, board }) => {
  for (const length of [20, 50, 200]) {
    const words = 'Harvest Carnival and Silent Auction '.repeat(6).slice(0, length);
    const event = await board.addEvent({ title: words, location: words });
    const flyer = await board.viewer.get(`${event.path}/flyer`);
    for (const format of ['Letter', 'A4'])
      expect(await pdfPagesOf(context, flyer, format)).toEqual([
        expect.stringContaining('Scan to pick a time'),
      ]);
  }
});

test('a browser gets the event as a calendar file', async ({ page, board, event, openApp }) => {
  await openApp(board.viewer, `${event.path}/plan`);
  await button(page, 'Event options').click();
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    button(page, 'Add to phone calendar').click(),
  ]);
  expect(download.suggestedFilename()).toBe('Fall Carnival.ics');
  expect(await readFile(await download.path(), 'utf8')).toContain('DTSTART:20271030T180000Z\r\n');
});
