import type { DeviceCalendar } from '../calendar';

export const calendar: DeviceCalendar = {};
