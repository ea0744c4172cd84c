// The numbers are written out, since they are promises to the people who script against the API.
import { once } from 'node:events';
import { request } from 'node:http';
import { json } from 'node:stream/consumers';
import { describe, expect, test } from 'vitest';
import { FAR_AHEAD } from '../support/production';
import { drawSquare, uploadOf } from './support/placeholders';
import { shareProduction } from './support/shared-production';
import { createStage } from './support/stage';

const { server, board } = await shareProduction();
const { admin } = board;

function refusal(status, field, limit) {
  const naming = expect.stringContaining(limit);
  return { status, body: { message: naming, ...(field && { fields: { [field]: naming } }) } };
}

async function sendWith(route, fields, stage = createStage(server, board)) {
  const { method, path, body } = await stage.prepare(route);
  return admin.send(method, path, { ...body, ...fields });
}

test.each([
  ['POST /public/:slug/signups', 'name', 80],
  ['POST /events/:eventId/signups', 'name', 80],
  ['POST /orgs/:orgId/members', 'name', 80],
  ['POST /orgs/:orgId/contacts', 'name', 80],
  ['POST /orgs', 'adminName', 80],
  ['POST /orgs/:orgId/events', 'title', 200],
  ['POST /events/:eventId/tasks', 'title', 200],
  ['POST /events/:eventId/spots', 'title', 200],
  ['POST /orgs/:orgId/calendar-items', 'title', 200],
  ['POST /public/:slug/signups', 'comment', 500],
  ['POST /events/:eventId/tasks', 'notes', 10_000],
  ['POST /orgs/:orgId/contacts', 'notes', 10_000],
  ['PATCH /events/:eventId', 'description', 10_000],
  ['POST /events/:eventId/announcements', 'body', 10_000],
])('%s: %s holds %i characters', async (route, field, limit) => {
  expect((await sendWith(route, { [field]: 'é'.repeat(limit) })).status).toBeLessThan(300);
  expect(await sendWith(route, { [field]: 'é'.repeat(limit + 1) })).toMatchObject(
    refusal(400, field, `${limit.toLocaleString('en-US')} characters`),
  );
});

test.each([
  ['POST /events/:eventId/spots', 'needed', 1, 0, '1 to 100'],
  ['POST /events/:eventId/spots', 'needed', 100, 101, '1 to 100'],
  ['PATCH /events/:eventId', 'budgetTotalCents', 1e9, 1e9 + 1, '10,000,000.00'],
  ['POST /events/:eventId/shopping-items', 'estCostCents', 1e9, 1e9 + 1, '10,000,000.00'],
  ['POST /events/:eventId/expenses', 'amountCents', 1e9, 1e9 + 1, '10,000,000.00'],
])('%s: %s can be %i, but not %i', async (route, field, last, beyond, limit) => {
  expect((await sendWith(route, { [field]: last })).status).toBeLessThan(300);
  expect(await sendWith(route, { [field]: beyond })).toMatchObject(refusal(400, field, limit));
});

test('the largest amounts add up without overflowing', async () => {
  const event = await board.addEvent();
  for (const name of ['Tent', 'Stage', 'Band']) {
    await admin.post(`${event.path}/expenses`, { description: name, amountCents: 1e9 });
    await admin.post(`${event.path}/shopping-items`, { name, estCostCents: 1e9 });
  }
  expect((await admin.get(event.path)).budget).toMatchObject({ spentCents: 3e9, leftCents: -6e9 });
});

const BOUGHT = { bought: true, actualCostCents: 750 };

test.each([
  ['areas', 100, 'areas', [['POST /events/:eventId/tasks/paste', { text: 'Games:\nFind prizes' }]]],
  ['spots', 1_000, 'spots', [['POST /events/:eventId/spots/grid', {}]]],
  ['tasks', 2_000, 'tasks', [['POST /events/:eventId/tasks/paste', {}]]],
  ['shopping-items', 2_000, 'shoppingItems', []],
  [
    'expenses',
    2_000,
    'expenses',
    [
      ['POST /events/:eventId/shopping-items', BOUGHT],
      ['PATCH /events/:eventId/shopping-items/:itemId', BOUGHT],
    ],
  ],
  ['files', 1_000, 'files', [['POST /events/:eventId/files', { kind: 'note', name: 'Ideas', noteText: '' }]]],
])("an event's %s end at %i, whichever way one is added", async (list, limit, field, otherWays) => {
  const stage = createStage(server, board);
  const table = list.replace('-', '_');
  await server.sql(
    `insert into ${table} select copy.*
     from ${table} original, (select gen_random_uuid() as id from generate_series(1, $2)) fresh,
       jsonb_populate_record(original, to_jsonb(fresh)) copy
     where original.id = $1`,
    [(await stage.record(list)).id, limit - 2],
  );
  const addOne = () => stage.call(admin, `POST /events/:eventId/${list}`);
  const full = refusal(409, field, `at most ${limit.toLocaleString('en-US')} ${list.replace('-', ' ')}`);

  expect((await addOne()).status).toBe(201);
  expect(await addOne()).toMatchObject(full);
  for (const [route, fields] of otherWays)
    expect(await sendWith(route, fields, stage), route).toMatchObject(full);
  expect((await stage.call(admin, 'POST /events/:eventId/repeat')).status).toBe(201);
  expect((await stage.call(admin, 'DELETE /events/:eventId')).status).toBe(204);
});

test('a grid of ten billion spots is refused without being laid out', async () => {
  const grid = { jobs: Array(1000).fill('Tickets'), startsLocal: '2000-01-01T00:00', shiftMinutes: 5 };
  expect(await sendWith('POST /events/:eventId/spots/grid', grid)).toMatchObject(
    refusal(409, 'spots', '1,000 spots'),
  );
});

test('one address can take 20 places in an event through the public form', async () => {
  const event = await board.addEvent(FAR_AHEAD);
  const addSpot = () => event.addSpot({ ...FAR_AHEAD, needed: 4 });
  const [sixth, ...five] = await Promise.all(Array.from({ length: 6 }, addSpot));
  await event.signUp('pat@example.org', five, { places: 4 });
  const { status, body } = await event.trySignUp('pat@example.org', sixth);
  expect({ status, body }).toMatchObject(refusal(409, undefined, 'at most 20 places'));
});

test('one IP address can POST to an event 1,000 times in five minutes', async () => {
  const [event, otherEvent] = [await board.addEvent(FAR_AHEAD), await board.addEvent(FAR_AHEAD)];
  const post = ({ publicPath }, headers?) =>
    server.visitor.send('POST', `${publicPath}/signups`, {}, headers);
  for (let sent = 0; sent < 1000; sent += 1) expect((await post(event)).status).toBe(400);

  expect(await post(event)).toMatchObject(refusal(429, undefined, '1,000 forms in 5 minutes'));
  expect((await post(otherEvent)).status).toBe(400);
  expect((await post(event, { 'x-forwarded-for': '203.0.113.7' })).status).toBe(400);
});

describe('sizes', async () => {
  const event = await board.addEvent(FAR_AHEAD);
  const upload = (bytes, name) => admin.send('POST', `${event.path}/files`, uploadOf('flyer', bytes, name));

  test('a body can be 256 KiB', async () => {
    const send = (bytes) =>
      admin.send('PATCH', event.path, new Blob(['{}'.padEnd(bytes)], { type: 'application/json' }));
    expect((await send(256 * 1024)).status).toBe(200);
    expect(await send(256 * 1024 + 1)).toMatchObject(refusal(413, undefined, '256 KiB'));
  });

  test('an upload can be 20 MiB', async () => {
    const pdfOf = (bytes) => '%PDF-1.4'.padEnd(bytes);
    expect((await upload(pdfOf(20 * 2 ** 20), 'flyer.pdf')).status).toBe(201);
    expect(await upload(pdfOf(20 * 2 ** 20 + 1), 'flyer.pdf')).toMatchObject(refusal(413, 'file', '20 MB'));
    expect(await upload(pdfOf(30 * 2 ** 20), 'flyer.pdf')).toMatchObject(refusal(413, 'file', '20 MB'));
  });

  test.each([
    ['JSON', `${event.path}/tasks`, 'application/json', '256 KiB'],
    ['a form', `${event.publicPath}/signups`, 'application/x-www-form-urlencoded', '256 KiB'],
    ['an upload', `${event.path}/files`, 'multipart/form-data; boundary=x', '20 MB'],
  ])('a gigabyte of %s is refused before any of it is sent', async (_kind, path, type, limit) => {
    const headers = {
      authorization: `Bearer ${admin.token}`,
      accept: 'application/json',
      'content-type': type,
      'content-length': 2 ** 30,
    };
    const announced = request(server.url + path, { method: 'POST', headers });
    announced.flushHeaders();
    const [answer] = await once(announced, 'response');
    expect({ status: answer.statusCode, body: await json(answer) }).toMatchObject(
      refusal(413, undefined, limit),
    );
    announced.destroy();
  });

  test('an image of over 120 megapixels is refused from its header alone', async () => {
    const image = await drawSquare('jpeg');
    const frameHeader = image.indexOf(Buffer.from([0xff, 0xc0]));
    image.writeUInt16BE(10_000, frameHeader + 5);
    image.writeUInt16BE(12_001, frameHeader + 7);
    expect(await upload(image, 'flyer.jpg')).toMatchObject(refusal(400, 'file', '120 megapixels'));
  });
});
