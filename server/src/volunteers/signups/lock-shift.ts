import { and, eq, type SQL } from 'drizzle-orm';
import type { Queries } from '../../db/database';
import { signups, spots } from '../../db/schema';
import { lockEvent, type HostedEvent } from '../../events/lock-event';
import { found } from '../../http/refusal';
import { isConfirmed, readShifts, type Shift } from '../shifts';
import { lockAddress } from './take-places';

export interface LockedShift {
  event: HostedEvent;
  shift: Shift;
}

export function withToken(token: string): SQL {
  return eq(signups.cancelToken, token);
}

export function onRoster(eventId: string, signupId: string): SQL | undefined {
  return and(eq(spots.eventId, eventId), eq(signups.id, signupId), isConfirmed);
}

/** Finds a shift and holds it still. It is read again after each lock, since it may change during the wait. */
export async function lockShift(
  tx: Queries,
  which: SQL | undefined,
  strength: 'share' | 'update',
): Promise<LockedShift> {
  const read = async (): Promise<Shift> => found(await readShifts(tx, which), 'signup');
  const event = await lockEvent(tx, (await read()).spot.eventId, strength);
  if (strength === 'share') await lockAddress(tx, event.id, (await read()).email);
  return { event, shift: await read() };
}
