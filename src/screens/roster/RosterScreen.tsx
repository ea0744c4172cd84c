import Ellipsis from 'lucide-react-native/icons/ellipsis';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Printer from 'lucide-react-native/icons/printer';
import Sheet from 'lucide-react-native/icons/sheet';
import { useState, type ReactNode } from 'react';
import { BackHeader, IconButton, Loaded, MenuSheet, Screen } from '../../components';
import { useBoard } from '../../contexts/BoardContext';
import { useDevice } from '../../contexts/DeviceContext';
import type { ScreenProps } from '../../navigation/types';
import { useEvent } from '../../services/events.service';
import { fetchPrintout, fetchRosterCsv } from '../../services/handouts.service';
import { useSignups } from '../../services/signups.service';
import { useSpots } from '../../services/spots.service';
import { Roster } from './components/Roster';

/** Everyone who is coming to help at an event. */
export function RosterScreen({ route }: ScreenProps<'Roster'>): ReactNode {
  const { eventId } = route.params;
  const { canEdit } = useBoard();
  const { printing, sharing } = useDevice();
  const { data: event } = useEvent(eventId);
  const queries = [useSignups(eventId), useSpots(eventId)] as const;
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const [isSelecting, setIsSelecting] = useState(false);

  async function exportCsv(): Promise<void> {
    await sharing.shareFile({
      name: `${event?.title ?? 'Event'} roster.csv`,
      mime: 'text/csv',
      content: await fetchRosterCsv(eventId),
    });
  }

  return (
    <Screen>
      <BackHeader title="Roster" caption={event?.title}>
        <IconButton icon={Ellipsis} label="Print, export or clean up" onPress={() => setIsMenuOpen(true)} />
      </BackHeader>
      <Loaded queries={[...queries]}>
        {(signups, spots) => (
          <Roster
            eventId={eventId}
            signups={signups}
            spots={spots}
            refreshes={[...queries]}
            isSelecting={isSelecting}
            onDoneSelecting={() => setIsSelecting(false)}
          />
        )}
      </Loaded>
      {isMenuOpen && (
        <MenuSheet
          title="Roster"
          onClose={() => setIsMenuOpen(false)}
          items={[
            {
              label: 'Print a sign-in sheet',
              icon: Printer,
              onPress: async () => printing.print(await fetchPrintout(eventId, 'sign-in-sheet')),
            },
            { label: 'Export for a spreadsheet (CSV)', icon: Sheet, onPress: exportCsv },
            canEdit && {
              label: 'Remove junk signups',
              icon: ListChecks,
              onPress: () => setIsSelecting(true),
            },
          ]}
        />
      )}
    </Screen>
  );
}
