import {
  monthOf,
  type CalendarItem,
  type CalendarItemChanges,
  type CalendarMonth,
  type NewCalendarItem,
} from '@bunting/core';
import type { UseQueryResult } from '@tanstack/react-query';
import { useBoard } from '../contexts/BoardContext';
import { useListChanges, useResource, type ListChanges } from './server-data';

export function useMonthAround(day: string): UseQueryResult<CalendarMonth> {
  return useResource(`/orgs/${useBoard().org.id}/calendar/${monthOf(day)}`);
}

export function useCalendarItemChanges(): ListChanges<CalendarItem, NewCalendarItem, CalendarItemChanges> {
  return useListChanges(`/orgs/${useBoard().org.id}/calendar-items`);
}
