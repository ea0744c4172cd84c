import { joinDetails, type Signup } from '@bunting/core';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import type { ReactNode } from 'react';
import { ContactLink, IconButton, Row, Stack, Tag, Text } from '../../../components';
import { useBoard } from '../../../contexts/BoardContext';
import { MAIL_STATUSES } from './mail-status';

interface VolunteerDetailsProps {
  signup: Signup;
  /** Which shift this is, where that isn't plain from what stands around it. */
  shift?: string;
  onManage: (signup: Signup) => void;
}

export function partyLabel({ name, places }: Signup): string {
  return joinDetails(name, places > 1 && `${places} people`);
}

export function VolunteerDetails({ signup, shift, onManage }: VolunteerDetailsProps): ReactNode {
  const { canEdit } = useBoard();
  const emails = {
    Confirmation: MAIL_STATUSES[signup.confirmation],
    Reminder: MAIL_STATUSES[signup.reminder],
  };
  return (
    <Stack>
      <Row>
        <Stack grow>
          <Text variant="strong">{partyLabel(signup)}</Text>
          {shift ? <Text variant="detail">{shift}</Text> : null}
        </Stack>
        {canEdit && (
          <IconButton
            variant="bare"
            icon={Ellipsis}
            label={`Options for ${signup.name}`}
            onPress={() => onManage(signup)}
          />
        )}
      </Row>
      {signup.comment ? <Text selectable>“{signup.comment}”</Text> : null}
      <Row wrap gap="lg" style={{ rowGap: 0 }}>
        <ContactLink kind="email" value={signup.email} />
        {signup.phone ? <ContactLink kind="phone" value={signup.phone} /> : null}
      </Row>
      <Row wrap>
        {Object.entries(emails).map(([email, { words, tone }]) => (
          <Tag key={email} tone={tone} label={`${email} ${words}`} />
        ))}
      </Row>
    </Stack>
  );
}
