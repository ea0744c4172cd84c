import {
  canChangeShoppingItem,
  joinDetails,
  type NewShoppingItem,
  type ShoppingItem,
  type ShoppingItemChanges,
} from '@bunting/core';
import { and, eq, type SQL } from 'drizzle-orm';
import type { Caller } from '../auth/guard';
import { createOnce } from '../db/create-once';
import type { Queries } from '../db/database';
import { shoppingItems } from '../db/schema';
import type { HostedEvent } from '../events/lock-event';
import { requireRoom } from '../events/require-room';
import { forbidden, found } from '../http/refusal';
import { requireMember } from '../orgs/members';
import type { Work } from '../parts';
import { lockBooks } from './lock-books';
import { matchExpenseToItem, purchaseAfter, UNBOUGHT } from './purchases';

function oneItem(eventId: string, itemId: string): SQL | undefined {
  return and(eq(shoppingItems.eventId, eventId), eq(shoppingItems.id, itemId));
}

export function readShoppingItems(db: Queries, which: SQL | undefined): Promise<ShoppingItem[]> {
  return db.select().from(shoppingItems).where(which).orderBy(shoppingItems.position);
}

async function readItem(db: Queries, eventId: string, itemId: string): Promise<ShoppingItem> {
  return found(await readShoppingItems(db, oneItem(eventId, itemId)), 'item');
}

async function tellBuyer(
  work: Work,
  { member }: Caller,
  event: HostedEvent,
  item: ShoppingItem,
): Promise<void> {
  if (!item.buyerId || item.buyerId === member.id || item.bought) return;
  await work.push.send(work, [
    {
      memberId: item.buyerId,
      title: `You were assigned: ${item.name}`,
      body: joinDetails(event.title, item.store ? `To buy at ${item.store}` : 'To buy', item.quantity),
      ref: { type: 'assigned', subject: 'shopping_item', id: item.id, eventId: event.id },
    },
  ]);
}

export async function createShoppingItem(
  work: Work,
  caller: Caller,
  eventId: string,
  item: NewShoppingItem,
): Promise<ShoppingItem> {
  const { tx } = work;
  const event = await lockBooks(tx, eventId);
  const itemId = await createOnce(
    tx,
    { table: shoppingItems, id: item.id, parent: eq(shoppingItems.eventId, eventId) },
    async (id) => {
      await requireRoom(tx, eventId, 'shoppingItems');
      if (item.buyerId) await requireMember(tx, event.orgId, item.buyerId, 'buyerId');
      await tx.insert(shoppingItems).values({ ...item, ...purchaseAfter(UNBOUGHT, item), id, eventId });

      const created = await readItem(tx, eventId, id);
      await matchExpenseToItem(work, caller, created);
      await tellBuyer(work, caller, event, created);
    },
  );
  return readItem(tx, eventId, itemId);
}

export async function changeShoppingItem(
  work: Work,
  caller: Caller,
  eventId: string,
  itemId: string,
  changes: ShoppingItemChanges,
): Promise<ShoppingItem> {
  const { tx } = work;
  const event = await lockBooks(tx, eventId);
  const before = await readItem(tx, eventId, itemId);
  if (!canChangeShoppingItem(caller.member, before, changes)) {
    throw forbidden('As a viewer, you can only mark your own items as bought.');
  }
  const newBuyerId = changes.buyerId !== before.buyerId && changes.buyerId;
  if (newBuyerId) await requireMember(tx, event.orgId, newBuyerId, 'buyerId');

  await tx
    .update(shoppingItems)
    .set({ ...changes, ...purchaseAfter(before, changes) })
    .where(oneItem(eventId, itemId));

  const after = await readItem(tx, eventId, itemId);
  await matchExpenseToItem(work, caller, after, before);
  if (newBuyerId) await tellBuyer(work, caller, event, after);
  return after;
}

/** The money was still spent, so a bought item's expense stays. */
export async function deleteShoppingItem({ tx }: Work, eventId: string, itemId: string): Promise<void> {
  await lockBooks(tx, eventId);
  found(await tx.delete(shoppingItems).where(oneItem(eventId, itemId)).returning(), 'item');
}
