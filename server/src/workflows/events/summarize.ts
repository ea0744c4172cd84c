// Events as the app shows them: with the counts and sums of everything that they hold.
import { budgetOf, progressOf, type PlannedEvent, type Tally } from '@bunting/core';
import { and, eq, sql, type SQL } from 'drizzle-orm';
import { events, type OrganizationRow } from '../../db/schema';
import { signupUrl } from '../../events/signup-link';
import { found } from '../../http/refusal';
import type { Parts } from '../../parts';
import { dayIn, presentSpan } from '../../time/zones';
import { confirmedPlaces } from '../../volunteers/confirmed-places';

function tallyOn(today: string): SQL<Tally> {
  return sql`(
    select to_json(tally) from (
      select * from
        (select count(*) as tasks,
                count(*) filter (where status = 'done') as "tasksDone",
                count(*) filter (where status = 'todo' and due_date < ${today}) as "tasksOverdue"
         from tasks where event_id = events.id) plan,
        (select coalesce(sum(needed), 0) as "placesNeeded",
                coalesce(sum(least(needed, ${confirmedPlaces})), 0) as "placesFilled"
         from spots where event_id = events.id) volunteers,
        (select count(*) as items,
                count(*) filter (where bought) as "itemsBought",
                coalesce(sum(est_cost_cents) filter (where not bought), 0) as "plannedCents"
         from shopping_items where event_id = events.id) shopping,
        (select coalesce(sum(amount_cents), 0) as "spentCents"
         from expenses where event_id = events.id) spending
    ) tally
  )`;
}

const lastEnd = sql`greatest(events.ends_at, (select max(spots.ends_at) from spots where event_id = events.id))`;

export async function summarizeEvents(
  { db, clock, publicUrl }: Parts,
  org: OrganizationRow,
  which?: SQL,
): Promise<PlannedEvent[]> {
  const rows = await db
    .select({
      event: events,
      tally: tallyOn(dayIn(clock.now(), org.timezone)),
      pastAt: lastEnd.mapWith(events.endsAt),
    })
    .from(events)
    .where(and(eq(events.orgId, org.id), which))
    .orderBy(events.startsAt, events.id);

  return rows.map(({ event, tally, pastAt }) => ({
    ...event,
    ...presentSpan(event, org.timezone),
    pastAt: pastAt.toISOString(),
    signupUrl: signupUrl(publicUrl, event.signupSlug),
    tally,
    progress: progressOf(tally, event.budgetTotalCents),
    budget: budgetOf(tally, event.budgetTotalCents),
  }));
}

export async function summarizeEvent(
  parts: Parts,
  org: OrganizationRow,
  eventId: string,
): Promise<PlannedEvent> {
  return found(await summarizeEvents(parts, org, eq(events.id, eventId)), 'event');
}
