import { expect } from 'vitest';
import { linksIn } from '../support/inbox';
import { test } from '../support/server-test';

const PAT = 'pat@example.org';
const AS_JSON = { accept: 'application/json' };

function submitForm(bunting, event, fields, headers?) {
  return bunting.visitor.send(
    'POST',
    `${event.publicPath}/signups`,
    new URLSearchParams({ name: 'Pat Lee', email: PAT, ...fields }),
    headers,
  );
}

test('the page and its JSON hold counts, and nothing of volunteers, tasks or money', async ({
  bunting,
  board,
  event,
  spot,
}) => {
  await board.editor.patch(event.path, { budgetTotalCents: 7_654_321 });
  await event.addTask({ title: 'Secret task' });
  await event.signUp(PAT, spot, { phone: '555 0100', comment: 'Bad knee' });
  const [page, data] = await Promise.all(
    [{}, AS_JSON].map((headers) => bunting.visitor.send('GET', event.publicPath, undefined, headers)),
  );

  expect(data.body.spots).toMatchObject([{ id: spot.id, title: 'Ring toss', needed: 2, remaining: 1 }]);
  expect(page.text + data.text).not.toMatch(/Pat Lee|@example|555 0100|Bad knee|Secret task|7654321/);
  expect(page.text).toContain('name="description" content="Saturday, October 30 · 2–6 PM EDT · Blacktop"');
  expect(Object.fromEntries(page.headers)).toMatchObject({
    'x-robots-tag': 'noindex',
    'referrer-policy': 'no-referrer',
    'cache-control': 'no-store',
  });
  expect(page.headers.has('set-cookie')).toBe(false);
  expect(event.signupSlug).toMatch(/^fall-carnival-[0-9a-f]{20}$/);
});

test('the page follows the event through each of its states, and is never stale', async ({
  bunting,
  board,
  event,
}) => {
  const page = () => bunting.visitor.get(event.publicPath);
  expect(await page()).toContain('No spots yet');
  const spot = await event.addSpot();
  expect(await page()).toContain('2 places left');
  await event.signUp(PAT, spot);
  expect(await page()).toContain('1 place left');
  const { token } = await event.signUp('sam@example.org', spot);
  expect(await page()).toContain('Every spot is filled');

  await board.editor.patch(event.path, { signupsOpen: false });
  await bunting.visitor.post(`/cancel/${token}`);
  expect(await page()).toContain('Signups are closed.');
  expect((await event.trySignUp('kim@example.org', spot)).body).toEqual({
    code: 'signups_closed',
    message: 'Signups are closed.',
  });

  await board.editor.patch(event.path, { signupsOpen: true });
  expect(await page()).toContain('1 place left');
  bunting.clock.set('2027-10-30T14:00');
  expect(await page()).toContain('Every shift has started');
  expect((await event.trySignUp('kim@example.org', spot)).body.code).toBe('spot_started');
  bunting.clock.set('2027-10-30T18:00');
  expect(await page()).toContain('This event is over');
});

test('an address is one person in any spelling, and an old link has no hold on a new signup', async ({
  bunting,
  event,
  spot,
}) => {
  const first = await event.signUp('Pat@Example.org ', spot);
  expect(await event.trySignUp(PAT, spot)).toMatchObject({
    status: 409,
    body: { code: 'already_signed_up' },
  });
  await bunting.visitor.post(`/cancel/${first.token}`);
  const second = await event.signUp(PAT, spot);
  await bunting.visitor.post(`/cancel/${first.token}`);
  expect(await event.list('signups')).toMatchObject([{ id: second.id, email: PAT }]);
});

test('a party of 2 for the last place is told that one is left', async ({ event, spot }) => {
  await event.signUp('sam@example.org', spot);
  expect((await event.trySignUp(PAT, spot, { places: 2 })).body).toEqual({
    code: 'spot_full',
    message: 'Only one place is left in this spot',
  });
});

test('bad input gets a message beside its field, keeps what was typed, and books nothing', async ({
  bunting,
  board,
  event,
  spot,
}) => {
  const elsewhere = await (await board.addEvent()).addSpot();
  const cases = [
    [{ name: 'x'.repeat(81) }, 'id="name-fault" class="fault">Use at most 80 characters.'],
    [{ name: ' ' }, 'id="name-fault" class="fault">Enter your name.'],
    [{ name: 'Pat\0' }, 'id="name-fault" class="fault">This holds a hidden character.'],
    [{ email: 'pat@example' }, 'id="email-fault" class="fault">Enter an email address like'],
    [{ spotIds: elsewhere.id }, 'class="fault">A spot that you picked is no longer offered.'],
    [{ places: '5' }, 'class="fault">Choose from 1 to 4 people.'],
  ];
  for (const [fault, message] of cases) {
    const fields = { name: 'Pat Lee', email: PAT, spotIds: spot.id, comment: 'Kept', ...fault };
    const { status, text } = await submitForm(bunting, event, fields);
    expect(status).toBe(400);
    expect(text).toContain(message);
    expect(text).toContain('value="Kept"');
    expect(
      Object.keys((await bunting.visitor.send('POST', `${event.publicPath}/signups`, fields)).body.fields),
    ).toEqual(Object.keys(fault));
  }
  expect((await submitForm(bunting, event, {})).text).toContain('class="fault">Pick at least one spot.');
  expect(await bunting.sql('select from signups')).toEqual([]);
});

test('names, phones and addresses stay as typed on page, email and sheet, and are text in the CSV', async ({
  bunting,
  board,
  event,
}) => {
  const typed = {
    'José Muñoz': 'José Muñoz',
    李明: '李明',
    "O'Neil": "O'Neil",
    '<b>Al</b>': '&lt;b>Al&lt;/b>',
    '&lt;b&gt;': '&amp;lt;b&amp;gt;',
    '=1+1': '=1+1',
  };
  const email = "o'neil+pto@mail.example.org";
  for (const [name, asHtml] of Object.entries(typed)) {
    const { token } = await event.signUp(email, await event.addSpot(), {
      name,
      phone: '+1 555 0100',
      comment: '0123',
    });
    const confirmation = (await bunting.mailTo(email)).at(-1);
    expect(confirmation.text).toContain(`You're signed up, ${name}`);
    expect(confirmation.to.value).toEqual([{ name, address: email }]);
    for (const html of [
      confirmation.html,
      await bunting.visitor.get(`/signups/${token}?done=signup`),
      await event.list('sign-in-sheet'),
    ])
      expect(html).toContain(asHtml);
  }
  expect((await event.list('signups')).map(({ name }) => name)).toEqual(Object.keys(typed));

  const { text: csv } = await board.viewer.send('GET', `${event.path}/roster.csv`);
  expect(csv).toMatch(/^\ufeff"Date","From"/);
  expect(csv).toContain(
    `\r\n"2027-10-30","2:00 PM","3:00 PM","Ring toss","'=1+1",1,"${email}","'+1 555 0100","'0123"\r\n`,
  );
  expect(csv).toContain('"李明"');
});

test('opening emailed links changes nothing, and cancelling twice frees one place', async ({
  bunting,
  event,
  spot,
}) => {
  await Promise.all([PAT, 'sam@example.org'].map((email) => event.signUp(email, spot)));
  const [confirmation] = await bunting.mailTo(PAT);
  const before = await bunting.sql('table signups');
  for (const link of confirmation.text.match(/http\S+/g)) {
    for (const method of ['HEAD', 'GET']) {
      const { status, headers } = await bunting.visitor.send(method, link);
      expect([status, headers.get('cache-control')]).toEqual([200, 'no-store']);
    }
  }
  expect(await bunting.sql('table signups')).toEqual(before);

  const pages = await Promise.all(
    [1, 2].map(() => bunting.visitor.post(linksIn(confirmation, 'cancel')[0], new URLSearchParams())),
  );
  for (const page of pages) expect(page).toContain("You've been removed from this shift.");
  expect(await event.list('spots')).toMatchObject([{ confirmed: 1 }]);
  expect(await bunting.mailTo(PAT)).toHaveLength(2);
});

test('a swap keeps the signup and its link; into a full spot, it keeps the first shift', async ({
  bunting,
  event,
  spot,
}) => {
  const [full, open] = [await event.addSpot({ needed: 1 }), await event.addSpot({ title: 'Cake walk' })];
  const { id, token } = await event.signUp(PAT, spot);
  await event.signUp('sam@example.org', full);

  expect(await bunting.visitor.send('POST', `/change/${token}`, { spotId: full.id })).toMatchObject({
    status: 409,
    body: { code: 'spot_full' },
  });
  expect(await bunting.visitor.get(`/signups/${token}`)).toContain('Ring toss');
  await bunting.visitor.post(`/change/${token}`, { spotId: open.id });
  expect(await event.list('signups')).toContainEqual(expect.objectContaining({ id, spotId: open.id }));

  await bunting.visitor.post(`/cancel/${token}`);
  expect((await bunting.visitor.send('POST', `/change/${token}`, { spotId: spot.id })).status).toBe(409);
});

test("typing someone's address reveals nothing else of theirs", async ({ bunting, event, spot }) => {
  await event.signUp(PAT, await event.addSpot({ title: 'Cake walk' }), { name: 'Patricia' });
  const { token } = await event.signUp(PAT, spot, { name: 'A stranger' });
  for (const path of [`/signups/${token}`, `/signups/${token}/calendar.ics`])
    expect(await bunting.visitor.get(path)).not.toMatch(/Cake walk|Patricia/);

  const [known, unknown] = await Promise.all(
    [PAT, 'kim@example.org'].map((email) =>
      bunting.visitor.post(`${event.publicPath}/my-signups`, new URLSearchParams({ email })),
    ),
  );
  expect(known.replaceAll(PAT, '')).toBe(unknown.replaceAll('kim@example.org', ''));
  expect(linksIn((await bunting.mailTo(PAT)).at(-1), 'cancel')).toHaveLength(2);
  expect(await bunting.mailTo('kim@example.org')).toEqual([]);
});

test('a mistyped address can be corrected for an hour, only from the browser that typed it', async ({
  bunting,
  event,
  spot,
}) => {
  const { headers } = await submitForm(bunting, event, { email: 'pta@example.org', spotIds: spot.id });
  const cookie = headers.get('set-cookie').split(';')[0];
  const correct = (page, email, more?) =>
    bunting.visitor.send('POST', `${page.split('?')[0]}/address`, new URLSearchParams({ email }), more);

  expect((await correct(headers.get('location'), 'thief@example.org')).status).toBe(403);
  const corrected = await correct(headers.get('location'), PAT, { cookie });
  expect((await bunting.visitor.send('GET', headers.get('location'))).status).toBe(404);
  const [confirmation] = await bunting.mailTo(PAT);
  expect(await bunting.visitor.get(linksIn(confirmation, 'cancel')[0])).toContain('Cancel this shift?');

  bunting.clock.addSeconds(3600);
  expect((await correct(corrected.headers.get('location'), 'late@example.org', { cookie })).status).toBe(403);
  expect(await event.list('signups')).toMatchObject([{ email: PAT }]);
});

test("pages follow the browser's language or the switch, and emails follow the signup's", async ({
  bunting,
  event,
  spot,
}) => {
  const spanish = { 'accept-language': 'es-MX,es;q=0.9,en;q=0.8' };
  expect(await bunting.visitor.get(event.publicPath, undefined, spanish)).toContain('Elija sus turnos');
  expect(await bunting.visitor.get(event.publicPath, undefined, { 'accept-language': 'es-419' })).toContain(
    'Elija sus turnos',
  );
  expect(await bunting.visitor.get(`${event.publicPath}?lang=en`, undefined, spanish)).toContain(
    'Pick your spots',
  );
  expect(await bunting.visitor.get(event.publicPath, undefined, { 'accept-language': 'vi' })).toContain(
    'Pick your spots',
  );

  const page = (await submitForm(bunting, event, { spotIds: spot.id }, spanish)).headers
    .get('location')
    .split('?')[0];
  await bunting.visitor.post(`${page}/language`, new URLSearchParams({ language: 'en' }));
  await bunting.visitor.post(page.replace('signups', 'cancel'));
  expect((await bunting.mailTo(PAT)).map(({ subject }) => subject)).toEqual([
    'Inscripción confirmada: Fall Carnival, sáb, 30 oct',
    'Shift cancelled: Fall Carnival, Sat, Oct 30',
  ]);
});

test('300 parents on one network all get through, and the 1,001st form gets a friendly 429', async ({
  bunting,
  board,
  event,
}) => {
  const spots = await Promise.all([1, 2, 3, 4].map(() => event.addSpot({ needed: 100 })));
  const fromSchool = { 'x-forwarded-for': '203.0.113.7' };
  const statuses = [];
  for (let batch = 0; batch < 20; batch++) {
    const forms = Array.from({ length: 50 }, (_, parent) => ({
      email: `parent${batch}.${parent}@example.org`,
      spotIds: batch < 6 ? spots[batch % 3].id : '',
    }));
    statuses.push(
      ...(await Promise.all(
        forms.map(async (form) => (await submitForm(bunting, event, form, fromSchool)).status),
      )),
    );
  }
  expect(statuses).toEqual([...Array(300).fill(303), ...Array(700).fill(400)]);

  const refused = await submitForm(bunting, event, { spotIds: spots[3].id }, fromSchool);
  expect(refused.status).toBe(429);
  expect(refused.text).toContain('more than 1,000 forms in 5 minutes');
  expect((await submitForm(bunting, event, { spotIds: spots[3].id })).status).toBe(303);
  const other = await board.addEvent();
  expect((await submitForm(bunting, other, { spotIds: (await other.addSpot()).id }, fromSchool)).status).toBe(
    303,
  );
});

test('mail that strangers can trigger is limited by refusing, and all that was accepted is sent', async ({
  bunting,
  event,
  spot,
}) => {
  const other = await event.addSpot();
  const { token } = await event.signUp(PAT, spot);
  const answers = [];
  for (let turn = 0; turn < 30; turn++)
    answers.push(
      await bunting.visitor.send('POST', `/change/${token}`, { spotId: [other, spot][turn % 2].id }),
    );
  for (let turn = 0; turn < 6; turn++)
    answers.push(await bunting.visitor.send('POST', `${event.publicPath}/my-signups`, { email: PAT }));

  expect(answers.map(({ status }) => status)).toEqual([
    ...Array(29).fill(200),
    429,
    ...Array(5).fill(202),
    429,
  ]);
  expect(await event.list('signups')).toMatchObject([{ spotId: other.id }]);
  expect((await bunting.visitor.send('POST', `/cancel/${token}`)).status).toBe(200);
  expect(await bunting.mailTo(PAT)).toHaveLength(1 + 29 + 5 + 1);
});
