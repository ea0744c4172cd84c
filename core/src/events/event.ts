import { z } from 'zod';
import { centsField } from '../amounts/amounts';
import {
  dateField,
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

export const eventChangesSchema = editable.partial().extend({
  /** Whether open tasks' due dates follow a new date. They do unless this is false. */
  moveDueDates: z.boolean().optional(),
  /** Whether spots follow when the start and the end move by the same time of day. They do unless this is false. */
  moveSpotTimes: z.boolean().optional(),
});
export type EventChanges = z.infer<typeof eventChangesSchema>;

export const repeatSchema = z.object({
  ...ownIdShape,
  date: dateField,
  title: titleField.optional(),
  /** Made to the copy before anyone sees it, so they tell nobody. */
  changes: eventChangesSchema.optional(),
});
export type Repeat = z.infer<typeof repeatSchema>;

export const editPreviewSchema = z.object({
  spotsMoved: z.number(),
  /** Spots that overlapped the event's hours, and no longer would. */
  spotsLeftOutside: z.number(),
  landsInPast: z.boolean(),
  dueDatesMoved: z.number(),
  membersTold: z.number(),
  volunteersTold: z.number(),
});
export type EditPreview = z.infer<typeof editPreviewSchema>;

export const deletionPreviewSchema = z.object({
  tasks: z.number(),
  signups: z.number(),
  shoppingItems: z.number(),
  expenses: z.number(),
  receipts: z.number(),
  otherFiles: z.number(),
  volunteersTold: z.number(),
});
export type DeletionPreview = z.infer<typeof deletionPreviewSchema>;

export function isPast(event: Pick<PlannedEvent, 'pastAt'>, now: number): boolean {
  return Date.parse(event.pastAt) <= now;
}
