import type { CalendarItem, CalendarItemChanges, NewCalendarItem } from '@bunting/core';
import { and, eq, sql, type SQL } from 'drizzle-orm';
import { hasChanges } from '../db/changes';
import { createOnce } from '../db/create-once';
import type { Queries } from '../db/database';
import { calendarItems } from '../db/schema';
import { found } from '../http/refusal';
import type { Work } from '../parts';

function isItem(orgId: string, itemId: string): SQL | undefined {
  return and(eq(calendarItems.orgId, orgId), eq(calendarItems.id, itemId));
}

async function readItem(db: Queries, orgId: string, itemId: string): Promise<CalendarItem> {
  return found(await db.select().from(calendarItems).where(isItem(orgId, itemId)), 'calendar item');
}

export function listCalendarItems(db: Queries, orgId: string, which?: SQL): Promise<CalendarItem[]> {
  return db
    .select()
    .from(calendarItems)
    .where(and(eq(calendarItems.orgId, orgId), which))
    .orderBy(calendarItems.date, sql`${calendarItems.time} nulls first`, calendarItems.title);
}

export async function createCalendarItem(
  { tx }: Work,
  orgId: string,
  item: NewCalendarItem,
): Promise<CalendarItem> {
  const itemId = await createOnce(
    tx,
    { table: calendarItems, id: item.id, parent: eq(calendarItems.orgId, orgId) },
    (id) => tx.insert(calendarItems).values({ ...item, id, orgId }),
  );
  return readItem(tx, orgId, itemId);
}

export async function changeCalendarItem(
  { tx }: Work,
  orgId: string,
  itemId: string,
  changes: CalendarItemChanges,
): Promise<CalendarItem> {
  if (hasChanges(changes)) await tx.update(calendarItems).set(changes).where(isItem(orgId, itemId));
  return readItem(tx, orgId, itemId);
}

export async function deleteCalendarItem({ tx }: Work, orgId: string, itemId: string): Promise<void> {
  found(await tx.delete(calendarItems).where(isItem(orgId, itemId)).returning(), 'calendar item');
}
