import { can, otherActiveAdmins } from '@bunting/core';
import { and, eq } from 'drizzle-orm';
import type { Caller } from '../../auth/guard';
import type { Queries } from '../../db/database';
import { areas, events, members, notifications, shoppingItems, tasks, tokens } from '../../db/schema';
import { takeTurn } from '../../db/take-turn';
import { forbidden } from '../../http/refusal';
import { lastAdmin, lockBoard } from '../../orgs/change-member';
import { isOnAnyBoard } from '../../orgs/members';
import type { Work } from '../../parts';

/** What is done or bought keeps its name. */
async function releaseOpenWork(tx: Queries, memberId: string): Promise<void> {
  await tx
    .update(tasks)
    .set({ assigneeId: null })
    .where(and(eq(tasks.assigneeId, memberId), eq(tasks.status, 'todo')));
  await tx
    .update(shoppingItems)
    .set({ buyerId: null })
    .where(and(eq(shoppingItems.buyerId, memberId), eq(shoppingItems.bought, false)));
  await tx.update(areas).set({ leadId: null }).where(eq(areas.leadId, memberId));
}

/** Otherwise a later invitation would bring a token on some forgotten device back to life. */
async function signOutIfOnNoBoard(tx: Queries, email: string): Promise<void> {
  await takeTurn(tx, `boards of:${email}`);
  if (!(await isOnAnyBoard(tx, email))) await tx.delete(tokens).where(eq(tokens.email, email));
}

export async function removeMember({ tx }: Work, caller: Caller, memberId: string): Promise<void> {
  const { board, actor, member } = await lockBoard(tx, caller, memberId);
  if (!can(actor, 'manageGroup')) throw forbidden();
  // Whoever removes an event's contact takes over, unless they are the one who leaves.
  const [successor] = otherActiveAdmins(member, [actor, ...board]);
  if (!successor) throw lastAdmin();

  // Events before the member, as everywhere else. Work that is being handed out lands first, or is refused.
  const isOurs = eq(events.orgId, caller.org.id);
  await tx.select({ id: events.id }).from(events).where(isOurs).orderBy(events.id).for('update');
  await tx.update(members).set({ status: 'removed', pushToken: null }).where(eq(members.id, memberId));

  await releaseOpenWork(tx, memberId);
  await tx
    .update(events)
    .set({ contactId: successor.id })
    .where(and(isOurs, eq(events.contactId, memberId)));
  await tx.delete(notifications).where(eq(notifications.memberId, memberId));
  await signOutIfOnNoBoard(tx, member.email);
}
