// The package's newer API is missing from Expo Go.
import {
  CalendarDialogResultActions,
  createEventInCalendarAsync,
  requestCalendarPermissionsAsync,
} from 'expo-calendar/legacy';
import type { DeviceCalendar } from '../calendar';

export const calendar: DeviceCalendar = {
  /** Through the system's own form, where the person picks which of their calendars it goes in. */
  async add({ title, startsAt, endsAt, timeZone, location, description }) {
    if (!(await requestCalendarPermissionsAsync()).granted) return 'refused';
    const { action } = await createEventInCalendarAsync({
      title,
      startDate: new Date(startsAt),
      endDate: new Date(endsAt),
      allDay: false,
      timeZone,
      location,
      notes: description,
    });
    return action === CalendarDialogResultActions.saved ? 'added' : 'closed';
  },
};
