export const ROLES = ['admin', 'editor', 'viewer'] as const;
export type Role = (typeof ROLES)[number];

const ROLES_WITH = {
  viewPlans: ['admin', 'editor', 'viewer'],
  editPlans: ['admin', 'editor'],
  manageGroup: ['admin'],
} satisfies Record<string, Role[]>;
export type Permission = keyof typeof ROLES_WITH;

/** A member, as far as the rules care. */
export interface Actor {
  id: string;
  role: Role;
}

export function can(actor: Pick<Actor, 'role'>, permission: Permission): boolean {
  return ROLES_WITH[permission].some((role) => role === actor.role);
}

/** Editors act on anyone's behalf; a viewer only on the task or purchase that is theirs. */
export function canActFor(actor: Actor, ownerId: string | null): boolean {
  return can(actor, 'editPlans') || actor.id === ownerId;
}
