import { z } from 'zod';

/** The counts and sums that an event's rings, call-outs and budget are worked out from. */
export const tallySchema = z.object({
  tasks: z.number(),
  tasksDone: z.number(),
  tasksOverdue: z.number(),
  placesNeeded: z.number(),
  /** No spot counts for more than it needs. */
  placesFilled: z.number(),
  items: z.number(),
  itemsBought: z.number(),
  spentCents: z.number(),
  /** The estimates of what is still to buy. */
  plannedCents: z.number(),
});
export type Tally = z.infer<typeof tallySchema>;

/** 1 is all of it, and null means that there is nothing to count. */
const share = z.number().nullable();

export const progressSchema = z.object({ tasks: share, spots: share, shopping: share, budget: share });
export type Progress = z.infer<typeof progressSchema>;

export const budgetSchema = z.object({
  totalCents: z.number(),
  spentCents: z.number(),
  plannedCents: z.number(),
  leftCents: z.number(),
});
export type Budget = z.infer<typeof budgetSchema>;

export function shareOf(part: number, whole: number): number | null {
  return whole === 0 ? null : part / whole;
}

/** Rounds, but 0% and 100% are kept for none and all. */
export function formatShare(value: number): string {
  const percent = Math.round(value * 100);
  return `${value > 0 && value < 1 ? Math.min(99, Math.max(1, percent)) : percent}%`;
}

export function progressOf(tally: Tally, budgetTotalCents: number): Progress {
  return {
    tasks: shareOf(tally.tasksDone, tally.tasks),
    spots: shareOf(tally.placesFilled, tally.placesNeeded),
    shopping: shareOf(tally.itemsBought, tally.items),
    budget: shareOf(tally.spentCents, budgetTotalCents),
  };
}

export function budgetOf({ spentCents, plannedCents }: Tally, totalCents: number): Budget {
  return { totalCents, spentCents, plannedCents, leftCents: totalCents - spentCents - plannedCents };
}
