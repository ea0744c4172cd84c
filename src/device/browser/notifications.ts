import type { LocalNotifications } from '../notifications';

export const notifications: LocalNotifications = {};
