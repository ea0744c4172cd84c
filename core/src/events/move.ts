// How an event's new date and time carry its spots and due dates along. Repeating uses the same sums.
import { minutesInDay } from 'date-fns/constants';
import {
  dayOf,
  daysBetween,
  minutesBetween,
  plusDays,
  plusMinutes,
  type LocalSpan,
} from '../time/wall-clock';

export interface Move {
  days: number;
  /** The change in time of day. It is 0 unless the start and the end moved alike. */
  minutes: number;
}

export function moveBetween(before: LocalSpan, after: LocalSpan): Move {
  const days = daysBetween(dayOf(before.startsLocal), dayOf(after.startsLocal));
  const startMoved = minutesBetween(before.startsLocal, after.startsLocal);
  const endMoved = minutesBetween(before.endsLocal, after.endsLocal);
  const movedAlike = (startMoved - endMoved) % minutesInDay === 0;
  return { days, minutes: movedAlike ? startMoved - days * minutesInDay : 0 };
}

export function moveSpan({ startsLocal, endsLocal }: LocalSpan, { days, minutes }: Move): LocalSpan {
  const by = days * minutesInDay + minutes;
  return { startsLocal: plusMinutes(startsLocal, by), endsLocal: plusMinutes(endsLocal, by) };
}

const DAYS_IN_YEAR = 365.25;

/** The same weekday, as near as can be to the event's next anniversary that is still to come. */
export function suggestRepeatDay(day: string, today: string): string {
  for (let years = 1; ; years++) {
    const suggestion = plusDays(day, Math.round((years * DAYS_IN_YEAR) / 7) * 7);
    if (suggestion > today) return suggestion;
  }
}
