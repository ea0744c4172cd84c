import type { Area, AreaChanges, NewArea } from '@bunting/core';
import type { UseQueryResult } from '@tanstack/react-query';
import { api } from './client';
import { useChange, useListChanges, useResource, type Change, type ListChanges } from './server-data';

const areasPath = (eventId: string): string => `/events/${eventId}/areas`;

export function useAreas(eventId: string): UseQueryResult<Area[]> {
  return useResource(areasPath(eventId));
}

export function useAreaChanges(eventId: string): ListChanges<Area, NewArea, AreaChanges> {
  return useListChanges(areasPath(eventId));
}

export function useReorderAreas(eventId: string): Change<Area[]> {
  const path = areasPath(eventId);
  return useChange((areas: Area[]) => api.post(`${path}/reorder`, { ids: areas.map(({ id }) => id) }), {
    line: path,
    showAtOnce(areas, edit) {
      edit<Area[]>(path, () => areas);
      return () => edit<Area[]>(path, (shown) => [...shown].sort((a, b) => a.sort - b.sort));
    },
  });
}
