import ICAL from 'ical.js';
import { expect } from 'vitest';
import { linksIn } from '../support/inbox';
import { test } from '../support/server-test';

const PAT = 'pat@example.org';
const A_WEEK_LATER = { startsLocal: '2027-11-06T14:00', endsLocal: '2027-11-06T18:00' };

function entriesIn(text) {
  const calendar = new ICAL.Component(ICAL.parse(text.toString()));
  return calendar.getAllSubcomponents('vevent').map((component) => {
    const { uid, sequence, startDate, organizer, attendees } = new ICAL.Event(component);
    const invited = attendees.map((attendee) => [
      attendee.getFirstValue().toLowerCase(),
      attendee.getParameter('rsvp'),
    ]);
    return {
      method: calendar.getFirstPropertyValue('method'),
      uid,
      sequence,
      start: startDate.toString(),
      organizer,
      invited,
    };
  });
}

test('acceptance check 4: one confirmation holds every shift, with its place, instructions and links', async ({
  bunting,
  board,
  event,
  spot,
}) => {
  const cleanUp = await event.addSpot({
    title: 'Clean-up',
    instructions: 'Bring gloves.',
    startsLocal: '2027-10-30T18:00',
    endsLocal: '2027-10-30T19:00',
  });
  await event.signUp(PAT, [cleanUp, spot]);

  const [email, ...others] = await bunting.mailTo(PAT);
  expect(others).toEqual([]);
  expect(email.subject).toBe("You're signed up: Fall Carnival, Sat, Oct 30");
  expect(email.from.value).toEqual([{ name: 'Maple Grove PTO', address: 'events@school.example.org' }]);
  expect(email.replyTo.value).toEqual([{ name: 'Jordan Miles', address: board.editor.email }]);
  expect(email.raw).toMatch(/^Auto-Submitted: auto-generated/m);
  for (const body of [email.text, email.html]) {
    expect(body).toMatch(
      /remind you on Friday, October 29.*Ring toss.*2:00–3:00 PM EDT.*Blacktop.*Clean-up.*6:00–7:00 PM EDT.*Bring gloves\./s,
    );
  }
  expect([linksIn(email, 'change').length, linksIn(email, 'cancel').length]).toEqual([2, 2]);
  expect(email.html).not.toMatch(/<img|src=|url\(/);
});

test('a confirmation promises no reminder when none will come', async ({ bunting, event, spot }) => {
  bunting.clock.set('2027-10-29T00:01');
  const { token } = await event.signUp(PAT, spot);
  expect(
    (await bunting.mailTo(PAT))[0].text + (await bunting.visitor.get(`/signups/${token}`)),
  ).not.toContain('remind');
});

test('acceptance check 9: a new location is emailed once to each address, beside the old one', async ({
  bunting,
  board,
  event,
  spot,
}) => {
  await event.signUp(PAT, spot);
  await event.signUp(PAT, await event.addSpot());
  await board.editor.patch(event.path, { location: 'Gym' });
  const [, , change, ...others] = await bunting.mailTo(PAT);
  expect(others).toEqual([]);
  expect(change.subject).toBe('Changed: Fall Carnival, Sat, Oct 30');
  expect(change.text).toContain('Was: Blacktop\nNow: Gym');
  expect(change.attachments.map(({ content }) => /LOCATION:(\w+)/.exec(content)[1])).toEqual(['Gym', 'Gym']);
});

test('an event that is postponed after its shifts have ended still tells its volunteers', async ({
  bunting,
  board,
  event,
  spot,
}) => {
  await event.signUp(PAT, spot);
  bunting.clock.set('2027-10-30T21:00');
  await board.editor.patch(event.path, { location: 'Somewhere in the past' });
  expect(await bunting.mailTo(PAT)).toHaveLength(1);
  await board.editor.patch(event.path, A_WEEK_LATER);
  expect((await bunting.mailTo(PAT))[1].text).toMatch(
    /Your shift: Ring toss\nWas: Saturday, October 30.*\nNow: Saturday, November 6/,
  );
});

test('a calendar entry keeps one UID with a rising SEQUENCE, from signup to cancellation', async ({
  bunting,
  board,
  event,
  spot,
}) => {
  const later = await event.addSpot({ startsLocal: '2027-10-30T16:00', endsLocal: '2027-10-30T17:00' });
  const { token } = await event.signUp(PAT, spot, { name: 'Núñez, José "Pepe"' });
  const downloaded = entriesIn(await bunting.visitor.get(`/signups/${token}/calendar.ics`));
  await bunting.visitor.post(`/change/${token}`, { spotId: later.id });
  await board.editor.patch(event.path, A_WEEK_LATER);
  await bunting.visitor.post(`/cancel/${token}`);

  const attachments = (await bunting.mailTo(PAT)).flatMap((email) => email.attachments);
  const entries = attachments.flatMap(({ content }) => entriesIn(content));
  const always = {
    uid: downloaded[0].uid,
    organizer: `mailto:${board.editor.email}`,
    invited: [[`mailto:${PAT}`, 'FALSE']],
  };
  expect(entries).toEqual([
    { ...always, method: 'REQUEST', sequence: 0, start: '2027-10-30T18:00:00Z' },
    { ...always, method: 'REQUEST', sequence: 1, start: '2027-10-30T20:00:00Z' },
    { ...always, method: 'REQUEST', sequence: 2, start: '2027-11-06T20:00:00Z' },
    { ...always, method: 'CANCEL', sequence: 3, start: '2027-11-06T20:00:00Z' },
  ]);
  expect(attachments.map(({ headers }) => headers.get('content-type').params.method)).toEqual(
    entries.map(({ method }) => method),
  );
  expect(
    attachments
      .map(({ content }) => content)
      .join()
      .replaceAll('\r\n ', ''),
  ).not.toContain(token);

  const copy = await board.editor.post(`${event.path}/repeat`, { date: '2028-11-04' });
  const [copiedSpot] = await board.editor.get(`/events/${copy.id}/spots`);
  await bunting.visitor.post(`/public/${copy.signupSlug}/signups`, {
    name: 'Pat',
    email: PAT,
    spotIds: [copiedSpot.id],
  });
  expect(entriesIn((await bunting.mailTo(PAT)).at(-1).attachments[0].content)[0].uid).not.toBe(always.uid);
});

test.for([
  ['2027-10-20T12:00', ['Event cancelled: Fall Carnival, Sat, Oct 30']],
  ['2027-12-01T12:00', []],
])('deleting the event on %s mails %o', async ([now, subjects], { bunting, board, event, spot }) => {
  await event.signUp(PAT, [spot, await event.addSpot()]);
  bunting.clock.set(now);
  await board.editor.delete(event.path);
  expect((await bunting.mailTo(PAT)).slice(1).map(({ subject }) => subject)).toEqual(subjects);
});

test("the event's contact hears of a drop-out within 48 hours of the shift, and not of an earlier one", async ({
  bunting,
  board,
  event,
  spot,
}) => {
  const [early, late] = [
    await event.signUp('early@example.org', spot),
    await event.signUp(PAT, spot, { name: 'Late Pat' }),
  ];
  bunting.clock.set('2027-10-28T13:59');
  await bunting.visitor.post(`/cancel/${early.token}`);
  bunting.clock.set('2027-10-28T14:00');
  await bunting.visitor.post(`/cancel/${late.token}`);
  const alerts = (await bunting.mailTo(board.editor.email)).filter(({ subject }) =>
    subject.includes('needs someone'),
  );
  expect(alerts).toMatchObject([
    {
      subject: 'Ring toss needs someone: Fall Carnival, Sat, Oct 30',
      text: expect.stringContaining('Late Pat'),
    },
  ]);
});

test('a late swap is a drop-out too, and the contact gets at most 10 such emails an hour', async ({
  bunting,
  board,
  event,
  spot,
}) => {
  const other = await event.addSpot();
  const { token } = await event.signUp(PAT, spot);
  bunting.clock.set('2027-10-30T09:00');
  for (let turn = 0; turn < 12; turn++)
    await bunting.visitor.post(`/change/${token}`, { spotId: [other, spot][turn % 2].id });
  const alerts = (await bunting.mailTo(board.editor.email)).filter(({ subject }) =>
    subject.includes('needs someone'),
  );
  expect(alerts.map(({ text }) => text.includes('pause these emails'))).toEqual([
    ...Array(9).fill(false),
    true,
  ]);
});
