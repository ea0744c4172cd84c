import type { PlannedEvent } from '@bunting/core';
import type { UseQueryResult } from '@tanstack/react-query';
import { useBoard } from '../contexts/BoardContext';
import { useResource } from './server-data';

export function useEvents(): UseQueryResult<PlannedEvent[]> {
  return useResource(`/orgs/${useBoard().org.id}/events`);
}

export function useEvent(eventId: string): UseQueryResult<PlannedEvent> {
  return useResource(`/events/${eventId}`);
}
