import {
  countUnread,
  formatDayFrom,
  formatTime,
  timeOf,
  type MemberNotification,
  type NotificationType,
} from '@bunting/core';
import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import Bell from 'lucide-react-native/icons/bell';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import CheckCheck from 'lucide-react-native/icons/check-check';
import Settings from 'lucide-react-native/icons/settings';
import UserCheck from 'lucide-react-native/icons/user-check';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import {
  BackHeader,
  Button,
  EmptyState,
  Icon,
  IconButton,
  List,
  ListRow,
  Loaded,
  Row,
  Screen,
  Tag,
  Text,
  type Glyph,
} from '../../components';
import { useBoard } from '../../contexts/BoardContext';
import { useFollowBoard } from '../../navigation/follow-board';
import type { ScreenProps } from '../../navigation/types';
import { useMarkRead, useNotifications } from '../../services/notifications.service';
import { useOpenNotification } from './use-open-notification';

const GLYPHS: Record<NotificationType, Glyph> = {
  assigned: UserCheck,
  due: AlarmClock,
  event_changed: CalendarClock,
};

function NotificationRow({ notification }: { notification: MemberNotification }): ReactNode {
  const { org } = useBoard();
  const open = useOpenNotification();
  const { type, title, body, createdLocal, read } = notification;
  const sent = `Sent ${formatDayFrom(org.today, createdLocal)}, ${formatTime(timeOf(createdLocal))}`;
  return (
    <ListRow
      title={title}
      detail={body}
      tags={
        <Row wrap style={styles.ownLine}>
          <Text variant="detail" color="inkFaint">
            {sent}
          </Text>
          {!read && <Tag label="New" tone="action" />}
        </Row>
      }
      leading={<Icon glyph={GLYPHS[type]} color={read ? 'inkFaint' : 'actionInk'} />}
      stripe={read ? undefined : 'action'}
      onPress={() => open(notification)}
    />
  );
}

function UnreadCount({ count }: { count: number }): ReactNode {
  const { org } = useBoard();
  const markRead = useMarkRead();
  return (
    <Row spread wrap>
      <Text variant="detail">{count} unread</Text>
      <Button
        variant="link"
        icon={CheckCheck}
        label="Mark all as read"
        onPress={() => markRead({ orgId: org.id })}
      />
    </Row>
  );
}

export function NotificationsScreen({ navigation, route }: ScreenProps<'Notifications'>): ReactNode {
  useFollowBoard(route.params?.orgId);
  const { org } = useBoard();
  const query = useNotifications();
  const unread = countUnread(query.data);

  return (
    <Screen>
      <BackHeader title="Notifications" caption={org.name}>
        <IconButton
          icon={Settings}
          label="Notification settings"
          onPress={() => navigation.navigate('NotificationSettings')}
        />
      </BackHeader>
      <Loaded queries={[query]}>
        {(notifications) => (
          <List
            items={notifications}
            keyOf={({ id }) => id}
            renderItem={(notification) => <NotificationRow notification={notification} />}
            refreshes={[query]}
            header={unread > 0 ? <UnreadCount count={unread} /> : undefined}
            empty={
              <EmptyState
                icon={Bell}
                title="No notifications yet"
                hint="Look here when you are given something to do, a task of yours is due, or an event changes."
              />
            }
          />
        )}
      </Loaded>
    </Screen>
  );
}

const styles = StyleSheet.create({
  ownLine: { width: '100%' },
});
