import type { MailHealth, NewSignup, Signup, SignupChanges } from '@bunting/core';
import type { UseQueryResult } from '@tanstack/react-query';
import { useBoard } from '../contexts/BoardContext';
import { api } from './client';
import { useChange, useListChanges, useResource, type Change, type ListChanges } from './server-data';

const signupsPath = (eventId: string): string => `/events/${eventId}/signups`;

export function useSignups(eventId: string): UseQueryResult<Signup[]> {
  return useResource(signupsPath(eventId));
}

export function useSignupChanges(eventId: string): ListChanges<Signup, NewSignup, SignupChanges> {
  return useListChanges(signupsPath(eventId));
}

export function useResendConfirmation(eventId: string): Change<string> {
  return useChange((signupId: string) => api.post(`${signupsPath(eventId)}/${signupId}/resend`));
}

export function useDiscardSignups(eventId: string): Change<string[]> {
  return useChange((ids: string[]) => api.post(`${signupsPath(eventId)}/discard`, { ids }));
}

export function useMailHealth(): UseQueryResult<MailHealth> {
  return useResource(`/orgs/${useBoard().org.id}/mail-health`);
}
