// Calendar items and contacts: the two plain lists that belong to a group and to no event.
import { randomUUID } from 'node:crypto';
import { describe, expect } from 'vitest';
import { createOtherBoard } from '../support/board';
import { test } from '../support/server-test';

const LISTS = [
  {
    list: 'calendar-items',
    record: { kind: 'board_meeting', title: 'Budget vote', date: '2027-10-05', time: '19:00' },
    changes: { kind: 'deadline', time: null },
    faults: [{ title: ' ' }, { kind: 'event' }, { date: '2027-02-30' }, { time: '7pm' }],
  },
  {
    list: 'contacts',
    record: { kind: 'vendor', name: 'Gina Romano', company: 'Romano’s', email: 'gina@example.com' },
    changes: { kind: 'donor', email: '', notes: 'Two lines\nof notes' },
    faults: [{ name: '' }, { kind: 'friend' }, { email: 'gina@' }, { phone: '5'.repeat(41) }],
  },
];

describe.each(LISTS)('$list', ({ list, record, changes, faults }) => {
  test('an editor adds, changes and deletes, and a viewer sees it', async ({ board }) => {
    const path = `${board.path}/${list}`;
    const { status, body: added } = await board.editor.send('POST', path, record);
    expect({ status, added }).toMatchObject({ status: 201, added: record });

    expect(await board.editor.patch(`${path}/${added.id}`, {})).toEqual(added);
    await board.editor.patch(`${path}/${added.id}`, changes);
    expect(await board.viewer.get(path)).toEqual([{ ...added, ...changes }]);

    await board.editor.delete(`${path}/${added.id}`);
    expect(await board.viewer.get(path)).toEqual([]);
    expect((await board.editor.send('PATCH', `${path}/${added.id}`, changes)).status).toBe(404);
  });

  test('a create that is sent twice makes one record', async ({ board }) => {
    const path = `${board.path}/${list}`;
    const withId = { ...record, id: randomUUID() };
    await Promise.all([board.editor.post(path, withId), board.editor.post(path, withId)]);
    expect(await board.editor.get(path)).toMatchObject([withId]);
  });

  test('bad input is refused by its field', async ({ board }) => {
    for (const fault of faults) {
      const { status, body } = await board.editor.send('POST', `${board.path}/${list}`, {
        ...record,
        ...fault,
      });
      expect([status, Object.keys(body.fields)]).toEqual([400, Object.keys(fault)]);
    }
  });

  test('neither a viewer nor another group can change anything', async ({ bunting, board }) => {
    const path = `${board.path}/${list}`;
    const added = await board.editor.post(path, record);
    const other = await createOtherBoard(bunting);
    const answers = await Promise.all([
      board.viewer.send('POST', path, record),
      board.viewer.send('PATCH', `${path}/${added.id}`, changes),
      board.viewer.send('DELETE', `${path}/${added.id}`),
      other.admin.send('GET', path),
      other.admin.send('PATCH', `${other.path}/${list}/${added.id}`, changes),
      other.admin.send('DELETE', `${other.path}/${list}/${added.id}`),
      other.admin.send('POST', `${other.path}/${list}`, { ...record, id: added.id }),
    ]);
    expect(answers.map(({ status }) => status)).toEqual([403, 403, 403, 404, 404, 404, 409]);
    expect(await board.editor.get(path)).toEqual([added]);
  });
});

test('contacts are listed by name in any letter case, with tidy addresses', async ({ board }) => {
  const path = `${board.path}/contacts`;
  await board.editor.post(path, { kind: 'donor', name: 'Walt' });
  await board.editor.post(path, { kind: 'donor', name: 'amy', email: ' Amy@Example.com ' });
  expect(await board.viewer.get(path)).toMatchObject([
    { name: 'amy', email: 'amy@example.com' },
    { name: 'Walt', email: '' },
  ]);
});
