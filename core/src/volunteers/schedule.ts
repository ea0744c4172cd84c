// How spots are laid out everywhere: by day, then by job, then by time.
import { groupBy } from '../group-by';
import { dayOf } from '../time/wall-clock';
import { matchKey } from '../words';
import type { Spot } from './spot';

export interface Job<Shift> {
  title: string;
  instructions: string;
  shifts: [Shift, ...Shift[]];
}

export interface ScheduleDay<Shift> {
  day: string;
  jobs: Job<Shift>[];
}

/** A shift with instructions of its own stands apart from its job, so that nobody reads the wrong ones. */
export function scheduleOf<Shift extends Pick<Spot, 'title' | 'instructions' | 'startsLocal'>>(
  spots: readonly Shift[],
): ScheduleDay<Shift>[] {
  const byTime = [...spots].sort(
    (a, b) => Number(a.startsLocal > b.startsLocal) - Number(a.startsLocal < b.startsLocal),
  );
  return [...groupBy(byTime, (spot) => dayOf(spot.startsLocal))].map(([day, ofDay]) => ({
    day,
    jobs: [...groupBy(ofDay, (spot) => `${matchKey(spot.title)}\n${spot.instructions}`).values()].map(
      (shifts) => ({
        title: shifts[0].title,
        instructions: shifts[0].instructions,
        shifts,
      }),
    ),
  }));
}
