import { isPast, type PlannedEvent } from '@bunting/core';
import History from 'lucide-react-native/icons/history';
import PartyPopper from 'lucide-react-native/icons/party-popper';
import Repeat from 'lucide-react-native/icons/repeat';
import { useState, type ReactNode } from 'react';
import {
  Button,
  Chips,
  EmptyState,
  FloatingAction,
  List,
  Loaded,
  Row,
  Screen,
  TabHeader,
  useIsCramped,
} from '../../components';
import { useBoard } from '../../contexts/BoardContext';
import { useEvents } from '../../services/events.service';
import { useNow } from '../../utils/use-now';
import { NotificationBell } from '../notifications/NotificationBell';
import { EventCard } from './components/EventCard';
import { NewEventSheet } from './components/NewEventSheet';
import { RepeatPicker } from './components/RepeatPicker';

const PERIODS = [
  { value: 'upcoming', label: 'Upcoming' },
  { value: 'past', label: 'Past' },
] as const;
type Period = (typeof PERIODS)[number]['value'];

/** In each period, the event nearest to today comes first. */
function byPeriod(events: PlannedEvent[], now: number): Record<Period, PlannedEvent[]> {
  const byStart = [...events].sort((a, b) => Date.parse(a.startsAt) - Date.parse(b.startsAt));
  return {
    upcoming: byStart.filter((event) => !isPast(event, now)),
    past: byStart.filter((event) => isPast(event, now)).reverse(),
  };
}

function NoEvents({ period, isFirst }: { period: Period; isFirst: boolean }): ReactNode {
  const { canEdit } = useBoard();
  if (period === 'past') {
    return (
      <EmptyState
        icon={History}
        title="No past events"
        hint="An event moves here once it is over, ready to be repeated."
      />
    );
  }
  if (!canEdit)
    return (
      <EmptyState
        icon={PartyPopper}
        title="Nothing coming up"
        hint="Events show here as soon as your board plans one."
      />
    );
  return isFirst ? (
    <EmptyState
      icon={PartyPopper}
      title="No events yet – create your first event."
      hint="An event holds its tasks, volunteers, shopping and budget."
    />
  ) : (
    <EmptyState
      icon={PartyPopper}
      title="Nothing coming up"
      hint="Create a new event, or repeat one that went well."
    />
  );
}

export function EventsScreen(): ReactNode {
  const { org, canEdit } = useBoard();
  const query = useEvents();
  const isCramped = useIsCramped();
  const [period, setPeriod] = useState<Period>('upcoming');
  const [sheet, setSheet] = useState<'new' | 'repeat'>();
  const events = byPeriod(query.data ?? [], useNow());
  const closeSheet = (): void => setSheet(undefined);

  return (
    <Screen>
      <TabHeader title="Events" caption={org.name}>
        <NotificationBell />
      </TabHeader>
      <Loaded queries={[query]}>
        {(all) => (
          <List
            items={events[period]}
            keyOf={({ id }) => id}
            renderItem={(event) => <EventCard event={event} isPast={period === 'past'} />}
            refreshes={[query]}
            gap="md"
            header={
              <Row spread wrap>
                <Chips label="Show" choices={PERIODS} value={period} onChange={setPeriod} />
                {canEdit && all.length > 0 && (
                  <Button
                    variant="link"
                    icon={Repeat}
                    label={isCramped ? 'Repeat' : 'Repeat an event'}
                    spokenLabel="Repeat an event"
                    onPress={() => setSheet('repeat')}
                  />
                )}
              </Row>
            }
            empty={<NoEvents period={period} isFirst={all.length === 0} />}
          />
        )}
      </Loaded>
      {canEdit && <FloatingAction label="New event" onPress={() => setSheet('new')} />}
      {sheet === 'new' && <NewEventSheet onClose={closeSheet} />}
      {sheet === 'repeat' && (
        <RepeatPicker events={[...events.past, ...events.upcoming]} onClose={closeSheet} />
      )}
    </Screen>
  );
}
