import { randomUUID } from 'node:crypto';
import type { UploadKind } from '@bunting/core';
import { eq } from 'drizzle-orm';
import type { Caller } from '../../server/src/auth/guard';
import { expenses } from '../../server/src/db/schema';
import { recordFile } from '../../server/src/files/files';
import type { Content } from '../../server/src/files/vet-upload';
import { changeExpense, createExpense, readExpenses } from '../../server/src/money/expenses';
import { createShoppingItem } from '../../server/src/money/shopping';
import type { Work } from '../../server/src/parts';
import type { Demo, DemoBoard } from './demo';
import { drawFlyer, drawReceipt, writePdf } from './papers';

type DemoItem = [
  name: string,
  quantity: string,
  estCostCents: number,
  buyer?: keyof DemoBoard,
  paidCents?: number,
];

async function seedUpload(
  work: Work,
  caller: Caller,
  eventId: string,
  { kind, name, mime, bytes }: Content & { kind: UploadKind; name: string },
): Promise<string> {
  const storageKey = randomUUID();
  await work.fileStore.write(storageKey, bytes);
  return (await recordFile(work, caller, eventId, { kind, name, mime, storageKey, sizeBytes: bytes.length }))
    .id;
}

/** What has been paid for gets its receipt too. */
async function seedStore(
  work: Work,
  board: DemoBoard,
  eventId: string,
  store: string,
  items: DemoItem[],
): Promise<void> {
  for (const [name, quantity, estCostCents, buyer, actualCostCents] of items) {
    const caller = board[buyer ?? 'priya'];
    const item = await createShoppingItem(work, caller, eventId, {
      store,
      name,
      quantity,
      estCostCents,
      buyerId: buyer && caller.member.id,
      bought: actualCostCents !== undefined,
      actualCostCents,
    });
    const [expense] = await readExpenses(work.tx, eq(expenses.shoppingItemId, item.id));
    if (!expense) continue;
    const receiptFileId = await seedUpload(work, caller, eventId, {
      kind: 'receipt',
      name: `Receipt for ${name}`,
      ...(await drawReceipt(store, name, expense.amountCents)),
    });
    await changeExpense(work, caller, eventId, expense.id, { receiptFileId });
  }
}

export async function seedCarnivalMoney(demo: Demo, eventId: string): Promise<void> {
  const { board } = demo;
  const work = demo.on(-2);
  await seedStore(work, board, eventId, 'Costco', [
    ['Paper plates', '400', 3_800, 'alex'],
    ['Popcorn kernels', '25 lb', 3_000, 'jordan', 2_749],
    ['Lemonade', '12 jugs', 4_800, 'priya'],
  ]);
  await seedStore(work, board, eventId, 'Party City', [
    ['Face paint', '6 kits', 6_000, 'alex', 6_412],
    ['Ring toss prizes', '200', 9_000],
  ]);
  await seedStore(work, board, eventId, '', [['Ice', '10 bags', 3_000, 'jordan']]);
  await createExpense(demo.on(-14), eventId, {
    description: 'DJ deposit',
    amountCents: 15_000,
    paidBy: board.priya.member.id,
  });
  await createExpense(demo.on(-6), eventId, { description: 'Bounce house rental', amountCents: 32_500 });

  await recordFile(work, board.priya, eventId, {
    kind: 'note',
    name: 'Day-of contacts',
    noteText: 'Mr. Okafor, the custodian, opens the gym at noon.\nThe outlets by the fence share one fuse.',
  });
  await seedUpload(work, board.jordan, eventId, {
    kind: 'contract',
    name: 'Bounce house agreement.pdf',
    ...writePdf(['Rental agreement', 'One bounce house with an attendant, 2 to 6 PM', 'Total: $325.00']),
  });
  await seedUpload(work, board.jordan, eventId, {
    kind: 'flyer',
    name: 'Backpack flyer',
    ...(await drawFlyer('School Carnival', 'Games, food and a cake walk')),
  });
}

export async function seedFunRunMoney(demo: Demo, eventId: string): Promise<void> {
  await seedStore(demo.on(-303), demo.board, eventId, 'Costco', [
    ['Bottled water', '10 cases', 5_000, 'jordan', 4_490],
    ['Oranges', '6 bags', 4_000, 'alex', 4_194],
  ]);
}
