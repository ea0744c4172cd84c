import type { Organization } from '@bunting/core';
import type { UseQueryResult } from '@tanstack/react-query';
import { useBoard } from '../contexts/BoardContext';
import { api } from './client';
import { useChange, useResource, withItem, type Change } from './server-data';

export function useOrganizations(): UseQueryResult<Organization[]> {
  return useResource('/orgs');
}

export function useRenameGroup(): Change<string> {
  const { org } = useBoard();
  return useChange((name: string) => api.patch<Organization>(`/orgs/${org.id}`, { name }), {
    showResult: (renamed, edit) => edit<Organization[]>('/orgs', (orgs) => withItem(orgs, renamed)),
  });
}
