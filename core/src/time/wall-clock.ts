// Arithmetic on days (`2027-10-23`) and wall-clock times (`2027-10-23T14:00`). A wall clock has no zone,
// so the sums are done in UTC, where no day is short or long.
import { millisecondsInMinute, minutesInDay } from 'date-fns/constants';

export interface LocalSpan {
  startsLocal: string;
  endsLocal: string;
}

export function dayOf(local: string): string {
  return local.slice(0, 10);
}

export function timeOf(local: string): string {
  return local.slice(11, 16);
}

export function atTime(day: string, time: string): string {
  return `${day}T${time}`;
}

export function plusMinutes(local: string, minutes: number): string {
  return new Date(Date.parse(`${local}Z`) + minutes * millisecondsInMinute).toISOString().slice(0, 16);
}

export function minutesBetween(from: string, to: string): number {
  return (Date.parse(`${to}Z`) - Date.parse(`${from}Z`)) / millisecondsInMinute;
}

export function plusDays(day: string, days: number): string {
  return dayOf(plusMinutes(atTime(day, '00:00'), days * minutesInDay));
}

export function daysBetween(from: string, to: string): number {
  return minutesBetween(atTime(from, '00:00'), atTime(to, '00:00')) / minutesInDay;
}
