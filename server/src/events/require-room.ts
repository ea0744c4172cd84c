import { countOf, LIMITS } from '@bunting/core';
import { eq } from 'drizzle-orm';
import type { Queries } from '../db/database';
import { areas, expenses, files, shoppingItems, spots, tasks } from '../db/schema';
import { takeTurn } from '../db/take-turn';
import { Refusal } from '../http/refusal';

const LISTS = {
  areas: { table: areas, noun: 'area' },
  tasks: { table: tasks, noun: 'task' },
  spots: { table: spots, noun: 'spot' },
  shoppingItems: { table: shoppingItems, noun: 'shopping item' },
  expenses: { table: expenses, noun: 'expense' },
  files: { table: files, noun: 'file' },
};

/** Refuses to let one of an event's lists grow past its limit. */
export async function requireRoom(
  tx: Queries,
  eventId: string,
  list: keyof typeof LIMITS.perEvent,
  adding = 1,
): Promise<void> {
  const { table, noun } = LISTS[list];
  const limit = LIMITS.perEvent[list];
  await takeTurn(tx, `${list}:${eventId}`);
  if ((await tx.$count(table, eq(table.eventId, eventId))) + adding > limit) {
    const message = `An event can hold at most ${countOf(limit, noun)}.`;
    throw new Refusal(409, 'limit_reached', message, { [list]: message });
  }
}
