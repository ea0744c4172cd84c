import type { Contact, ContactChanges, NewContact } from '@bunting/core';
import type { UseQueryResult } from '@tanstack/react-query';
import { useBoard } from '../contexts/BoardContext';
import { useListChanges, useResource, type ListChanges } from './server-data';

const contactsPath = (orgId: string): string => `/orgs/${orgId}/contacts`;

export function useContacts(): UseQueryResult<Contact[]> {
  return useResource(contactsPath(useBoard().org.id));
}

export function useContactChanges(): ListChanges<Contact, NewContact, ContactChanges> {
  return useListChanges(contactsPath(useBoard().org.id));
}
