import { z } from 'zod';
import { emailField, optionalLine, ownIdShape, personNameField } from '../fields';
import { LIMITS } from '../limits';
import { can, ROLES, type Actor, type Role } from '../permissions';

export const MEMBER_STATUSES = ['invited', 'active', 'removed'] as const;

export const memberSchema = z.object({
  id: z.string(),
  orgId: z.string(),
  email: z.string(),
  name: z.string(),
  role: z.enum(ROLES),
  status: z.enum(MEMBER_STATUSES),
});
export type Member = z.infer<typeof memberSchema>;

export const ROLE_DESCRIPTIONS: Record<Role, { label: string; summary: string }> = {
  admin: { label: 'Admin', summary: 'Plans events, and also invites and removes members.' },
  editor: { label: 'Editor', summary: 'Creates and changes events, and writes to volunteers.' },
  viewer: { label: 'Viewer', summary: 'Sees every plan, and ticks off their own tasks and shopping.' },
};

export const invitationSchema = z.object({
  ...ownIdShape,
  /** Without one, the member goes by their address. */
  name: optionalLine(LIMITS.characters.name).optional(),
  email: emailField,
  role: z.enum(ROLES, 'Choose a role.'),
});
export type Invitation = z.infer<typeof invitationSchema>;

export const memberNameSchema = z.object({ name: personNameField });

export const memberChangesSchema = memberNameSchema.extend({ role: invitationSchema.shape.role }).partial();
export type MemberChanges = z.infer<typeof memberChangesSchema>;

/** Anyone may change their own name. Everything else is for admins. */
export function canChangeMember(actor: Actor, member: Actor, changes: MemberChanges): boolean {
  return can(actor, 'manageGroup') || (actor.id === member.id && changes.role === undefined);
}

/** An invited admin doesn't count: they may never sign in. */
export function otherActiveAdmins(member: Actor, board: Member[]): Member[] {
  return board.filter(
    (other) => other.id !== member.id && other.status === 'active' && can(other, 'manageGroup'),
  );
}

export function isLastAdmin(member: Actor, board: Member[]): boolean {
  return otherActiveAdmins(member, board).length === 0;
}
