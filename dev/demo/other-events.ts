import { createEvent } from '../../server/src/events/create-event';
import { createSpots } from '../../server/src/volunteers/spots/spots';
import type { Demo } from './demo';
import { seedSignups } from './parents';
import { seedArea } from './plans';

export async function seedBookFair(demo: Demo): Promise<string> {
  const day = 31;
  const evening = demo.span(day, '18:00', '20:00');
  const eventId = await createEvent(demo.work, demo.board.jordan, {
    ...evening,
    title: 'Book Fair Family Night',
    location: 'Library',
    budgetTotalCents: 20_000,
  });
  await seedArea(demo, eventId, 'Setup', 'jordan', [
    ['Confirm the delivery date', -2, 'jordan', 'done'],
    ['Collect teachers’ wish lists', day - 7, 'alex'],
    ['Get change for the cash box', day - 1],
  ]);
  await createSpots(demo.work, eventId, { ...evening, jobs: ['Cashier'], shiftMinutes: 60, needed: 2 });
  await seedSignups(demo.on(-2), eventId, () => 0);
  return eventId;
}

/** Finished, and ready to be repeated. */
export async function seedLastYearsFunRun(demo: Demo): Promise<string> {
  const day = -300;
  const morning = demo.span(day, '09:00', '11:00');
  const eventId = await createEvent(demo.work, demo.board.priya, {
    ...morning,
    title: 'Family Fun Run',
    location: 'Track',
    budgetTotalCents: 60_000,
  });
  const areaId = await seedArea(demo, eventId, 'Course', 'priya', [
    ['Order medals', day - 21, 'priya', 'done'],
    ['Print race numbers', day - 5, 'alex', 'done'],
    ['Mark the course', day - 1, 'jordan', 'done'],
  ]);
  await createSpots(demo.work, eventId, {
    ...morning,
    areaId,
    jobs: ['Water station', 'Lap counter'],
    needed: 4,
  });
  await seedSignups(demo.on(day - 10), eventId, (spotNumber) => spotNumber);
  return eventId;
}
