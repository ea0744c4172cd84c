import { formatDay, formatTimeSpan } from '@bunting/core';
import { toLocalSpan } from '../time/zones';
import type { HostedEvent } from './lock-event';

/** What stands under a printout's title. */
export function whenAndWhere(event: HostedEvent): string[] {
  const local = toLocalSpan(event, event.org.timezone);
  return [
    formatDay(local.startsLocal, 'longWithYear'),
    formatTimeSpan(local, { compact: true }),
    event.location,
  ].filter(Boolean);
}
