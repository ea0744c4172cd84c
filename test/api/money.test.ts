import { describe, expect } from 'vitest';
import { createOtherBoard } from '../support/board';
import { test as base } from '../support/server-test';
import { upload } from '../support/uploads';

const PLATES = { store: 'Costco', name: 'Plates', quantity: '400', estCostCents: 8000 };
const BOUGHT = { bought: true, actualCostCents: 9000 };

async function addTo(board, event, list, fields) {
  const record = await board.editor.post(`${event.path}/${list}`, fields);
  return { ...record, path: `${event.path}/${list}/${record.id}` };
}

const test = base.extend({
  /** The viewer's to buy. */
  item: async ({ board, event }, provide) =>
    provide(await addTo(board, event, 'shopping-items', { ...PLATES, buyerId: board.viewer.id })),
  /** The expense that buying that item makes. */
  purchase: async ({ board, event, item }, provide) => {
    await board.viewer.patch(item.path, BOUGHT);
    const [expense] = await event.list('expenses');
    await provide({ ...expense, path: `${event.path}/expenses/${expense.id}` });
  },
});

describe('the budget', () => {
  test('acceptance check 7: spent 120.00, planned 80.00, left 300.00, and then a purchase sent twice counts once', async ({
    board,
    event,
    item,
  }) => {
    const budget = async () => (await board.viewer.get(event.path)).budget;
    await board.editor.patch(event.path, { budgetTotalCents: 50_000 });
    await addTo(board, event, 'expenses', { description: 'DJ', amountCents: 12_000 });
    expect(await budget()).toEqual({
      totalCents: 50_000,
      spentCents: 12_000,
      plannedCents: 8000,
      leftCents: 30_000,
    });

    await Promise.all([board.viewer, board.editor].map((member) => member.patch(item.path, BOUGHT)));
    expect(await budget()).toEqual({
      totalCents: 50_000,
      spentCents: 21_000,
      plannedCents: 0,
      leftCents: 29_000,
    });
    expect(await event.list('expenses')).toMatchObject([
      { description: 'DJ', shoppingItemId: null },
      { description: 'Plates', shoppingItemId: item.id, amountCents: 9000, paidBy: board.viewer.id },
    ]);
  });

  test('a budget of nothing goes below zero, with no share used', async ({ board, event }) => {
    await addTo(board, event, 'expenses', { description: 'Tape', amountCents: 500 });
    expect(await board.viewer.get(event.path)).toMatchObject({
      budget: { leftCents: -500 },
      progress: { budget: null },
    });
  });

  test('sums stay exact past what a 32-bit column holds', async ({ board, event }) => {
    for (const description of ['One', 'Two', 'Three']) {
      await addTo(board, event, 'expenses', { description, amountCents: 999_999_999 });
    }
    expect((await board.viewer.get(event.path)).budget.spentCents).toBe(2_999_999_997);
  });
});

describe('buying', () => {
  test("without a buyer, whoever ticks has paid, on the group's own date", async ({
    bunting,
    board,
    event,
  }) => {
    bunting.clock.set('2027-10-01T23:30');
    await board.admin.patch((await addTo(board, event, 'shopping-items', PLATES)).path, BOUGHT);
    expect(await event.list('expenses')).toMatchObject([{ paidBy: board.admin.id, spentOn: '2027-10-01' }]);
  });

  test('changing the cost on either side changes both', async ({ board, event, item, purchase }) => {
    await board.editor.patch(item.path, { actualCostCents: 0 });
    expect(await event.list('expenses')).toMatchObject([{ id: purchase.id, amountCents: 0 }]);
    await board.editor.patch(purchase.path, { amountCents: 8550 });
    expect(await event.list('shopping-items')).toMatchObject([{ bought: true, actualCostCents: 8550 }]);
  });

  test('unticking removes the expense, and its receipt stays in Files', async ({
    board,
    event,
    item,
    purchase,
  }) => {
    const { body: receipt } = await upload(board.viewer, event);
    await board.viewer.patch(purchase.path, { receiptFileId: receipt.id });

    expect(await board.viewer.patch(item.path, { bought: false })).toMatchObject({ actualCostCents: null });
    expect(await event.list('expenses')).toEqual([]);
    expect(await event.list('files')).toEqual([receipt]);
  });

  test('deleting the expense unticks the item', async ({ board, event, purchase }) => {
    await board.editor.delete(purchase.path);
    expect(await event.list('shopping-items')).toMatchObject([{ bought: false, actualCostCents: null }]);
  });

  test('deleting a bought item or its receipt keeps the expense', async ({
    board,
    event,
    item,
    purchase,
  }) => {
    const { body: receipt } = await upload(board.editor, event);
    await board.editor.patch(purchase.path, { receiptFileId: receipt.id });
    await board.editor.delete(item.path);
    await board.editor.delete(`${event.path}/files/${receipt.id}`);
    expect(await event.list('expenses')).toMatchObject([
      { amountCents: 9000, shoppingItemId: null, receiptFileId: null },
    ]);
  });

  test('an item and its expense agree after changes that race from both sides', async ({
    board,
    event,
    item,
  }) => {
    for (let round = 0; round < 12; round++) {
      await board.viewer.patch(item.path, BOUGHT);
      const expensePath = `${event.path}/expenses/${(await event.list('expenses'))[0].id}`;
      const calls = [
        ['PATCH', item.path, { bought: false }],
        ['PATCH', expensePath, { amountCents: 100 }],
        ['PATCH', item.path, { bought: true, actualCostCents: 200 }],
        ['DELETE', expensePath],
      ];
      const answers = await Promise.all(
        calls.map((_, turn) => board.editor.send(...calls[(turn + round) % 4])),
      );
      expect(answers.filter(({ status }) => status >= 500)).toEqual([]);

      const [{ bought, actualCostCents }] = await event.list('shopping-items');
      expect(await event.list('expenses')).toMatchObject(bought ? [{ amountCents: actualCostCents }] : []);
    }
  });

  test('an item stays unbought when its expense has no room', async ({ bunting, board, event, item }) => {
    await bunting.sql(
      `insert into expenses (event_id, description, amount_cents, spent_on)
       select $1, 'Filler', 1, '2027-10-01' from generate_series(1, 2000)`,
      [event.id],
    );
    expect((await board.viewer.send('PATCH', item.path, BOUGHT)).body.code).toBe('limit_reached');
    expect(await event.list('shopping-items')).toMatchObject([{ bought: false }]);
  });
});

describe('the shopping list', () => {
  test('a new buyer is told once, and nobody is told of what they took on themselves', async ({
    board,
    item,
  }) => {
    const told = (member) => member.get(`${board.path}/notifications`);
    for (const { id } of [board.viewer, board.editor, board.admin])
      await board.editor.patch(item.path, { buyerId: id });

    const notice = { type: 'assigned', title: 'You were assigned: Plates', refId: item.id };
    expect(await told(board.viewer)).toMatchObject([notice]);
    expect(await told(board.admin)).toMatchObject([notice]);
    expect(await told(board.editor)).toEqual([]);
  });

  test("known stores come from all of a group's events, and from no other group's", async ({
    bunting,
    board,
    event,
  }) => {
    const other = await createOtherBoard(bunting);
    await addTo(other, await other.addEvent(), 'shopping-items', { name: 'Cups', store: 'Aldi' });
    await addTo(board, await board.addEvent(), 'shopping-items', { name: 'Cups', store: 'Target' });
    for (const store of ['costco ', 'Costco', 'Costco', ''])
      await addTo(board, event, 'shopping-items', { name: 'Cups', store });
    expect(await board.editor.get(`${board.path}/stores`)).toEqual(['Costco', 'Target']);
  });

  test('acceptance check 8: a repeat has the tasks shifted, the spots empty and the items unbought, with no money spent', async ({
    board,
    event,
    purchase,
  }) => {
    await event.addTask({ assigneeId: board.viewer.id, dueDate: '2027-10-23' });
    await event.signUp('pat@example.org', await event.addSpot());
    await board.viewer.patch(purchase.path, { receiptFileId: (await upload(board.viewer, event)).body.id });

    const copy = await board.editor.post(`${event.path}/repeat`, { date: '2028-10-29' });
    const list = (name) => board.viewer.get(`/events/${copy.id}/${name}`);
    expect(await list('tasks')).toMatchObject([{ assigneeId: null, dueDate: '2028-10-22' }]);
    expect(await list('spots')).toMatchObject([{ startsLocal: '2028-10-29T14:00' }]);
    expect(await list('shopping-items')).toMatchObject([
      { ...PLATES, bought: false, actualCostCents: null, buyerId: null },
    ]);
    expect(await Promise.all(['signups', 'expenses', 'files'].map(list))).toEqual([[], [], []]);
    expect(copy.budget).toMatchObject({ spentCents: 0, plannedCents: 8000 });
  });
});

describe('what is refused', () => {
  test('a viewer buys their own items and attaches receipts to them, and nothing else', async ({
    board,
    event,
    item,
    purchase,
  }) => {
    const othersItem = await addTo(board, event, 'shopping-items', { name: 'Ice' });
    const othersExpense = await addTo(board, event, 'expenses', { description: 'DJ', amountCents: 100 });
    const receiptFileId = (await upload(board.viewer, event)).body.id;
    expect(await board.viewer.patch(purchase.path, { receiptFileId })).toMatchObject({ receiptFileId });

    for (const call of [
      ['POST', `${event.path}/shopping-items`, PLATES],
      ['PATCH', item.path, { ...BOUGHT, name: 'Gold plates' }],
      ['PATCH', othersItem.path, BOUGHT],
      ['PATCH', othersItem.path, { buyerId: board.viewer.id }],
      ['DELETE', item.path],
      ['POST', `${event.path}/expenses`, { description: 'Lunch', amountCents: 100 }],
      ['PATCH', purchase.path, { receiptFileId, paidBy: board.admin.id }],
      ['PATCH', othersExpense.path, { receiptFileId }],
      ['DELETE', purchase.path],
    ]) {
      expect((await board.viewer.send(...call)).status, JSON.stringify(call)).toBe(403);
    }
  });

  test('bad amounts, and ids from elsewhere, name their field and change nothing', async ({
    bunting,
    board,
    event,
    item,
  }) => {
    const stranger = (await createOtherBoard(bunting)).admin;
    const { body: elsewhere } = await upload(board.editor, await board.addEvent());
    const note = await addTo(board, event, 'files', { kind: 'note', name: 'Ideas', noteText: '' });
    const expense = await addTo(board, event, 'expenses', { description: 'DJ', amountCents: 100 });
    const books = () => Promise.all(['shopping-items', 'expenses'].map(event.list));
    const before = await books();

    for (const [{ path }, changes, field = Object.keys(changes)[0]] of [
      [item, { bought: true }, 'actualCostCents'],
      [item, { actualCostCents: 100 }],
      [item, { estCostCents: 12.5 }],
      [item, { name: ' ' }],
      [item, { buyerId: stranger.id }],
      [expense, { amountCents: -1 }],
      [expense, { amountCents: 1_000_000_001 }],
      [expense, { spentOn: '2027-02-30' }],
      [expense, { paidBy: stranger.id }],
      [expense, { receiptFileId: elsewhere.id }],
      [expense, { receiptFileId: note.id }],
    ]) {
      const { status, body } = await board.editor.send('PATCH', path, changes);
      expect([status, Object.keys(body.fields)]).toEqual([400, [field]]);
    }
    expect(await books()).toEqual(before);
  });

  test("another event's address reaches neither an item nor an expense", async ({
    board,
    item,
    purchase,
  }) => {
    const { path } = await board.addEvent();
    for (const record of [`shopping-items/${item.id}`, `expenses/${purchase.id}`]) {
      expect((await board.editor.send('PATCH', `${path}/${record}`, {})).status).toBe(404);
      expect((await board.editor.send('DELETE', `${path}/${record}`)).status).toBe(404);
    }
  });

  test('a create that is sent twice makes one record', async ({ board, event }) => {
    const creates = [
      ['shopping-items', { ...PLATES, ...BOUGHT, id: crypto.randomUUID() }],
      ['expenses', { description: 'DJ', amountCents: 100, id: crypto.randomUUID() }],
    ];
    await Promise.all([...creates, ...creates].map((create) => addTo(board, event, ...create)));
    expect((await board.editor.get(event.path)).tally).toMatchObject({ items: 1, spentCents: 9100 });
  });
});
