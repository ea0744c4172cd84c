// Maple Grove PTO, made through the same functions that the API calls.
import { eq } from 'drizzle-orm';
import { activateMemberships } from '../../server/src/auth/guard';
import { organizations, outbox } from '../../server/src/db/schema';
import { takeWaiting } from '../../server/src/notifications/notifications';
import { inviteMember } from '../../server/src/orgs/invitations';
import type { Work } from '../../server/src/parts';
import { foundGroup } from '../../server/src/workflows/getting-in/sign-in';
import { seedComingsAndGoings } from './board';
import { seedBoardShifts } from './board-shifts';
import { seedCalendarAndDirectory } from './calendar-and-directory';
import { seedCarnival } from './carnival';
import { Demo, DEMO_ZONE } from './demo';
import { seedCarnivalMoney, seedFunRunMoney } from './money';
import { seedBookFair, seedLastYearsFunRun } from './other-events';

export const TEST_LOGINS = [
  { name: 'Priya Nair', email: 'priya@example.org', role: 'admin' },
  { name: 'Jordan Miles', email: 'jordan@example.org', role: 'editor' },
  { name: 'Alex Rivera', email: 'alex@example.org', role: 'viewer' },
] as const;

/** Leaves a database alone once it holds any group. */
export async function seedDemoOnce(work: Work): Promise<void> {
  const { tx, now } = work;
  if ((await tx.$count(organizations)) > 0) return;

  const [admin, editor, viewer] = TEST_LOGINS;
  const priya = await foundGroup(work, admin.email, {
    name: 'Maple Grove PTO',
    timezone: DEMO_ZONE,
    currency: 'USD',
    adminName: admin.name,
  });
  const { org } = priya;
  const jordan = { org, member: await inviteMember(work, priya, editor) };
  const alex = { org, member: await inviteMember(work, priya, viewer) };
  for (const { email } of TEST_LOGINS) await activateMemberships(tx, email);

  const demo = new Demo(work, { priya, jordan, alex });
  await seedComingsAndGoings(demo);
  await seedCalendarAndDirectory(demo);
  const funRunId = await seedLastYearsFunRun(demo);
  await seedFunRunMoney(demo, funRunId);
  await seedBookFair(demo);
  const carnivalId = await seedCarnival(demo);
  await seedBoardShifts(demo, carnivalId);
  await seedCarnivalMoney(demo, carnivalId);

  // The demo's past counts as delivered, so the inbox starts empty.
  await takeWaiting(work);
  await tx
    .update(outbox)
    .set({ status: 'sent', settledAt: now, recipient: null, content: null })
    .where(eq(outbox.orgId, org.id));
}
