import type { MemberNotification } from '@bunting/core';
import { useNavigation } from '@react-navigation/native';
import { useMarkRead } from '../../services/notifications.service';

/** Opens the task, shopping list or event that a notification is about. */
export function useOpenNotification(): (notification: MemberNotification) => void {
  const navigation = useNavigation();
  const markRead = useMarkRead();

  return ({ id, orgId, eventId, subject, refId, read }) => {
    // Offline it opens all the same, and stays unread.
    if (!read) markRead({ orgId, ids: [id] }).catch(() => undefined);
    navigation.navigate(
      'Event',
      subject === 'shopping_item'
        ? { eventId, screen: 'Shopping' }
        : { eventId, screen: 'Plan', params: subject === 'task' ? { taskId: refId } : undefined },
    );
  };
}
