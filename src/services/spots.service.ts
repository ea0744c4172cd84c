import type { Spot, SpotChanges, SpotGrid } from '@bunting/core';
import type { UseQueryResult } from '@tanstack/react-query';
import { api } from './client';
import { useChange, useListChanges, useResource, type Change, type ListChanges } from './server-data';

const spotsPath = (eventId: string): string => `/events/${eventId}/spots`;

export function useSpots(eventId: string): UseQueryResult<Spot[]> {
  return useResource(spotsPath(eventId));
}

export function useSpotChanges(eventId: string): Omit<ListChanges<Spot, never, SpotChanges>, 'add'> {
  return useListChanges(spotsPath(eventId));
}

export function useAddSpots(eventId: string): Change<SpotGrid> {
  const path = spotsPath(eventId);
  return useChange((grid: SpotGrid) => api.post<Spot[]>(`${path}/grid`, grid), {
    showResult: (spots, edit) => edit<Spot[]>(path, () => spots),
  });
}
