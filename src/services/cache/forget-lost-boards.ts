import type { Organization, PlannedEvent } from '@bunting/core';
import type { Query, QueryClient } from '@tanstack/react-query';
import { keyOf } from '../server-data';

/** Drops all that was loaded from boards that the person is no longer on, and says whether there were any. */
export function forgetLostBoards(queryClient: QueryClient, remaining: Organization[]): boolean {
  const remainingEvents = remaining.flatMap(
    ({ id }) => queryClient.getQueryData<PlannedEvent[]>(keyOf(`/orgs/${id}/events`)) ?? [],
  );
  const keptIds = new Set<unknown>([...remaining, ...remainingEvents].map(({ id }) => id));
  const isLost = ({ queryKey: [, id] }: Query): boolean => id !== undefined && !keptIds.has(id);

  if (queryClient.getQueriesData({ queryKey: keyOf('/orgs'), predicate: isLost }).length === 0) return false;
  queryClient.removeQueries({ predicate: isLost });
  return true;
}
