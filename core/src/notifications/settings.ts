import { z } from 'zod';
import type { NotificationType } from './notification';

const onOrOff = z.boolean('Choose on or off.');

export const notificationSettingsSchema = z.object({
  assigned: onOrOff,
  due: onOrOff,
  eventChanged: onOrOff,
  /** Whether what no open app collects goes out by email. */
  email: onOrOff,
});
export type NotificationSettings = z.infer<typeof notificationSettingsSchema>;

export const EVERY_NOTIFICATION_ON: NotificationSettings = {
  assigned: true,
  due: true,
  eventChanged: true,
  email: true,
};

export function wantsNotification(settings: NotificationSettings, type: NotificationType): boolean {
  return settings[type === 'event_changed' ? 'eventChanged' : type];
}
