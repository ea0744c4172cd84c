// What happens to spots when their event moves or is repeated.
import type { Move } from '@bunting/core';
import { eq, sql } from 'drizzle-orm';
import type { Queries } from '../../db/database';
import { spots, type SpotRow } from '../../db/schema';
import type { HostedEvent } from '../../events/lock-event';
import { spanAfter } from '../../time/spans';

/** The event's spots as they would be after a move. Nothing is written. */
export async function spotsAfter(tx: Queries, event: HostedEvent, move: Move): Promise<SpotRow[]> {
  const rows = await tx.select().from(spots).where(eq(spots.eventId, event.id)).orderBy(spots.position);
  return rows.map((spot) => ({ ...spot, ...spanAfter(spot, move, event.org.timezone) }));
}

export async function saveSpotTimes(tx: Queries, moved: SpotRow[]): Promise<void> {
  const times = moved.map(({ id, startsAt, endsAt }) => ({ id, startsAt, endsAt }));
  await tx.execute(sql`
    update spots set starts_at = moved."startsAt", ends_at = moved."endsAt"
    from json_to_recordset(${JSON.stringify(times)}) as moved (id uuid, "startsAt" timestamptz, "endsAt" timestamptz)
    where spots.id = moved.id`);
}

export async function copySpots(
  tx: Queries,
  moved: SpotRow[],
  eventId: string,
  copiedAreaIds: Map<string | null, string>,
): Promise<void> {
  if (moved.length === 0) return;
  await tx.insert(spots).values(
    moved.map((spot) => ({
      ...spot,
      id: undefined,
      position: undefined,
      eventId,
      areaId: copiedAreaIds.get(spot.areaId),
    })),
  );
}
