import fc from 'fast-check';
import { expect } from 'vitest';
import { signups } from '../../server/src/db/schema';
import { lockEvent } from '../../server/src/events/lock-event';
import { takePlaces } from '../../server/src/volunteers/signups/take-places';
import { editEvent } from '../../server/src/workflows/events/edit-event';
import { createBoard } from '../support/board';
import { holdOpen, untilAnsweredOrBlocked, untilWaitingForLocks } from '../support/held-open';
import { FAR_AHEAD, startProduction } from '../support/production';
import { test } from '../support/server-test';

const statuses = (answers) => answers.map(({ status }) => status).sort();

test('acceptance check 5: a signup that starts after another has counted the last place loses it', async ({
  bunting,
  event,
}) => {
  const spot = await event.addSpot({ needed: 1 });
  const first = { by: 'volunteer', name: 'First', email: 'first@example.org', spotIds: [spot.id], places: 1 };
  const finishFirst = await holdOpen(bunting, async (work, pause) =>
    takePlaces(work, await lockEvent(work.tx, event.id, 'share'), first, async () => {
      await pause();
      await work.tx.insert(signups).values({
        ...first,
        spotId: spot.id,
        cancelToken: 'first',
        confirmationEmailId: crypto.randomUUID(),
        createdAt: work.now,
      });
    }),
  );

  const second = event.trySignUp('second@example.org', spot);
  await untilAnsweredOrBlocked(bunting, second);
  await finishFirst();

  expect(await second).toMatchObject({
    status: 409,
    body: { code: 'spot_full', message: 'This spot just filled up' },
  });
  expect(await event.list('signups')).toMatchObject([{ name: 'First' }]);
});

test('a signup that races a change of place and contact is confirmed with the new ones', async ({
  bunting,
  board,
  event,
  spot,
}) => {
  const finishEdit = await holdOpen(bunting, async (work, pause) => {
    await editEvent(work, { org: board.org, member: board.editor }, event.id, {
      location: 'Gym',
      contactId: board.admin.id,
    });
    await pause();
  });
  const signup = event.trySignUp('pat@example.org', spot);
  await untilAnsweredOrBlocked(bunting, signup);
  await finishEdit();

  expect((await signup).status).toBe(201);
  const [confirmation] = await bunting.mailTo('pat@example.org');
  expect(confirmation.text).toContain('Gym');
  expect(confirmation.replyTo.value[0].address).toBe(board.admin.email);
});

test('closing signups waits for those under way, and goes ahead of those that come after it', async ({
  bunting,
  board,
  event,
  spot,
}) => {
  const finishEarlier = await holdOpen(bunting, ({ tx }, pause) =>
    lockEvent(tx, event.id, 'share').then(pause),
  );
  const closing = board.editor.patch(event.path, { signupsOpen: false });
  await untilWaitingForLocks(bunting, 1);
  const later = event.trySignUp('pat@example.org', spot);
  await untilWaitingForLocks(bunting, 2);
  await Promise.all([finishEarlier(), closing]);

  expect((await later).body.code).toBe('signups_closed');
});

test('500 signups at once for 10 places, through two processes: 10 are booked and confirmed', async ({
  onTestFinished,
}) => {
  const production = await startProduction();
  onTestFinished(production.stop);
  const servers = [production, await production.addProcess()];
  const event = await (await createBoard(production)).addEvent(FAR_AHEAD);
  const spot = await event.addSpot({ ...FAR_AHEAD, needed: 10 });

  const answers = await Promise.all(
    Array.from({ length: 500 }, (_, parent) =>
      servers[parent % 2].visitor.send('POST', `${event.publicPath}/signups`, {
        name: 'Pat',
        email: `parent${parent}@example.org`,
        spotIds: [spot.id],
      }),
    ),
  );

  expect(statuses(answers)).toEqual([...Array(10).fill(201), ...Array(490).fill(409)]);
  await expect.poll(() => production.sql(`select from outbox where status = 'waiting'`)).toEqual([]);
  const confirmed = production.inbox.emails
    .flatMap(({ recipients }) => recipients)
    .filter((address) => address.startsWith('parent'));
  expect(confirmed.sort()).toEqual((await event.list('signups')).map(({ email }) => email).sort());
  expect(confirmed).toHaveLength(10);
});

test('of two submissions for [A, B] and [B, A], one gets both and the other neither', async ({ event }) => {
  for (let round = 0; round < 10; round++) {
    const [a, b] = await Promise.all([1, 2].map(() => event.addSpot({ needed: 1 })));
    const answers = await Promise.all([
      event.trySignUp(`ab${round}@example.org`, [a, b]),
      event.trySignUp(`ba${round}@example.org`, [b, a]),
    ]);
    expect(statuses(answers)).toEqual([201, 409]);
  }
  const booked = await event.list('signups');
  expect([booked.length, new Set(booked.map(({ email }) => email)).size]).toEqual([20, 10]);
});

test('a double tap on the last place never reads as a loss', async ({ event }) => {
  const spot = await event.addSpot({ needed: 1 });
  const answers = await Promise.all([1, 2].map(() => event.trySignUp('pat@example.org', spot)));
  expect(answers.map(({ body }) => body.code).sort()).toEqual(['already_signed_up', undefined]);
});

test('one address gets at most 20 places, however many requests it sends at once', async ({ event }) => {
  const spots = await Promise.all(Array.from({ length: 7 }, () => event.addSpot({ needed: 4 })));
  const answers = await Promise.all(
    spots.map((spot) => event.trySignUp('pat@example.org', spot, { places: 4 })),
  );
  expect(answers.filter(({ body }) => body.code === 'too_many_places')).toHaveLength(2);
});

test('no mix of concurrent signups, cancels, swaps, moves and capacity changes overfills a spot', async ({
  bunting,
  board,
}) => {
  const step = fc.record({
    kind: fc.constantFrom('signUp', 'signUp', 'add', 'cancel', 'swap', 'move', 'resize'),
    who: fc.nat(5),
    where: fc.shuffledSubarray([0, 1, 2], { minLength: 1 }),
    count: fc.integer({ min: 1, max: 4 }),
  });

  await fc.assert(
    fc.asyncProperty(fc.array(step, { minLength: 15, maxLength: 25 }), async (steps) => {
      bunting.clock.addSeconds(3600);
      const event = await board.addEvent();
      const spots = await Promise.all([0, 1, 2].map(() => event.addSpot({ needed: 3 })));
      const held = await Promise.all(
        spots.map((spot, who) => event.signUp(`parent${who}@example.org`, spot)),
      );

      const answers = await Promise.all(
        steps.map(({ kind, who, where, count }) => {
          const email = `parent${who}@example.org`;
          const { id, token } = held[who % 3];
          const spotId = spots[where[0]].id;
          const calls = {
            signUp: () =>
              event.trySignUp(
                email,
                where.map((index) => spots[index]),
                { places: Math.min(count, 2) },
              ),
            add: () => board.editor.send('POST', `${event.path}/signups`, { name: 'Pat', email, spotId }),
            cancel: () => bunting.visitor.send('POST', `/cancel/${token}`, {}),
            swap: () => bunting.visitor.send('POST', `/change/${token}`, { spotId }),
            move: () => board.editor.send('PATCH', `${event.path}/signups/${id}`, { spotId, places: count }),
            resize: () => board.editor.send('PATCH', `${event.path}/spots/${spotId}`, { needed: count }),
          };
          return calls[kind]();
        }),
      );

      expect(answers.filter(({ status }) => status >= 500)).toEqual([]);
      expect((await event.list('spots')).filter(({ confirmed, needed }) => confirmed > needed)).toEqual([]);
    }),
    { numRuns: 15, endOnFailure: true },
  );
});
