import { z } from 'zod';
import { instantField } from '../fields';
import { countOf } from '../words';

export const NOTIFICATION_TYPES = ['assigned', 'due', 'event_changed'] as const;
export type NotificationType = (typeof NOTIFICATION_TYPES)[number];

export const NOTIFICATION_SUBJECTS = ['task', 'shopping_item', 'event'] as const;

/** On its due date, a task's assignee is told at this time in the organization's zone. */
export const DUE_NOTICE_TIME = '09:00';

/** An open app asks often enough to collect a notification before it would go by email. */
export const COLLECTION_SECONDS = { askEvery: 20, emailAfter: 30 } as const;

export const notificationSchema = z.object({
  id: z.string(),
  orgId: z.string(),
  memberId: z.string(),
  type: z.enum(NOTIFICATION_TYPES),
  /** What kind of record `refId` names. */
  subject: z.enum(NOTIFICATION_SUBJECTS),
  refId: z.string(),
  eventId: z.string(),
  title: z.string(),
  body: z.string(),
  createdAt: instantField,
  createdLocal: z.string(),
  read: z.boolean(),
});
export type MemberNotification = z.infer<typeof notificationSchema>;

/** One line for notifications that arrive together, as a banner, a toast or an email's subject. */
export function headlineOf([first, ...others]: readonly [{ title: string }, ...unknown[]]): string {
  return others.length === 0 ? first.title : `${first.title} (and ${countOf(others.length, 'more', 'more')})`;
}

export function countUnread(notifications: readonly MemberNotification[] = []): number {
  return notifications.filter(({ read }) => !read).length;
}
