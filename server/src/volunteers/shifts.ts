import { and, eq, getTableColumns, type SQL } from 'drizzle-orm';
import type { Queries } from '../db/database';
import { signups, spots, type EventRow, type SignupRow, type SpotRow } from '../db/schema';

/** A signup with its spot: one person's turn at one job. */
export interface Shift extends Omit<SignupRow, 'position'> {
  spot: SpotRow;
}

/** The shifts that one email is about. They share an address. */
export type Shifts = [Shift, ...Shift[]];

export const isConfirmed = eq(signups.status, 'confirmed');

/** In the order in which they happen, cancelled ones too. */
export function readShifts(db: Queries, which: SQL | undefined): Promise<Shift[]> {
  return db
    .select({ ...getTableColumns(signups), spot: spots })
    .from(signups)
    .innerJoin(spots, eq(spots.id, signups.spotId))
    .where(which)
    .orderBy(spots.startsAt, spots.position, signups.position);
}

export function confirmedShifts(db: Queries, eventId: string, which?: SQL): Promise<Shift[]> {
  return readShifts(db, and(eq(spots.eventId, eventId), isConfirmed, which));
}

export const SHIFT_PAGES = ['signups', 'change', 'cancel'] as const;

/** The path of a volunteer's private page: all of one submission's shifts, or the swap or cancelling of one. */
export function shiftPath(
  page: (typeof SHIFT_PAGES)[number],
  { cancelToken }: Pick<Shift, 'cancelToken'>,
): string {
  return `/${page}/${cancelToken}`;
}

export function notYetOver(shifts: Shift[], now: Date): Shift[] {
  return shifts.filter(({ spot }) => spot.endsAt > now);
}

/** Whoever came in through a link that leaked must not be handed the one that replaced it. */
export function knowsSignupLink({ createdAt }: Shift, { linkReplacedAt }: EventRow): boolean {
  return linkReplacedAt === null || createdAt > linkReplacedAt;
}
