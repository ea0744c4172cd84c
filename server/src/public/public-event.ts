// An event as the public may see it, read in one statement so that its counts belong together.
import { placesLeft } from '@bunting/core';
import { eq, sql } from 'drizzle-orm';
import type { Queries } from '../db/database';
import { events, organizations } from '../db/schema';
import { found } from '../http/refusal';
import { presentSpan } from '../time/zones';
import { confirmedPlaces } from '../volunteers/confirmed-places';
import { readTogether } from './read-together';
import type { PublicEvent, PublicSpot } from './schemas';

type Times = 'startsAt' | 'endsAt';

interface Snapshot extends Pick<
  PublicEvent,
  'title' | 'organizationName' | 'timezone' | 'location' | 'description' | 'signupsOpen' | Times
> {
  spots: (Pick<PublicSpot, 'id' | 'title' | 'instructions' | 'needed' | Times> & { confirmed: number })[];
}

const snapshotJson = sql<string>`json_build_object(
  'title', events.title, 'organizationName', organizations.name, 'timezone', organizations.timezone,
  'startsAt', events.starts_at, 'endsAt', events.ends_at, 'location', events.location,
  'description', events.description, 'signupsOpen', events.signups_open,
  'spots', (
    select coalesce(json_agg(spot), '[]') from (
      select id, title, instructions, starts_at as "startsAt", ends_at as "endsAt", needed,
        ${confirmedPlaces} as confirmed
      from spots where event_id = events.id order by starts_at, position
    ) spot
  )
)::text`;

/** Gives text, so that telling whether anything changed since the last visitor is one comparison. */
export function prepareSnapshots(db: Queries): (slug: string) => Promise<string> {
  const query = db
    .select({ snapshot: snapshotJson })
    .from(events)
    .innerJoin(organizations, eq(organizations.id, events.orgId))
    .where(eq(events.signupSlug, sql.placeholder('slug')))
    .prepare('public_event');
  return readTogether(async (slug) => found(await query.execute({ slug }), 'event').snapshot);
}

export function isPickable({ remaining, started }: PublicSpot): boolean {
  return remaining > 0 && !started;
}

function stateOf(event: Snapshot, spots: PublicSpot[], now: Date): PublicEvent['state'] {
  if ([event, ...spots].every(({ endsAt }) => new Date(endsAt) <= now)) return 'over';
  if (!event.signupsOpen) return 'closed';
  if (spots.length === 0) return 'empty';
  if (spots.some(isPickable)) return 'open';
  return spots.every(({ started }) => started) ? 'started' : 'full';
}

export function publicEventOf(snapshot: string, now: Date): PublicEvent {
  const event = JSON.parse(snapshot) as Snapshot;
  const timesOf = ({ startsAt, endsAt }: Record<Times, string>): ReturnType<typeof presentSpan> =>
    presentSpan({ startsAt: new Date(startsAt), endsAt: new Date(endsAt) }, event.timezone);
  const spots = event.spots.map((spot) => ({
    ...spot,
    ...timesOf(spot),
    remaining: placesLeft(spot),
    started: new Date(spot.startsAt) <= now,
  }));
  return { ...event, ...timesOf(event), spots, state: stateOf(event, spots, now) };
}
