import { dayOf, daysBetween, moveSpan, type Repeat } from '@bunting/core';
import { eq } from 'drizzle-orm';
import type { Caller } from '../../auth/guard';
import { createOnce } from '../../db/create-once';
import { events } from '../../db/schema';
import { insertEvent } from '../../events/create-event';
import { lockEvent } from '../../events/lock-event';
import { copyShoppingList } from '../../money/copy-shopping-list';
import type { Work } from '../../parts';
import { copyPlan } from '../../plan/carry-plan';
import { toLocalSpan } from '../../time/zones';
import { copySpots, spotsAfter } from '../../volunteers/spots/carry-spots';
import { applyEdit } from './edit-event';

/** Copies what is worth doing again to a new date, and leaves behind who did it and what it cost. */
export async function repeatEvent(
  work: Work,
  caller: Caller,
  sourceId: string,
  repeat: Repeat,
): Promise<string> {
  const { tx } = work;
  const source = await lockEvent(tx, sourceId, 'share');
  return createOnce(
    tx,
    { table: events, id: repeat.id, parent: eq(events.sourceEventId, sourceId) },
    async (id) => {
      const was = toLocalSpan(source, source.org.timezone);
      const move = { days: daysBetween(dayOf(was.startsLocal), repeat.date), minutes: 0 };
      await insertEvent(tx, caller, {
        ...moveSpan(was, move),
        id,
        title: repeat.title ?? source.title,
        location: source.location,
        description: source.description,
        budgetTotalCents: source.budgetTotalCents,
        sourceEventId: sourceId,
      });
      const copiedAreaIds = await copyPlan(tx, sourceId, id, move.days);
      await copySpots(tx, await spotsAfter(tx, source, move), id, copiedAreaIds);
      await copyShoppingList(tx, sourceId, id);
      if (repeat.changes) await applyEdit(work, caller, id, repeat.changes);
    },
  );
}
