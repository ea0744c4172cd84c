import type { Invitation, Member, MemberChanges } from '@bunting/core';
import type { UseQueryResult } from '@tanstack/react-query';
import { useMemo } from 'react';
import { useBoard } from '../contexts/BoardContext';
import { api } from './client';
import { useListChanges, useResource, type ListChanges } from './server-data';

const membersPath = (orgId: string): string => `/orgs/${orgId}/members`;

export function useMembers(): UseQueryResult<Member[]> {
  return useResource(membersPath(useBoard().org.id));
}

export function useMemberChanges(): ListChanges<Member, Invitation, MemberChanges> {
  return useListChanges(membersPath(useBoard().org.id));
}

export function resendInvitation({ orgId, id }: Member): Promise<void> {
  return api.post(`${membersPath(orgId)}/${id}/resend`);
}

export interface People {
  /** Those who can be given work. */
  current: Member[];
  /** Finds removed members too, whose names stay on what they did. */
  find: (id: string | null) => Member | undefined;
}

export function usePeople(): People {
  const { data: members } = useMembers();
  return useMemo(
    () => ({
      current: members?.filter((member) => member.status !== 'removed') ?? [],
      find: (id) => members?.find((member) => member.id === id),
    }),
    [members],
  );
}
