import { groupBy } from '@bunting/core';
import { expect, test } from 'vitest';
import { SMTP_CONNECTIONS } from '../../server/src/mail/smtp-mailer';
import { toLocal } from '../../server/src/time/zones';
import { createBoard } from '../support/board';
import { FAR_AHEAD, startProduction } from '../support/production';
import { holdLock, untilBlocked, untilMailIsOut } from './support/carnival';
import { newAddress } from './support/placeholders';
import { until } from './support/until';
import { zoneAtNoon } from './support/zone-at-noon';

const KILLS = 5;
const PLACES_PER_SPOT = 3;
const PARENTS_PER_SPOT = 5;
const PARENTS_AT_ONCE = 8;
const REMINDED_PER_KILL = 4;

/** Parents who sign up at each process in turn, more of them for each spot than it has places. */
function createRush(event, spots) {
  const tries = [];
  return {
    tries,
    start(processes) {
      let isOn = true;
      async function keepSigningUp() {
        while (isOn) {
          const spot = spots[Math.floor(tries.length / PARENTS_PER_SPOT) % spots.length];
          const attempt = { email: newAddress(), server: processes[tries.length % processes.length] };
          tries.push(attempt);
          const signup = { name: 'Pat Lee', email: attempt.email, spotIds: [spot.id] };
          attempt.outcome = await attempt.server.visitor
            .send('POST', `${event.publicPath}/signups`, signup)
            .then(
              ({ status, body }) => (status === 201 ? 'accepted' : body.code),
              () => 'no answer',
            );
        }
      }
      const parents = Array.from({ length: PARENTS_AT_ONCE }, keepSigningUp);
      return () => {
        isOn = false;
        return Promise.all(parents);
      };
    },
  };
}

test('five kills in a signup rush and a reminder run lose nothing and double nothing', async (context) => {
  const survivor = await startProduction();
  context.onTestFinished(survivor.stop);
  const { inbox, sql } = survivor;
  const timezone = zoneAtNoon();
  const board = await createBoard(survivor, { timezone });

  const carnival = await board.addEvent(FAR_AHEAD);
  const jobs = Array.from({ length: 400 }, (_, index) => `Booth ${index + 1}`);
  await board.editor.post(`${carnival.path}/spots/grid`, { ...FAR_AHEAD, jobs, needed: PLACES_PER_SPOT });
  const rush = createRush(carnival, await carnival.list('spots'));

  const inHours = (hours) => toLocal(new Date(Date.now() + hours * 3_600_000), timezone);
  const tomorrow = { startsLocal: inHours(24), endsLocal: inHours(25) };
  const bookFair = await board.addEvent({ title: 'Book Fair', ...tomorrow });
  const till = await bookFair.addSpot({ ...tomorrow, needed: 100 });
  const toRemind = [];

  for (let kill = 0; kill < KILLS; kill += 1) {
    const addresses = Array.from({ length: REMINDED_PER_KILL }, newAddress);
    for (const address of addresses) await bookFair.signUp(address, till);
    toRemind.push(...addresses);
    await untilMailIsOut(survivor);

    // A process sweeps as it starts. The lock stops it between queueing the reminders and noting that it has.
    const newcomers = `select from signups where spot_id = '${till.id}' and reminder_sent_at is null`;
    await sql(`update signups set created_at = now() - interval '3 days' where spot_id = $1`, [till.id]);
    const release = await holdLock(survivor, `${newcomers} for update`);
    const victim = await survivor.addProcess({ PUBLIC_URL: survivor.url });
    // The survivor's own sweep, once a minute, may just have been quicker than the lock.
    if ((await sql(newcomers)).length > 0) await untilBlocked(survivor, '%set reminder_email_id%');

    // With more unanswered emails than one process has connections for, some are the victim's.
    const answerAgain = inbox.holdAnswers();
    const [emailsBefore, triesBefore] = [inbox.emails.length, rush.tries.length];
    const endRush = rush.start([survivor, victim]);
    await until(
      () => inbox.emails.length > emailsBefore + SMTP_CONNECTIONS && rush.tries.length > triesBefore + 30,
    );
    const killed = victim.kill('SIGKILL');
    await Promise.all([killed, endRush()]);
    answerAgain();
    await release();
  }

  await survivor.addProcess({ PUBLIC_URL: survivor.url });
  const unreminded = () =>
    sql('select from signups where spot_id = $1 and reminder_sent_at is null', [till.id]);
  await until(async () => (await unreminded()).length === 0);
  await untilMailIsOut(survivor);

  const byOutcome = groupBy(rush.tries, ({ outcome }) => outcome);
  expect([...byOutcome.keys()].sort()).toEqual(['accepted', 'no answer', 'spot_full']);
  expect(byOutcome.get('no answer').filter(({ server }) => server === survivor)).toEqual([]);

  const roster = await carnival.list('signups');
  const stored = new Set(roster.map(({ email }) => email));
  const messagesTo = (address) => new Set(inbox.to(address).map(({ messageId }) => messageId)).size;
  for (const { email, outcome } of rush.tries) {
    // A parent who got no answer may be signed up or not, and is told exactly if they are.
    if (outcome !== 'no answer') expect(stored.has(email), email).toBe(outcome === 'accepted');
    expect(messagesTo(email), email).toBe(stored.has(email) ? 1 : 0);
  }
  const repeats = [...stored].filter((address) => inbox.to(address).length > 1);
  expect(repeats.length).toBeGreaterThanOrEqual(KILLS);

  const fullest = Math.max(
    ...[...groupBy(roster, ({ spotId }) => spotId).values()].map(({ length }) => length),
  );
  expect(fullest).toBe(PLACES_PER_SPOT);

  for (const address of toRemind) {
    expect(messagesTo(address), address).toBe(2);
    expect(inbox.to(address).at(-1).subject).toMatch(/^Reminder/);
  }
});
