import {
  countOf,
  countShifts,
  splitIntoShifts,
  type Spot,
  type SpotChanges,
  type SpotGrid,
} from '@bunting/core';
import { eq } from 'drizzle-orm';
import { createOnce } from '../../db/create-once';
import type { Queries } from '../../db/database';
import { spots } from '../../db/schema';
import { lockEvent, type HostedEvent } from '../../events/lock-event';
import { requireArea } from '../../events/require-area';
import { requireRoom } from '../../events/require-room';
import { found, Refusal } from '../../http/refusal';
import type { Work } from '../../parts';
import { toSpan } from '../../time/spans';
import { confirmedShifts } from '../shifts';
import { tellOfCancellations } from '../tell-of-cancellations';
import { tellOfChanges } from '../tell-of-changes';
import { readSpots } from './read-spots';

async function readSpot(tx: Queries, event: HostedEvent, spotId: string): Promise<Spot> {
  return found(await readSpots(tx, event.id, event.org.timezone, eq(spots.id, spotId)), 'spot');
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
  return readSpot(tx, event, spotId);
}

export async function changeSpot(
  work: Work,
  eventId: string,
  spotId: string,
  changes: SpotChanges,
): Promise<Spot> {
  const { tx } = work;
  const event = await lockEvent(tx, eventId, 'update');
  const spot = await readSpot(tx, event, spotId);
  const { startsLocal = spot.startsLocal, endsLocal = spot.endsLocal, ...fields } = changes;
  if (fields.areaId) await requireArea(tx, eventId, fields.areaId);
  if (fields.needed !== undefined && fields.needed < spot.confirmed) {
    const message = `${countOf(spot.confirmed, 'person is', 'people are')} signed up for this spot. Move or remove someone first.`;
    throw new Refusal(409, 'below_confirmed', message, { needed: message });
  }

  const shifts = await confirmedShifts(tx, eventId, eq(spots.id, spotId));
  const columns = { ...fields, ...toSpan({ startsLocal, endsLocal }, event.org.timezone) };
  await tx.update(spots).set(columns).where(eq(spots.id, spotId));
  await tellOfChanges(work, {
    event: { before: event, after: event },
    shifts: shifts.map((before) => ({ before, after: { ...before, spot: { ...before.spot, ...columns } } })),
  });
  return readSpot(tx, event, spotId);
}

export async function deleteSpot(work: Work, eventId: string, spotId: string): Promise<void> {
  const { tx } = work;
  const event = await lockEvent(tx, eventId, 'update');
  await readSpot(tx, event, spotId);
  await tellOfCancellations(
    work,
    event,
    await confirmedShifts(tx, eventId, eq(spots.id, spotId)),
    'spotDeleted',
  );
  await tx.delete(spots).where(eq(spots.id, spotId));
}
