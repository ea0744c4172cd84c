import { emailField, idField, LANGUAGES, LIMITS, timeSpanShape, volunteerSchema } from '@bunting/core';
import { z } from 'zod';
import { SHIFT_PAGES } from '../volunteers/shifts';
import { catalogs } from '../volunteers/words/catalogs';

const { faults } = catalogs.en;

export const slugParams = z.object({
  slug: z
    .string()
    .toLowerCase()
    .regex(/^[a-z0-9-]+$/),
});
export const tokenParams = z.object({ token: z.string().regex(/^[\w-]+$/) });

/** Counts only: never who signed up, and nothing of the plan or the budget. */
export const publicEventSchema = z.object({
  title: z.string(),
  organizationName: z.string(),
  timezone: z.string(),
  ...timeSpanShape,
  location: z.string(),
  description: z.string(),
  signupsOpen: z.boolean(),
  state: z.enum(['open', 'closed', 'full', 'empty', 'started', 'over']),
  spots: z.array(
    z.object({
      id: z.string(),
      title: z.string(),
      instructions: z.string(),
      ...timeSpanShape,
      needed: z.number(),
      remaining: z.number(),
      started: z.boolean(),
    }),
  ),
});
export type PublicEvent = z.infer<typeof publicEventSchema>;
export type PublicSpot = PublicEvent['spots'][number];

/** A form sends one ticked box as a string, and a number as text. */
export const submissionSchema = volunteerSchema.extend({
  spotIds: z.preprocess(
    (ids) => (typeof ids === 'string' ? [ids] : ids),
    z.array(idField, faults.noSpot).min(1, faults.noSpot).max(LIMITS.perEvent.spots, faults.unknownSpot),
  ),
  places: z
    .preprocess(
      (places) => (typeof places === 'string' ? Number(places) : places),
      volunteerSchema.shape.places,
    )
    .optional(),
});

export const bookedSchema = z.object({
  /** The private page where these signups can be seen, swapped and cancelled. */
  manageUrl: z.string(),
  signups: z.array(
    z.object({ id: z.string(), spotId: z.string(), name: z.string(), email: z.string(), places: z.number() }),
  ),
});

export const addressSchema = z.object({ email: emailField });
export const swapSchema = z.object({ spotId: idField });
export const languageChoiceSchema = z.object({
  language: z.enum(LANGUAGES),
  page: z.enum(SHIFT_PAGES).default('signups'),
});
