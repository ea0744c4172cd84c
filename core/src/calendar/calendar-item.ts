import { z } from 'zod';
import { dateField, ownIdShape, timeField, titleField } from '../fields';

export const CALENDAR_ITEM_KINDS = ['board_meeting', 'school_date', 'deadline'] as const;

export const calendarItemSchema = z.object({
  id: z.string(),
  orgId: z.string(),
  kind: z.enum(CALENDAR_ITEM_KINDS),
  title: z.string(),
  date: z.string(),
  /** Null for a whole day. */
  time: z.string().nullable(),
});
export type CalendarItem = z.infer<typeof calendarItemSchema>;

const editable = z.object({
  kind: z.enum(CALENDAR_ITEM_KINDS, 'Choose board meeting, school date or deadline.'),
  title: titleField,
  date: dateField,
  time: timeField.nullish(),
});

export const newCalendarItemSchema = editable.extend(ownIdShape);
export type NewCalendarItem = z.infer<typeof newCalendarItemSchema>;

export const calendarItemChangesSchema = editable.partial();
export type CalendarItemChanges = z.infer<typeof calendarItemChangesSchema>;
