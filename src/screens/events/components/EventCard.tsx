import { countOf, formatDay, formatTimeSpan, joinDetails, type PlannedEvent } from '@bunting/core';
import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card, ProgressRing, Row, Stack, Tag, Text } from '../../../components';
import { useBoard } from '../../../contexts/BoardContext';
import { useOpenEvent } from '../../../navigation/use-open-event';
import { colors, corners, sizes, space } from '../../../theme';

interface EventCardProps {
  event: PlannedEvent;
  isPast: boolean;
}

function CallOuts({ tally }: Pick<PlannedEvent, 'tally'>): ReactNode {
  const missing = tally.placesNeeded - tally.placesFilled;
  if (tally.tasksOverdue === 0 && missing === 0) return null;
  return (
    <Row wrap>
      {tally.tasksOverdue > 0 && <Tag tone="danger" label={`${tally.tasksOverdue} overdue`} />}
      {missing > 0 && <Tag tone="caution" label={`${countOf(missing, 'volunteer')} needed`} />}
    </Row>
  );
}

export const EventCard = memo(function EventCard({ event, isPast }: EventCardProps): ReactNode {
  const { org } = useBoard();
  const openEvent = useOpenEvent();
  const { startsLocal, progress } = event;
  const year = formatDay(startsLocal, 'year');

  return (
    <Card onPress={() => openEvent(event.id)}>
      <Row gap="md">
        <View style={styles.date}>
          <Text variant="tag" color="actionInk" style={styles.month}>
            {formatDay(startsLocal, 'month')}
          </Text>
          <Text variant="heading" color="actionInk">
            {formatDay(startsLocal, 'dayOfMonth')}
          </Text>
          {!org.today.startsWith(year) && (
            <Text variant="small" color="actionInk">
              {year}
            </Text>
          )}
        </View>
        <Stack grow>
          <Text variant="section" numberOfLines={3}>
            {event.title}
          </Text>
          <Text variant="detail" numberOfLines={2}>
            {joinDetails(
              formatDay(startsLocal, 'shortWeekday'),
              formatTimeSpan(event, { compact: true }),
              event.location,
            )}
          </Text>
        </Stack>
      </Row>
      <Row gap="xs" wrap>
        <ProgressRing label="Tasks" share={progress.tasks} tone="action" />
        <ProgressRing label="Volunteers" share={progress.spots} tone="good" />
        <ProgressRing label="Shopping" share={progress.shopping} tone="info" />
        <ProgressRing
          label="Budget"
          share={progress.budget}
          tone={(progress.budget ?? 0) > 1 ? 'danger' : 'caution'}
        />
      </Row>
      {!isPast && <CallOuts tally={event.tally} />}
    </Card>
  );
});

const styles = StyleSheet.create({
  date: {
    minWidth: sizes.control,
    padding: space.sm,
    alignItems: 'center',
    borderRadius: corners.field,
    backgroundColor: colors.actionWash,
  },
  month: { textTransform: 'uppercase' },
});
