// Many spots from one form: each job gets each shift.
import { z } from 'zod';
import { titleField } from '../fields';
import { LIMITS } from '../limits';
import { minutesBetween, plusMinutes, type LocalSpan } from '../time/wall-clock';
import { countOf } from '../words';
import { newSpotSchema } from './spot';

const SHORTEST_SHIFT_MINUTES = 5;
const SHIFT_LENGTH = `A shift lasts from ${SHORTEST_SHIFT_MINUTES} minutes to a day.`;

export const spotGridSchema = newSpotSchema.omit({ title: true }).extend({
  jobs: z
    .array(titleField, 'Enter at least one job.')
    .min(1, 'Enter at least one job.')
    .max(LIMITS.perEvent.spots, `An event can hold at most ${countOf(LIMITS.perEvent.spots, 'spot')}.`),
  /** Null keeps the whole time as one shift. */
  shiftMinutes: z
    .int(SHIFT_LENGTH)
    .min(SHORTEST_SHIFT_MINUTES, SHIFT_LENGTH)
    .max(24 * 60, SHIFT_LENGTH)
    .nullish(),
});
export type SpotGrid = z.infer<typeof spotGridSchema>;

type Split = LocalSpan & Pick<SpotGrid, 'shiftMinutes'>;

export function countShifts({ startsLocal, endsLocal, shiftMinutes }: Split): number {
  return shiftMinutes ? Math.max(1, Math.ceil(minutesBetween(startsLocal, endsLocal) / shiftMinutes)) : 1;
}

/** The last shift is shorter when the time doesn't divide evenly. */
export function splitIntoShifts(split: Split): LocalSpan[] {
  const count = countShifts(split);
  const startOf = (shift: number): string =>
    plusMinutes(split.startsLocal, shift * (split.shiftMinutes ?? 0));
  return Array.from({ length: count }, (_, shift) => ({
    startsLocal: startOf(shift),
    endsLocal: shift === count - 1 ? split.endsLocal : startOf(shift + 1),
  }));
}
