import type { AgendaEntry } from '@bunting/core';
import type { Tone } from '../../../theme';

/** In the order of the legend, and of the dots under a day. */
export const KINDS: Record<AgendaEntry['kind'], { label: string; tone: Tone }> = {
  event: { label: 'Event', tone: 'action' },
  board_meeting: { label: 'Board meeting', tone: 'good' },
  school_date: { label: 'School date', tone: 'caution' },
  deadline: { label: 'Deadline', tone: 'danger' },
  task: { label: 'Task', tone: 'plain' },
};
