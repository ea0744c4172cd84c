import { button, expect, expectAccessible, expectNoSidewaysScroll, test } from '../support/browser-test';

const at = (from, until) => ({ startsLocal: `2027-10-30T${from}`, endsLocal: `2027-10-30T${until}` });
const pick = (page, job) => page.getByRole('group', { name: job }).locator('input');

async function enterDetails(page, name = 'Ana Muñoz', email = 'ana@example.org') {
  await page.getByLabel('Name').fill(name);
  await page.getByLabel('Email').fill(email);
}

for (const javaScriptEnabled of [true, false]) {
  for (const viewport of [
    { width: 320, height: 568 },
    { width: 1280, height: 800 },
  ]) {
    test.describe(`at ${viewport.width} px, ${javaScriptEnabled ? 'with' : 'without'} JavaScript`, () => {
      test.use({ javaScriptEnabled, viewport });

      async function expectPage(page, heading) {
        await expect(page.getByRole('heading', { name: heading })).toBeVisible();
        await expectNoSidewaysScroll(page);
        if (javaScriptEnabled) await expectAccessible(page);
      }

      test('a parent signs up, fixes their address, swaps a shift and cancels it', async ({
        page,
        bunting,
        board,
        event,
      }) => {
        await board.editor.patch(event.path, { description: 'Games and food. '.repeat(100) });
        for (const title of ['Ring toss', 'Cake walk', 'Clean-up'])
          await event.addSpot({ title, needed: 3, instructions: 'Smile.' });
        await page.goto(event.signupUrl);
        await expectPage(page, 'Pick your spots');
        await expect(pick(page, 'Ring toss')).toBeInViewport();

        await pick(page, 'Ring toss').check();
        await pick(page, 'Cake walk').check();
        await enterDetails(page, 'Ana Muñoz', 'ana@example');
        await page.getByLabel('How many of you').selectOption('2');
        await button(page, 'Sign up').click();
        await expectPage(page, 'Nothing is booked yet');
        await page.getByLabel('Email').fill('naa@example.org');
        await button(page, 'Sign up').click();
        await expectPage(page, "You're signed up, Ana Muñoz");
        await page.reload();
        expect(await event.list('signups')).toMatchObject([{ places: 2 }, { places: 2 }]);

        await page.getByText('Wrong address? Fix it').click();
        await page.getByLabel('The right address').fill('ana@example.org');
        await button(page, 'Send my confirmation there').click();
        await expect(page.getByText('on its way to ana@example.org')).toBeVisible();

        await page.getByRole('link', { name: 'Change' }).first().click();
        await expectPage(page, 'Change your shift');
        await pick(page, 'Clean-up').check();
        await button(page, 'Swap my shift').click();
        await expectPage(page, 'Your shift is changed');

        await page.getByRole('link', { name: 'Change' }).first().click();
        await page.getByRole('link', { name: 'Cancel this shift' }).click();
        await expectPage(page, 'Cancel this shift?');
        await button(page, 'Español').click();
        await button(page, 'Cancelar este turno').click();
        await expectPage(page, 'Su inscripción se canceló');
        expect((await event.list('spots')).map(({ confirmed }) => confirmed)).toEqual([0, 0, 2]);
      });

      test('whoever loses a spot keeps their other picks, and a second submit is answered calmly', async ({
        page,
        bunting,
        event,
      }) => {
        const last = await event.addSpot({ needed: 1 });
        await event.addSpot({ title: 'Clean-up' });
        await page.goto(event.signupUrl);
        await pick(page, 'Ring toss').check();
        await pick(page, 'Clean-up').check();
        await enterDetails(page, '<b>Al</b> "&lt;"');
        await event.signUp('quick@example.org', last);
        await button(page, 'Sign up').click();

        await expectPage(page, 'This spot just filled up');
        await expect(page.getByRole('alert')).toContainText('Ring toss, Sat, Oct 30 · 2:00–3:00 PM');
        await expect(pick(page, 'Ring toss')).toBeDisabled();
        await button(page, 'Sign up').click();
        await expectPage(page, `You're signed up, <b>Al</b> "&lt;"`);

        await page.goto(event.signupUrl);
        await pick(page, 'Clean-up').check();
        await enterDetails(page);
        await button(page, 'Sign up').click();
        await expectPage(page, 'This address is already signed up');
        await expect(page.locator('.notice')).not.toContainText('Clean-up');
        await button(page, 'Email me my signups').click();
        await expectPage(page, 'Check your email');
        await expect(pick(page, 'Clean-up')).toBeChecked();
        expect(await bunting.mailTo('ana@example.org')).toHaveLength(2);
      });
    });
  }
}

test('acceptance check 4: a desktop visitor takes the last place, and page and app show the spot full', async ({
  page,
  browser,
  bunting,
  board,
  event,
  openApp,
}) => {
  await event.signUp('first@example.org', await event.addSpot());
  const parent = await browser.newPage({ viewport: { width: 1280, height: 800 } });
  await parent.goto(event.signupUrl);
  await pick(parent, 'Ring toss').check();
  await enterDetails(parent);
  await button(parent, 'Sign up').click();
  await expect(parent.getByRole('heading')).toHaveText("You're signed up, Ana Muñoz");
  expect(await bunting.mailTo('ana@example.org')).toHaveLength(1);

  await parent.goto(event.signupUrl);
  await expect(parent.getByRole('group', { name: 'Ring toss' })).toContainText('Full');
  await expect(pick(parent, 'Ring toss')).toBeDisabled();
  await parent.close();
  await openApp(board.viewer, `${event.path}/volunteers`);
  await expect(page.getByText('2 of 2 filled')).toBeVisible();
});

test('acceptance check 5: of two browsers that submit the last place at once, one is told that it just filled up', async ({
  context,
  event,
}) => {
  await event.addSpot({ needed: 1 });
  const pages = [await context.newPage(), await context.newPage()];
  for (const [index, page] of pages.entries()) {
    await page.goto(event.signupUrl);
    await pick(page, 'Ring toss').check();
    await enterDetails(page, 'Pat', `parent${index}@example.org`);
  }
  await Promise.all(pages.map((page) => button(page, 'Sign up').click()));
  const outcomes = await Promise.all(
    pages.map((page) => page.getByRole('heading', { name: /signed up|filled up/ }).textContent()),
  );
  expect(outcomes.sort()).toEqual(['This spot just filled up', "You're signed up, Pat"]);
});

test('the script counts picks, warns of overlaps, hides full spots, and makes two spots five taps', async ({
  page,
  event,
}) => {
  await event.signUp('first@example.org', await event.addSpot({ title: 'Popcorn', needed: 1 }));
  await event.addSpot({ title: 'Cake walk', ...at('14:30', '15:30') });
  for (const title of ['Ring toss', ...'ABCDEFGH']) await event.addSpot({ title });
  await page.goto(event.signupUrl);
  await page.getByLabel('Hide full spots').check();
  await expect(page.getByText('Popcorn')).toBeHidden();

  await pick(page, 'Ring toss').click();
  await pick(page, /^A$/).click();
  await expect(page.getByRole('status')).toHaveText('2 spots picked Some of your picks overlap.', {
    useInnerText: true,
  });
  await expectAccessible(page);
  await button(page, 'Continue').click();
  await page.keyboard.type('Ana');
  await page.getByLabel('Email').click();
  await page.keyboard.type('ana@example.org');
  const secondSubmitWasStopped = page.waitForEvent('console', (message) => message.text() === 'stopped');
  await button(page, 'Sign up').evaluate((submit) => {
    addEventListener('submit', ({ defaultPrevented }) => defaultPrevented && console.log('stopped'));
    submit.click();
    submit.click();
  });
  await secondSubmitWasStopped;
  await expect(page.getByRole('heading', { level: 1 })).toHaveText("You're signed up, Ana");
});

test('each state without a form has a finished page', async ({ page, bunting, board, event }) => {
  async function expectState(heading, url = event.signupUrl) {
    await page.goto(url);
    await expect(page.getByRole('heading', { name: heading })).toBeVisible();
    await expect(button(page, 'Sign up')).toHaveCount(0);
    await expectAccessible(page);
  }
  await expectState("We couldn't find this page", event.signupUrl.slice(0, -1));
  await expectState('No spots yet');
  await event.signUp('first@example.org', await event.addSpot({ needed: 1 }));
  await expectState('Every spot is filled');
  await board.editor.patch(event.path, { signupsOpen: false });
  await expectState('Signups are closed.');
  bunting.clock.set('2027-10-31T00:00');
  await expectState('This event is over');
});

test('a page of 40 spots is one request of at most 12 KB', async ({ page, board, event }) => {
  for (let job = 0; job < 10; job++) {
    const grid = {
      jobs: [`Booth ${job}`],
      instructions: `Ask for ${crypto.randomUUID()} at the table.`,
      needed: 5,
      shiftMinutes: 60,
    };
    await board.editor.post(`${event.path}/spots/grid`, { ...grid, ...at('14:00', '18:00') });
  }
  const requests = [];
  page.on('request', (request) => requests.push(request));
  await page.goto(event.signupUrl, { waitUntil: 'networkidle' });
  await expect(page.locator('[name=spotIds]')).toHaveCount(40);
  expect(requests).toHaveLength(1);
  const { responseBodySize, responseHeadersSize } = await requests[0].sizes();
  expect(responseBodySize + responseHeadersSize).toBeLessThanOrEqual(12_000);
});
