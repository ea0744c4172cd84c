import { countUnread } from '@bunting/core';
import { useNavigation } from '@react-navigation/native';
import Bell from 'lucide-react-native/icons/bell';
import type { ReactNode } from 'react';
import { IconButton } from '../../components';
import { useNotifications } from '../../services/notifications.service';

export function NotificationBell(): ReactNode {
  const navigation = useNavigation();
  const unread = countUnread(useNotifications().data);
  return (
    <IconButton
      icon={Bell}
      label={unread > 0 ? `Notifications, ${unread} unread` : 'Notifications'}
      badge={unread}
      onPress={() => navigation.navigate('Notifications')}
    />
  );
}
