import type { Member } from '@bunting/core';
import type { UseQueryResult } from '@tanstack/react-query';
import { useMemo } from 'react';
import { useBoard } from '../contexts/BoardContext';
import { useResource } from './server-data';

export function useMembers(): UseQueryResult<Member[]> {
  return useResource(`/orgs/${useBoard().org.id}/members`);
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
