import type { Queries } from '../db/database';
import { takeTurn } from '../db/take-turn';
import { lockEvent, type HostedEvent } from '../events/lock-event';

/**
 * A bought item and its expense change together, from either side. One lock for an event's money keeps the
 * two in step, where locking the rows from opposite ends would deadlock.
 */
export async function lockBooks(tx: Queries, eventId: string): Promise<HostedEvent> {
  const event = await lockEvent(tx, eventId, 'share');
  await takeTurn(tx, `books:${eventId}`);
  return event;
}
