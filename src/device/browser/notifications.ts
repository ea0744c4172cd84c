import type { LocalNotifications } from '../notifications';

/** A tab collects notifications only while it is in view, and there the app's own toast serves better. */
export const notifications: LocalNotifications = {
  show: async () => false,
  areBlocked: async () => false,
  onTap: () => () => undefined,
  dismissAll: async () => undefined,
};
