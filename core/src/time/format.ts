// How days and wall-clock times read, in the app, on public pages and in emails.
import { format } from 'date-fns/format';
import { enUS } from 'date-fns/locale/en-US';
import { es } from 'date-fns/locale/es';
import { parseISO } from 'date-fns/parseISO';
import { listCounts, type Language } from '../words';
import { dayOf, daysBetween, timeOf, type LocalSpan } from './wall-clock';

const DAY_STYLES = {
  year: { en: 'yyyy', es: 'yyyy' },
  dayOfMonth: { en: 'd', es: 'd' },
  month: { en: 'MMM', es: 'MMM' },
  monthWithYear: { en: 'MMMM yyyy', es: "MMMM 'de' yyyy" },
  shortWeekday: { en: 'EEE', es: 'EEE' },
  brief: { en: 'MMM d', es: 'd MMM' },
  briefWithYear: { en: 'MMM d, yyyy', es: 'd MMM yyyy' },
  short: { en: 'EEE, MMM d', es: 'EEE, d MMM' },
  shortWithYear: { en: 'EEE, MMM d, yyyy', es: 'EEE, d MMM yyyy' },
  long: { en: 'EEEE, MMMM d', es: "EEEE, d 'de' MMMM" },
  longWithYear: { en: 'EEEE, MMMM d, yyyy', es: "EEEE, d 'de' MMMM 'de' yyyy" },
} satisfies Record<string, Record<Language, string>>;

const LOCALES = { en: enUS, es };
const HALVES = { en: { am: 'AM', pm: 'PM' }, es: { am: 'a.\u00a0m.', pm: 'p.\u00a0m.' } };

/** Takes a day, or the day of a wall-clock time. */
export function formatDay(
  day: string,
  style: keyof typeof DAY_STYLES = 'short',
  language: Language = 'en',
): string {
  return format(parseISO(dayOf(day)), DAY_STYLES[style][language], { locale: LOCALES[language] });
}

/** "today", "tomorrow", "yesterday", "Oct 11", or with its year when that is not this one. */
export function formatDayFrom(today: string, day: string): string {
  const nearby = ['yesterday', 'today', 'tomorrow'][daysBetween(today, dayOf(day)) + 1];
  return nearby ?? formatDay(day, day.slice(0, 4) === today.slice(0, 4) ? 'brief' : 'briefWithYear');
}

interface TimeStyle {
  language?: Language;
  /** "2 PM" in place of "2:00 PM". */
  compact?: boolean;
}

function onTwelveHourClock(time: string, style: TimeStyle): { digits: string; half: string } {
  const hour = Number(time.slice(0, 2));
  const minutes = style.compact && time.endsWith(':00') ? '' : time.slice(2);
  return {
    digits: `${hour % 12 || 12}${minutes}`,
    half: HALVES[style.language ?? 'en'][hour < 12 ? 'am' : 'pm'],
  };
}

/** `14:00` as "2:00 PM". */
export function formatTime(time: string, style: TimeStyle = {}): string {
  const { digits, half } = onTwelveHourClock(time, style);
  return `${digits} ${half}`;
}

/** "2:00–3:00 PM", "11:00 AM–1:00 PM", or across midnight "11:30 PM – Sun, Mar 21, 12:30 AM". */
export function formatTimeSpan({ startsLocal, endsLocal }: LocalSpan, style: TimeStyle = {}): string {
  const start = onTwelveHourClock(timeOf(startsLocal), style);
  const end = formatTime(timeOf(endsLocal), style);
  if (dayOf(startsLocal) !== dayOf(endsLocal)) {
    return `${start.digits} ${start.half} – ${formatDay(endsLocal, 'short', style.language)}, ${end}`;
  }
  return end.endsWith(start.half) ? `${start.digits}–${end}` : `${start.digits} ${start.half}–${end}`;
}

/** "Sat, Oct 23 · 2:00–3:00 PM". */
export function formatWhen(span: LocalSpan, style: TimeStyle = {}): string {
  return `${formatDay(span.startsLocal, 'short', style.language)} · ${formatTimeSpan(span, style)}`;
}

/** "1 hour and 30 minutes". */
export function formatDuration(minutes: number): string {
  return listCounts({ hour: Math.floor(minutes / 60), minute: minutes % 60 });
}
