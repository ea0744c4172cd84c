import {
  countOf,
  countShifts,
  splitIntoShifts,
  type LocalSpan,
  type Spot,
  type SpotChanges,
  type SpotGrid,
} from '@bunting/core';
import { eq } from 'drizzle-orm';
import { hasChanges } from '../../db/changes';
import { createOnce } from '../../db/create-once';
import type { Queries } from '../../db/database';
import { isAmong } from '../../db/is-among';
import { spots } from '../../db/schema';
import { lockEvent, type HostedEvent } from '../../events/lock-event';
import { requireArea } from '../../events/require-area';
import { requireRoom } from '../../events/require-room';
import { found, notFound, Refusal } from '../../http/refusal';
import type { Work } from '../../parts';
import { toSpan } from '../../time/spans';
import { confirmedShifts } from '../shifts';
import { tellOfCancellations } from '../tell-of-cancellations';
import { tellOfChanges } from '../tell-of-changes';
import { readSpots } from './read-spots';

async function requireSpots(tx: Queries, event: HostedEvent, spotIds: string[]): Promise<Spot[]> {
  const chosen = await readSpots(tx, event.id, event.org.timezone, isAmong(spots.id, spotIds));
  if (chosen.length < new Set(spotIds).size) throw notFound('spot');
  return chosen;
}

/** Makes a spot for each job and shift, and gives the first. One spot is a grid of one. */
export async function createSpots({ tx }: Work, eventId: string, grid: SpotGrid): Promise<Spot> {
  const event = await lockEvent(tx, eventId, 'share');
  const spotId = await createOnce(
    tx,
    { table: spots, id: grid.id, parent: eq(spots.eventId, eventId) },
    async (firstId) => {
      const { jobs, areaId, instructions, needed } = grid;
      await requireRoom(tx, eventId, 'spots', jobs.length * countShifts(grid));
      if (areaId) await requireArea(tx, eventId, areaId);
      const shifts = splitIntoShifts(grid).map((shift) => toSpan(shift, event.org.timezone));
      const rows = jobs.flatMap((title) =>
        shifts.map((shift) => ({ ...shift, eventId, areaId, title, instructions, needed })),
      );
      await tx.insert(spots).values(rows.map((row, index) => (index === 0 ? { ...row, id: firstId } : row)));
    },
  );
  return found(await requireSpots(tx, event, [spotId]), 'spot');
}

/** New times are for one spot at a time. The rest can be set on a whole job at once. */
export async function changeSpots(
  work: Work,
  eventId: string,
  spotIds: string[],
  changes: SpotChanges,
): Promise<Spot[]> {
  const { tx } = work;
  const event = await lockEvent(tx, eventId, 'update');
  const chosen = await requireSpots(tx, event, spotIds);
  const { startsLocal, endsLocal, ...fields } = changes;
  if (fields.areaId) await requireArea(tx, eventId, fields.areaId);
  const confirmed = Math.max(...chosen.map((spot) => spot.confirmed));
  if (fields.needed !== undefined && fields.needed < confirmed) {
    const where = chosen.length > 1 ? 'one of these shifts' : 'this spot';
    const message = `${countOf(confirmed, 'person is', 'people are')} signed up for ${where}. Move or remove someone first.`;
    throw new Refusal(409, 'below_confirmed', message, { needed: message });
  }

  if (hasChanges(fields)) await tx.update(spots).set(fields).where(isAmong(spots.id, spotIds));
  if (startsLocal ?? endsLocal) {
    const spot = found(chosen, 'spot');
    await retimeSpot(work, event, spot.id, {
      startsLocal: startsLocal ?? spot.startsLocal,
      endsLocal: endsLocal ?? spot.endsLocal,
    });
  }
  return requireSpots(tx, event, spotIds);
}

async function retimeSpot(work: Work, event: HostedEvent, spotId: string, local: LocalSpan): Promise<void> {
  const shifts = await confirmedShifts(work.tx, event.id, eq(spots.id, spotId));
  const span = toSpan(local, event.org.timezone);
  await work.tx.update(spots).set(span).where(eq(spots.id, spotId));
  await tellOfChanges(work, {
    event: { before: event, after: event },
    shifts: shifts.map((before) => ({ before, after: { ...before, spot: { ...before.spot, ...span } } })),
  });
}

export async function deleteSpots(work: Work, eventId: string, spotIds: string[]): Promise<void> {
  const { tx } = work;
  const event = await lockEvent(tx, eventId, 'update');
  await requireSpots(tx, event, spotIds);
  const chosen = isAmong(spots.id, spotIds);
  await tellOfCancellations(work, event, await confirmedShifts(tx, eventId, chosen), 'spotDeleted');
  await tx.delete(spots).where(chosen);
}
