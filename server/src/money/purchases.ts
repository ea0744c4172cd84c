// Buying moves money once: a bought item has exactly one expense, for the same amount.
import type { ShoppingItem, ShoppingItemChanges } from '@bunting/core';
import { eq } from 'drizzle-orm';
import type { Caller } from '../auth/guard';
import type { Queries } from '../db/database';
import { expenses, shoppingItems } from '../db/schema';
import { requireRoom } from '../events/require-room';
import { invalidField } from '../http/refusal';
import type { Work } from '../parts';
import { dayIn } from '../time/zones';

type Purchase = Pick<ShoppingItem, 'bought' | 'actualCostCents'>;

export const UNBOUGHT: Purchase = { bought: false, actualCostCents: null };

/** Whether an item is bought after some changes, and for how much. */
export function purchaseAfter(before: Purchase, changes: ShoppingItemChanges): Purchase {
  const { bought = before.bought } = changes;
  const { actualCostCents = bought ? before.actualCostCents : null } = changes;
  if (bought && actualCostCents === null) throw invalidField('actualCostCents', 'Enter what it cost.');
  if (!bought && actualCostCents !== null) {
    throw invalidField('actualCostCents', "This item isn't marked as bought, so it has no actual cost.");
  }
  return { bought, actualCostCents };
}

/** Makes, changes or removes an item's expense to match it. `before` is missing for a new item. */
export async function matchExpenseToItem(
  { tx, now }: Work,
  { member, org }: Caller,
  item: ShoppingItem,
  before?: ShoppingItem,
): Promise<void> {
  const itsExpense = eq(expenses.shoppingItemId, item.id);
  if (item.actualCostCents === null) {
    if (before?.bought) await tx.delete(expenses).where(itsExpense);
  } else if (before?.bought) {
    await tx.update(expenses).set({ amountCents: item.actualCostCents }).where(itsExpense);
  } else {
    await requireRoom(tx, item.eventId, 'expenses');
    await tx.insert(expenses).values({
      eventId: item.eventId,
      shoppingItemId: item.id,
      description: item.name,
      amountCents: item.actualCostCents,
      paidBy: item.buyerId ?? member.id,
      spentOn: dayIn(now, org.timezone),
    });
  }
}

/** The other way round. Null stands for an expense that is gone. */
export async function matchItemToExpense(
  tx: Queries,
  itemId: string,
  amountCents: number | null,
): Promise<void> {
  await tx
    .update(shoppingItems)
    .set({ bought: amountCents !== null, actualCostCents: amountCents })
    .where(eq(shoppingItems.id, itemId));
}
