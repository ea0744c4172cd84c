import { z } from 'zod';
import { emailField, ownIdShape, personNameField } from '../fields';
import { ROLES, type Role } from '../permissions';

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
  name: personNameField.optional(),
  email: emailField,
  role: z.enum(ROLES, 'Choose a role.'),
});
export type Invitation = z.infer<typeof invitationSchema>;
