import { COLLECTION_SECONDS, type MemberNotification, type NotificationSettings } from '@bunting/core';
import { focusManager, onlineManager, type UseQueryResult } from '@tanstack/react-query';
import { useBoard } from '../contexts/BoardContext';
import { api } from './client';
import { useChange, useResource, type Change } from './server-data';

const listPath = (orgId: string): string => `/orgs/${orgId}/notifications`;
const settingsPath = (orgId: string): string => `/orgs/${orgId}/notification-settings`;

export function useNotifications(): UseQueryResult<MemberNotification[]> {
  return useResource(listPath(useBoard().org.id));
}

/** Without ids, all of that board's. */
export function useMarkRead(): Change<{ orgId: string; ids?: string[] }> {
  return useChange(({ orgId, ids }) => api.post(`${listPath(orgId)}/read`, { ids }), {
    showResult: (_, edit, { orgId, ids }) =>
      edit<MemberNotification[]>(listPath(orgId), (listed) =>
        listed.map((one) => (!ids || ids.includes(one.id) ? { ...one, read: true } : one)),
      ),
  });
}

export function useNotificationSettings(): UseQueryResult<NotificationSettings> {
  return useResource(settingsPath(useBoard().org.id));
}

export function useSwitchSetting(): Change<{ setting: keyof NotificationSettings; isOn: boolean }> {
  const path = settingsPath(useBoard().org.id);
  return useChange(({ setting, isOn }) => api.patch(path, { [setting]: isOn }), {
    line: path,
    showAtOnce({ setting, isOn }, edit) {
      const show = (shown: boolean): void =>
        edit<NotificationSettings>(path, (settings) => ({ ...settings, [setting]: shown }));
      show(isOn);
      return () => show(!isOn);
    },
  });
}

/**
 * Takes new notifications off the server while the app is in front, until the returned function is called.
 * Not a query: each one is handed out once, and react-query is free to discard an answer.
 */
export function keepCollecting(onArrival: (arrived: MemberNotification[]) => void): () => void {
  let isStopped = false;

  async function collect(): Promise<void> {
    if (!focusManager.isFocused()) return;
    // After a failure they still wait on the server, for the next round or for an email.
    const arrived = await api.post<MemberNotification[]>('/notifications/collect').catch(() => []);
    if (arrived.length > 0 && !isStopped) onArrival(arrived);
  }

  const startCollecting = (): void => void collect();
  const timer = setInterval(startCollecting, COLLECTION_SECONDS.askEvery * 1000);
  const unsubscribers = [focusManager.subscribe(startCollecting), onlineManager.subscribe(startCollecting)];
  startCollecting();

  return () => {
    isStopped = true;
    clearInterval(timer);
    unsubscribers.forEach((unsubscribe) => unsubscribe());
  };
}
