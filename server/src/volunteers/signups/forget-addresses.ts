import { isAmong } from '../../db/is-among';
import { signups } from '../../db/schema';
import { withdrawTopic } from '../../mail/outbox';
import type { Work } from '../../parts';
import { confirmedShifts } from '../shifts';

/** Junk and mistyped addresses get none of the event's mail that is still waiting, unless they hold another signup. */
export async function forgetAddresses(work: Work, eventId: string, addresses: string[]): Promise<void> {
  const remaining = await confirmedShifts(work.tx, eventId, isAmong(signups.email, addresses));
  const stillSignedUp = new Set(remaining.map(({ email }) => email));
  await withdrawTopic(
    work,
    eventId,
    addresses.filter((address) => !stillSignedUp.has(address)),
  );
}
