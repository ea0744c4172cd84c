import type { Expense, ExpenseChanges, NewExpense } from '@bunting/core';
import type { UseQueryResult } from '@tanstack/react-query';
import { isOwner, type ReceiptOwner } from '../stores/uploads.store';
import { api } from './client';
import { useListChanges, useResource, type ListChanges } from './server-data';

const expensesPath = (eventId: string): string => `/events/${eventId}/expenses`;

export function useExpenses(eventId: string): UseQueryResult<Expense[]> {
  return useResource(expensesPath(eventId));
}

export function useExpenseChanges(eventId: string): ListChanges<Expense, NewExpense, ExpenseChanges> {
  return useListChanges(expensesPath(eventId));
}

/** If the expense has been deleted since, its receipt simply stays in Files. */
export async function attachReceipt(
  eventId: string,
  owner: ReceiptOwner,
  receiptFileId: string,
): Promise<void> {
  const path = expensesPath(eventId);
  const expense = (await api.get<Expense[]>(path)).find((candidate) => isOwner(candidate, owner));
  if (expense) await api.patch(`${path}/${expense.id}`, { receiptFileId });
}
