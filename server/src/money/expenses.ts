import { canChangeExpense, type Expense, type ExpenseChanges, type NewExpense } from '@bunting/core';
import { and, eq, type SQL } from 'drizzle-orm';
import type { Caller } from '../auth/guard';
import { hasChanges } from '../db/changes';
import { createOnce } from '../db/create-once';
import type { Queries } from '../db/database';
import { expenses } from '../db/schema';
import type { HostedEvent } from '../events/lock-event';
import { requireRoom } from '../events/require-room';
import { requireReceipt } from '../files/require-receipt';
import { forbidden, found } from '../http/refusal';
import { requireMember } from '../orgs/members';
import type { Work } from '../parts';
import { dayIn } from '../time/zones';
import { lockBooks } from './lock-books';
import { matchItemToExpense } from './purchases';

function oneExpense(eventId: string, expenseId: string): SQL | undefined {
  return and(eq(expenses.eventId, eventId), eq(expenses.id, expenseId));
}

export function readExpenses(db: Queries, which: SQL | undefined): Promise<Expense[]> {
  return db.select().from(expenses).where(which).orderBy(expenses.position);
}

async function readExpense(db: Queries, eventId: string, expenseId: string): Promise<Expense> {
  return found(await readExpenses(db, oneExpense(eventId, expenseId)), 'expense');
}

async function requireReferences(
  tx: Queries,
  event: HostedEvent,
  { paidBy, receiptFileId }: ExpenseChanges,
  before?: Expense,
): Promise<void> {
  // Someone who has left the board stays the payer of what they paid.
  if (paidBy && paidBy !== before?.paidBy) await requireMember(tx, event.orgId, paidBy, 'paidBy');
  if (receiptFileId) await requireReceipt(tx, event.id, receiptFileId);
}

export async function createExpense(
  { tx, now }: Work,
  eventId: string,
  expense: NewExpense,
): Promise<Expense> {
  const event = await lockBooks(tx, eventId);
  const expenseId = await createOnce(
    tx,
    { table: expenses, id: expense.id, parent: eq(expenses.eventId, eventId) },
    async (id) => {
      await requireRoom(tx, eventId, 'expenses');
      await requireReferences(tx, event, expense);
      const spentOn = expense.spentOn ?? dayIn(now, event.org.timezone);
      await tx.insert(expenses).values({ ...expense, spentOn, id, eventId });
    },
  );
  return readExpense(tx, eventId, expenseId);
}

export async function changeExpense(
  { tx }: Work,
  caller: Caller,
  eventId: string,
  expenseId: string,
  changes: ExpenseChanges,
): Promise<Expense> {
  const event = await lockBooks(tx, eventId);
  const before = await readExpense(tx, eventId, expenseId);
  if (!canChangeExpense(caller.member, before, changes)) {
    throw forbidden('As a viewer, you can only attach receipts to your own purchases.');
  }
  await requireReferences(tx, event, changes, before);

  if (hasChanges(changes)) await tx.update(expenses).set(changes).where(oneExpense(eventId, expenseId));
  if (before.shoppingItemId && changes.amountCents !== undefined) {
    await matchItemToExpense(tx, before.shoppingItemId, changes.amountCents);
  }
  return readExpense(tx, eventId, expenseId);
}

/** Its item goes back on the shopping list, and its receipt stays in the event's files. */
export async function deleteExpense({ tx }: Work, eventId: string, expenseId: string): Promise<void> {
  await lockBooks(tx, eventId);
  const { shoppingItemId } = found(
    await tx.delete(expenses).where(oneExpense(eventId, expenseId)).returning(),
    'expense',
  );
  if (shoppingItemId) await matchItemToExpense(tx, shoppingItemId, null);
}
