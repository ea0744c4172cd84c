import { placesLeft } from '@bunting/core';
import { lockEvent } from '../../server/src/events/lock-event';
import { bookSpots } from '../../server/src/volunteers/signups/book';
import { readSpots } from '../../server/src/volunteers/spots/read-spots';
import { DEMO_ZONE, type Demo } from './demo';

/** Each board member takes a shift, which then shows in their My Stuff. */
export async function seedBoardShifts(demo: Demo, eventId: string): Promise<void> {
  const work = demo.on(-3);
  const event = await lockEvent(work.tx, eventId, 'share');
  const roomy = (await readSpots(work.tx, eventId, DEMO_ZONE)).filter((spot) => placesLeft(spot) > 1);
  for (const { member } of Object.values(demo.board)) {
    const spotIds = roomy.splice(0, 1).map(({ id }) => id);
    await bookSpots(work, event, { name: member.name, email: member.email, by: 'volunteer', spotIds });
  }
}
