import type { CodeEntry, PendingGroup } from '@bunting/core';
import { redeemCode } from '../../auth/codes';
import { activateMemberships, type Caller } from '../../auth/guard';
import { issueToken } from '../../auth/tokens';
import { members, organizations } from '../../db/schema';
import { found, Refusal } from '../../http/refusal';
import { requireInvitation } from '../../orgs/invitations';
import type { Work } from '../../parts';

export async function foundGroup(
  { tx, now }: Work,
  email: string,
  { adminName, ...group }: PendingGroup,
): Promise<Caller> {
  const org = found(
    await tx
      .insert(organizations)
      .values({ ...group, createdAt: now })
      .returning(),
    'group',
  );
  const founder = await tx
    .insert(members)
    .values({ orgId: org.id, email, name: adminName, role: 'admin' })
    .returning();
  return { org, member: found(founder, 'member') };
}

/** Trades a code for a token, and founds the group that the code was sent for, if there is one. */
export async function signIn(
  work: Work,
  entry: CodeEntry,
): Promise<Refusal | { token: string; foundedOrgId?: string }> {
  const redeemed = await redeemCode(work, entry);
  if (redeemed instanceof Refusal) return redeemed;
  const founder = redeemed.pendingGroup && (await foundGroup(work, entry.email, redeemed.pendingGroup));
  await requireInvitation(work.tx, entry.email);
  await activateMemberships(work.tx, entry.email);
  return { token: await issueToken(work, entry.email), foundedOrgId: founder?.org.id };
}
