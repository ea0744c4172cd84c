import { createEvent } from '../../server/src/events/create-event';
import { sendAnnouncement } from '../../server/src/volunteers/announcements/announcements';
import { createSpots } from '../../server/src/volunteers/spots/spots';
import type { Demo } from './demo';
import { seedSignups } from './parents';
import { seedArea } from './plans';

const DAY = 11;

/** The busy one: half planned, half staffed, and a little behind. */
export async function seedCarnival(demo: Demo): Promise<string> {
  const { work, board } = demo;
  const afternoon = demo.span(DAY, '14:00', '18:00');
  const eventId = await createEvent(work, board.priya, {
    ...afternoon,
    title: 'School Carnival',
    location: 'Blacktop, behind the gym',
    description: 'Games, food and a cake walk. Everything we raise goes to field trips.',
    budgetTotalCents: 150_000,
  });

  const food = await seedArea(demo, eventId, 'Food', 'priya', [
    ['Buy plates', -1, 'alex'],
    ['Confirm pizza order', 1, 'priya'],
    ['Reserve popcorn machine', -7, 'jordan', 'done'],
    ['Get the food permit', -12, 'priya', 'done'],
    ['Print allergy signs', DAY - 2],
  ]);
  const activities = await seedArea(demo, eventId, 'Activities', 'jordan', [
    ['Sign bounce house contract', -4, 'jordan'],
    ['Collect cake walk prizes', DAY - 3],
    ['Print game signs', DAY - 2, 'alex'],
    ['Book the DJ', -14, 'priya', 'done'],
    ['Order face paint', -5, 'alex', 'done'],
  ]);
  const setup = await seedArea(demo, eventId, 'Setup', 'priya', [
    ['Reserve the blacktop', -30, 'priya', 'done'],
    ['Borrow 20 tables from the cafeteria', -3, 'jordan', 'done'],
    ['Draw the booth map', DAY - 7, 'jordan'],
    ['Test the extension cords', DAY - 1],
  ]);
  await seedArea(demo, eventId, 'Publicity', 'jordan', [
    ['Send the flyer home', -6, 'alex', 'done'],
    ['Post in the class chats', -5, 'jordan', 'done'],
    ['Ask for a line in the principal’s newsletter', 3, 'priya'],
  ]);

  const grids = [
    {
      ...afternoon,
      areaId: activities,
      jobs: ['Ring toss'],
      shiftMinutes: 60,
      needed: 2,
      instructions: 'Hand out rings and prizes.',
    },
    { ...afternoon, areaId: activities, jobs: ['Face painting', 'Cake walk'], shiftMinutes: 60, needed: 3 },
    {
      ...afternoon,
      areaId: food,
      jobs: ['Popcorn stand'],
      shiftMinutes: 120,
      needed: 5,
      instructions: 'We show you how the machine works.',
    },
    {
      ...demo.span(DAY, '18:00', '19:00'),
      areaId: setup,
      jobs: ['Clean-up crew'],
      needed: 8,
      instructions: 'Bring work gloves.',
    },
  ];
  for (const grid of grids) await createSpots(work, eventId, grid);
  await seedSignups(demo.on(-4), eventId, (spotNumber) => spotNumber % 3);

  await sendAnnouncement(demo.on(-1), board.priya, eventId, {
    subject: 'Where to park',
    body: 'Please park in the staff lot on Elm Street, and check in at the PTO table ten minutes before your shift.',
  });
  return eventId;
}
