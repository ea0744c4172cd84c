import type { CodeEntry, GroupOptions, NewGroup, SignedIn } from '@bunting/core';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useSession } from '../stores/session.store';
import { api } from './client';
import { keyOf } from './server-data';

export function requestCode(email: string): Promise<void> {
  return api.post('/auth/code', { email });
}

export function requestNewGroup(group: NewGroup): Promise<void> {
  return api.post('/orgs', group);
}

export async function signIn(entry: CodeEntry): Promise<void> {
  const { token, foundedOrgId } = await api.post<SignedIn>('/auth/verify', entry);
  useSession.setState(({ chosenOrgId }) => ({
    token,
    email: entry.email,
    chosenOrgId: foundedOrgId ?? chosenOrgId,
  }));
}

/** Doesn't wait for the server, so it works offline too. A token that could not be revoked expires unused. */
export function signOut(): void {
  api.post('/auth/sign-out').catch(() => undefined);
  useSession.setState({ token: null, email: null, chosenOrgId: null });
}

export function useGroupOptions(): UseQueryResult<GroupOptions> {
  const path = '/group-options';
  return useQuery({ queryKey: keyOf(path), queryFn: () => api.get<GroupOptions>(path), staleTime: Infinity });
}
