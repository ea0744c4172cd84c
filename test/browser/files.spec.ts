import { readFile } from 'node:fs/promises';
import { LIMITS } from '@bunting/core';
import { issueToken } from '../../server/src/auth/tokens';
import { button, expect, expectAccessible, test } from '../support/browser-test';
import { findChromium } from '../support/chromium';
import { chooseFile, describeImage, HEIC, PDF, pdfOfSize, redAndBlue } from '../support/uploads';

test.use({ launchOptions: { executablePath: findChromium(), args: ['--use-fake-device-for-media-stream'] } });

async function addFile(page, ...choice) {
  await button(page, 'Add').click();
  await button(page, 'Upload a photo or PDF').click();
  await chooseFile(page, ...choice);
  await button(page, 'Upload').click();
}

async function storedImages(board, event) {
  const answers = await Promise.all(
    (await event.list('files')).map(({ id }) => board.editor.send('GET', `/files/${id}`)),
  );
  return Promise.all(answers.map(({ bytes }) => describeImage(bytes)));
}

function interceptUploads(page, handle) {
  return page.route(/\d\/events\/.*\/files$/, (route) =>
    route.request().method() === 'POST' ? handle(route) : route.fallback(),
  );
}

async function signedInAgain(bunting, member) {
  return { ...member, token: await bunting.app.transact((work) => issueToken(work, member.email)) };
}

async function startExpense(page) {
  await button(page, 'New expense').click();
  await page.getByLabel('What it was for').fill('Ice');
  await page.getByLabel('Amount (USD)').fill('12');
  await button(page, 'Camera').click();
}

test('acceptance check 10: a refused camera is explained, and a PDF receipt still attaches', async ({
  page,
  context,
  board,
  event,
  openApp,
}) => {
  await context.grantPermissions([]);
  await openApp(board.editor, `${event.path}/budget`);
  await startExpense(page);
  await expect(page.getByText('Bunting needs the camera to take a photo.')).toBeVisible();
  await chooseFile(page, 'PDF', 'Ice.pdf', PDF);
  await button(page, 'Add expense').click();

  await expect(button(page, 'Ice Jordan Miles · today $12.00')).toBeVisible();
  expect(await event.list('files')).toMatchObject([{ kind: 'receipt', name: 'Ice.pdf' }]);
});

test('a receipt from the camera shows as a thumbnail', async ({ page, context, board, event, openApp }) => {
  await context.grantPermissions(['camera']);
  await openApp(board.editor, `${event.path}/budget`);
  await startExpense(page);
  await expect(page.locator('video')).toHaveJSProperty('readyState', 4);
  await button(page, 'Take the photo').click();
  await expect(button(page, 'Remove Photo')).toBeVisible();
  await button(page, 'Add expense').click();

  await expect(button(page, /^Ice/).locator('img')).toHaveJSProperty('naturalWidth', 144);
  expect(await event.list('files')).toMatchObject([{ name: 'Receipt for Ice', mime: 'image/jpeg' }]);
});

test('a PDF is uploaded, opened, saved under its name, renamed and deleted', async ({
  page,
  board,
  event,
  openApp,
}) => {
  await openApp(board.editor, `${event.path}/files`);
  await addFile(page, 'PDF', 'Recibo año 2027.pdf', PDF);
  await expect(page.getByRole('heading', { name: 'Contracts' })).toBeVisible();
  await button(page, /^Recibo año 2027.pdf/).click();

  const [download] = await Promise.all([page.waitForEvent('download'), button(page, 'Save a copy').click()]);
  expect(download.suggestedFilename()).toBe('Recibo año 2027.pdf');
  expect(await readFile(await download.path())).toEqual(PDF);
  const [viewer] = await Promise.all([page.waitForEvent('popup'), button(page, 'Open the PDF').click()]);
  await expect(viewer).toHaveURL(/^blob:/);
  await viewer.close();
  await expectAccessible(page);

  await button(page, 'Rename or delete').click();
  await page.getByLabel('Name', { exact: true }).fill('../../x.pdf');
  await page.getByRole('radio', { name: 'Flyer' }).click();
  await button(page, 'Save').click();
  await expect(page.getByRole('heading', { name: 'Flyers' })).toBeVisible();
  await button(page, /^\.\.\/\.\.\/x\.pdf/).click();
  await button(page, 'Rename or delete').click();
  await button(page, 'Delete file').click();
  await button(page, 'Delete file').last().click();
  await expect(page.getByText('No notes or files yet')).toBeVisible();
});

test("an editor's note is read by a viewer, as text", async ({ page, board, event, openApp }) => {
  await openApp(board.editor, `${event.path}/files`);
  await button(page, 'Add').click();
  await button(page, 'Write a note').click();
  await page.getByLabel('Name', { exact: true }).fill('For next year');
  await page.getByLabel('Note', { exact: true }).fill('Order <b>more</b> ice');
  await button(page, 'Add note').click();
  await expect(button(page, /For next year/)).toBeVisible();

  await openApp(board.viewer, `${event.path}/files`);
  await button(page, /For next year/).click();
  await expect(page.getByText('Order <b>more</b> ice')).toBeVisible();
  await expect(button(page, /^(Add|Edit or delete)$/)).toHaveCount(0);
});

test('a photo too large to send is shrunk first, and a HEIC is left to the server', async ({
  page,
  board,
  event,
  openApp,
}) => {
  const huge = await redAndBlue(4000, 2000).png({ compressionLevel: 0 }).toBuffer();
  expect(huge.length).toBeGreaterThan(LIMITS.uploadBytes);
  await openApp(board.editor, `${event.path}/files`);
  await addFile(page, 'Photos', 'Banner.png', huge);
  await addFile(page, 'Photos', 'Booth.heic', HEIC);

  await button(page, /^Booth.heic/).click();
  await expect(page.getByRole('img', { name: 'Booth.heic' })).toBeVisible();
  await expectAccessible(page);
  expect(await storedImages(board, event)).toMatchObject([
    { format: 'png', width: 2000, height: 1000 },
    { format: 'jpeg', width: 2000 },
  ]);
});

test('a file over the limit is stopped in the form, and a refusal is shown and not retried', async ({
  page,
  board,
  event,
  openApp,
}) => {
  let tries = 0;
  await interceptUploads(page, (route) => route.fallback().then(() => tries++));
  await openApp(board.editor, `${event.path}/files`);
  await addFile(page, 'PDF', 'Big.pdf', pdfOfSize(LIMITS.uploadBytes + 1));
  await expect(page.getByText('A file can be at most 20 MB.')).toBeVisible();

  await button(page, 'Remove Big.pdf').click();
  await chooseFile(page, 'PDF', 'Page.pdf', Buffer.from('<html></html>'));
  await button(page, 'Upload').click();
  await expect(page.getByText('Not uploaded')).toBeVisible();
  await page.reload();
  await expect(page.getByText("This file isn't a JPEG, PNG, HEIC or PDF.")).toBeVisible();
  await addFile(page, 'PDF', 'Good.pdf', PDF);
  await expect(button(page, /^Good.pdf/)).toBeVisible();
  expect(tries).toBe(2);

  await button(page, 'Remove Page.pdf').click();
  await expect(page.getByText('Not uploaded')).toHaveCount(0);
});

test('an upload made offline waits, and goes when the device is online again', async ({
  page,
  context,
  board,
  event,
  openApp,
}) => {
  await openApp(board.editor, `${event.path}/files`);
  await expect(page.getByText('No notes or files yet')).toBeVisible();
  await context.setOffline(true);
  await addFile(page, 'PDF', 'DJ.pdf', PDF);
  await expect(page.getByText('Waiting to upload')).toBeVisible();
  await expectAccessible(page);

  await context.setOffline(false);
  await expect(button(page, /^DJ.pdf/)).toBeVisible();
  await expect(page.getByText('Waiting to upload')).toHaveCount(0);
});

test("a waiting upload outlasts a restart and an expired token, and is only its owner's", async ({
  page,
  bunting,
  board,
  event,
  openApp,
}) => {
  const path = `${event.path}/files`;
  await interceptUploads(page, (route) => route.abort());
  await openApp(board.editor, path);
  await addFile(page, 'PDF', 'DJ.pdf', PDF);
  await expect(page.getByText('Waiting to upload')).toBeVisible();

  await page.unrouteAll();
  await interceptUploads(page, (route) =>
    route.fulfill({ status: 401, json: { code: 'signed_out', message: 'Please sign in again.' } }),
  );
  await page.reload();
  await expect(button(page, 'Email me a code')).toBeVisible();
  await page.unrouteAll();

  await openApp(board.admin, path);
  await expect(page.getByText('No notes or files yet')).toBeVisible();

  await openApp(await signedInAgain(bunting, board.editor), path);
  await expect(button(page, /^DJ.pdf/)).toBeVisible();
  expect(await event.list('files')).toMatchObject([{ addedBy: board.editor.id, sizeBytes: PDF.length }]);
});

test('a receipt that arrived but was not attached is attached on the next try, and stored once', async ({
  page,
  board,
  event,
  openApp,
}) => {
  await board.editor.post(`${event.path}/shopping-items`, { name: 'Ice' });
  await page.route('**/expenses/*', (route) => route.abort(), { times: 1 });
  await openApp(board.editor, `${event.path}/shopping`);
  await page.getByRole('checkbox', { name: 'Ice' }).click();
  await page.getByLabel('Actual cost (USD)').fill('12');
  await chooseFile(page, 'PDF', 'Ice.pdf', PDF);
  await Promise.all([page.waitForEvent('requestfailed'), button(page, 'Mark as bought').click()]);

  await page.getByRole('tab', { name: 'Budget' }).click();
  await expect(button(page, 'Ice Jordan Miles · today $12.00')).toBeVisible();
  expect(await event.list('files')).toHaveLength(1);
});

test('signing out warns before it drops a waiting upload', async ({
  page,
  bunting,
  board,
  event,
  openApp,
}) => {
  await interceptUploads(page, (route) => route.abort());
  await openApp(board.editor, `${event.path}/files`);
  await addFile(page, 'PDF', 'DJ.pdf', PDF);
  await expect(page.getByText('Waiting to upload')).toBeVisible();

  await openApp(board.editor, '/more');
  await button(page, 'Sign out').click();
  await expect(page.getByText('You will lose 1 file')).toBeVisible();
  await button(page, 'Sign out').last().click();
  await expect(button(page, 'Email me a code')).toBeVisible();

  await openApp(await signedInAgain(bunting, board.editor), `${event.path}/files`);
  await expect(page.getByText('No notes or files yet')).toBeVisible();
});
