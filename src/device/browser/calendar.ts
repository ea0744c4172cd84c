import type { DeviceCalendar } from '../calendar';
import { sharing } from './sharing';

export const calendar: DeviceCalendar = {
  async add({ title, fetchFile }) {
    await sharing.shareFile({ name: `${title}.ics`, mime: 'text/calendar', content: await fetchFile() });
    return 'downloaded';
  },
};
