import { groupBy, headlineOf, type MemberNotification } from '@bunting/core';
import { useNavigation } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';
import { showToast } from '../../components';
import { useDevice } from '../../contexts/DeviceContext';
import type { BannerTarget } from '../../device/notifications';
import { keepCollecting } from '../../services/notifications.service';
import { useOpenNotification } from './use-open-notification';

/** Raises what arrives while the app is open, and follows a tap on it. */
export function NotificationCollector(): null {
  const { notifications: banners } = useDevice();
  const navigation = useNavigation();
  const queryClient = useQueryClient();
  const openNotification = useOpenNotification();

  function open({ orgId, notification }: BannerTarget): void {
    if (notification) openNotification(notification);
    else navigation.navigate('Notifications', { orgId });
  }

  /** All that one board sends at a time shares a banner, or a toast where the system shows none. */
  async function raise(together: [MemberNotification, ...MemberNotification[]]): Promise<void> {
    const [first] = together;
    const title = headlineOf(together);
    const target = { orgId: first.orgId, ...(together.length === 1 && { notification: first }) };
    const isShown = await banners.show({ title, body: first.body, target }).catch(() => false);
    if (!isShown) showToast(title, { action: { label: 'Open', onPress: () => open(target) } });
  }

  const onTap = useEffectEvent(open);
  const onArrival = useEffectEvent((arrived: MemberNotification[]) => {
    void queryClient.invalidateQueries();
    for (const together of groupBy(arrived, ({ orgId }) => orgId).values()) void raise(together);
  });

  useEffect(() => banners.onTap((target) => onTap(target)), [banners]);
  useEffect(() => keepCollecting((arrived) => onArrival(arrived)), []);
  return null;
}
