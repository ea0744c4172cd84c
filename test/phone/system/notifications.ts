// Stands in for expo-notifications. Like Android, it says "denied" until permission has been given.
const listeners = new Set();
let handler;
let lastResponse = null;

export const tray = {
  banners: [],
  permission: { status: 'denied', granted: false, canAskAgain: true },

  tap(content) {
    const response = { notification: { request: { content: JSON.parse(JSON.stringify(content)) } } };
    lastResponse = response;
    listeners.forEach((listener) => listener(response));
  },
};

export const AndroidImportance = { HIGH: 6 };
export const setNotificationChannelAsync = async () => null;
export const setNotificationHandler = (given) => (handler = given);

export const getPermissionsAsync = async () => tray.permission;
export const requestPermissionsAsync = async () =>
  (tray.permission = { status: 'granted', granted: true, canAskAgain: true });

export async function scheduleNotificationAsync({ content }) {
  if (tray.permission.granted && (await handler.handleNotification()).shouldShowBanner)
    tray.banners.push(content);
}
export const dismissAllNotificationsAsync = async () => void (tray.banners = []);

export const getLastNotificationResponse = () => lastResponse;
export const clearLastNotificationResponse = () => (lastResponse = null);

export function addNotificationResponseReceivedListener(listener) {
  listeners.add(listener);
  return { remove: () => listeners.delete(listener) };
}
