export interface Appointment {
  title: string;
  startsAt: string;
  endsAt: string;
  timeZone: string;
  location: string;
  description: string;
  /** The same as iCalendar text, for a device that can only be given a file. */
  fetchFile: () => Promise<string>;
}

/** After 'closed' there is nothing to report: the form was dismissed, or the system doesn't say. */
export type CalendarOutcome = 'added' | 'closed' | 'downloaded' | 'refused';

export interface DeviceCalendar {
  add(appointment: Appointment): Promise<CalendarOutcome>;
}
