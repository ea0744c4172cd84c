// The one way into a spot: for the public form, a swap, and an organizer's add or move.
// Locks are always taken in this order: the event, the volunteer's address, then spots by id.
import { placesLeft } from '@bunting/core';
import { and, eq, or, sql } from 'drizzle-orm';
import type { Queries } from '../../db/database';
import { isAmong } from '../../db/is-among';
import { prepared } from '../../db/prepared';
import { signups, spots, type SpotRow } from '../../db/schema';
import { takeTurn } from '../../db/take-turn';
import type { HostedEvent } from '../../events/lock-event';
import { invalidField } from '../../http/refusal';
import type { Work } from '../../parts';
import { isConfirmed } from '../shifts';
import { catalogs } from '../words/catalogs';
import { requireWithinAddressLimit, SignupRefusal } from './refusals';

/** Organizers may book while signups are closed or a shift is running. Nobody may overfill a spot. */
export type Booker = 'volunteer' | 'organizer';

export interface Claim {
  by: Booker;
  email: string;
  spotIds: string[];
  places: number;
  /** The signup that is being moved or resized, whose present places don't count against it. */
  replacing?: string;
}

/** Keeps everyone else off this address's signups in the event, until the transaction ends. */
export function lockAddress(tx: Queries, eventId: string, email: string): Promise<void> {
  return takeTurn(tx, `signups:${eventId}:${email}`);
}

async function lockSpots(tx: Queries, eventId: string, spotIds: string[]): Promise<[SpotRow, ...SpotRow[]]> {
  const [first, ...rest] = await prepared(tx, 'lock spots', () =>
    tx
      .select()
      .from(spots)
      .where(
        and(eq(spots.eventId, sql.placeholder('eventId')), isAmong(spots.id, sql.placeholder('spotIds'))),
      )
      .orderBy(spots.id)
      .for('no key update'),
  ).execute({ eventId, spotIds });
  if (!first || rest.length + 1 < new Set(spotIds).size)
    throw invalidField('spotIds', catalogs.en.faults.unknownSpot);
  return [first, ...rest];
}

type Count = { spotId: string; confirmed: number; ofAddress: number };

// A statement of its own: one that both locked and counted would count from before its wait for the lock.
function countPlaces(tx: Queries, eventId: string, { email, spotIds, replacing }: Claim): Promise<Count[]> {
  return prepared(tx, 'count places', () => {
    const isOfAddress = eq(signups.email, sql.placeholder('email'));
    const isInEvent = sql`(select event_id from spots where spots.id = spot_id) = ${sql.placeholder('eventId')}`;
    return tx
      .select({
        spotId: signups.spotId,
        confirmed: sql<number>`sum(${signups.places})::int`,
        ofAddress: sql<number>`coalesce(sum(${signups.places}) filter (where ${isOfAddress}), 0)::int`,
      })
      .from(signups)
      .where(
        and(
          isConfirmed,
          sql`${signups.id} is distinct from ${sql.placeholder('replacing')}`,
          or(isAmong(signups.spotId, sql.placeholder('spotIds')), and(isOfAddress, isInEvent)),
        ),
      )
      .groupBy(signups.spotId);
  }).execute({ eventId, email, spotIds, replacing: replacing ?? null });
}

/** Runs `write` only if every spot has room. The caller has locked the event and the address. */
export async function takePlaces<Written>(
  { tx, now }: Work,
  event: HostedEvent,
  claim: Claim,
  write: (claimed: [SpotRow, ...SpotRow[]]) => Promise<Written>,
): Promise<Written> {
  const isVolunteer = claim.by === 'volunteer';
  if (isVolunteer && !event.signupsOpen) throw new SignupRefusal('signups_closed');

  const claimed = await lockSpots(tx, event.id, claim.spotIds);
  const counts = await countPlaces(tx, event.id, claim);
  const countBySpot = new Map(counts.map((count) => [count.spotId, count]));
  const standings = claimed.map((spot) => {
    const { confirmed = 0, ofAddress = 0 } = countBySpot.get(spot.id) ?? {};
    return { spot, ofAddress, remaining: placesLeft({ needed: spot.needed, confirmed }) };
  });

  // Before capacity, so that a second tap on the last place never reads as having lost it.
  if (standings.some(({ ofAddress }) => ofAddress > 0)) throw new SignupRefusal('already_signed_up');

  const started = standings.filter(({ spot }) => spot.startsAt <= now);
  if (isVolunteer && started.length > 0) throw new SignupRefusal('spot_started', started);

  const short = standings.filter(({ remaining }) => remaining < claim.places);
  if (short.length > 0) throw new SignupRefusal('spot_full', short);

  if (isVolunteer) {
    requireWithinAddressLimit(
      counts.reduce((held, { ofAddress }) => held + ofAddress, claimed.length * claim.places),
    );
  }
  return write(claimed);
}
