import { z } from 'zod';
import { centsField } from '../amounts/amounts';
import {
  idField,
  instantField,
  localTimeField,
  optionalLine,
  ownIdShape,
  paragraphs,
  timeSpanShape,
  titleField,
} from '../fields';
import { budgetSchema, progressSchema, tallySchema } from './progress';

export const eventSchema = z.object({
  id: z.string(),
  orgId: z.string(),
  title: z.string(),
  ...timeSpanShape,
  /** When the event and its last spot have both ended. */
  pastAt: instantField,
  location: z.string(),
  description: z.string(),
  budgetTotalCents: z.number(),
  signupSlug: z.string(),
  signupUrl: z.string(),
  signupsOpen: z.boolean(),
  sourceEventId: z.string().nullable(),
  createdBy: z.string(),
  /** The member whom volunteers' replies reach. */
  contactId: z.string(),
  tally: tallySchema,
  progress: progressSchema,
  budget: budgetSchema,
});
export type PlannedEvent = z.infer<typeof eventSchema>;

const editable = z.object({
  title: titleField,
  startsLocal: localTimeField,
  endsLocal: localTimeField,
  location: optionalLine().optional(),
  description: paragraphs().optional(),
  budgetTotalCents: centsField.optional(),
  signupsOpen: z.boolean().optional(),
  contactId: idField.optional(),
});

export const newEventSchema = editable.extend(ownIdShape);
export type NewEvent = z.infer<typeof newEventSchema>;

export const eventChangesSchema = editable.partial();
export type EventChanges = z.infer<typeof eventChangesSchema>;
