import { formatWhen, joinDetails } from '@bunting/core';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import { useState, type ReactNode } from 'react';
import { BackHeader, IconButton, Loaded, Screen } from '../../components';
import type { ScreenProps } from '../../navigation/types';
import { useEvent } from '../../services/events.service';
import { EventMenu } from './components/EventMenu';
import { EventTabs } from './components/EventTabs';

export function EventScreen({ route }: ScreenProps<'Event'>): ReactNode {
  const query = useEvent(route.params.eventId);
  const { data: event } = query;
  const [isMenuOpen, setIsMenuOpen] = useState(false);

  return (
    <Screen>
      <BackHeader
        title={event?.title ?? 'Event'}
        caption={event && joinDetails(formatWhen(event, { compact: true }), event.location)}
      >
        {event && <IconButton icon={Ellipsis} label="Event options" onPress={() => setIsMenuOpen(true)} />}
      </BackHeader>
      <Loaded queries={[query]}>{(loaded) => <EventTabs event={loaded} />}</Loaded>
      {event && <EventMenu event={event} isOpen={isMenuOpen} onClose={() => setIsMenuOpen(false)} />}
    </Screen>
  );
}
