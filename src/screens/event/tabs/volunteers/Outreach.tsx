// The top of the Volunteers segment: how full the spots are, and the ways to fill them.
import {
  countAddresses,
  countOf,
  coverageOf,
  shareOf,
  type PlannedEvent,
  type Signup,
  type Spot,
} from '@bunting/core';
import { useNavigation } from '@react-navigation/native';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import Megaphone from 'lucide-react-native/icons/megaphone';
import QrCode from 'lucide-react-native/icons/qr-code';
import Share2 from 'lucide-react-native/icons/share-2';
import { useState, type ReactNode } from 'react';
import {
  attempt,
  Button,
  Card,
  IconButton,
  ProgressBar,
  Row,
  Stack,
  SwitchRow,
  Text,
} from '../../../../components';
import { useBoard } from '../../../../contexts/BoardContext';
import { useOpenSignups } from '../../../../services/events.service';
import { AnnouncementSheet } from './AnnouncementSheet';
import { MailNotices } from './MailNotices';
import { ShareSheet, useShareLink } from './ShareSheet';

interface OutreachProps {
  event: PlannedEvent;
  spots: Spot[];
  signups: Signup[];
}

function CoverageCard({ event, spots }: Omit<OutreachProps, 'signups'>): ReactNode {
  const { canEdit } = useBoard();
  const navigation = useNavigation();
  const openSignups = useOpenSignups(event);
  const { filled, needed, spotsShort } = coverageOf(spots);
  const state = event.signupsOpen ? 'Signups are open' : 'Signups are closed';

  return (
    <Card>
      <Row>
        <Stack grow>
          <Text variant="section">{`${filled} of ${countOf(needed, 'place')} filled`}</Text>
          <Text variant="detail">
            {spotsShort > 0
              ? `${countOf(spotsShort, 'spot still needs', 'spots still need')} people`
              : 'Every spot is full'}
          </Text>
        </Stack>
        <Button
          variant="link"
          icon={ClipboardList}
          label="Roster"
          onPress={() => navigation.navigate('Roster', { eventId: event.id })}
        />
      </Row>
      <Stack gap="sm">
        <ProgressBar share={shareOf(filled, needed)} tone="good" />
        {canEdit ? (
          <SwitchRow
            label={state}
            value={event.signupsOpen}
            onChange={(isOpen) => attempt(() => openSignups(isOpen))}
          />
        ) : (
          <Text variant="detail">{state}</Text>
        )}
      </Stack>
    </Card>
  );
}

export function Outreach({ event, spots, signups }: OutreachProps): ReactNode {
  const { canEdit } = useBoard();
  const shareLink = useShareLink(event);
  const [sheet, setSheet] = useState<'share' | 'announce'>();
  const closeSheet = (): void => setSheet(undefined);

  return (
    <Stack gap="sm">
      {canEdit && <MailNotices signups={signups} />}
      <CoverageCard event={event} spots={spots} />
      <Row>
        <Stack grow>
          <Button icon={Share2} label="Share signup link" onPress={shareLink} />
        </Stack>
        <IconButton
          variant="square"
          icon={QrCode}
          label="QR code and flyer"
          onPress={() => setSheet('share')}
        />
      </Row>
      {canEdit && (
        <Button
          variant="secondary"
          icon={Megaphone}
          label="Send announcement"
          onPress={() => setSheet('announce')}
        />
      )}
      {sheet === 'share' && <ShareSheet event={event} onClose={closeSheet} />}
      {sheet === 'announce' && (
        <AnnouncementSheet eventId={event.id} recipients={countAddresses(signups)} onClose={closeSheet} />
      )}
    </Stack>
  );
}
