import { eq } from 'drizzle-orm';
import type { Queries } from '../db/database';
import { shoppingItems } from '../db/schema';

/** For a repeated event: the same list, with nothing bought and nobody buying. */
export async function copyShoppingList(tx: Queries, sourceId: string, eventId: string): Promise<void> {
  const items = await tx
    .select()
    .from(shoppingItems)
    .where(eq(shoppingItems.eventId, sourceId))
    .orderBy(shoppingItems.position);
  if (items.length === 0) return;
  await tx.insert(shoppingItems).values(
    items.map(({ store, name, quantity, estCostCents }) => ({
      eventId,
      store,
      name,
      quantity,
      estCostCents,
    })),
  );
}
