import { z } from 'zod';
import { centsField } from '../amounts/amounts';
import { dateField, idField, ownIdShape, requiredLine } from '../fields';
import { can, canActFor, type Actor } from '../permissions';

export const expenseSchema = z.object({
  id: z.string(),
  eventId: z.string(),
  /** The bought item that this expense paid for. */
  shoppingItemId: z.string().nullable(),
  description: z.string(),
  amountCents: z.number(),
  paidBy: z.string().nullable(),
  receiptFileId: z.string().nullable(),
  spentOn: z.string(),
});
export type Expense = z.infer<typeof expenseSchema>;

const editable = z.object({
  description: requiredLine('Enter what it was for.'),
  amountCents: centsField,
  paidBy: idField.nullish(),
  receiptFileId: idField.nullish(),
  /** A new expense without one is from today. */
  spentOn: dateField.optional(),
});

export const newExpenseSchema = editable.extend(ownIdShape);
export type NewExpense = z.infer<typeof newExpenseSchema>;

export const expenseChangesSchema = editable.partial();
export type ExpenseChanges = z.infer<typeof expenseChangesSchema>;

/** A viewer may attach a receipt to what they paid for, and change nothing else. */
export function canChangeExpense(
  actor: Actor,
  expense: Pick<Expense, 'paidBy'>,
  changes: ExpenseChanges,
): boolean {
  const isOnlyReceipt = Object.keys(changes).every((field) => field === 'receiptFileId');
  return isOnlyReceipt ? canActFor(actor, expense.paidBy) : can(actor, 'editPlans');
}
