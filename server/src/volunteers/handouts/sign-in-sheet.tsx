/** @jsxRuntime automatic @jsxImportSource preact */
import {
  formatDay,
  formatTimeSpan,
  groupBy,
  joinDetails,
  placesLeft,
  scheduleOf,
  type Job,
  type Spot,
} from '@bunting/core';
import type { VNode } from 'preact';
import { Printout } from '../../documents/printout';
import type { HostedEvent } from '../../events/lock-event';
import { whenAndWhere } from '../../events/when-and-where';
import type { Shift } from '../shifts';

const COLUMNS = ['Here', 'Time', 'Name', 'Phone', 'Comment'];

function Line({ spot, shift }: { spot: Spot; shift?: Shift }): VNode {
  return (
    <tr>
      <td>
        <span class="box" />
      </td>
      <td>{formatTimeSpan(spot)}</td>
      <td>{shift && joinDetails(shift.name, shift.places > 1 && `${shift.places} people`)}</td>
      <td>{shift?.phone}</td>
      <td class="typed">{shift?.comment}</td>
    </tr>
  );
}

/** Each open place gets an empty line, for whoever steps in on the day. */
function JobTable({ job, bySpot }: { job: Job<Spot>; bySpot: Map<string, Shift[]> }): VNode {
  return (
    <table>
      <colgroup>
        <col class="narrow" />
      </colgroup>
      <thead>
        <tr>
          <th scope="colgroup" colspan={COLUMNS.length}>
            {job.title}
          </th>
        </tr>
        <tr>
          {COLUMNS.map((column) => (
            <th scope="col">{column}</th>
          ))}
        </tr>
      </thead>
      <tbody>
        {job.shifts.map((spot) => [
          bySpot.get(spot.id)?.map((shift) => <Line spot={spot} shift={shift} />),
          Array.from({ length: placesLeft(spot) }, () => <Line spot={spot} />),
        ])}
      </tbody>
    </table>
  );
}

export function signInSheet(event: HostedEvent, spots: Spot[], shifts: Shift[]): VNode {
  const bySpot = groupBy(shifts, ({ spotId }) => spotId);
  return (
    <Printout
      caption={joinDetails(event.org.name, 'Volunteer sign-in')}
      title={event.title}
      details={whenAndWhere(event)}
    >
      {scheduleOf(spots).map(({ day, jobs }) => (
        <section>
          <h2>{formatDay(day, 'long')}</h2>
          {jobs.map((job) => (
            <JobTable job={job} bySpot={bySpot} />
          ))}
        </section>
      ))}
    </Printout>
  );
}
