import { expect } from 'vitest';
import { linksIn } from '../support/inbox';
import { test } from '../support/server-test';

const PAT = 'pat@example.org';
const subjectsTo = async (bunting, address) =>
  (await bunting.mailTo(address)).map(({ subject }) => subject.split(':')[0]);

test('14 booths × 4 shifts is one call, and sending it again adds none', async ({ board, event }) => {
  const jobs = Array.from({ length: 14 }, (_, booth) => `Booth ${booth}`);
  const grid = {
    id: crypto.randomUUID(),
    jobs,
    startsLocal: '2027-10-30T22:00',
    endsLocal: '2027-10-31T01:30',
    shiftMinutes: 60,
    needed: 2,
  };
  await Promise.all([1, 2].map(() => board.editor.post(`${event.path}/spots/grid`, grid)));
  const spots = await event.list('spots');
  expect(spots).toHaveLength(56);
  expect(spots.slice(0, 14).map(({ title }) => title)).toEqual(jobs);
  expect(spots.at(-1)).toMatchObject({ startsLocal: '2027-10-31T01:00', endsLocal: '2027-10-31T01:30' });

  const endless = await board.editor.send('POST', `${event.path}/spots/grid`, {
    ...grid,
    id: undefined,
    endsLocal: '2099-01-01T00:00',
  });
  expect(endless.body.message).toBe('An event can hold at most 1,000 spots.');
});

test('an organizer adds, moves and removes a volunteer while signups are closed and the shift runs', async ({
  bunting,
  board,
  event,
  spot,
}) => {
  const single = await event.addSpot({ title: 'Cake walk', needed: 1 });
  await board.editor.patch(event.path, { signupsOpen: false });
  bunting.clock.set('2027-10-30T14:30');

  const volunteer = { id: crypto.randomUUID(), name: 'Pat', email: PAT, spotId: spot.id, places: 2 };
  await Promise.all([1, 2].map(() => board.editor.post(`${event.path}/signups`, volunteer)));
  const path = `${event.path}/signups/${volunteer.id}`;
  expect(
    (
      await board.editor.send('POST', `${event.path}/signups`, {
        name: 'Sam',
        email: 'sam@example.org',
        spotId: spot.id,
      })
    ).body.code,
  ).toBe('spot_full');
  expect((await board.editor.send('PATCH', path, { spotId: single.id })).body.code).toBe('spot_full');
  const moved = await board.editor.patch(path, { spotId: single.id, places: 1 });
  expect(moved).toMatchObject({ spotId: single.id });
  expect(moved).not.toHaveProperty('cancelToken');
  await board.editor.delete(path);

  expect(await event.list('signups')).toEqual([]);
  expect(await subjectsTo(bunting, PAT)).toEqual(["You're signed up", 'Changed', 'Shift cancelled']);
});

test('junk signups go without mail, and their waiting confirmations with them', async ({
  bunting,
  board,
  event,
  spot,
}) => {
  bunting.inbox.goDown();
  const junk = await Promise.all(
    ['a@example.org', 'b@example.org'].map((email) => event.signUp(email, spot)),
  );
  await board.editor.post(`${event.path}/signups/discard`, { ids: junk.map(({ id }) => id) });
  await bunting.endMailOutage();
  expect([...(await bunting.mailTo('a@example.org')), ...(await bunting.mailTo('b@example.org'))]).toEqual(
    [],
  );
  expect(await event.list('spots')).toMatchObject([{ confirmed: 0 }]);
});

test('editing a spot drops nobody silently', async ({ bunting, board, event, spot }) => {
  await event.signUp(PAT, spot, { places: 2 });
  const path = `${event.path}/spots/${spot.id}`;
  expect((await board.editor.send('PATCH', path, { needed: 1 })).body.fields.needed).toMatch(
    /^2 people are signed up/,
  );
  await board.editor.patch(path, { needed: 3, instructions: 'Smile' });
  await board.editor.patch(path, { endsLocal: '2027-10-30T16:00' });
  await board.editor.delete(path);

  expect(await subjectsTo(bunting, PAT)).toEqual(["You're signed up", 'Changed', 'Shift cancelled']);
  expect(bunting.inbox.to(PAT)[1].text).toMatch(/Was: .*2:00–3:00 PM EDT\nNow: .*2:00–4:00 PM EDT/);
});

test('a replaced link is dead, and is not handed to those who came in through it', async ({
  bunting,
  board,
  event,
  spot,
}) => {
  const { token } = await event.signUp(PAT, spot);
  const { signupSlug, signupUrl } = await board.editor.post(`${event.path}/replace-link`);
  expect((await event.trySignUp('sam@example.org', spot)).status).toBe(404);
  expect(await bunting.visitor.get(signupUrl)).toContain('1 place left');
  expect(await event.list('flyer')).toContain(signupUrl);

  const seen = [
    await bunting.visitor.get(`/signups/${token}`),
    await bunting.visitor.get(`/change/${token}`),
    await bunting.visitor.post(`/cancel/${token}`),
  ];
  expect([...seen, (await bunting.mailTo(PAT)).at(-1).text].join()).not.toContain(signupSlug);
});

test("a signup can't be reached through another event", async ({ board, event, spot }) => {
  const { id } = await event.signUp(PAT, spot);
  const other = await board.addEvent();
  expect((await board.editor.send('DELETE', `${other.path}/signups/${id}`)).status).toBe(404);
  expect((await board.editor.send('POST', `${other.path}/signups/discard`, { ids: [id] })).status).toBe(404);
  expect(
    (await board.editor.send('PATCH', `${event.path}/signups/${id}`, { spotId: (await other.addSpot()).id }))
      .status,
  ).toBe(400);
});

test('an announcement goes once to each confirmed address, and is listed', async ({
  bunting,
  board,
  event,
  spot,
}) => {
  await event.signUp(PAT, [spot, await event.addSpot()]);
  await bunting.visitor.post(`/cancel/${(await event.signUp('gone@example.org', spot)).token}`);
  await event.signUp('sam@example.org', spot, { name: 'Núñez, José "Pepe"' });
  const announcement = {
    id: crypto.randomUUID(),
    subject: 'Parking\r\nBcc: spy@example.org',
    body: 'Use the <staff> lot.',
  };
  await Promise.all([1, 2].map(() => board.admin.post(`${event.path}/announcements`, announcement)));

  await bunting.deliverMail();
  const sent = bunting.inbox.emails.filter(({ subject }) => subject.startsWith('Parking'));
  expect(sent.map(({ recipients }) => recipients).sort()).toEqual([[PAT], ['sam@example.org']]);
  const toSam = bunting.inbox.to('sam@example.org').at(-1);
  expect(toSam.to.value).toEqual([{ name: 'Núñez, José "Pepe"', address: 'sam@example.org' }]);
  expect(toSam.subject).toBe('Parking Bcc: spy@example.org: Fall Carnival, Sat, Oct 30');
  expect(toSam.raw).not.toMatch(/^(Bcc|Auto-Submitted):/im);
  expect(toSam.html).toContain('Use the &lt;staff> lot.');
  expect(linksIn(toSam, 'cancel')).toHaveLength(1);
  expect(await event.list('announcements')).toMatchObject([
    { sentBy: board.admin.id, sentLocal: '2027-10-01T12:00', recipientCount: 2 },
  ]);
});

test("a job's shifts are changed and deleted together, with one email for each address", async ({
  bunting,
  board,
  event,
  spot,
}) => {
  const later = await event.addSpot({ startsLocal: '2027-10-30T15:00', endsLocal: '2027-10-30T16:00' });
  await event.signUp(PAT, [spot, later]);
  const ids = [spot.id, later.id];
  expect(await board.editor.patch(`${event.path}/spots`, { ids, changes: { needed: 4 } })).toMatchObject([
    { needed: 4, startsLocal: spot.startsLocal },
    { needed: 4, startsLocal: later.startsLocal },
  ]);
  await board.editor.post(`${event.path}/spots/delete`, { ids });
  expect(await subjectsTo(bunting, PAT)).toEqual(["You're signed up", 'Shift cancelled']);
});

test('correcting who a volunteer is holds for all that they booked together', async ({
  bunting,
  board,
  event,
  spot,
}) => {
  await event.signUp('pta@example.org', [spot, await event.addSpot()]);
  const person = { name: 'Patricia', email: PAT, language: 'es' };
  await board.editor.patch(`${event.path}/signups/${(await event.list('signups'))[1].id}`, person);
  expect(await event.list('signups')).toMatchObject([person, person]);
  expect((await bunting.mailTo(PAT))[0].text).toContain('Ya se inscribió, Patricia');
});

test('a shift that is over stays on the roster, and is not confirmed again', async ({
  bunting,
  board,
  event,
  spot,
}) => {
  const { id, token } = await event.signUp('pta@example.org', spot);
  bunting.clock.set('2027-11-30T12:00');
  expect(await bunting.visitor.post(`/cancel/${token}`)).toContain('This shift is over');
  await board.editor.patch(`${event.path}/signups/${id}`, { email: PAT });
  expect(await bunting.mailTo(PAT)).toEqual([]);
});
