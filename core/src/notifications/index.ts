export const NOTIFICATION_TYPES = ['assigned', 'due', 'event_changed'] as const;
export type NotificationType = (typeof NOTIFICATION_TYPES)[number];
