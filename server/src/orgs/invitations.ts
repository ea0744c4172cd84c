import type { Invitation, Member } from '@bunting/core';
import { and, eq } from 'drizzle-orm';
import type { Caller } from '../auth/guard';
import { createOnce } from '../db/create-once';
import type { Queries } from '../db/database';
import { isQuotaSpent, spendQuota } from '../db/hourly-quota';
import { members, type MemberRow } from '../db/schema';
import { found, Refusal } from '../http/refusal';
import { queueEmails } from '../mail/outbox';
import type { Work } from '../parts';
import { lockBoard } from './change-member';
import { invitationEmail } from './invitation-email';
import { isOnAnyBoard } from './members';

const INVITATIONS_PER_HOUR = 5;

export async function requireInvitation(db: Queries, email: string): Promise<void> {
  if (await isOnAnyBoard(db, email)) return;
  const message = 'No invitation found for this email.';
  throw new Refusal(404, 'no_invitation', message, { email: message });
}

async function mailInvitation(work: Work, inviter: Caller, invited: Member): Promise<void> {
  const quota = { key: `invitations:${invited.id}`, max: INVITATIONS_PER_HOUR };
  if (await isQuotaSpent(work, quota)) {
    throw new Refusal(
      429,
      'too_many_emails',
      `This person was invited ${INVITATIONS_PER_HOUR} times in the last hour. Try again later.`,
    );
  }
  await spendQuota(work, quota);
  await queueEmails(work, [
    {
      kind: 'invitation',
      recipient: invited.email,
      priority: 'ordinary',
      orgId: inviter.org.id,
      content: invitationEmail(work.publicUrl, inviter, invited),
    },
  ]);
}

/** Someone who was removed gets their old record back, so that what they did stays theirs. */
export async function inviteMember(work: Work, inviter: Caller, invitation: Invitation): Promise<MemberRow> {
  const { tx } = work;
  const { email, role } = invitation;
  const name = invitation.name || undefined;
  const parent = eq(members.orgId, inviter.org.id);

  await createOnce(tx, { table: members, id: invitation.id, parent }, async (id) => {
    const [invited] = await tx
      .insert(members)
      .values({ id, orgId: inviter.org.id, email, name: name ?? email, role })
      .onConflictDoUpdate({
        target: [members.orgId, members.email],
        set: { name, role, status: 'invited' },
        setWhere: eq(members.status, 'removed'),
      })
      .returning();
    if (!invited) {
      const message = 'This person is already on your board.';
      throw new Refusal(409, 'already_a_member', message, { email: message });
    }
    await mailInvitation(work, inviter, invited);
  });
  return found(
    await tx
      .select()
      .from(members)
      .where(and(parent, eq(members.email, email))),
    'member',
  );
}

export async function resendInvitation(work: Work, inviter: Caller, memberId: string): Promise<void> {
  const { member } = await lockBoard(work.tx, inviter, memberId);
  if (member.status === 'active')
    throw new Refusal(409, 'already_joined', 'This person has already signed in.');
  await mailInvitation(work, inviter, member);
}
