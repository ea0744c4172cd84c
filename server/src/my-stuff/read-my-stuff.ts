import type { MyItem, MyShift, MyStuff } from '@bunting/core';
import { and, eq, getTableColumns, gt } from 'drizzle-orm';
import type { Caller } from '../auth/guard';
import type { Queries } from '../db/database';
import { events, shoppingItems, signups, spots, tasks } from '../db/schema';
import { tasksAcrossEvents } from '../plan/tasks-across-events';
import { presentSpan } from '../time/zones';
import { isConfirmed } from '../volunteers/shifts';

function itemsToBuy(db: Queries, { member }: Caller): Promise<MyItem[]> {
  return db
    .select({ ...getTableColumns(shoppingItems), eventTitle: events.title })
    .from(shoppingItems)
    .innerJoin(events, eq(events.id, shoppingItems.eventId))
    .where(and(eq(shoppingItems.buyerId, member.id), eq(shoppingItems.bought, false)))
    .orderBy(events.startsAt, shoppingItems.position);
}

async function shiftsAhead(db: Queries, { member, org }: Caller, now: Date): Promise<MyShift[]> {
  const rows = await db
    .select({
      ...getTableColumns(spots),
      eventTitle: events.title,
      location: events.location,
      places: signups.places,
    })
    .from(signups)
    .innerJoin(spots, eq(spots.id, signups.spotId))
    .innerJoin(events, eq(events.id, spots.eventId))
    // Both tables hold addresses in lower case only.
    .where(and(eq(signups.email, member.email), isConfirmed, eq(events.orgId, org.id), gt(spots.endsAt, now)))
    .orderBy(spots.startsAt, spots.position);
  return rows.map((shift) => ({ ...shift, ...presentSpan(shift, org.timezone) }));
}

export async function readMyStuff(db: Queries, caller: Caller, now: Date): Promise<MyStuff> {
  const isMineToDo = and(eq(tasks.assigneeId, caller.member.id), eq(tasks.status, 'todo'));
  return {
    tasks: await tasksAcrossEvents(db, caller.org, isMineToDo),
    shoppingItems: await itemsToBuy(db, caller),
    shifts: await shiftsAhead(db, caller, now),
  };
}
