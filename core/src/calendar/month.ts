// Months are written `2027-10`.
import { z } from 'zod';
import { dateField } from '../fields';
import { plusDays } from '../time/wall-clock';

const LONGEST_MONTH = 31;

export function monthOf(day: string): string {
  return day.slice(0, 7);
}

export function firstDayOf(month: string): string {
  return `${month}-01`;
}

export function monthBefore(month: string): string {
  return monthOf(plusDays(firstDayOf(month), -1));
}

export function monthAfter(month: string): string {
  return monthOf(plusDays(firstDayOf(month), LONGEST_MONTH));
}

export function daysOf(month: string): string[] {
  return Array.from({ length: LONGEST_MONTH }, (_, days) => plusDays(firstDayOf(month), days)).filter(
    (day) => monthOf(day) === month,
  );
}

export const monthField = z
  .string()
  .refine((month) => dateField.safeParse(firstDayOf(month)).success)
  .describe('A month, such as 2027-10');
