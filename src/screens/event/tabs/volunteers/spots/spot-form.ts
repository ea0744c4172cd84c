// Between the spot forms' fields and the API's.
import {
  atTime,
  dateField,
  ENDS_TOO_EARLY,
  plusDays,
  readListLines,
  spotGridSchema,
  timeField,
  type LocalSpan,
} from '@bunting/core';
import { z } from 'zod';

const { shape } = spotGridSchema;

export const spotFormSchema = z
  .object({
    areaId: shape.areaId,
    instructions: shape.instructions,
    needed: z.string().transform(Number).pipe(shape.needed),
    date: dateField,
    from: timeField,
    until: timeField,
  })
  .refine(({ from, until }) => from !== until, { path: ['until'], error: ENDS_TOO_EARLY });
export type SpotFormValues = z.input<typeof spotFormSchema>;

export const gridFormSchema = spotFormSchema.safeExtend({
  jobs: z
    .string()
    .transform((list) => [...new Set(readListLines(list).map(({ text }) => text))])
    .pipe(
      z
        .array(z.string())
        .superRefine((jobs, context) =>
          shape.jobs.safeParse(jobs).error?.issues.forEach(({ message }) => context.addIssue(message)),
        ),
    ),
  shiftMinutes: shape.shiftMinutes,
});

/** An end that is earlier in the day than the start lies past midnight. */
export function spanOfSpotForm({
  date,
  from,
  until,
}: Pick<SpotFormValues, 'date' | 'from' | 'until'>): LocalSpan {
  return {
    startsLocal: atTime(date, from),
    endsLocal: atTime(until < from ? plusDays(date, 1) : date, until),
  };
}
