import type { NewShoppingItem, ShoppingItem, ShoppingItemChanges } from '@bunting/core';
import type { UseQueryResult } from '@tanstack/react-query';
import { useBoard } from '../contexts/BoardContext';
import { useListChanges, useResource, type ListChanges } from './server-data';

const itemsPath = (eventId: string): string => `/events/${eventId}/shopping-items`;

export function useShoppingItems(eventId: string): UseQueryResult<ShoppingItem[]> {
  return useResource(itemsPath(eventId));
}

export function useShoppingChanges(
  eventId: string,
): ListChanges<ShoppingItem, NewShoppingItem, ShoppingItemChanges> {
  return useListChanges(itemsPath(eventId));
}

export function useKnownStores(): UseQueryResult<string[]> {
  return useResource(`/orgs/${useBoard().org.id}/stores`);
}
