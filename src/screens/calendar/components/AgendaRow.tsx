import {
  dayOf,
  formatTime,
  formatTimeSpan,
  formatWhen,
  isOverdue,
  joinDetails,
  type AgendaEntry,
  type CalendarItem,
} from '@bunting/core';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Avatar, ListRow, Tag } from '../../../components';
import { useOpenEvent } from '../../../navigation/use-open-event';
import type { People } from '../../../services/members.service';
import { KINDS } from './kinds';

interface AgendaRowProps {
  entry: AgendaEntry;
  day: string;
  people: People;
  now: number;
  /** Missing for those who may not edit. */
  onEdit?: (item: CalendarItem) => void;
}

export function AgendaRow({ entry, day, people, now, onEdit }: AgendaRowProps): ReactNode {
  const navigation = useNavigation();
  const openEvent = useOpenEvent();
  const kind = KINDS[entry.kind];
  const look = { title: entry.title, stripe: kind.tone, tags: <Tag {...kind} /> };

  if (entry.kind === 'event') {
    const format = dayOf(entry.startsLocal) === day ? formatTimeSpan : formatWhen;
    return (
      <ListRow
        {...look}
        detail={joinDetails(format(entry, { compact: true }), entry.location)}
        onPress={() => openEvent(entry.id)}
      />
    );
  }

  if (entry.kind === 'task') {
    const isDone = entry.status === 'done';
    return (
      <ListRow
        {...look}
        detail={entry.eventTitle}
        done={isDone}
        tags={
          <>
            {isDone ? <Tag tone="good" label="Done" /> : look.tags}
            {isOverdue(entry, now) && <Tag tone="danger" label="Overdue" />}
          </>
        }
        trailing={<Avatar name={people.find(entry.assigneeId)?.name} />}
        onPress={() =>
          navigation.navigate('Event', {
            eventId: entry.eventId,
            screen: 'Plan',
            params: { taskId: entry.id },
          })
        }
      />
    );
  }

  return (
    <ListRow
      {...look}
      detail={entry.time === null ? 'All day' : formatTime(entry.time, { compact: true })}
      onPress={onEdit && (() => onEdit(entry))}
    />
  );
}
