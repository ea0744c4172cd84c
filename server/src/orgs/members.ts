import type { Member } from '@bunting/core';
import { and, eq, ne } from 'drizzle-orm';
import type { Queries } from '../db/database';
import { members, type MemberRow } from '../db/schema';
import { invalidField } from '../http/refusal';

/** Removed members too: their names stay on what they did and paid. */
export function listMembers(db: Queries, orgId: string): Promise<Member[]> {
  return db.select().from(members).where(eq(members.orgId, orgId)).orderBy(members.name);
}

export async function isOnAnyBoard(db: Queries, email: string): Promise<boolean> {
  return (await db.$count(members, and(eq(members.email, email), ne(members.status, 'removed')))) > 0;
}

/** Checks a member whom a body names in `field`, and keeps them from being removed until the commit. */
export async function requireMember(
  tx: Queries,
  orgId: string,
  memberId: string,
  field: string,
): Promise<MemberRow> {
  const [member] = await tx
    .select()
    .from(members)
    .where(and(eq(members.id, memberId), eq(members.orgId, orgId), ne(members.status, 'removed')))
    .for('share');
  if (!member) throw invalidField(field, 'Choose someone who is on your board.');
  return member;
}
