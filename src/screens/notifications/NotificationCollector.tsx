export function NotificationCollector(): null {
  return null;
}
