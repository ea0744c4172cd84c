import { can, type Actor, type Organization } from '@bunting/core';
import { createContext, use, useMemo } from 'react';

export const BoardContext = createContext<Organization | null>(null);

export interface Board {
  org: Organization;
  me: Actor;
  canEdit: boolean;
}

/** The organization in view, and who the signed-in person is in it. */
export function useBoard(): Board {
  const org = use(BoardContext);
  if (!org) throw new Error('useBoard is for screens behind sign-in');
  return useMemo(
    () => ({ org, me: { id: org.memberId, role: org.role }, canEdit: can(org, 'editPlans') }),
    [org],
  );
}
