import { matchKey, type Volunteer } from '@bunting/core';
import { lockEvent } from '../../server/src/events/lock-event';
import type { Work } from '../../server/src/parts';
import { bookSpots } from '../../server/src/volunteers/signups/book';
import { readSpots } from '../../server/src/volunteers/spots/read-spots';

const PARENTS: Omit<Volunteer, 'email'>[] = [
  { name: 'Ana Muñoz', language: 'es', phone: '(555) 010-0141' },
  { name: 'Ben Okafor', comment: 'I can bring a folding table.' },
  { name: 'Chloe Tran', phone: '(555) 010-0168' },
  { name: 'Dev Patel' },
  { name: 'Erin Walsh', comment: 'My 8th grader will help too.' },
  { name: 'Farah Haddad', phone: '(555) 010-0177' },
  { name: 'Greg Lindqvist' },
  { name: 'Hana Sato' },
  { name: 'Isaac Cohen', phone: '(555) 010-0112' },
  { name: 'Julia Reyes', language: 'es' },
  { name: 'Kwame Mensah' },
  { name: 'Lena Novak' },
  { name: 'Marcus Bell', comment: 'Might be ten minutes late.' },
  { name: 'Nora Kim' },
  { name: 'Omar Siddiqui' },
  { name: 'Paula Costa' },
  { name: 'Ravi Menon' },
];

/** Signs parents up in turn. `leaveOpen` says how many places stay free in the nth spot. */
export async function seedSignups(
  work: Work,
  eventId: string,
  leaveOpen: (spotNumber: number) => number,
): Promise<void> {
  const event = await lockEvent(work.tx, eventId, 'share');
  const waiting = [...PARENTS];
  for (const [spotNumber, spot] of (await readSpots(work.tx, eventId, event.org.timezone)).entries()) {
    const parents = waiting.splice(0, spot.needed - leaveOpen(spotNumber));
    waiting.push(...parents);
    for (const parent of parents) {
      const email = `${matchKey(parent.name).replace(' ', '.')}@example.org`;
      await bookSpots(work, event, { ...parent, email, by: 'volunteer', spotIds: [spot.id] });
    }
  }
}
