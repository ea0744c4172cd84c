import type { Area, Expense, PlannedEvent, ShoppingItem, Spot, Task } from '@bunting/core';
import { eq } from 'drizzle-orm';
import { expenses, shoppingItems, tasks } from '../../db/schema';
import { readEvent, type HostedEvent } from '../../events/lock-event';
import { listMembers } from '../../orgs/members';
import type { Parts } from '../../parts';
import { listAreas } from '../../plan/areas';
import { readTasks } from '../../plan/read-tasks';
import { confirmedShifts, type Shift } from '../../volunteers/shifts';
import { readSpots } from '../../volunteers/spots/read-spots';
import { summarizeEvent } from '../events/summarize';

export interface WholePlan extends Pick<PlannedEvent, 'tally' | 'budget'> {
  event: HostedEvent;
  areas: Area[];
  tasks: Task[];
  spots: Spot[];
  shifts: Shift[];
  items: ShoppingItem[];
  expenses: Expense[];
  nameOf: (memberId: string | null) => string | undefined;
  now: Date;
}

export async function readWholePlan(parts: Parts, eventId: string): Promise<WholePlan> {
  const { db, clock } = parts;
  const event = await readEvent(db, eventId);
  const { org } = event;
  const { tally, budget } = await summarizeEvent(parts, org, eventId);
  const members = await listMembers(db, org.id);
  return {
    event,
    tally,
    budget,
    areas: await listAreas(db, eventId),
    tasks: await readTasks(db, org.timezone, eq(tasks.eventId, eventId)),
    spots: await readSpots(db, eventId, org.timezone),
    shifts: await confirmedShifts(db, eventId),
    items: await db
      .select()
      .from(shoppingItems)
      .where(eq(shoppingItems.eventId, eventId))
      .orderBy(shoppingItems.position),
    expenses: await db
      .select()
      .from(expenses)
      .where(eq(expenses.eventId, eventId))
      .orderBy(expenses.spentOn, expenses.position),
    nameOf: (memberId) => members.find(({ id }) => id === memberId)?.name,
    now: clock.now(),
  };
}
