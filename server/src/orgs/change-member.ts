import { can, canChangeMember, isLastAdmin, type Member, type MemberChanges } from '@bunting/core';
import { eq } from 'drizzle-orm';
import type { Caller } from '../auth/guard';
import { hasChanges } from '../db/changes';
import type { Queries } from '../db/database';
import { members } from '../db/schema';
import { takeTurn } from '../db/take-turn';
import { forbidden, notFound, Refusal } from '../http/refusal';
import type { Work } from '../parts';
import { listMembers } from './members';

interface LockedBoard {
  board: Member[];
  /** The caller as they are now, which may be less than they were when the call came in. */
  actor: Member;
  member: Member;
}

/** Lets one change to a board's seats go at a time, so that two admins can't unseat each other. */
export async function lockBoard(tx: Queries, caller: Caller, memberId: string): Promise<LockedBoard> {
  await takeTurn(tx, `board:${caller.org.id}`);
  const board = (await listMembers(tx, caller.org.id)).filter(({ status }) => status !== 'removed');
  const actor = board.find(({ id }) => id === caller.member.id);
  const member = board.find(({ id }) => id === memberId);
  if (!actor) throw forbidden();
  if (!member) throw notFound('member');
  return { board, actor, member };
}

export function lastAdmin(): Refusal {
  return new Refusal(
    409,
    'last_admin',
    'A group needs an admin who has signed in. Make someone else an admin first.',
  );
}

export async function changeMember(
  { tx }: Work,
  caller: Caller,
  memberId: string,
  changes: MemberChanges,
): Promise<Member> {
  const { board, actor, member } = await lockBoard(tx, caller, memberId);
  if (!canChangeMember(actor, member, changes)) throw forbidden();
  const changed = { ...member, ...changes };
  if (isLastAdmin(member, board) && !can(changed, 'manageGroup')) throw lastAdmin();

  if (hasChanges(changes)) await tx.update(members).set(changes).where(eq(members.id, memberId));
  return changed;
}
