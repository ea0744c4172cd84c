import type { JobChange, Spot, SpotChanges, SpotGrid } from '@bunting/core';
import type { UseQueryResult } from '@tanstack/react-query';
import { api } from './client';
import { useChange, useListChanges, useRemoveSeveral, useResource, type Change } from './server-data';

const spotsPath = (eventId: string): string => `/events/${eventId}/spots`;

export function useSpots(eventId: string): UseQueryResult<Spot[]> {
  return useResource(spotsPath(eventId));
}

export function useChangeSpot(eventId: string): Change<{ id: string; changes: SpotChanges }> {
  return useListChanges<Spot, never, SpotChanges>(spotsPath(eventId)).update;
}

export function useChangeJob(eventId: string): Change<JobChange> {
  return useChange((change: JobChange) => api.patch(spotsPath(eventId), change));
}

export function useDeleteSpots(eventId: string): Change<string[]> {
  return useRemoveSeveral(spotsPath(eventId));
}

export function useAddSpots(eventId: string): Change<SpotGrid> {
  const path = spotsPath(eventId);
  return useChange((grid: SpotGrid) => api.post<Spot[]>(`${path}/grid`, grid), {
    showResult: (spots, edit) => edit<Spot[]>(path, () => spots),
  });
}
