/** @jsxRuntime automatic @jsxImportSource preact */
import { formatDay, formatTimeSpan, scheduleOf, type Job, type Language } from '@bunting/core';
import type { VNode } from 'preact';
import { catalogs } from '../../volunteers/words/catalogs';
import { isPickable } from '../public-event';
import type { PublicSpot } from '../schemas';

interface Picking {
  language: Language;
  /** Several spots for a signup, one for a swap. */
  field: 'spotIds' | 'spotId';
  picked?: string[];
}

function Availability({ spot, language }: { spot: PublicSpot; language: Language }): VNode {
  const words = catalogs[language].event;
  if (!isPickable(spot)) return <span class="tag">{spot.remaining === 0 ? words.full : words.started}</span>;
  return (
    <span class={spot.remaining === 1 ? 'tag last' : 'tag plenty'}>{words.placesLeft(spot.remaining)}</span>
  );
}

function JobCard({ job, language, field, picked }: Picking & { job: Job<PublicSpot> }): VNode {
  return (
    <div class={job.shifts.some(isPickable) ? 'card job' : 'card job full'}>
      <fieldset>
        <legend>{job.title}</legend>
        {job.instructions && <p class="soft typed">{job.instructions}</p>}
        {job.shifts.map((spot) => (
          <label class={isPickable(spot) ? undefined : 'full'}>
            <input
              {...(field === 'spotIds' ? { type: 'checkbox' } : { type: 'radio', required: true })}
              name={field}
              value={spot.id}
              disabled={!isPickable(spot)}
              checked={isPickable(spot) && picked?.includes(spot.id)}
              data-from={spot.startsLocal}
              data-to={spot.endsLocal}
            />
            <span class="grow hours">
              {formatTimeSpan(spot, { language })} <Availability spot={spot} language={language} />
            </span>
          </label>
        ))}
      </fieldset>
    </div>
  );
}

interface SpotPickerProps extends Picking {
  spots: PublicSpot[];
  /** A day that the page has named already. When all spots fall on it, they get no heading. */
  knownDay?: string;
}

export function SpotPicker({ spots, knownDay, ...picking }: SpotPickerProps): VNode {
  const schedule = scheduleOf(spots);
  const namesDays = schedule.some(({ day }) => day !== knownDay);
  return (
    <>
      {schedule.map(({ day, jobs }) => [
        namesDays && <h3>{formatDay(day, 'long', picking.language)}</h3>,
        jobs.map((job) => <JobCard job={job} {...picking} />),
      ])}
    </>
  );
}
