/** @jsxRuntime automatic @jsxImportSource preact */
import {
  formatDay,
  formatTimeSpan,
  groupBy,
  joinDetails,
  placesLeft,
  scheduleOf,
  type Spot,
} from '@bunting/core';
import type { ComponentChildren, VNode } from 'preact';
import { PrintedTable, TickBox, type Column } from '../../documents/printed-table';
import { Printout } from '../../documents/printout';
import type { HostedEvent } from '../../events/lock-event';
import { whenAndWhere } from '../../events/when-and-where';
import type { Shift } from '../shifts';

const COLUMNS: Column[] = [
  { heading: 'Here', size: 'box' },
  { heading: 'Time', size: 'medium' },
  { heading: 'Name' },
  { heading: 'Phone', size: 'short' },
  { heading: 'Comment' },
];

function lineOf(spot: Spot, shift?: Shift): ComponentChildren[] {
  return [
    <TickBox />,
    formatTimeSpan(spot),
    shift && joinDetails(shift.name, shift.places > 1 && `${shift.places} people`),
    shift?.phone,
    <span class="typed">{shift?.comment}</span>,
  ];
}

/** Each open place gets an empty line, for whoever steps in on the day. */
function linesOf(spot: Spot, shifts: Shift[] = []): ComponentChildren[][] {
  return [
    ...shifts.map((shift) => lineOf(spot, shift)),
    ...Array.from({ length: placesLeft(spot) }, () => lineOf(spot)),
  ];
}

export function signInSheet(event: HostedEvent, spots: Spot[], shifts: Shift[]): VNode {
  const bySpot = groupBy(shifts, ({ spotId }) => spotId);
  return (
    <Printout
      caption={joinDetails(event.org.name, 'Volunteer sign-in')}
      title={event.title}
      details={whenAndWhere(event)}
    >
      {spots.length === 0 && <p class="none">No volunteer spots yet.</p>}
      {scheduleOf(spots).map(({ day, jobs }) => (
        <section class="handwritten">
          <h2>{formatDay(day, 'long')}</h2>
          {jobs.map((job) => (
            <PrintedTable
              title={job.title}
              columns={COLUMNS}
              rows={job.shifts.flatMap((spot) => linesOf(spot, bySpot.get(spot.id)))}
            />
          ))}
        </section>
      ))}
    </Printout>
  );
}
