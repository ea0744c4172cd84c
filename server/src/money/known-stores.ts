import { groupBy, matchKey } from '@bunting/core';
import { and, count, desc, min, ne } from 'drizzle-orm';
import type { Queries } from '../db/database';
import { shoppingItems } from '../db/schema';
import { isInEventsOf } from '../events/in-events-of';

const MOST_SUGGESTED = 200;

/** The stores on any of a group's lists, the most used first, each in its most used spelling. */
export async function readKnownStores(db: Queries, orgId: string): Promise<string[]> {
  const spellings = await db
    .select({ store: shoppingItems.store })
    .from(shoppingItems)
    .where(and(isInEventsOf(orgId, shoppingItems.eventId), ne(shoppingItems.store, '')))
    .groupBy(shoppingItems.store)
    .orderBy(desc(count()), min(shoppingItems.position))
    .limit(MOST_SUGGESTED);
  return [...groupBy(spellings, ({ store }) => matchKey(store)).values()].map(([{ store }]) => store);
}
