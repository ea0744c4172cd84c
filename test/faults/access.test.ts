import { describe, expect, test } from 'vitest';
import { listRoutes, nameOf } from '../../server/openapi/route-list';
import { createOtherBoard } from '../support/board';
import { receiptUpload } from './support/placeholders';
import { ANYONE, ROUTE_RULES, ROUTES } from './support/route-rules';
import { shareProduction } from './support/shared-production';
import { createStage, listsNamedBy, newSession } from './support/stage';
import { fingerprintOf } from './support/tables';

const { server, board } = await shareProduction();
const otherBoard = await createOtherBoard(server);

async function removedAdmin(email) {
  const member = await board.addMember({ email, role: 'admin' });
  await board.admin.delete(`${board.path}/members/${member.id}`);
  return member;
}

/** Each caller, and how a route that is not for them answers. */
const CALLERS = {
  nobody: { refusal: '401 signed_out' },
  'a removed member': { person: await removedAdmin('gone@example.org'), refusal: '401 signed_out' },
  "another organization's admin": { person: otherBoard.admin, refusal: '404 not_found' },
  'a removed member who is on another board': {
    person: await removedAdmin(otherBoard.editor.email),
    refusal: '403 membership_removed',
  },
  viewer: { person: board.viewer, refusal: '403 forbidden' },
  editor: { person: board.editor, refusal: '403 forbidden' },
  admin: { person: board.admin },
};

async function outcomeOf(call, client = server.visitor) {
  const { status, body } = await call.sendAs(client);
  return status < 400 ? 'success' : `${status} ${body.code}`;
}

// Refused calls change nothing, so they can all be about the same records.
const [ours, ourOtherEvent, theirs] = [board, board, otherBoard].map((owner) => createStage(server, owner));

test("each of the server's routes has a stated rule", async () => {
  expect((await listRoutes()).map(nameOf).sort()).toEqual([...ROUTES].sort());
});

describe.each(ROUTES)('%s', (route) => {
  const [permitted] = ROUTE_RULES[route];
  const refused = ANYONE.filter((caller) => !permitted.includes(caller));

  test(`works for ${permitted.join(', ')}`, async () => {
    for (const caller of permitted) {
      const stage = route.startsWith('GET ') ? ours : createStage(server, board);
      const { person } = CALLERS[caller];
      const session = person && (await newSession(server, person));
      expect(await outcomeOf(await stage.prepare(route), session), caller).toBe('success');
    }
  });

  if (refused.length > 0) {
    test('refuses everyone else, and changes nothing', async () => {
      const call = await ours.prepare(route);
      const before = await fingerprintOf(server);
      for (const caller of refused) {
        const { person, refusal } = CALLERS[caller];
        expect(await outcomeOf(call, person), caller).toBe(refusal);
      }
      expect(await fingerprintOf(server)).toEqual(before);
    });
  }

  test.each(listsNamedBy(route))('takes no id from the %s of another organization or event', async (list) => {
    const isSharedByEvents = `GET /orgs/:orgId/${list}` in ROUTE_RULES;
    for (const stage of isSharedByEvents ? [theirs] : [theirs, ourOtherEvent]) {
      const call = await stage.prepare(route, { [list]: ours });
      const before = await fingerprintOf(server);
      expect((await call.sendAs(stage.board.admin)).status).toBeOneOf([400, 404]);
      expect(await fingerprintOf(server)).toEqual(before);
    }
  });
});

describe('a viewer', () => {
  const { admin, editor, viewer } = board;

  test.each([
    ['tasks', 'assigneeId', { status: 'done' }],
    ['shopping-items', 'buyerId', { bought: true, actualCostCents: 750 }],
    ['expenses', 'paidBy', { receiptFileId: null }],
  ])("does their part of their own %s, and can't take or pass on any", async (list, owner, part) => {
    const { path } = await createStage(server, board).prepare(`PATCH /events/:eventId/${list}/:itemId`);
    const statusOf = async (changes) => (await viewer.send('PATCH', path, changes)).status;
    expect(await statusOf(part)).toBe(403);
    expect(await statusOf({ ...part, [owner]: viewer.id })).toBe(403);

    await admin.patch(path, { [owner]: viewer.id });
    expect(await statusOf({ ...part, [owner]: editor.id })).toBe(403);
    expect(await statusOf(part)).toBe(200);
  });

  test('uploads a receipt once they have something to buy, and no other kind of file', async () => {
    const event = await board.addEvent();
    await admin.post(`${event.path}/shopping-items`, { name: 'Plates', buyerId: viewer.id });
    const upload = await receiptUpload();
    expect((await viewer.send('POST', `${event.path}/files`, upload)).status).toBe(201);
    upload.set('kind', 'photo');
    expect((await viewer.send('POST', `${event.path}/files`, upload)).status).toBe(403);
  });

  test("changes their own name, but not their role or another's name", async () => {
    const statusOf = async ({ id }, changes) =>
      (await viewer.send('PATCH', `${board.path}/members/${id}`, changes)).status;
    expect(await statusOf(viewer, { name: 'Alex R.' })).toBe(200);
    expect(await statusOf(viewer, { role: 'admin' })).toBe(403);
    expect(await statusOf(editor, { name: 'Jo' })).toBe(403);
  });

  test('has notifications that no admin can see or mark as read', async () => {
    const task = await (await board.addEvent()).addTask({ assigneeId: viewer.id });
    const noticeOf = async (member, { path }) =>
      (await member.get(`${path}/notifications`)).find(({ refId }) => refId === task.id);
    const { id } = await noticeOf(viewer, board);

    for (const group of [board, otherBoard]) {
      expect(await noticeOf(group.admin, group)).toBeUndefined();
      await group.admin.send('POST', `${group.path}/notifications/read`, { ids: [id] });
    }
    expect(await noticeOf(viewer, board)).toMatchObject({ read: false });
  });
});
