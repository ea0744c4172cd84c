import type { Organization } from '@bunting/core';
import type { UseQueryResult } from '@tanstack/react-query';
import { useResource } from './server-data';

export function useOrganizations(): UseQueryResult<Organization[]> {
  return useResource('/orgs');
}
